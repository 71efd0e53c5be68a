import fc from 'fast-check';
import { between } from '../../geo/__tests__/arbitraries';
import {
  areApart,
  courseOf,
  destination,
  FIX_LIMITS,
  holdFixes,
  MINUTE_MS,
  nextMotion,
  PrecisePosition,
  restStateOf,
  SECOND_MS,
  usableFix,
} from '../../index';

const HERE = { lat: 37.7665, lng: -122.4475 };
const fixAt = (bearing, metres, accuracyM, takenAt) => {
  const { lat, lng } = destination(HERE, bearing, metres);
  return new PrecisePosition(lat, lng, accuracyM, takenAt);
};
const motionOf = (count, fixOf) =>
  Array.from({ length: count }, (_, step) => fixOf(step, step * 30 * SECOND_MS)).reduce(nextMotion, null);

test('each use gets the newest fix that is good enough, unless a newer one of the batch rules it out', () => {
  const fixes = fc.array(fc.tuple(between(0, 360), between(0, 600), fc.constantFrom(10, 80, 150, 400)), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(fixes, fc.constantFrom(...Object.keys(FIX_LIMITS)), (story, use) => {
      const all = story.map((fix, index) => fixAt(...fix, index * SECOND_MS));
      const newest = all.findLast(({ accuracyM }) => accuracyM <= FIX_LIMITS[use].accuracyM);
      const isRuledOut = newest && all.some((fix) => fix.takenAt > newest.takenAt && areApart(fix, newest));
      const held = holdFixes([], [...all].reverse());
      expect(usableFix(held, use, 10 * SECOND_MS)).toBe(!newest || isRuledOut ? null : newest);
      expect(held.length).toBeLessThanOrEqual(3);
    }),
    { numRuns: 500 },
  );
});

test('a fix serves a report for a minute, and alerts for five', () => {
  const held = holdFixes([], [fixAt(0, 0, 10, 0)]);
  const usesAt = (now) => Object.keys(FIX_LIMITS).filter((use) => usableFix(held, use, now));
  expect([1, 2, 5, 5.1].map((minutes) => usesAt(minutes * MINUTE_MS).length)).toEqual([4, 3, 1, 0]);
});

test('scattered fixes, strays among them, are a rest after 30 minutes', () => {
  const scatter = fc.array(fc.tuple(between(0, 360), between(0, 49), fc.nat(9)), {
    minLength: 61,
    maxLength: 61,
  });
  fc.assert(
    fc.property(scatter, (spots) => {
      const fixOf = (step, at) => {
        const [bearing, metres, stray] = spots[step];
        return stray === 0 && step % 5 > 0
          ? fixAt(bearing, 15 * metres, 800, at)
          : fixAt(bearing, metres, 35, at);
      };
      expect([restStateOf(motionOf(60, fixOf)), restStateOf(motionOf(61, fixOf))]).toEqual([
        'moving',
        'resting',
      ]);
      expect(courseOf(motionOf(61, fixOf), 30 * MINUTE_MS)).toBeNull();
    }),
  );
});

test('even a slow walk is no rest, and has its course until a minute after it stops', () => {
  fc.assert(
    fc.property(between(1, 359), between(0.5, 3), (bearing, speed) => {
      const motion = motionOf(121, (step, at) => fixAt(bearing, 30 * speed * step, 5, at));
      expect(restStateOf(motion)).toBe('moving');
      expect(courseOf(motion, 60 * MINUTE_MS)).toBeCloseTo(bearing, 0);
      expect(courseOf(motion, 61.1 * MINUTE_MS)).toBeNull();
    }),
  );
});

test.each([
  ['one rough fix elsewhere', [[150, 30]], 'stirring'],
  [
    'a rough fix elsewhere and one back home',
    [
      [150, 30],
      [0, 30],
    ],
    'resting',
  ],
  [
    'two rough fixes elsewhere',
    [
      [150, 30],
      [170, 30],
    ],
    'moving',
  ],
  ['one sure fix elsewhere', [[110, 10]], 'moving'],
])('after a rest, %s leaves the walker as %j → %s', (_, then, restState) => {
  const fixOf = (step, at) => fixAt(0, ...(then[step - 61] ?? [0, 30]), at);
  expect(restStateOf(motionOf(61 + then.length, fixOf))).toBe(restState);
});

test('a clock that is set forward an hour makes no rest', () => {
  expect(restStateOf(motionOf(2, (step) => fixAt(0, 0, 10, step * 60 * MINUTE_MS)))).toBe('moving');
});
