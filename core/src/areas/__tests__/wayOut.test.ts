import fc from 'fast-check';
import { between } from '../../geo/__tests__/arbitraries';
import { bearingOf, certainLevel, COMPASS_POINTS, destination, WAY_OUT_ROOM_M, wayOut } from '../../index';
import { areaAt, HERE, layouts, levelAt } from './layouts';

/** Walks in steps of 5 m until there is room. False if a higher level comes within `slackM` first. */
function leadsOut(from, areas, direction, slackM) {
  const level = levelAt(from, areas);
  for (let metres = 0; metres < 1990; metres += 5) {
    const place = destination(from, bearingOf(direction), metres);
    if (levelAt(place, areas, slackM) > level) return false;
    if (levelAt(place, areas, WAY_OUT_ROOM_M + slackM) < level) return true;
  }
  return false;
}

test('the way out of one area is straight to its edge, and there is none outside it', () => {
  expect(wayOut(HERE, [areaAt(HERE, 0, 220)])).toMatchObject({
    metres: expect.closeTo(120, 3),
    direction: 's',
    leavesEveryArea: true,
  });
  expect(wayOut(HERE, [areaAt(HERE, 0, 341)])).toBeNull();
});

test('it does not lead into the next area', () => {
  expect(wayOut(HERE, [areaAt(HERE, 0, 220), areaAt(HERE, 180, 400)]).direction).toMatch(/^[ew]$/);
});

test('it does not end in a sliver between two circles', () => {
  const next = areaAt(HERE, 180, 475);
  const { direction, metres } = wayOut(HERE, [areaAt(HERE, 0, 220), next]);
  expect(direction).not.toBe('s');
  expect(levelAt(destination(HERE, bearingOf(direction), metres), [next], WAY_OUT_ROOM_M)).toBe(0);
});

test('it leads out of the worst first, and says that a lower level follows', () => {
  const around = COMPASS_POINTS.map((direction) => areaAt(HERE, bearingOf(direction), 350));
  expect(wayOut(HERE, [areaAt(HERE, 90, 200, 400, 3), ...around])).toMatchObject({
    metres: expect.closeTo(200, 3),
    direction: 'w',
    level: 3,
    leavesEveryArea: false,
  });
});

test('it goes round a fight when that is not much further', () => {
  const withSouth = (more) => [areaAt(HERE, 0, 200, 400, 3), areaAt(HERE, 180, 400, 340, 2, more)];
  expect(wayOut(HERE, withSouth({})).direction).toBe('s');
  expect(wayOut(HERE, withSouth({ otherCategories: ['fight'] })).direction).toMatch(/^[ew]$/);
});

test('it says where its line would go on into a higher level', () => {
  const holding = areaAt(HERE, 0, 320);
  expect(wayOut(HERE, [holding, areaAt(HERE, 180, 500)])).toMatchObject({ direction: 's', worseAtM: null });
  expect(wayOut(HERE, [holding, areaAt(HERE, 180, 500, 400, 3)])).toMatchObject({
    direction: 's',
    worseAtM: expect.closeTo(100, 3),
  });
});

test('there is none when a higher level lies all round', () => {
  const ring = COMPASS_POINTS.map((direction) => areaAt(HERE, bearingOf(direction), 600, 400, 3));
  expect(wayOut(HERE, [areaAt(HERE, 0, 0), ...ring])).toBeNull();
});

test('among any areas there is one whenever some direction leads out past no higher level', () => {
  fc.assert(
    fc.property(layouts, ({ here, areas }) => {
      if (COMPASS_POINTS.some((direction) => leadsOut(here, areas, direction, 1)))
        expect(wayOut(here, areas)).toMatchObject({ level: levelAt(here, areas) });
    }),
    { numRuns: 300 },
  );
});

test('under 15 m of noise it keeps its direction, unless that no longer leads out from the fix', () => {
  const noise = fc.array(fc.noBias(fc.tuple(between(0, 360), between(0, 15))), { minLength: 12 });
  fc.assert(
    fc.property(layouts, noise, ({ here, areas }, errors) => {
      let previous = null;
      for (const [bearing, metres] of errors) {
        const fix = destination(here, bearing, metres);
        const way = wayOut(fix, areas, previous);
        if (previous && way?.direction !== previous.direction)
          expect(leadsOut(fix, areas, previous.direction, 1)).toBe(false);
        previous = way;
      }
    }),
    { numRuns: 100 },
  );
});

test('it turns at once for someone who stands still when a higher level appears on the way', () => {
  const holding = areaAt(HERE, 0, 220);
  const way = wayOut(HERE, [holding, areaAt(HERE, 180, 480, 400, 3)], wayOut(HERE, [holding]));
  expect(way.direction).toMatch(/^[ew]$/);
});

test('it turns for someone who has walked across the area', () => {
  const areas = [areaAt(HERE, 0, 220)];
  expect(wayOut(destination(HERE, 0, 440), areas, wayOut(HERE, areas)).direction).toBe('n');
});

test('a poor fix is certain only of the level that holds its whole ring', () => {
  const red = areaAt(HERE, 0, 0, 400, 3);
  const around = COMPASS_POINTS.map((direction) => areaAt(HERE, bearingOf(direction), 400));
  expect([250, 450, Infinity].map((accuracyM) => certainLevel(HERE, accuracyM, [red]))).toEqual([
    3,
    null,
    null,
  ]);
  expect(certainLevel(HERE, 450, [red, ...around])).toBe(2);
});
