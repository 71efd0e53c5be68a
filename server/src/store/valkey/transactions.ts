import type { Valkey } from 'iovalkey';
import type { StoreCaps } from '../../caps';
import { newSalt } from '../../secureRandomness';
import {
  EVICTING_TABLES,
  TABLES,
  type Decision,
  type Place,
  type Read,
  type Table,
  type Transaction,
} from '../store';
import { KEY_PREFIX, type Scripts } from './scripts';
import type { WhenAnswered } from './topics';

/** Valkey serves nobody else while it applies a batch. */
const BATCH = { transactions: 128, reads: 2048 };
/** A trip wakes Valkey and every listening process, which costs several times what a transaction in it does. */
export const SERIES_GAP_MS = 80;

export interface TransactionHost {
  readonly client: Valkey & Scripts;
  readonly whenAnswered: WhenAnswered;
  readonly now: () => number;
  readonly topicPrefix: string;
  readonly salt: string;
  readonly caps: StoreCaps;
  onCommitted(totals: readonly number[], evictedFrom: readonly Table[]): void;
}

interface Job {
  readonly transaction: Transaction<unknown>;
  /** When it was first asked for, as text that sorts. */
  readonly since: string;
}

interface Attempt extends Job {
  readonly result: unknown;
  /** What the script is given. A transaction that only read what Valkey had needs none. */
  readonly commit: object | undefined;
}

const keyOf = ({ table, key }: Place): string => `${KEY_PREFIX}${table}:${key}`;
const placesOf = ({ reads, peeks = [] }: Transaction<unknown>): Place[] => [...reads, ...peeks];

/**
 * Runs transactions optimistically, a batch at a time: read, decide, and write only if nothing that was read
 * has changed. Each sees the writes of those before it, so only another process can make it try again.
 */
export class Transactions {
  private readonly queue: Job[] = [];
  /** For each series that has just had a trip, what waits for its next. */
  private readonly held = new Map<string, Job[]>();
  private readonly process = newSalt();
  private isBusy = false;

  constructor(private readonly host: TransactionHost) {}

  add(transaction: Transaction<unknown>): void {
    const job = { transaction, since: String(this.host.now()).padStart(16, '0') };
    const { series } = transaction;
    if (series === undefined) this.enqueue([job]);
    else if (!this.held.get(series)?.push(job)) this.release(series, [job]);
  }

  private release(series: string, jobs: readonly Job[]): void {
    if (jobs.length === 0) return void this.held.delete(series);
    const next: Job[] = [];
    this.held.set(series, next);
    setTimeout(() => this.release(series, next), SERIES_GAP_MS).unref();
    this.enqueue(jobs);
  }

  private enqueue(jobs: readonly Job[]): void {
    for (const job of jobs) this.queue.push(job);
    this.schedule();
  }

  private schedule(): void {
    if (this.isBusy || this.queue.length === 0) return;
    this.isBusy = true;
    setImmediate(() => this.readBatch());
  }

  private readBatch(): void {
    const { client, whenAnswered } = this.host;
    let reads = 0;
    const end = this.queue.findIndex(
      ({ transaction }, at) =>
        (reads += placesOf(transaction).length) > BATCH.reads || at >= BATCH.transactions,
    );
    const batch = this.queue.splice(0, end < 0 ? this.queue.length : Math.max(1, end));
    const keys = [...new Set(batch.flatMap(({ transaction }) => placesOf(transaction).map(keyOf)))];
    whenAnswered(keys.length > 0 ? client.mget(keys) : Promise.resolve([]), (values) => {
      const stored = new Map(keys.map((key, at) => [key, values[at] ?? null]));
      const written = new Map<string, string | null>();
      this.commit(batch.map((job) => this.attempt(job, stored, written)));
    });
  }

  private attempt(
    { transaction, since }: Job,
    stored: ReadonlyMap<string, string | null>,
    written: Map<string, string | null>,
  ): Attempt {
    const now = this.host.now();
    const reads = new Map<string, string | null>();
    const guarded = new Set(transaction.reads.map(keyOf));
    const read: Read = (table, key) => {
      const name = keyOf({ table, key });
      const text = written.has(name) ? written.get(name) : stored.get(name);
      if (text === undefined) throw new Error(`A transaction read from ${table} without naming the key.`);
      if (guarded.has(name)) reads.set(name, text);
      return text === null ? undefined : JSON.parse(text);
    };
    const decision = transaction.decide(read, now);
    const { result, deletes = [], puts = [], news } = decision;
    const isSettled =
      deletes.length + puts.length === 0 && !news && ![...reads.keys()].some((key) => written.has(key));
    const commit = isSettled
      ? undefined
      : { since, reads: [...reads], ...this.writesOf(decision, now, written) };
    return { transaction, since, result, commit };
  }

  private writesOf(
    { deletes = [], puts = [], news }: Decision<unknown>,
    now: number,
    written: Map<string, string | null>,
  ): object {
    for (const place of deletes) written.set(keyOf(place), null);
    return {
      deletes,
      puts: puts.map(({ expiresAt, staleAt, ...put }) => {
        const value = JSON.stringify(put.value);
        written.set(keyOf(put), value);
        const cap = EVICTING_TABLES.includes(put.table) ? this.host.caps[put.table] : undefined;
        const freshMs = staleAt === undefined ? undefined : staleAt - now;
        return { ...put, value, cap, freshMs, lifetimeMs: Math.max(1, expiresAt - now) };
      }),
      news: news && [this.host.topicPrefix + news.topic, JSON.stringify(news.content)],
    };
  }

  private commit(attempts: readonly Attempt[]): void {
    const { client, whenAnswered, salt } = this.host;
    const committing = attempts.filter(({ commit }) => commit);
    for (const { transaction, result, commit } of attempts) if (!commit) transaction.done?.(result, false);
    if (committing.length === 0) return this.endBatch();

    const input = JSON.stringify({
      tables: TABLES,
      salt,
      process: this.process,
      commits: committing.map(({ commit }) => commit),
    });
    whenAnswered(client.commit(input), ([listeners, evictedFrom, totals]) => {
      this.host.onCommitted(totals, evictedFrom as Table[]);
      committing.forEach(({ transaction, since, result }, at) => {
        const heard = listeners[at] ?? -1;
        // At the back, or a busy record could fill every batch.
        if (heard < 0) this.queue.push({ transaction, since });
        else transaction.done?.(result, heard > 0);
      });
      this.endBatch();
    });
  }

  private endBatch(): void {
    this.isBusy = false;
    this.schedule();
  }
}
