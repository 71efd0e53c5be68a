import type { TileId } from '@cwm/core';
import { FairQueue } from '../collections/fairQueue';

/**
 * Writing to this many takes about 1 ms. Node accepts one connection per turn of its event loop, and each
 * report comes on a new one, so longer turns would keep reports out during a burst.
 */
export const SERVED_PER_TURN = 50;

interface Recipients {
  readonly tileId: TileId;
  readonly size: number;
  serve(): void;
}

/** Serves the audiences that have changes to get, a few in each turn of the event loop. Their tiles take turns. */
export class Rota {
  private waiting = new FairQueue<Recipients>();
  private servedThisTurn = 0;
  private nextTurn: ReturnType<typeof setImmediate> | undefined;

  add(audience: Recipients): void {
    this.waiting.add(audience.tileId, audience);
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
      const audience = this.waiting.take();
      if (!audience) return;
      this.servedThisTurn += audience.size;
      this.nextTurn ??= setImmediate(() => this.beginTurn());
      audience.serve();
    }
  }
}
