import type { StoreCaps } from '../../caps';
import { newSalt } from '../../secureRandomness';
import {
  EVICTING_TABLES,
  TABLES,
  type Decision,
  type RecordId,
  type Read,
  type Table,
  type Transaction,
} from '../store';
import { Backlog, recordsReadBy, type Job } from './backlog';
import type { Client } from './client';
import type { ValkeyClock } from './clock';
import { KEY_PREFIX } from './scripts';
import type { ServiceSecret } from './serviceSecret';
import type { WhenAnswered } from './topics';

/**
 * A transaction that another process overtook claims the record, so that its next try succeeds. The claim lasts
 * for that try's two round trips and `marginMs`, up to `longestMs`.
 */
const CLAIM = { marginMs: 250, longestMs: 1500 };

export interface TransactionHost {
  readonly client: Client;
  readonly whenAnswered: WhenAnswered;
  readonly clock: ValkeyClock;
  readonly serviceSecret: ServiceSecret;
  readonly topicPrefix: string;
  readonly salt: string;
  readonly caps: StoreCaps;
  onCommitted(totals: readonly number[], evictedFrom: readonly Table[]): void;
}

interface Attempt extends Job {
  readonly result: unknown;
  /** What the script is given. A transaction that only read what Valkey had needs none. */
  readonly commit: object | undefined;
}

const keyOf = ({ table, key }: RecordId): string => `${KEY_PREFIX}${table}:${key}`;

/**
 * Runs transactions optimistically, a batch at a time: read, decide, and write only if nothing that was read
 * has changed. Each sees the writes of those before it, so only another process can make it try again.
 */
export class Transactions {
  private readonly backlog = new Backlog(() => this.schedule());
  private readonly process = newSalt();
  private isBusy = false;

  constructor(private readonly host: TransactionHost) {}

  add(transaction: Transaction<unknown>): void {
    this.backlog.add({ transaction, since: String(this.host.clock.now()).padStart(16, '0') });
  }

  private schedule(): void {
    if (this.isBusy || !this.backlog.isDue) return;
    this.isBusy = true;
    setImmediate(() => this.readBatch());
  }

  private readBatch(): void {
    const { client, clock, whenAnswered } = this.host;
    const batch = this.backlog.takeBatch();
    const keys = [...new Set(batch.flatMap(recordsReadBy).map(keyOf))];
    const askedAt = performance.now();
    // The time is asked for too, since a machine that was paused would stamp its reports in the past.
    whenAnswered(Promise.all([keys.length > 0 ? client.mget(keys) : [], clock.correct()]), ([values]) => {
      const claimMs = Math.min(CLAIM.longestMs, CLAIM.marginMs + 2 * Math.ceil(performance.now() - askedAt));
      const stored = new Map(keys.map((key, at) => [key, values[at] ?? null]));
      const written = new Map<string, string | null>();
      const attempts = batch.map((job) => this.attempt(job, stored, written));
      this.commit(attempts, claimMs);
    });
  }

  private attempt(
    { transaction, since }: Job,
    stored: ReadonlyMap<string, string | null>,
    written: Map<string, string | null>,
  ): Attempt {
    const now = this.host.clock.now();
    const reads = new Map<string, string | null>();
    const guarded = new Set(transaction.reads.map(keyOf));
    const read = ((table, key) => {
      const name = keyOf({ table, key });
      const text = written.has(name) ? written.get(name) : stored.get(name);
      if (text === undefined) throw new Error(`A transaction read from ${table} without naming the key.`);
      if (guarded.has(name)) reads.set(name, text);
      return text === null ? undefined : this.host.serviceSecret.decode(table, text);
    }) as Read;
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
    for (const recordId of deletes) written.set(keyOf(recordId), null);
    return {
      deletes,
      puts: puts.map(({ expiresAt, staleAt, ...put }) => {
        const value = this.host.serviceSecret.encode(put.table, put.value);
        written.set(keyOf(put), value);
        const cap = EVICTING_TABLES.includes(put.table) ? this.host.caps[put.table] : undefined;
        const freshMs = staleAt === undefined ? undefined : staleAt - now;
        return { ...put, value, cap, freshMs, lifetimeMs: Math.max(1, expiresAt - now) };
      }),
      news: news && [this.host.topicPrefix + news.topic, JSON.stringify(news.content)],
    };
  }

  private commit(attempts: readonly Attempt[], claimMs: number): void {
    const { client, whenAnswered, salt } = this.host;
    const committing = attempts.filter(({ commit }) => commit);
    for (const { transaction, result, commit } of attempts) if (!commit) transaction.done?.(result, false);
    if (committing.length === 0) return this.endBatch();

    const input = JSON.stringify({
      tables: TABLES,
      salt,
      process: this.process,
      claimMs,
      commits: committing.map(({ commit }) => commit),
    });
    whenAnswered(client.commit(input), ([listeners, evictedFrom, totals]) => {
      this.host.onCommitted(totals, evictedFrom as Table[]);
      committing.forEach(({ transaction, since, result }, at) => {
        const heard = listeners[at] ?? -1;
        // At the back, or a busy record could fill every batch.
        if (heard < 0) this.backlog.enqueue({ transaction, since });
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
