import type { TileId, WarningArea } from '@cwm/core';
import type { Connection } from './connection';
import { frameOf, type Frame } from './frames';
import type { Peer } from './peer';

export const GATHER_WINDOW_MS = 250;
/** Each removal is a frame of its own and none is urgent, so a mass expiry must not hold up warnings. */
const REMOVALS_PER_WINDOW = 16;

/** Sends one tile's changes to its subscribers: the first at once, those that follow once per window. */
export class TileFeed {
  readonly subscribers = new Set<Connection>();
  /** Who waits for the tile's areas to come from the store. Undefined once they have. */
  waiters: (() => void)[] | undefined = [];
  private updates: Map<string, WarningArea> | undefined;
  private updatesFrame: Frame | undefined;
  private removals: Map<string, Frame> | undefined;
  private window: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly tileId: TileId) {}

  /** The tile counts against the share of whoever has watched it longest. */
  get payer(): Connection | undefined {
    return this.subscribers.values().next().value;
  }

  update(area: WarningArea): void {
    // Another process can renew an area in its last moment, after this one has seen it end.
    this.removals?.delete(area.id);
    (this.updates ??= new Map()).set(area.id, area);
    this.updatesFrame = undefined;
    if (!this.window) this.flush();
  }

  remove(areaIds: readonly string[]): void {
    if (this.waiters) return;
    for (const id of areaIds) {
      if (this.updates?.delete(id)) this.updatesFrame = undefined;
      (this.removals ??= new Map()).set(id, frameOf({ kind: 'areaRemoved', id }));
    }
    if (!this.window) this.flush();
  }

  /** Sends one subscriber what is being gathered, ahead of the others. */
  bringUpToDate(peer: Peer): void {
    const frames = this.gathered(Infinity);
    if (frames.length > 0) peer.sendAll(frames);
  }

  stop(): void {
    clearTimeout(this.window);
  }

  private gathered(maxRemovals: number): Frame[] {
    const removals = [...(this.removals?.values() ?? [])].slice(0, maxRemovals);
    if (!this.updates?.size) return removals;
    this.updatesFrame ??= frameOf({ kind: 'areas', tileId: this.tileId, areas: [...this.updates.values()] });
    return [this.updatesFrame, ...removals];
  }

  private flush(): void {
    const frames = this.gathered(REMOVALS_PER_WINDOW);
    this.updates = this.updatesFrame = this.window = undefined;
    const later = [...(this.removals ?? [])].slice(REMOVALS_PER_WINDOW);
    this.removals = later.length > 0 ? new Map(later) : undefined;
    const [first] = frames;
    if (!first) return;

    const startedAt = performance.now();
    if (frames.length === 1) for (const { peer } of this.subscribers) peer.send(first);
    else for (const { peer } of this.subscribers) peer.sendAll(frames);
    // A crowd that takes a whole window to serve would otherwise leave no time for the next reports to come in.
    const tookMs = Math.floor(performance.now() - startedAt);
    this.window = setTimeout(() => this.flush(), Math.max(GATHER_WINDOW_MS - tookMs, tookMs / 2)).unref();
  }
}
