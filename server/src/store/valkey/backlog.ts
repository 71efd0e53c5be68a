import { FairQueue } from '../../collections/fairQueue';
import type { RecordId, Transaction } from '../store';

/** Valkey serves nobody else while it applies a batch. Urgent transactions and the others may each take this much. */
const BATCH = { transactions: 128, reads: 768 };
/**
 * The least time between two round trips of one series. Each wakes Valkey and every listening process, which costs
 * several times what a transaction in it does.
 */
export const SERIES_GAP_MS = 80;

export interface Job {
  readonly transaction: Transaction<unknown>;
  /** When it was first asked for, as text that sorts. */
  readonly since: string;
}

export const recordsReadBy = ({ transaction: { reads, peeks = [] } }: Job): RecordId[] => [
  ...reads,
  ...peeks,
];

function takeBatchFrom(queue: FairQueue<Job>): Job[] {
  const batch: Job[] = [];
  let reads = 0;
  while (batch.length < BATCH.transactions && reads < BATCH.reads) {
    const job = queue.take();
    if (!job) break;
    batch.push(job);
    reads += recordsReadBy(job).length;
  }
  return batch;
}

/** The transactions that wait for a trip to Valkey. Urgent ones go first, and senders take turns. */
export class Backlog {
  private readonly urgent = new FairQueue<Job>();
  private readonly others = new FairQueue<Job>();
  /** For each series that has just gone to Valkey, the jobs that wait for its next round trip. */
  private readonly waitingBySeries = new Map<string, Job[]>();

  constructor(private readonly onDue: () => void) {}

  get isDue(): boolean {
    return !this.urgent.isEmpty || !this.others.isEmpty;
  }

  add(job: Job): void {
    const { series } = job.transaction;
    if (series === undefined) return this.enqueue(job);
    const waiting = this.waitingBySeries.get(series);
    if (waiting) waiting.push(job);
    else this.release(series, [job]);
  }

  /** Like `add`, but it does not wait for others of its series. */
  enqueue(job: Job): void {
    const { isUrgent, sender = '' } = job.transaction;
    (isUrgent ? this.urgent : this.others).add(sender, job);
    this.onDue();
  }

  takeBatch(): Job[] {
    return [this.urgent, this.others].flatMap(takeBatchFrom);
  }

  private release(series: string, jobs: readonly Job[]): void {
    this.waitingBySeries.delete(series);
    if (jobs.length === 0) return;
    const next: Job[] = [];
    this.waitingBySeries.set(series, next);
    setTimeout(() => this.release(series, next), SERIES_GAP_MS).unref();
    for (const job of jobs) this.enqueue(job);
  }
}
