import type { RelayMessage, TalliedArea, WarningArea } from '@cwm/core';
import type { StoreCaps } from '../caps';
import type { GroupPath } from '../collections/usageTree';

/** One state of an area. Of two states of the same area, the later has the higher revision. */
export interface AreaState {
  readonly area: WarningArea;
  readonly revision: number;
}

/** A sealed relay message as the store keeps it: without its channel, for which its salted key stands. */
export interface HeldMessage extends Omit<RelayMessage, 'kind' | 'channelId'> {
  /** Rises with each message, and so gives their order. */
  readonly arrival: number;
}

/**
 * What each table holds, under the name that it has in Valkey's keys and the metrics. Every value is plain JSON,
 * and is never changed once it is stored.
 */
export interface Tables {
  areas: AreaState &
    TalliedArea & {
      /**
       * The minute in which a busy address range last paid for the whole area. Reports to it are cheap for a while
       * after.
       */
      readonly paidIn?: number;
    };
  /** The times of a device's reports. */
  devices: readonly number[];
  /** What an address range spent of its budget, by minute. */
  networks: readonly (readonly [minute: number, cost: number])[];
  letters: HeldMessage;
  pushTokens: { readonly token: string; readonly keptAt: number };
}
export type Table = keyof Tables;
export const TABLES: readonly Table[] = ['areas', 'devices', 'networks', 'letters', 'pushTokens'];

/**
 * A put into one of these always succeeds. When the table is full, stale records go first, and then the
 * heaviest shelf's heaviest and oldest. The other tables lose nothing, so their writers have to mind the cap.
 */
export const EVICTING_TABLES: readonly Table[] = ['letters', 'pushTokens'];
/** A shelf with more than this part of the cap gives way even before stale records, or a flood would oust them all. */
export const FLOODED_PART = 1 / 4;

export interface RecordId<Name extends Table = Table> {
  readonly table: Name;
  readonly key: string;
}

export type Put = {
  [Name in Table]: RecordId<Name> & {
    readonly value: Tables[Name];
    readonly expiresAt: number;
    /** From then on it is kept only while there is room. */
    readonly staleAt?: number;
    /** What it counts for against the table's cap. */
    readonly weight: number;
    /**
     * The group that it is filed in: an area's region tile, for listing, or a record's sender, for eviction. Empty
     * for none.
     */
    readonly shelf: GroupPath;
  };
}[Table];

/** What a transaction announces to the processes of the service. */
export interface News {
  /** A region tile or a mailbox. The news reaches the processes that listen to it. */
  readonly topic: string;
  readonly content: AreaState | HeldMessage;
}

export interface Decision<Result> {
  readonly result: Result;
  readonly deletes?: readonly RecordId[];
  readonly puts?: readonly Put[];
  readonly news?: News;
}

export type Read = <Name extends Table>(table: Name, key: string) => Tables[Name] | undefined;

export interface Transaction<Result> {
  /** What `decide` may read. Nobody changes these before its writes are made. */
  readonly reads: readonly RecordId[];
  /** What it may read too, where a value that is a moment old will do. */
  readonly peeks?: readonly RecordId[];
  /** When transactions have to wait, urgent ones go first, and senders take turns. */
  readonly isUrgent?: boolean;
  readonly sender?: string;
  /** Those of one series that come in quick succession may be held for a moment, to be run together. */
  readonly series?: string;
  /** It may run more than once, and only its last decision counts. */
  decide(read: Read, now: number): Decision<Result>;
  /** `wasHeard` tells whether any process listened to the news. */
  done?(result: Result, wasHeard: boolean): void;
}

export interface StoreEvents {
  onNews(news: News): void;
  onEvicted(table: Table): void;
  /** The store is out of reach. What was under way will never call back, and nothing is listened to. */
  onLost(): void;
}

/**
 * What the processes of one service share. It calls back instead of returning promises, so that the
 * store in memory can answer in the same turn. While it is not ready it ignores every call.
 */
export interface Store {
  readonly isReady: boolean;
  /** For names that nobody can guess, such as a channel's. It lies in the store. */
  readonly salt: string;
  /** For addresses and devices. Whoever reads the store does not learn it, and so cannot test guesses. */
  readonly secretSalt: string;
  /** It has every report since this time. */
  readonly knownSince: number;
  readonly caps: StoreCaps;
  /** The summed weights of each table. Other processes' writes can show a moment late. */
  readonly usage: StoreCaps;
  /** The service's time, on which all its processes agree. */
  now(): number;
  attach(events: StoreEvents): void;
  /** Reads, decides and writes as one step: nobody changes what was read in between. */
  transact<Result>(transaction: Transaction<Result>): void;
  /** The live areas of a region tile, which is their shelf. */
  listAreas(shelf: string, done: (areas: readonly AreaState[]) => void): void;
  listen(topic: string): void;
  unlisten(topic: string): void;
  /** Calls back once every `listen` so far is in force, and all news so far has been passed on. */
  catchUp(done: () => void): void;
  close(): void;
}
