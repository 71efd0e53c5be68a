import type { TileId, WarningArea } from '@cwm/core';
import type { Connection } from './connection';
import { frameOf, type Frame } from './frames';

/** Each removal is a frame of its own and none is urgent, so a mass expiry must not hold up warnings. */
const REMOVALS_PER_WINDOW = 16;

/** Some of a tile's subscribers, who are served in one go, and the changes that they have yet to get. */
export class Audience {
  readonly members = new Set<Connection>();
  /** Runs while changes are being gathered. */
  window: ReturnType<typeof setTimeout> | undefined;
  private updates: Map<string, WarningArea> | undefined;
  private updatesFrame: Frame | undefined;
  private removals: Map<string, Frame> | undefined;

  constructor(private readonly tileId: TileId) {}

  get gatheredAreas(): number {
    return this.updates?.size ?? 0;
  }

  get isDue(): boolean {
    return !this.window && this.hasChanges;
  }

  private get hasChanges(): boolean {
    return this.gatheredAreas > 0 || Boolean(this.removals?.size);
  }

  update(area: WarningArea): void {
    // Another process can renew an area in its last moment, after this one has seen it end.
    this.removals?.delete(area.id);
    (this.updates ??= new Map()).set(area.id, area);
    this.updatesFrame = undefined;
  }

  remove(id: string, frame: Frame): void {
    if (this.updates?.delete(id)) this.updatesFrame = undefined;
    (this.removals ??= new Map()).set(id, frame);
  }

  /** Sends one member what is being gathered, ahead of the others. */
  bringUpToDate({ peer }: Connection): void {
    if (this.hasChanges) peer.sendAll(this.gathered(Infinity));
  }

  serve(): void {
    const frames = this.gathered(REMOVALS_PER_WINDOW);
    this.updates = this.updatesFrame = undefined;
    const later = [...(this.removals ?? [])].slice(REMOVALS_PER_WINDOW);
    this.removals = later.length > 0 ? new Map(later) : undefined;
    const only = frames.length === 1 ? frames[0] : undefined;
    if (only) for (const { peer } of this.members) peer.send(only);
    else for (const { peer } of this.members) peer.sendAll(frames);
  }

  private gathered(maxRemovals: number): Frame[] {
    const removals = [...(this.removals?.values() ?? [])].slice(0, maxRemovals);
    if (!this.updates?.size) return removals;
    this.updatesFrame ??= frameOf({ kind: 'areas', tileId: this.tileId, areas: [...this.updates.values()] });
    return [this.updatesFrame, ...removals];
  }
}
