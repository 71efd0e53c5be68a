import { UsageTree } from '../collections/usageTree';
import type { Connection } from './connection';
import type { Context } from './context';

/** What a waiting step costs beyond its frame's text. */
const STEP_BYTES = 256;

type Step = (next: () => void) => void;

/** Runs each connection's requests one after the other, so that an answer means that all earlier ones are done. */
export class RequestQueues {
  /** The connections with a step under way, each with the steps behind it. */
  private readonly queues = new Map<Connection, { readonly step: Step; readonly bytes: number }[]>();
  private readonly waiting = new UsageTree<Connection>();

  constructor(private readonly context: Context) {}

  get waitingBytes(): number {
    return this.waiting.total;
  }

  add(connection: Connection, textLength: number, step: Step): void {
    const queue = this.queues.get(connection);
    if (!queue) {
      this.queues.set(connection, []);
      return step(() => this.advance(connection));
    }
    const bytes = textLength + STEP_BYTES;
    queue.push({ step, bytes });
    this.weigh(connection, bytes);
    while (this.waiting.total > this.context.caps.waitingBytes) {
      this.context.evict(this.waiting.heaviest() ?? connection, 'waitingBytes');
    }
  }

  /** Drops the steps that have not begun. */
  cancel(connection: Connection): void {
    this.queues.delete(connection);
    this.waiting.delete(connection);
  }

  private advance(connection: Connection): void {
    const next = this.queues.get(connection)?.shift();
    if (!next) return this.cancel(connection);
    this.weigh(connection, -next.bytes);
    next.step(() => this.advance(connection));
  }

  private weigh(connection: Connection, change: number): void {
    this.waiting.set(connection, connection.addressRange, this.waiting.weightOf(connection) + change);
  }
}
