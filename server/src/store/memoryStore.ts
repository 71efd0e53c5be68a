import { DEFAULT_CAPS, type StoreCaps } from '../caps';
import { ExpiringMap } from '../collections/expiringMap';
import { UsageTree } from '../collections/usageTree';
import { newSalt } from '../secureRandomness';
import {
  EVICTING_TABLES,
  FLOODED_PART,
  TABLES,
  type AreaState,
  type Put,
  type Read,
  type Store,
  type StoreEvents,
  type Table,
  type Transaction,
} from './store';

class MemoryTable {
  readonly records: ExpiringMap<unknown>;
  readonly shelves = new UsageTree<string>();
  /** In the order in which they were put, which is also the order in which they go stale. */
  readonly staleTimes = new Map<string, number>();

  constructor(now: () => number) {
    this.records = new ExpiringMap(now, (expired) => expired.forEach(({ key }) => this.delete(key)));
  }

  /** The records of a table with no shelves weigh 1 each. */
  get weight(): number {
    return this.shelves.total || this.records.size;
  }

  delete(key: string): void {
    this.records.delete(key);
    this.shelves.delete(key);
    this.staleTimes.delete(key);
  }

  nextToEvict(cap: number, now: number): string | undefined {
    const [key, staleAt = Infinity] = this.staleTimes.entries().next().value ?? [];
    const isFlooded = this.shelves.heaviestGroupWeight > FLOODED_PART * cap;
    return staleAt <= now && !isFlooded ? key : this.shelves.heaviest();
  }
}

export interface MemoryStoreOptions {
  readonly now: () => number;
  readonly caps?: Partial<StoreCaps>;
  /** By default that is now. */
  readonly knownSince?: number;
}

/** The store of a service that is one process. It answers every call before it returns. */
export class MemoryStore implements Store {
  readonly isReady = true;
  readonly salt = newSalt();
  readonly secretSalt = newSalt();
  readonly knownSince: number;
  readonly caps: StoreCaps;
  readonly now: () => number;
  private readonly tables: Record<Table, MemoryTable>;
  private readonly topics = new Set<string>();
  private readonly read = ((table, key) => this.tables[table].records.get(key)) as Read;
  private events: StoreEvents | undefined;

  constructor({ now, caps, knownSince = now() }: MemoryStoreOptions) {
    this.now = now;
    this.knownSince = knownSince;
    this.caps = { ...DEFAULT_CAPS, ...caps };
    const tables = TABLES.map((table) => [table, new MemoryTable(now)]);
    this.tables = Object.fromEntries(tables);
  }

  get usage(): StoreCaps {
    const { areas, devices, networks, letters, pushTokens } = this.tables;
    return {
      areas: areas.weight,
      devices: devices.weight,
      networks: networks.weight,
      letters: letters.weight,
      pushTokens: pushTokens.weight,
    };
  }

  attach(events: StoreEvents): void {
    this.events = events;
  }

  transact<Result>(transaction: Transaction<Result>): void {
    const now = this.now();
    for (const table of TABLES) this.tables[table].records.expire(now);
    const { result, deletes = [], puts = [], news } = transaction.decide(this.read, now);
    for (const { table, key } of deletes) this.tables[table].delete(key);
    for (const put of puts) this.put(put);
    const wasHeard = news !== undefined && this.topics.has(news.topic);
    // The sender's answer does not wait behind thousands of subscribers.
    transaction.done?.(result, wasHeard);
    if (wasHeard) this.events?.onNews(news);
  }

  listAreas(shelf: string, done: (areas: readonly AreaState[]) => void): void {
    const { records, shelves } = this.tables.areas;
    records.expire(this.now());
    done(shelves.holdersIn(shelf).flatMap((key) => this.read('areas', key) ?? []));
  }

  listen(topic: string): void {
    this.topics.add(topic);
  }

  unlisten(topic: string): void {
    this.topics.delete(topic);
  }

  catchUp(done: () => void): void {
    done();
  }

  close(): void {
    for (const { records, shelves, staleTimes } of Object.values(this.tables)) {
      records.clear();
      shelves.clear();
      staleTimes.clear();
    }
  }

  private put({ table: name, key, value, expiresAt, staleAt, weight, shelf }: Put): void {
    const table = this.tables[name];
    table.shelves.delete(key);
    table.staleTimes.delete(key);
    while (EVICTING_TABLES.includes(name) && table.shelves.total + weight > this.caps[name]) {
      const evicted = table.nextToEvict(this.caps[name], this.now());
      if (evicted === undefined) break;
      table.delete(evicted);
      this.events?.onEvicted(name);
    }
    table.records.set(key, value, expiresAt);
    if (shelf.length > 0) table.shelves.set(key, shelf, weight);
    if (staleAt !== undefined) table.staleTimes.set(key, staleAt);
  }
}
