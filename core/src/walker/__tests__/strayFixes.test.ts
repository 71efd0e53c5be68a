import fc from 'fast-check';
import { destination } from '../../geo/distance';
import { SECOND_MS } from '../../time';
import { holdFixes } from '../heldFixes';
import { PrecisePosition } from '../precisePosition';
import { screenFix } from '../strayFixes';

function fixAt(seconds, metres, accuracyM = 10, bearing = 0) {
  const { lat, lng } = destination({ lat: 48, lng: 11 }, bearing, metres);
  return new PrecisePosition(lat, lng, accuracyM, seconds * SECOND_MS);
}

/** For each fix, whether it counted when it came. */
function counted(fixes) {
  let [held, stray] = [[], null];
  return fixes.map((fix) => {
    const screened = screenFix(held, stray, fix);
    [held, stray] = [holdFixes(held, screened.believed), screened.stray];
    return screened.believed.includes(fix);
  });
}

const ride = (speed, everyS) => Array.from({ length: 20 }, (_, n) => fixAt(n * everyS, n * everyS * speed));
const everyS = fc.integer({ min: 1, max: 600 });

test('up to 180 km/h no fix waits', () => {
  fc.assert(
    fc.property(fc.nat(50), everyS, (speed, seconds) => !counted(ride(speed, seconds)).includes(false)),
  );
});

test('at any speed no two fixes in a row wait', () => {
  fc.assert(
    fc.property(
      fc.nat(300),
      everyS,
      (speed, seconds) => !counted(ride(speed, seconds)).join().includes('false,false'),
    ),
  );
});

test.each([
  ['the same reading delivered twice', [fixAt(15, 6000), fixAt(15, 6000)], [false, false]],
  ['another stray on the far side', [fixAt(15, 6000), fixAt(30, 6000, 10, 180)], [false, false]],
  ['the same stray after a true fix', [fixAt(15, 6000), fixAt(30, 0), fixAt(45, 6000)], [false, true, false]],
  ['a rough fix before it that fits both places', [fixAt(15, 3000, 3000), fixAt(30, 6000)], [true, false]],
])('a stray is not borne out by %s', (_, fixes, expected) => {
  expect(counted([fixAt(0, 0), ...fixes]).slice(1)).toEqual(expected);
});

test('a rough fix between two at the new place does not start the wait again', () => {
  const fixes = [fixAt(0, 0), fixAt(15, 6000), fixAt(30, 3000, 3000), fixAt(45, 6000)];
  expect(counted(fixes)).toEqual([true, false, true, true]);
});

test('a rough fix that bears out a good one makes that count too', () => {
  const [good, rough] = [fixAt(15, 6000), fixAt(30, 6100, 600)];
  expect(screenFix([fixAt(0, 0)], good, rough)).toEqual({ believed: [good, rough], stray: null });
});

test('after a gap the first fix counts, however far away', () => {
  expect(counted([fixAt(0, 0), fixAt(360, 900_000)])).toEqual([true, true]);
});
