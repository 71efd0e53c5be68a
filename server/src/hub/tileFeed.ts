import type { TileId, WarningArea } from '@cwm/core';
import { Audience } from './audience';
import { NONE, type Connection } from './connection';
import { frameOf } from './frames';

export const GATHER_WINDOW_MS = 250;
/** While a burst reaches a crowd, the server's time goes into writes, and this saves a quarter of them. */
export const BURST_WINDOW_MS = 350;
/** Serving this many holds the process up for less than 10 ms. More than one audience is a crowd. */
export const AUDIENCE_SIZE = 500;
/** A process accepts one connection per turn, so a crowd that left it no pause would keep new reports out. */
const WINDOW_PER_ROUND = 1.25;

export function windowAfter(areasSent: number, subscribers: number): number {
  return areasSent > 1 && subscribers > AUDIENCE_SIZE ? BURST_WINDOW_MS : GATHER_WINDOW_MS;
}

/**
 * Sends one tile's changes to its subscribers: the first at once, those that follow once per window. A crowd
 * is served one audience per turn of the event loop, each with all that has come in by then.
 */
export class TileFeed {
  size = 0;
  /** Who waits for the tile's areas to come from the store. Undefined once they have. */
  waiters: (() => void)[] | undefined = [];
  private audiences: readonly Audience[] = NONE;
  /** Those that wait for their turn. Undefined when nobody has been served in this one. */
  private due: Set<Audience> | undefined;

  constructor(readonly tileId: TileId) {}

  /** The tile counts against the share of one subscriber, until that one leaves. */
  get payer(): Connection | undefined {
    return this.audiences[0]?.members.values().next().value;
  }

  add(subscriber: Connection): void {
    const withRoom = this.audiences.find(({ members }) => members.size < AUDIENCE_SIZE);
    const audience = withRoom ?? new Audience(this.tileId);
    if (!withRoom) this.audiences = this.audiences.concat(audience);
    audience.members.add(subscriber);
    this.size++;
  }

  delete(subscriber: Connection): void {
    const audience = this.audienceOf(subscriber);
    if (!audience) return;
    audience.members.delete(subscriber);
    this.size--;
    if (audience.members.size > 0) return;
    clearTimeout(audience.window);
    this.due?.delete(audience);
    this.audiences = this.audiences.filter((other) => other !== audience);
  }

  update(area: WarningArea): void {
    for (const audience of this.audiences) audience.update(area);
    for (const audience of this.audiences) this.serveIfDue(audience);
  }

  remove(areaIds: readonly string[]): void {
    if (this.waiters) return;
    for (const id of areaIds) {
      const frame = frameOf({ kind: 'areaRemoved', id });
      for (const audience of this.audiences) audience.remove(id, frame);
    }
    for (const audience of this.audiences) this.serveIfDue(audience);
  }

  bringUpToDate(subscriber: Connection): void {
    this.audienceOf(subscriber)?.bringUpToDate(subscriber);
  }

  private audienceOf(subscriber: Connection): Audience | undefined {
    return this.audiences.find(({ members }) => members.has(subscriber));
  }

  private serveIfDue(audience: Audience): void {
    if (audience.window || !audience.hasChanges) return;
    if (this.due) this.due.add(audience);
    else this.serve(audience);
  }

  private serve(audience: Audience): void {
    if (this.due || this.audiences.length > 1) {
      this.due ??= new Set();
      setImmediate(() => this.takeTurn());
    }
    const roundMs = this.audiences.reduce((sum, { tookMs }) => sum + tookMs, 0);
    const windowMs = Math.max(windowAfter(audience.gatheredAreas, this.size), WINDOW_PER_ROUND * roundMs);
    audience.window = setTimeout(() => {
      audience.window = undefined;
      this.serveIfDue(audience);
    }, windowMs).unref();
    audience.serve();
  }

  private takeTurn(): void {
    const [next] = this.due ?? [];
    if (!next) return void (this.due = undefined);
    this.due?.delete(next);
    this.serve(next);
  }
}
