import type { StreetsMachine } from './machine';
import { isQueued } from './queue';

export type StreetsStatus =
  /** The copy is about to change, so there is nothing to say yet. */
  | { readonly is: 'tidying' }
  | { readonly is: 'unwanted' }
  | { readonly is: 'coming'; readonly share: number }
  /** Tiles are missing, and only the day's allowance holds them back. */
  | { readonly is: 'overAllowance' }
  /** All that can be had just now has come. */
  | { readonly is: 'settled' };

export function streetsStatusOf({ phase, needs, queue, failures }: StreetsMachine): StreetsStatus {
  if (phase.is === 'draining' || phase.is === 'tidying') return { is: 'tidying' };
  if (queue.wanted.length === 0) return { is: 'unwanted' };
  if (queue.missing.length === 0 || phase.is === 'full') return { is: 'settled' };
  if (needs.isOverAllowance) return { is: 'overAllowance' };
  if (phase.is === 'waiting' || failures > 0) return { is: 'settled' };
  return { is: 'coming', share: 1 - queue.missing.length / queue.wanted.length };
}

export function isStreetTileComing({ phase, needs, queue }: StreetsMachine, name: string): boolean {
  return phase.is === 'fetching' && !needs.isOverAllowance && isQueued(queue, name);
}
