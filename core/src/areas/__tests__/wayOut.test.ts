import fc from 'fast-check';
import { anywhere, between } from '../../geo/__tests__/arbitraries';
import { areasWithin, COMPASS_POINTS, destination, mostPressingFirst, sideOf, wayOut } from '../../index';

const HERE = { lat: 37.7665, lng: -122.4475 };
const areaAt = (from, bearing, metres, radiusM = 340, level = 2) => {
  const { lat, lng } = destination(from, bearing, metres);
  return { centerLat: lat, centerLng: lng, radiusM, level };
};

test('the way out of one area is straight to its edge, and there is none outside it', () => {
  expect(wayOut(HERE, [areaAt(HERE, 0, 220)])).toEqual({ metres: expect.closeTo(120, 3), direction: 's' });
  expect(wayOut(HERE, [areaAt(HERE, 0, 341)])).toBeNull();
});

test('it does not lead into the next area', () => {
  expect(wayOut(HERE, [areaAt(HERE, 0, 220), areaAt(HERE, 180, 400)]).direction).toMatch(/^[ew]$/);
});

test('among any areas it ends just outside them all, and no other direction is out sooner', () => {
  const circles = fc.array(fc.tuple(between(0, 360), between(0, 900), between(280, 400)), { maxLength: 12 });
  fc.assert(
    fc.property(
      anywhere.filter(({ lat }) => Math.abs(lat) < 85),
      between(0, 270),
      circles,
      (here, metres, others) => {
        const areas = [areaAt(here, 10, metres, 280), ...others.map((circle) => areaAt(here, ...circle))];
        const way = wayOut(here, areas);
        const isHeld = (direction, distance, marginM) =>
          areasWithin(destination(here, 45 * COMPASS_POINTS.indexOf(direction), distance), areas, marginM)
            .length > 0;
        expect(isHeld(way.direction, way.metres, -0.1)).toBe(false);
        for (const direction of COMPASS_POINTS)
          for (const share of [0.25, 0.5, 0.75, 1])
            expect(isHeld(direction, share * way.metres, 0.1)).toBe(true);
      },
    ),
    { numRuns: 300 },
  );
});

test('sides turn with the course', () => {
  fc.assert(
    fc.property(between(0, 360), between(-44, 44), (course, off) => {
      const sides = [0, 90, 180, 270].map((turn) => sideOf((course + turn + off + 360) % 360, course));
      expect(sides).toEqual(['ahead', 'right', 'behind', 'left']);
    }),
  );
});

test('a moving walker hears of what holds them, then of what is not behind them', () => {
  const [holding, redBehind, yellowAhead] = [
    areaAt(HERE, 180, 100, 280, 1),
    areaAt(HERE, 180, 500, 400, 3),
    areaAt(HERE, 0, 450, 280, 1),
  ];
  const order = (course) =>
    mostPressingFirst(areasWithin(HERE, [redBehind, yellowAhead, holding], 500), course).map(
      ({ area }) => area,
    );
  expect(order(0)).toEqual([holding, yellowAhead, redBehind]);
  expect(order(null)).toEqual([holding, redBehind, yellowAhead]);
});

test('an area near enough to alert comes before a worse one that is not', () => {
  const [yellow, red] = [areaAt(HERE, 0, 430, 280, 1), areaAt(HERE, 90, 830, 400, 3)];
  const order = mostPressingFirst(areasWithin(HERE, [red, yellow], 500), null);
  expect(order.map(({ area }) => area)).toEqual([yellow, red]);
});
