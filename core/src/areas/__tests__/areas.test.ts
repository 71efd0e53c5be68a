import fc from 'fast-check';
import { anywhere, between, fraction, pointIn } from '../../geo/__tests__/arbitraries';
import {
  areaCentre,
  CATEGORIES,
  categoriesOf,
  cellBounds,
  cellOf,
  centreOf,
  destination,
  distanceM,
  dueAlerts,
  foldReport,
  hasFight,
  HOUR_MS,
  MINUTE_MS,
  nearbyAreas,
  nextReportAt,
  onePerCell,
  secondsUntil,
  warningAreaSchema,
} from '../../index';

const HERE = { lat: 37.7665, lng: -122.4475 };
let ids = 0;
const randomness = (...draws) => ({ newId: () => `area-${ids++}`, random: () => draws.shift() ?? 0.5 });

/** Folds `category` or `[category, minute]` reports into one area. */
const areaAfter = (...reports) =>
  reports
    .map((report) => [report].flat())
    .reduce(
      (tallied, [category, minute = 0]) =>
        foldReport(tallied, { cellId: cellOf(HERE), category, receivedAt: minute * MINUTE_MS }, randomness()),
      undefined,
    ).area;

describe('area rules', () => {
  test.each([
    [['weather'], 1, 280, 'weather'],
    [['police'], 1, 280, 'police'],
    [['fight'], 2, 340, 'fight'],
    [['police', 'fight'], 2, 340, 'fight'],
    [['fight', 'fight'], 3, 400, 'fight'],
    [['weather', 'gathering'], 1, 280, 'gathering'],
    [['fight', 'weather', 'weather'], 2, 340, 'weather'],
  ])('%j gives level %i, %i m, shown as %s', (reports, level, radiusM, category) => {
    expect(areaAfter(...reports)).toMatchObject({ level, radiusM, category, reportCount: reports.length });
  });

  test('an area names its other categories, heaviest first, for as long as they count', () => {
    expect(areaAfter('weather', 'weather', 'gathering', 'fight').otherCategories).toEqual([
      'fight',
      'gathering',
    ]);
    expect(areaAfter('fight', 'fight')).not.toHaveProperty('otherCategories');
    expect(areaAfter('fight', ['weather', 20], ['weather', 40])).not.toHaveProperty('otherCategories');
  });

  test('a trickle of weather reports does not keep an old fight red', () => {
    expect(areaAfter('fight', 'fight', ['weather', 20])).toMatchObject({
      level: 3,
      expiresAt: 50 * MINUTE_MS,
    });
    expect(areaAfter('fight', 'fight', ['weather', 20], ['weather', 40])).toMatchObject({
      level: 1,
      category: 'weather',
    });
  });

  test('the circle stays put until the area expires; then a report opens a new one', () => {
    const report = (minute) => ({ cellId: cellOf(HERE), category: 'fight', receivedAt: minute * MINUTE_MS });
    const first = foldReport(undefined, report(0), randomness(0.1, 0.9));
    const { id, centerLat, centerLng } = first.area;
    expect(foldReport(first, report(29), randomness()).area).toMatchObject({ id, centerLat, centerLng });
    const later = foldReport(first, report(30), randomness()).area;
    expect(later.id).not.toBe(id);
    expect(later.reportCount).toBe(1);
  });

  test('the reporter is inside the circle, anywhere', () => {
    const extreme = fc.oneof(fraction, fc.constantFrom(0, 1 - 1e-9));
    fc.assert(
      fc.property(
        anywhere,
        extreme,
        extreme,
        fraction,
        extreme,
        fc.constantFrom(...CATEGORIES),
        (place, x, y, turn, reach, category) => {
          const reporter = pointIn(cellBounds(cellOf(place)), x, y);
          const { area } = foldReport(
            undefined,
            { cellId: cellOf(reporter), category, receivedAt: 0 },
            randomness(turn, reach),
          );
          expect(warningAreaSchema.parse(area)).toEqual(area);
          expect(distanceM(reporter, areaCentre(area))).toBeLessThan(area.radiusM);
          expect(distanceM(centreOf(cellBounds(area.cellId)), areaCentre(area))).toBeLessThan(100.1);
        },
      ),
      { numRuns: 3000 },
    );
  });

  test('two areas in one cell are one warning: the higher level, the newer times and every category', () => {
    const [red, yellow] = [areaAfter('fight', 'fight'), areaAfter(['weather', 10])];
    const { updatedAt, expiresAt } = yellow;
    const both = { ...red, otherCategories: ['weather'], reportCount: 3, updatedAt, expiresAt };
    expect([onePerCell([yellow, red]), onePerCell([red, yellow])]).toEqual([[both], [both]]);
    expect(onePerCell([red])[0]).toBe(red);
  });

  test('a fight in the cell of an older gathering of its level leads, in the gathering’s circle', () => {
    const gathering = areaAfter('gathering', 'gathering', 'gathering');
    const fight = { ...areaAfter(['fight', 10]), centerLat: gathering.centerLat + 0.001 };
    expect(onePerCell([gathering, fight])).toMatchObject([
      { id: gathering.id, centerLat: gathering.centerLat, category: 'fight', otherCategories: ['gathering'] },
    ]);
  });

  test('a fight counts wherever it is among an area’s categories', () => {
    const mixed = areaAfter('gathering', 'gathering', 'weather', 'fight');
    expect(categoriesOf(mixed)).toEqual(['fight', 'gathering', 'weather']);
    expect([mixed, areaAfter('fight'), areaAfter('police')].map(hasFight)).toEqual([true, true, false]);
  });
});

