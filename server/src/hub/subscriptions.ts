import { MINUTE_MS, WIRE_LIMITS, type ClientMessage, type RegionTileId } from '@cwm/core';
import { ExpiringMap } from '../collections/expiringMap';
import { UsageTree } from '../collections/usageTree';
import type { AreaState } from '../store/store';
import { NONE, type Answer, type Connection } from './connection';
import { makeRoom, type Context, type Finish } from './context';
import { frameOf, serverFull } from './frames';
import { SendQueue } from './sendQueue';
import { Snapshots } from './snapshots';
import { RegionFeed } from './regionFeed';
import { WORK } from './workLimit';

type Subscribe = Extract<ClientMessage, { kind: 'subscribe' }>;

/** An address range with more than this part of the `watchedTiles` cap is no ordinary user. */
const HOARDED_PART = 1 / 100;
/**
 * How long a region tile with many areas stays loaded after its last subscriber, for resting phones that come and
 * go.
 */
const BUSY_REGION_KEPT_MS = MINUTE_MS;

/** Who watches which region tile, and what each of them has yet to hear. */
export class Subscriptions {
  private readonly sendQueue = new SendQueue();
  private readonly feeds = new Map<RegionTileId, RegionFeed>();
  private readonly regionTileUsage = new UsageTree<Connection>();
  private readonly snapshots: Snapshots;
  private readonly unwatched: ExpiringMap<RegionFeed>;

  constructor(private readonly context: Context) {
    this.snapshots = new Snapshots(context.now, (tileId, ids) => this.feeds.get(tileId)?.remove(ids));
    this.unwatched = new ExpiringMap(context.now, (expired) =>
      expired.forEach(({ value }) => this.close(value)),
    );
  }

  get watchedTiles(): number {
    return this.regionTileUsage.total;
  }

  publish(tileId: RegionTileId, state: AreaState): void {
    const feed = this.feeds.get(tileId);
    this.snapshots.expire();
    // While the region tile loads, all its subscribers are about to get a snapshot.
    if (feed && this.snapshots.put(tileId, state) && !feed.waiters) feed.update(state.area);
  }

  subscribe(subscriber: Connection, { regionTileIds, since, id }: Subscribe, finish: Finish): void {
    const wanted = new Set(regionTileIds);
    const dropped = subscriber.tileIds.filter((tileId) => !wanted.has(tileId));
    const added = [...wanted].filter((tileId) => !subscriber.tileIds.includes(tileId));
    const moreRegionTiles = (): number =>
      added.filter((tileId) => !this.feeds.get(tileId)?.chargedSubscriber).length -
      dropped.filter((tileId) => this.feeds.get(tileId)?.size === 1).length;
    if (
      !makeRoom(this.context, 'watchedTiles', this.regionTileUsage, subscriber, moreRegionTiles, (heavier) =>
        this.isWorthEvicting(heavier),
      )
    ) {
      return finish(serverFull('watchedTiles'));
    }
    this.context.work.charge(subscriber.addressRange, added.length * WORK.regionTile);

    const kept = subscriber.tileIds.filter((tileId) => wanted.has(tileId));
    for (const tileId of dropped) this.leaveFeed(subscriber, tileId);
    const feeds = added.map((tileId) => this.joinFeed(subscriber, tileId));
    // The feed's own string, so that thousands of subscribers do not each keep a copy.
    const tileIds = (subscriber.tileIds = kept.concat(feeds.map(({ tileId }) => tileId)));
    const answerNow = (): void => {
      if (subscriber.tileIds !== tileIds) return;
      this.snapshots.expire();
      const answer: Answer = (subscriber.answer ??= { snapshots: new Map(), endings: [] });
      answer.endings.push(id);
      for (const tileId of added) answer.snapshots.set(tileId, this.snapshots.frames(tileId, since));
      // A snapshot that goes out in this same turn already holds whatever its region tile is gathering.
      this.sendAnswer(subscriber, kept);
      finish();
    };
    this.context.store.catchUp(() => this.whenLoaded(feeds, subscriber, answerNow));
  }

  /** Goes on with an answer that paused for a congested connection. */
  resume(subscriber: Connection): void {
    this.sendAnswer(subscriber, subscriber.tileIds);
  }

  /** Sends the changes that these region tiles are gathering, without waiting for their gather windows to end. */
  bringUpToDate(subscriber: Connection, tileIds: readonly RegionTileId[]): void {
    for (const tileId of tileIds) this.feeds.get(tileId)?.bringUpToDate(subscriber);
  }

