import fc from 'fast-check';
import {
  arrivalsFrom,
  arrivalsToStore,
  isNextArrivalUrgent,
  longestGap,
  SHORTEST_GAP_MS,
  withArrival,
} from '../arrivals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

const waits = fc.array(
  fc.oneof(...[6 * MINUTE_MS, 20 * MINUTE_MS, 9 * HOUR_MS].map((max) => fc.integer({ min: 1, max }))),
  { minLength: 1, maxLength: 60, size: 'max' },
);

test('the longest gap is that of all the waits that ended in the last day, by whole hours', () => {
  fc.assert(
    fc.property(waits, (waitsMs) => {
      let [arrivals, now] = [arrivalsFrom(0), 0];
      const all: { waitMs: number; endedBy: number }[] = [];
      for (const waitMs of waitsMs) {
        now += waitMs;
        all.push({ waitMs, endedBy: Math.ceil(now / HOUR_MS) * HOUR_MS });
        const longestMs = Math.max(
          ...all.filter(({ endedBy }) => now - endedBy < DAY_MS).map((each) => each.waitMs),
        );
        const expected = longestMs > SHORTEST_GAP_MS ? longestMs : undefined;
        expect(longestGap(arrivals, now)?.mostMs).toBe(expected);
        arrivals = withArrival(arrivals, now, true);
        expect(longestGap(arrivals, now)?.leastMs).toBe(expected);
      }
    }),
  );
});

test('whenever the app is ended, the stored copy brackets the true last arrival', () => {
  const WRITE_EVERY_MS = 15 * MINUTE_MS;
  fc.assert(
    fc.property(waits, (waitsMs) => {
      let [arrivals, now, writeAt] = [arrivalsFrom(0), 0, 0];
      let stored = arrivals;
      for (const waitMs of waitsMs) {
        now += waitMs;
        for (; writeAt <= now; writeAt += WRITE_EVERY_MS)
          stored = arrivalsToStore(arrivals, writeAt, WRITE_EVERY_MS);
        const isUrgent = isNextArrivalUrgent(arrivals, now);
        arrivals = withArrival(arrivals, now, true);
        if (isUrgent) stored = arrivalsToStore(arrivals, now, WRITE_EVERY_MS);
        expect(stored.last.at).toBeLessThanOrEqual(now);
        expect(stored.last.at + stored.last.doubtMs).toBeGreaterThanOrEqual(now);
      }
    }),
  );
});

test('an arrival in the open app leaves the last one in a pocket as it was', () => {
  const arrivals = withArrival(withArrival(arrivalsFrom(0), 1000, true), 2000, false);
  expect([arrivals.lastInPocket?.at, arrivals.last.at]).toEqual([1000, 2000]);
});
