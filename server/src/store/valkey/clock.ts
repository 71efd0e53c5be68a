import type { Valkey } from 'iovalkey';
import { clockAheadMs, SECOND_MS } from '@cwm/core';

/** Valkey's clock as one process follows it. All processes go by it, so a machine's wrong clock does no harm. */
export class ValkeyClock {
  /** What Valkey's clock showed when this process started. Uptime is added to it, since nobody can set that. */
  private originMs = performance.timeOrigin;

  constructor(private readonly client: Valkey) {}

  now(): number {
    return Math.floor(this.originMs + performance.now());
  }

  /** Asks Valkey the time, and moves this clock as far as the answer proves it wrong. */
  async correct(): Promise<void> {
    const askedAt = performance.now();
    const [seconds, microseconds] = await this.client.time();
    const valkeyNow = Number(seconds) * SECOND_MS + Number(microseconds) / 1000;
    this.originMs -= clockAheadMs(this.originMs + askedAt, this.originMs + performance.now(), valkeyNow);
  }
}
