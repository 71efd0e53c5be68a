import { DAY_MS, meteredOn, MINUTE_MS } from '@cwm/core';
import type { Runtime } from '../runtime';
import { meteredStreetsReceived } from './streetsSlice';

// Each count is written to storage, so not every tile makes one.
const COUNT_EVERY_BYTES = 1_000_000;

/** Counts what streets take from a metered network. */
interface Meter {
  add(bytes: number): void;
  /** Puts the whole count into the state. */
  flush(): void;
  isOverAllowance(): boolean;
}

export function createMeter({ services: { system }, getState, dispatch }: Runtime): Meter {
  let uncounted = 0;

  function today(): number {
    const now = Number(system.now());
    return Math.floor((now - new Date(now).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
  }

  function flush(): void {
    const bytes = uncounted;
    uncounted = 0;
    if (bytes > 0) dispatch(meteredStreetsReceived({ day: today(), bytes }));
  }

  return {
    add(bytes) {
      if (system.isMetered()) uncounted += bytes;
      if (uncounted >= COUNT_EVERY_BYTES) flush();
    },
    flush,
    isOverAllowance() {
      if (!system.isMetered()) return false;
      const { usedBytes, allowedBytes } = meteredOn(today(), getState().streets.metered);
      return usedBytes + uncounted >= allowedBytes;
    },
  };
}
