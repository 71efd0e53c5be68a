import type { RegionTileId, WarningArea } from '@cwm/core';
import { SubscriberGroup } from './subscriberGroup';
import { NONE, type Connection } from './connection';
import { frameOf } from './frames';
import { SERVED_PER_TURN, type SendQueue } from './sendQueue';

export const GROUP_SIZE = SERVED_PER_TURN;

/**
 * One region tile's subscribers. A crowd takes long to serve, so it is split into groups that each gather
 * changes for themselves. The last one then gets news as fresh as the first.
 */
export class RegionFeed {
  size = 0;
  /** Who waits for the region tile's areas to come from the store. Undefined once they have. */
  waiters: (() => void)[] | undefined = [];
  private groups: readonly SubscriberGroup[] = NONE;

  constructor(
    readonly tileId: RegionTileId,
    private readonly sendQueue: SendQueue,
  ) {}

  /** The one subscriber whom this region tile counts against under the `watchedTiles` cap, until it leaves. */
  get chargedSubscriber(): Connection | undefined {
    return this.groups[0]?.members.values().next().value;
  }

  add(subscriber: Connection): void {
    const withRoom = this.groups.find(({ size }) => size < GROUP_SIZE);
    const group = withRoom ?? new SubscriberGroup(this.tileId, this.sendQueue);
    if (!withRoom) this.groups = this.groups.concat(group);
    group.members.add(subscriber);
    this.size++;
  }

  delete(subscriber: Connection): void {
    const group = this.groupOf(subscriber);
    if (!group) return;
    group.delete(subscriber);
    this.size--;
    if (group.size === 0) this.groups = this.groups.filter((other) => other !== group);
  }

  update(area: WarningArea): void {
    const text = JSON.stringify(area);
    for (const group of this.groups) group.update(area.id, text);
  }

  remove(areaIds: readonly string[]): void {
    if (this.waiters) return;
    const frames = new Map(areaIds.map((id) => [id, frameOf({ kind: 'areaRemoved', id })]));
    for (const group of this.groups) group.remove(frames);
  }

  bringUpToDate(subscriber: Connection): void {
    this.groupOf(subscriber)?.bringUpToDate(subscriber);
  }

  private groupOf(subscriber: Connection): SubscriberGroup | undefined {
    return this.groups.find(({ members }) => members.has(subscriber));
  }
}
