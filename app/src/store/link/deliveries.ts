import { SECOND_MS } from '@cwm/core';
import { within } from '../timing';

const DELIVER_WITHIN_MS = 6 * SECOND_MS;

/** The callers who wait to hear that the server has their messages. */
export interface Deliveries {
  readonly isEmpty: () => boolean;
  /** Resolves with false when nothing settles it in time. */
  readonly add: () => Promise<boolean>;
  /** Gives a function that settles those who wait now, and none who come later. */
  readonly current: () => (delivered: boolean) => void;
}

export function createDeliveries(): Deliveries {
  const waiting = new Set<(delivered: boolean) => void>();
  return {
    isEmpty: () => waiting.size === 0,
    add() {
      let settle: (delivered: boolean) => void = () => undefined;
      const settled = new Promise<boolean>((resolve) => waiting.add((settle = resolve)));
      return within(DELIVER_WITHIN_MS, settled)
        .catch(() => false)
        .finally(() => waiting.delete(settle));
    },
    current() {
      const batch = [...waiting];
      return (delivered) => {
        for (const settle of batch) {
          waiting.delete(settle);
          settle(delivered);
        }
      };
    },
  };
}
