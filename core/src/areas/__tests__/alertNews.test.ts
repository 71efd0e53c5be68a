import fc from 'fast-check';
import {
  areaCentre,
  CATEGORIES,
  cellOf,
  destination,
  distanceM,
  hasFight,
  isNews,
  newsAmong,
  toldOf,
} from '../../index';

const HERE = { lat: 37.7665, lng: -122.4475 };

function areaAt(metresEast, level, category, ...otherCategories) {
  const centre = destination(HERE, 90, metresEast);
  return {
    id: `at-${metresEast}`,
    cellId: cellOf(centre),
    centerLat: centre.lat,
    centerLng: centre.lng,
    radiusM: 220 + 60 * level,
    level,
    category,
    otherCategories,
  };
}
const told = (area, how = 'sounded') => ({ area, ...toldOf(area, how) });

test.each([
  ['another cell of it', areaAt(250, 2, 'gathering'), false],
  ['a lesser cell of it', areaAt(250, 1, 'gathering'), false],
  ['a category of the same weight', areaAt(250, 2, 'weather'), false],
  ['an area that just overlaps it', areaAt(679, 2, 'gathering'), false],
  ['an area that just does not', areaAt(681, 2, 'gathering'), true],
  ['a higher level beside it', areaAt(250, 3, 'gathering'), true],
  ['its own rise', areaAt(0, 3, 'gathering'), true],
  ['police at a lower level', areaAt(250, 1, 'police'), true],
  ['a fight among its gatherings', areaAt(0, 2, 'gathering', 'fight'), true],
])('after a level 2 gathering, whether %s is news', (_, area, expected) => {
  expect(isNews(area, [told(areaAt(0, 2, 'gathering'))])).toBe(expected);
});

test('a fight is news over 400 m from any that sounded, however many joined silently in between', () => {
  const known = [told(areaAt(0, 2, 'fight')), told(areaAt(390, 2, 'fight'), 'silently')];
  expect([-390, -410, 700].map((metres) => isNews(areaAt(metres, 2, 'fight'), known))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a fight that joined silently does not become news when the one that sounded ends', () => {
  const fight = areaAt(390, 2, 'fight');
  expect(isNews(fight, [told(fight, 'silently')])).toBe(false);
});

test('one sound names the fight first, then what it leaves out, and nothing twice', () => {
  const [red, fight] = [areaAt(0, 3, 'gathering'), areaAt(500, 2, 'fight')];
  expect(newsAmong([areaAt(-250, 1, 'gathering'), red, areaAt(250, 3, 'gathering'), fight], [])).toEqual([
    fight,
    red,
  ]);
});

test('once the news is told, none is left, and every fight is within 400 m of a named one', () => {
  const cell = fc.tuple(
    fc.nat(12),
    fc.integer({ min: 1, max: 3 }),
    fc.shuffledSubarray([...CATEGORIES], { minLength: 1 }),
  );
  fc.assert(
    fc.property(fc.uniqueArray(cell, { selector: ([index]) => index }), (cells) => {
      const areas = cells.map(([index, level, categories]) => areaAt(260 * index, level, ...categories));
      const named = newsAmong(areas, []);
      expect(
        newsAmong(
          areas,
          named.map((area) => told(area)),
        ),
      ).toEqual([]);
      const isNamed = (fight) =>
        named.filter(hasFight).some((other) => distanceM(areaCentre(fight), areaCentre(other)) <= 400);
      expect(areas.filter(hasFight).every(isNamed)).toBe(true);
    }),
  );
});
