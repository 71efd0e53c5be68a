import type { TileId, WarningArea } from '@cwm/core';
import { Audience } from './audience';
import { NONE, type Connection } from './connection';
import { frameOf } from './frames';
import { SERVED_PER_TURN, type Rota } from './rota';

export const GATHER_WINDOW_MS = 250;
/** While a burst reaches a crowd, the server's time goes into writes, and this saves a quarter of them. */
export const BURST_WINDOW_MS = 350;
/** More than one audience is a crowd. */
export const AUDIENCE_SIZE = SERVED_PER_TURN;

export function windowAfter(areasSent: number, subscribers: number): number {
  return areasSent > 1 && subscribers > AUDIENCE_SIZE ? BURST_WINDOW_MS : GATHER_WINDOW_MS;
}

/**
 * Sends one tile's changes to its subscribers: the first at once, those that follow once per window. A crowd
 * is served one audience at a time, each with all that has come in by then.
 */
export class TileFeed {
  size = 0;
  /** Who waits for the tile's areas to come from the store. Undefined once they have. */
  waiters: (() => void)[] | undefined = [];
  private audiences: readonly Audience[] = NONE;
  private lastServed = -1;

  constructor(
    readonly tileId: TileId,
    private readonly rota: Rota,
  ) {}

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
    if (this.audiences.indexOf(audience) <= this.lastServed) this.lastServed--;
    this.audiences = this.audiences.filter((other) => other !== audience);
  }

  update(area: WarningArea): void {
    for (const audience of this.audiences) audience.update(area);
    this.queueIfDue();
  }

  remove(areaIds: readonly string[]): void {
    if (this.waiters) return;
    for (const id of areaIds) {
      const frame = frameOf({ kind: 'areaRemoved', id });
      for (const audience of this.audiences) audience.remove(id, frame);
    }
    this.queueIfDue();
  }

  bringUpToDate(subscriber: Connection): void {
    this.audienceOf(subscriber)?.bringUpToDate(subscriber);
  }

  serveNext(): number {
    // In a circle, or the first would be due again before the last had been served.
    const audience =
      this.audiences.find(({ isDue }, at) => isDue && at > this.lastServed) ??
      this.audiences.find(({ isDue }) => isDue);
    if (!audience) return 0;
    this.lastServed = this.audiences.indexOf(audience);
    const windowMs = windowAfter(audience.gatheredAreas, this.size);
    audience.window = setTimeout(() => {
      audience.window = undefined;
      this.queueIfDue();
    }, windowMs).unref();
    const { size } = audience.members;
    audience.serve();
    return size;
  }

  private audienceOf(subscriber: Connection): Audience | undefined {
    return this.audiences.find(({ members }) => members.has(subscriber));
  }

  private queueIfDue(): void {
    if (this.audiences.some(({ isDue }) => isDue)) this.rota.add(this);
  }
}
