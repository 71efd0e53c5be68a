import type { ServerMessage } from '@cwm/core';
import type { Caps } from '../caps';
import type { UsageTree } from '../collections/usageTree';
import type { Store } from '../store/store';
import type { Connection } from './connection';
import type { Capped, Refusal } from './frames';
import type { WorkLimit } from './workLimit';

/** What each part of the hub is given. */
export interface Context {
  readonly now: () => number;
  readonly caps: Caps;
  readonly store: Store;
  readonly work: WorkLimit;
  /** Closes the connection with a `serverFull` that names the cap, which frees all that it had. */
  readonly evict: (connection: Connection, cap: Capped) => void;
}

/** Ends a request, so that the connection's next one can start. */
export type Finish = (outcome?: Refusal | Extract<ServerMessage, { kind: 'reported' }>) => void;

/**
 * Evicts heavier users until the connection can have `more()` of a cap, which may change as they go.
 * False when it does not fit and nobody is heavier.
 */
export function makeRoom(
  { caps, evict }: Context,
  cap: Capped & keyof Caps,
  usage: UsageTree<Connection>,
  connection: Connection,
  more: () => number,
  isWorthEvicting: (heavier: Connection) => boolean = () => true,
): boolean {
  for (let needed = more(); usage.total + needed > caps[cap]; needed = more()) {
    const heavier = usage.heavierThan(connection, connection.addressRange, needed);
    if (!heavier || !isWorthEvicting(heavier)) return false;
    evict(heavier, cap);
  }
  return true;
}