  leave(subscriber: Connection): void {
    for (const tileId of subscriber.tileIds) this.leaveFeed(subscriber, tileId);
    subscriber.tileIds = NONE;
    subscriber.answer = undefined;
  }

  /** Call once every subscriber has left. */
  clear(): void {
    this.unwatched.expire(Infinity);
    this.sendQueue.clear();
  }

  /** Evicting a subscriber whose region tiles others watch too frees none, and could go on until nobody is left. */
  private isWorthEvicting({ tileIds, addressRange: [widest = ''] }: Connection): boolean {
    return (
      tileIds.some((tileId) => this.feeds.get(tileId)?.size === 1) ||
      this.regionTileUsage.weightOfGroup(widest) >
        Math.max(WIRE_LIMITS.tiles, HOARDED_PART * this.context.caps.watchedTiles)
    );
  }

  private whenLoaded(feeds: readonly RegionFeed[], subscriber: Connection, then: () => void): void {
    const loading = feeds.filter(({ waiters }) => waiters);
    let missing = loading.length;
    if (missing === 0) return then();
    const arrived = (): void => {
      if (--missing === 0) then();
    };
    for (const feed of loading) if (feed.waiters?.push(arrived) === 1) this.load(feed, subscriber);
  }

  private load(feed: RegionFeed, { addressRange }: Connection): void {
    this.context.work.charge(addressRange, WORK.loadedRegionTile);
    this.context.store.listAreas(feed.tileId, (states) => {
      this.context.work.charge(addressRange, states.length * WORK.loadedArea);
      if (this.feeds.get(feed.tileId) !== feed) return;
      const byCell = [...states].sort((a, b) => (a.area.cellId < b.area.cellId ? -1 : 1));
      for (const state of byCell) this.snapshots.put(feed.tileId, state);
      const { waiters = [] } = feed;
      feed.waiters = undefined;
      for (const waiter of waiters) waiter();
    });
  }

  private sendAnswer(subscriber: Connection, tilesBehind: readonly RegionTileId[]): void {
    const { now, store, work } = this.context;
    const { peer, answer, addressRange } = subscriber;
    if (!answer) return;
    for (const [tileId, frames] of answer.snapshots) {
      for (;;) {
        if (peer.isCongested) return;
        const { done, value: frame } = frames.next();
        if (done) break;
        work.charge(addressRange, WORK.answer + (frame.bytes ? 0 : frame.text.length * WORK.perAnswerByte));
        peer.send(frame);
      }
      answer.snapshots.delete(tileId);
    }
    subscriber.answer = undefined;
    // `subscribed` says "you are up to date", which is false while an update is still being gathered.
    this.bringUpToDate(subscriber, tilesBehind);
    const { knownSince } = store;
    for (const id of answer.endings) peer.send(frameOf({ kind: 'subscribed', now: now(), knownSince, id }));
  }

  private joinFeed(subscriber: Connection, tileId: RegionTileId): RegionFeed {
    const feed = this.feeds.get(tileId) ?? new RegionFeed(tileId, this.sendQueue);
    feed.add(subscriber);
    if (feed.size > 1) return feed;
    this.feeds.set(tileId, feed);
    this.unwatched.delete(tileId);
    this.context.store.listen(tileId);
    this.chargeRegionTiles(subscriber, 1);
    return feed;
  }

  private leaveFeed(subscriber: Connection, tileId: RegionTileId): void {
    subscriber.answer?.snapshots.delete(tileId);
    const feed = this.feeds.get(tileId);
    const wasCharged = feed?.chargedSubscriber === subscriber;
    feed?.delete(subscriber);
    if (!feed || !wasCharged) return;
    this.chargeRegionTiles(subscriber, -1);
    if (feed.chargedSubscriber) return this.chargeRegionTiles(feed.chargedSubscriber, 1);
    if (!this.snapshots.isBusy(tileId)) return this.close(feed);
    this.unwatched.set(tileId, feed, this.context.now() + BUSY_REGION_KEPT_MS);
  }

  private close(feed: RegionFeed): void {
    this.feeds.delete(feed.tileId);
    this.snapshots.forget(feed.tileId);
    this.context.store.unlisten(feed.tileId);
  }

  private chargeRegionTiles(subscriber: Connection, count: number): void {
    this.regionTileUsage.set(
      subscriber,
      subscriber.addressRange,
      this.regionTileUsage.weightOf(subscriber) + count,
    );
  }
}
