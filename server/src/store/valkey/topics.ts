import type { Valkey } from 'iovalkey';
import type { News } from '../store';
import { KEY_PREFIX } from './scripts';

/** Runs `then` with the value, unless the connection to Valkey fails first. */
export type WhenAnswered = <Value>(promise: Promise<Value>, then: (value: Value) => void) => void;

/** The topics that one process listens to. Whatever changes within a round trip goes out together in the next. */
export class Topics {
  /** Valkey's channels are common to all its databases. */
  readonly prefix: string;
  private readonly subscribed = new Set<string>();
  private readonly wanted = new Map<string, boolean>();
  private readonly waiters: (() => void)[] = [];
  private isBusy = false;

  constructor(
    private readonly client: Valkey,
    private readonly whenAnswered: WhenAnswered,
    onNews: (news: News) => void,
  ) {
    this.prefix = `${KEY_PREFIX}${client.options.db ?? 0}:`;
    client.on('message', (channel: string, text: string) =>
      onNews({ topic: channel.slice(this.prefix.length), content: JSON.parse(text) }),
    );
  }

  want(topic: string, isWanted: boolean): void {
    this.wanted.set(this.prefix + topic, isWanted);
    this.schedule();
  }

  catchUp(done: () => void): void {
    this.waiters.push(done);
    this.schedule();
  }

  private schedule(): void {
    if (this.isBusy || (this.wanted.size === 0 && this.waiters.length === 0)) return;
    this.isBusy = true;
    setImmediate(() => this.flush());
  }

  private flush(): void {
    const [added, removed]: [string[], string[]] = [[], []];
    for (const [channel, isWanted] of this.wanted) {
      if (isWanted === this.subscribed.has(channel)) continue;
      (isWanted ? added : removed).push(channel);
      if (isWanted) this.subscribed.add(channel);
      else this.subscribed.delete(channel);
    }
    this.wanted.clear();
    const waiters = this.waiters.splice(0);
    const replies = [
      added.length > 0 && this.client.call('subscribe', added),
      removed.length > 0 && this.client.call('unsubscribe', removed),
      // Its answer comes behind all that was published before it.
      this.client.ping(),
    ];
    this.whenAnswered(Promise.all(replies), () => {
      this.isBusy = false;
      for (const waiter of waiters) waiter();
      this.schedule();
    });
  }
}
