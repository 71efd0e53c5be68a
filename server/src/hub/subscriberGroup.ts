import type { RegionTileId } from '@cwm/core';
import type { Connection } from './connection';
import { areasFrameOf, type Frame } from './frames';
import type { SendQueue } from './sendQueue';

/** After a group has been served, further changes are gathered for this long and then sent as one frame. */
export const GATHER_WINDOW_MS = 500;
/** Each removal is a frame of its own and none is urgent, so a mass expiry must not hold up warnings. */
const REMOVALS_PER_WINDOW = 16;

/**
 * Some of a region tile's subscribers, and the changes that they have yet to get. A change puts the group in the
 * send queue. Once served, it gathers changes for `GATHER_WINDOW_MS`, and joins the queue again if there are any.
 */
export class SubscriberGroup {
  readonly members = new Set<Connection>();
  /** Neither in the send queue nor waiting for its gather window to end. */
  private isIdle = true;
  private window: ReturnType<typeof setTimeout> | undefined;
  /** Each changed area as JSON, by its id. */
  private updates: Map<string, string> | undefined;
  private updatesFrame: Frame | undefined;
  private removals: Map<string, Frame> | undefined;

  constructor(
    readonly tileId: RegionTileId,
    private readonly sendQueue: SendQueue,
  ) {}

  get size(): number {
    return this.members.size;
  }

  private get hasChanges(): boolean {
    return Boolean(this.updates?.size || this.removals?.size);
  }

  delete(member: Connection): void {
    this.members.delete(member);
    if (this.size === 0) clearTimeout(this.window);
  }

  update(id: string, areaText: string): void {
    // Another process can renew an area in its last moment, after this one has seen it end.
    this.removals?.delete(id);
    (this.updates ??= new Map()).set(id, areaText);
    this.updatesFrame = undefined;
    this.joinSendQueue();
  }

  /** Takes the frame that announces each removal, by the area's id. */
  remove(frames: ReadonlyMap<string, Frame>): void {
    for (const [id, frame] of frames) {
      if (this.updates?.delete(id)) this.updatesFrame = undefined;
      (this.removals ??= new Map()).set(id, frame);
    }
    this.joinSendQueue();
  }

  /** Sends one member what is being gathered, ahead of the others. */
  bringUpToDate({ peer }: Connection): void {
    if (this.hasChanges) peer.sendAll(this.gathered(Infinity));
  }

  serve(): void {
    if (this.size === 0) return;
    this.window = setTimeout(() => {
      this.window = undefined;
      this.isIdle = true;
      this.joinSendQueue();
    }, GATHER_WINDOW_MS).unref();

    const frames = this.gathered(REMOVALS_PER_WINDOW);
    this.updates = this.updatesFrame = undefined;
    const later = [...(this.removals ?? [])].slice(REMOVALS_PER_WINDOW);
    this.removals = later.length > 0 ? new Map(later) : undefined;
    const only = frames.length === 1 ? frames[0] : undefined;
    if (only) for (const { peer } of this.members) peer.send(only);
    else for (const { peer } of this.members) peer.sendAll(frames);
  }

  private joinSendQueue(): void {
    if (!this.isIdle || !this.hasChanges) return;
    this.isIdle = false;
    this.sendQueue.add(this);
  }

  private gathered(maxRemovals: number): Frame[] {
    const removals = [...(this.removals?.values() ?? [])].slice(0, maxRemovals);
    if (!this.updates?.size) return removals;
    this.updatesFrame ??= areasFrameOf(this.tileId, this.updates.values());
    return [this.updatesFrame, ...removals];
  }
}
