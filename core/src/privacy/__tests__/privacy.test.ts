import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { anywhere, fraction, pointIn } from '../../geo/__tests__/arbitraries';
import { cellBounds, cellOf, destination, distanceM, offsetPosition, PrecisePosition } from '../../index';

const fixAt = ({ lat, lng }) => new PrecisePosition(lat, lng, 5, 0);
const secretOf = (n) => createHash('sha256').update(String(n)).digest();
const northwardM = (point, secret) => (offsetPosition(fixAt(point), secret).lat - point.lat) * 111_195;

test('a precise position does not survive serialising', () => {
  expect(JSON.stringify({ here: fixAt({ lat: 37.7665, lng: -122.4475 }) })).toBe('{"here":"withheld"}');
});

test('the offset is at most 50 m and the same all over a cell', () => {
  fc.assert(
    fc.property(anywhere, fraction, fraction, fc.nat(), (place, x, y, device) => {
      const neighbour = pointIn(cellBounds(cellOf(place)), x, y);
      const moved = (point) => distanceM(point, offsetPosition(fixAt(point), secretOf(device)));
      expect(moved(place)).toBeLessThanOrEqual(50);
      expect(moved(neighbour)).toBeCloseTo(moved(place), 3);
      expect(northwardM(neighbour, secretOf(device))).toBeCloseTo(northwardM(place, secretOf(device)), 1);
    }),
    { numRuns: 500 },
  );
});

test('the next cell and the next device get unrelated offsets', () => {
  const home = { lat: 37.7665, lng: -122.4475 };
  const correlation = (other) => {
    const pairs = Array.from({ length: 5000 }, (_, n) => [northwardM(home, secretOf(n)), other(n)]);
    return pairs.reduce((sum, [a, b]) => sum + a * b, 0) / pairs.reduce((sum, [a]) => sum + a * a, 0);
  };
  expect(Math.abs(correlation((n) => northwardM(destination(home, 90, 260), secretOf(n))))).toBeLessThan(0.1);
  expect(Math.abs(correlation((n) => northwardM(home, secretOf(n + 1))))).toBeLessThan(0.1);
});
