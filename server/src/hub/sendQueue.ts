import type { RegionTileId } from '@cwm/core';
import { FairQueue } from '../collections/fairQueue';

/**
 * Writing to this many sockets takes about 2 ms. Node accepts one connection per turn of its event loop, and each
 * report comes on a new one, so longer turns would keep reports out during a burst.
 */
export const SERVED_PER_TURN = 100;

interface Recipients {
  readonly tileId: RegionTileId;
  readonly size: number;
  serve(): void;
}

/**
 * Serves the subscriber groups that have changes to get, a few in each turn of the event loop. It goes round the
 * region tiles, so that a crowded one holds up no other.
 */
export class SendQueue {
  private waiting = new FairQueue<Recipients>();
  private servedThisTurn = 0;
  private nextTurn: ReturnType<typeof setImmediate> | undefined;

  add(group: Recipients): void {
    this.waiting.add(group.tileId, group);
    this.serve();
  }

  clear(): void {
    clearImmediate(this.nextTurn);
    this.waiting = new FairQueue();
    this.beginTurn();
  }

  private beginTurn(): void {
    this.nextTurn = undefined;
    this.servedThisTurn = 0;
    this.serve();
  }

  private serve(): void {
    while (this.servedThisTurn < SERVED_PER_TURN) {
      const group = this.waiting.take();
      if (!group) return;
      this.servedThisTurn += group.size;
      this.nextTurn ??= setImmediate(() => this.beginTurn());
      group.serve();
    }
  }
}
