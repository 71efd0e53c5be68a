import { tileOfCell, type TileId, type WarningArea } from '@cwm/core';
import { frameOf, serverFull, type Frame, type Refusal } from './frames';
import type { Peer } from './peer';
import { Snapshots } from './snapshots';
import { TileFeed } from './tileFeed';

/** What a connection is still owed in answer to its `subscribe`. */
interface Answer {
  /** The tiles whose areas it lacks, each with the rest of its pages. */
  readonly snapshots: Map<TileFeed, Iterator<Frame, void>>;
  /** The ids of the `subscribed` frames that end it: more than one only if the client did not wait. */
  readonly endings: (number | undefined)[];
}

export interface Subscriber {
  readonly peer: Peer;
  feeds: readonly TileFeed[];
  answer: Answer | undefined;
}

/** Who watches which tile, and what each of them has yet to hear. */
export class Subscriptions {
  private readonly feeds = new Map<TileId, TileFeed>();
  private readonly snapshots = new Snapshots();

  constructor(
    private readonly maxWatchedTiles: number,
    private readonly now: () => number,
    private readonly knownSince: number,
  ) {}

  get watchedTiles(): number {
    return this.feeds.size;
  }

  get tilesWithAreas(): number {
    return this.snapshots.size;
  }

  publish(area: WarningArea): void {
    const tileId = tileOfCell(area.cellId);
    this.snapshots.put(tileId, area);
    this.feeds.get(tileId)?.update(area);
  }

  withdraw(areas: readonly WarningArea[]): void {
    const idsByTile = new Map<TileId, string[]>();
    for (const { id, cellId } of areas) {
      const tileId = tileOfCell(cellId);
      this.snapshots.remove(tileId, id);
      const ids = idsByTile.get(tileId) ?? [];
      ids.push(id);
      idsByTile.set(tileId, ids);
    }
    for (const [tileId, ids] of idsByTile) this.feeds.get(tileId)?.remove(ids);
  }

  subscribe(
    subscriber: Subscriber,
    tileIds: readonly TileId[],
    since?: number,
    id?: number,
  ): Refusal | undefined {
    const wanted = new Set(tileIds);
    const dropped = subscriber.feeds.filter((feed) => !wanted.has(feed.tileId));
    const opened = [...wanted].filter((tileId) => !this.feeds.has(tileId)).length;
    const closed = dropped.filter((feed) => feed.subscribers.size === 1).length;
    if (this.feeds.size + opened - closed > this.maxWatchedTiles) return serverFull('tiles');

    const kept = subscriber.feeds.filter((feed) => wanted.has(feed.tileId));
    const answer: Answer = (subscriber.answer ??= { snapshots: new Map(), endings: [] });
    answer.endings.push(id);
    for (const feed of dropped) this.leaveFeed(subscriber, feed);
    subscriber.feeds = [...wanted].map((tileId) => this.joinFeed(subscriber.peer, answer, tileId, since));
    // A snapshot that goes out in this same turn already holds whatever its tile is gathering.
    this.sendAnswer(subscriber, kept);
    return undefined;
  }

  /** Goes on with an answer that paused for a congested connection. */
  resume(subscriber: Subscriber): void {
    this.sendAnswer(subscriber, subscriber.feeds);
  }

  leave(subscriber: Subscriber): void {
    for (const feed of subscriber.feeds) this.leaveFeed(subscriber, feed);
    subscriber.feeds = [];
    subscriber.answer = undefined;
  }

  clear(): void {
    this.snapshots.clear();
  }

  private sendAnswer(subscriber: Subscriber, feedsBehind: readonly TileFeed[]): void {
    const { peer, answer } = subscriber;
    if (!answer) return;
    for (const [feed, frames] of answer.snapshots) {
      for (;;) {
        if (peer.isCongested) return;
        const next = frames.next();
        if (next.done) break;
        peer.send(next.value);
      }
      answer.snapshots.delete(feed);
    }
    subscriber.answer = undefined;
    // `subscribed` says "you are up to date", which is false while an update waits in a window.
    for (const feed of feedsBehind) feed.bringUpToDate(peer);
    const { knownSince } = this;
    for (const id of answer.endings)
      peer.send(frameOf({ kind: 'subscribed', now: this.now(), knownSince, id }));
  }

  private joinFeed(peer: Peer, answer: Answer, tileId: TileId, since?: number): TileFeed {
    const feed = this.feeds.get(tileId) ?? new TileFeed(tileId);
    if (feed.subscribers.has(peer)) return feed;
    this.feeds.set(tileId, feed);
    feed.subscribers.add(peer);
    answer.snapshots.set(feed, this.snapshots.frames(tileId, since));
    return feed;
  }

  private leaveFeed({ peer, answer }: Subscriber, feed: TileFeed): void {
    answer?.snapshots.delete(feed);
    feed.subscribers.delete(peer);
    if (feed.subscribers.size > 0) return;
    feed.stop();
    this.feeds.delete(feed.tileId);
  }
}
