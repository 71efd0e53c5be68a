import type { TileId, WarningArea } from '@cwm/core';
import { Audience } from './audience';
import { NONE, type Connection } from './connection';
import { frameOf } from './frames';
import { SERVED_PER_TURN, type Rota } from './rota';

export const AUDIENCE_SIZE = SERVED_PER_TURN;

/**
 * One tile's subscribers. A crowd takes many turns to serve, so it is split into audiences that each gather
 * changes for themselves. The last one then gets news as fresh as the first.
 */
export class TileFeed {
  size = 0;
  /** Who waits for the tile's areas to come from the store. Undefined once they have. */
  waiters: (() => void)[] | undefined = [];
  private audiences: readonly Audience[] = NONE;

  constructor(
    readonly tileId: TileId,
    private readonly rota: Rota,
  ) {}

  /** The tile counts against the share of one subscriber, until that one leaves. */
  get payer(): Connection | undefined {
    return this.audiences[0]?.members.values().next().value;
  }

  add(subscriber: Connection): void {
    const withRoom = this.audiences.find(({ size }) => size < AUDIENCE_SIZE);
    const audience = withRoom ?? new Audience(this.tileId, this.rota);
    if (!withRoom) this.audiences = this.audiences.concat(audience);
    audience.members.add(subscriber);
    this.size++;
  }

  delete(subscriber: Connection): void {
    const audience = this.audienceOf(subscriber);
    if (!audience) return;
    audience.delete(subscriber);
    this.size--;
    if (audience.size === 0) this.audiences = this.audiences.filter((other) => other !== audience);
  }

  update(area: WarningArea): void {
    const text = JSON.stringify(area);
    for (const audience of this.audiences) audience.update(area.id, text);
  }

  remove(areaIds: readonly string[]): void {
    if (this.waiters) return;
    const frames = new Map(areaIds.map((id) => [id, frameOf({ kind: 'areaRemoved', id })]));
    for (const audience of this.audiences) audience.remove(frames);
  }

  bringUpToDate(subscriber: Connection): void {
    this.audienceOf(subscriber)?.bringUpToDate(subscriber);
  }

  private audienceOf(subscriber: Connection): Audience | undefined {
    return this.audiences.find(({ members }) => members.has(subscriber));
  }
}