test('an eager reporter gets one report in 5 minutes and three in an hour', () => {
  const accepted = [];
  for (let now = 0; now <= HOUR_MS + 5 * MINUTE_MS; now += 1000) {
    if (secondsUntil(nextReportAt(accepted), now) === 0) accepted.push(now);
  }
  expect(accepted.map((time) => time / MINUTE_MS)).toEqual([0, 5, 10, 60, 65]);
});

describe('approach', () => {
  const areaAt = (from, bearing, edgeM, level = 2) => {
    const { lat, lng } = destination(from, bearing, 340 + edgeM);
    return { ...areaAfter('fight'), centerLat: lat, centerLng: lng, level };
  };
  const ask = (areas, changes = {}) =>
    dueAlerts({
      position: HERE,
      areas,
      rule: { alertRadiusM: 200, minLevel: 1 },
      log: {},
      now: 0,
      ...changes,
    }).map(({ area }) => area);

  test('alerts exactly inside radius plus alert radius, anywhere', () => {
    fc.assert(
      fc.property(anywhere, between(0, 360), between(100, 500), (position, bearing, alertRadiusM) => {
        const [inside, outside] = [-0.01, 0.01].map((step) => areaAt(position, bearing, alertRadiusM + step));
        expect(ask([outside, inside], { position, rule: { alertRadiusM, minLevel: 1 } })).toEqual([inside]);
      }),
      { numRuns: 1000 },
    );
  });

  test('skips low levels, expired areas and repeats within 20 minutes', () => {
    const area = areaAt(HERE, 0, 100);
    expect(ask([area], { rule: { alertRadiusM: 200, minLevel: 3 } })).toEqual([]);
    expect(ask([area], { rule: { alertRadiusM: 200, minLevel: 2 } })).toEqual([area]);
    expect(ask([area], { now: area.expiresAt })).toEqual([]);
    expect(ask([area], { log: { [area.id]: 0 }, now: 20 * MINUTE_MS - 1 })).toEqual([]);
    expect(ask([area], { log: { [area.id]: 0 }, now: 20 * MINUTE_MS })).toEqual([area]);
  });

  test('orders alerts by level, and the nearby list by what presses most', () => {
    const [holding, closeRed, closeYellow, farYellow, farRed, beyond] = [
      [-50, 1],
      [150, 3],
      [50, 1],
      [900, 1],
      [1900, 3],
      [2100, 3],
    ].map(([edgeM, level]) => areaAt(HERE, 90, edgeM, level));
    const shuffled = [beyond, farRed, closeYellow, holding, farYellow, closeRed];
    expect(ask(shuffled)).toEqual([closeRed, holding, closeYellow]);
    expect(nearbyAreas(HERE, shuffled).map(({ area }) => area)).toEqual([
      holding,
      closeRed,
      closeYellow,
      farYellow,
      farRed,
    ]);
  });
});
