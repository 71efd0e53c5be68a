import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A report takes two round trips, and more when another process changes its area meanwhile. */
const SLOW_TRIP_MS = 100;
/** One busy moment must not close thousands of connections. */
const TRIPS_JUDGED = 6;

/** Its message is a line for the operator. */
export class TooFarError extends Error {
  constructor() {
    super(`Valkey takes over ${SLOW_TRIP_MS} ms to answer this process, and a nearer process is serving.`);
  }
}

/**
 * How far Valkey is from this process, going by its last few round trips. While they disagree, it can be neither
 * near nor far.
 */
export class Distance {
  /** It changes only when all the judged trips agree, or a process near the limit would keep coming and going. */
  isFar = false;
  private wereSlow: readonly boolean[] = [];

  get isNear(): boolean {
    return (
      this.wereSlow.at(-1) === false && this.wereSlow.filter(Boolean).length < TRIPS_JUDGED / 2 && !this.isFar
    );
  }

  get hadQuickTrip(): boolean {
    return this.wereSlow.includes(false);
  }

  async measure(trip: Promise<unknown>): Promise<void> {
    // The sockets are read once more after the deadline, so that a busy process does not count its own delay.
    const deadline = sleep(SLOW_TRIP_MS, undefined, { ref: false }).then(() => nextTurn(true));
    const wasSlow = await Promise.race([trip.then(() => false), deadline]);
    this.wereSlow = [...this.wereSlow, wasSlow].slice(-TRIPS_JUDGED);
    if (this.wereSlow.filter((other) => other === wasSlow).length === TRIPS_JUDGED) this.isFar = wasSlow;
  }
}
