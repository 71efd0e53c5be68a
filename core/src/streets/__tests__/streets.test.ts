import fc from 'fast-check';
import { blockAround, centreOf, tileBounds, tileOf } from '../../geo';
import {
  firstZoomOf,
  forbidsWholeRegions,
  KEEP_STREETS_MS,
  lastZoomOf,
  latOfMercator,
  levelOf,
  levelsFor as levelsForView,
  levelsOfBlock,
  mercator,
  onlyInView,
  rangeOver,
  streetTileName,
  streetTileUrl,
  tilesIn,
  tilesToForget,
  zoomsToDraw,
} from '..';

const HOME = { lat: 37.7665, lng: -122.4475 };
const REGION = tileOf(HOME);
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-84, 84), lng: fc.oneof(between(-180, 180), between(179.9, 180)) });

function viewOn({ lat, lng }, zoom) {
  const [halfWidth, halfHeight] = [195, 422].map((points) => points / (256 * 2 ** zoom));
  const latAt = (side) => latOfMercator(mercator(lat) + side * halfHeight * 2 * Math.PI);
  return {
    west: lng - halfWidth * 360,
    east: lng + halfWidth * 360,
    south: latAt(-1),
    north: latAt(1),
    zoom,
  };
}
const levelsFor = (view, home = null) => levelsForView(view, home);
const namesIn = (...levels) => levels.flatMap(tilesIn).map(streetTileName);
const holding = (names, tile = {}) =>
  new Map(names.map((name) => [name, { kind: 'picture', bytes: 10, savedAt: 0, ...tile }]));

test('tiles are numbered as in a tile URL', () => {
  const [tile] = tilesIn(rangeOver({ south: HOME.lat, north: HOME.lat, west: HOME.lng, east: HOME.lng }, 15));
  expect(streetTileUrl('https://tiles.test/{z}/{x}/{y}.png', tile)).toBe(
    'https://tiles.test/15/5238/12666.png',
  );
});

test('no level has more than 1,024 tiles, at any latitude', () => {
  for (let lat = -89.99; lat < 90; lat += 0.09) {
    const region = tileOf({ lat, lng: lat * 2 });
    expect(tilesIn(levelOf(region, lastZoomOf(region))).length).toBeLessThanOrEqual(1024);
  }
  expect([0, 52.5, 60, 70, 78].map((lat) => lastZoomOf(tileOf({ lat, lng: 13 })))).toEqual([
    16, 16, 15, 15, 14,
  ]);
});

test('a view at street zoom wants its whole region, coarse to fine', () => {
  expect(levelsFor(viewOn(HOME, 15))).toEqual([12, 13, 14, 15].map((z) => levelOf(REGION, z)));
  expect(levelsFor(viewOn(HOME, 18)).at(-1)).toEqual(levelOf(REGION, 16));
});

test('A18: two views that touch only one region want the same tiles in the same order', () => {
  const part = fc.tuple(between(0.25, 0.75), between(0.25, 0.75));
  fc.assert(
    fc.property(
      anywhere,
      part,
      part,
      fc.oneof(between(15, 18), between(6, 8)),
      (place, first, second, zoom) => {
        const { south, west, north, east } = tileBounds(tileOf(place));
        const [one, other] = [first, second].map(([up, across]) =>
          levelsFor(viewOn({ lat: south + up * (north - south), lng: west + across * (east - west) }, zoom)),
        );
        expect(one).toEqual(other);
      },
    ),
  );
});

test('zoomed out, the requests are the same from anywhere in the region, also with a sheet open', () => {
  const share = between(0, 1);
  const spot = fc.tuple(share, share, between(0, 0.3));
  fc.assert(
    fc.property(
      between(-55, 55),
      between(-180, 180),
      spot,
      spot,
      fc.constantFrom(5, 9, 11, 12, 13, 14, 14.25),
      (lat, lng, first, second, zoom) => {
        const home = tileOf({ lat, lng });
        const { south, west, north, east } = tileBounds(home);
        const [one, other] = [first, second].map(([up, across, pushed]) => {
          const northing =
            mercator(south + up * (north - south)) - (pushed * 844 * 2 * Math.PI) / (256 * 2 ** zoom);
          return levelsFor(
            viewOn({ lat: latOfMercator(northing), lng: west + across * (east - west) }, zoom),
            home,
          );
        });
        expect(one).toEqual(other);
      },
    ),
  );
});

test('what is wanted fills the view, and only tiles wider than a region come outside a whole level', () => {
  fc.assert(
    fc.property(anywhere, between(5, 18), (place, zoom) => {
      const view = viewOn(place, zoom);
      const levels = levelsFor(view);
      const { z } = levels[0];
      const names = new Set(namesIn(...levels));
      expect(namesIn(rangeOver(view, z)).filter((name) => !names.has(name))).toEqual([]);
      const { west, east } = tileBounds(tileOf(place));
      if (360 / 2 ** z > (east - west) * 1.02) return;
      for (const level of levels.filter((each) => each.z >= z + 3)) {
        const x = (level.left + level.right + 1) / 2 / 2 ** level.z;
        const y = (level.top + level.bottom + 1) / 2 / 2 ** level.z;
        const region = tileOf({ lng: x * 360 - 180, lat: latOfMercator((0.5 - y) * 2 * Math.PI) });
        expect(level).toEqual(levelOf(region, level.z));
      }
    }),
  );
});

test('on a border both regions are wanted, in the same order from either side', () => {
  const { east } = tileBounds(REGION);
  const [inside, outside] = [-0.002, 0.002].map((step) =>
    levelsFor(viewOn({ ...HOME, lng: east + step }, 15)),
  );
  expect(inside).toEqual(outside);
  expect(inside.map(({ z }) => z)).toEqual([12, 12, 13, 13, 14, 14, 15, 15]);
  expect(firstZoomOf(REGION)).toBe(12);
});

test.each([
  ['https://tile.openstreetmap.org/{z}/{x}/{y}.png', true],
  ['http://A.Tile.OSM.org.:80/{z}/{x}/{y}.png', true],
  ['https://a.tile.openstreetmap.fr/hot/{z}/{x}/{y}.png', true],
  ['https://tile.openstreetmap.org.example.com/{z}/{x}/{y}.png', false],
  ['https://notopenstreetmap.org/{z}/{x}/{y}.png', false],
  ['https://example.com/tile.openstreetmap.org/{z}/{x}/{y}.png', false],
])('%s forbids whole regions: %s', (url, forbids) => {
  expect(forbidsWholeRegions(url)).toBe(forbids);
});

test('such a host is asked only for what is on screen', () => {
  expect(namesIn(...onlyInView(viewOn(HOME, 15))).length).toBeLessThanOrEqual(15);
});

describe('keeping', () => {
  const block = levelsOfBlock(blockAround(REGION));
  const home = namesIn(...levelsFor(viewOn(HOME, 15)));

  test("the walker's block stays and other regions go, with their tiles along its border", () => {
    const beyond = { ...HOME, lat: centreOf(tileBounds(REGION)).lat - 0.18 };
    const other = namesIn(levelOf(tileOf(beyond), 15));
    expect(tilesToForget(holding([...home, ...other]), block, 0, Infinity)).toEqual(other);
  });

  test('an unfinished level stays, and tiles from its middle do not', () => {
    const level = namesIn(levelOf(REGION, 15));
    const kept = holding([...level.slice(0, 30), ...level.slice(50, 53)]);
    expect(tilesToForget(kept, [levelOf(REGION, 15)], 0, Infinity)).toEqual(level.slice(50, 53));
  });

  test('after 30 days everything goes', () => {
    expect(tilesToForget(holding(home), block, KEEP_STREETS_MS - 1, Infinity)).toEqual([]);
    expect(tilesToForget(holding(home), block, KEEP_STREETS_MS, Infinity)).toEqual(home);
  });

  test('without room the finest go first', () => {
    expect(tilesToForget(holding(home), block, 0, 10 * (home.length - 40))).toEqual(home.slice(-40));
  });
});

test('the sharpest level is drawn alone, and over a coarser one where it has gaps', () => {
  const view = viewOn(HOME, 15);
  const kept = holding(namesIn(...levelsFor(view)));
  expect(zoomsToDraw(kept, view)).toEqual([15]);
  expect(zoomsToDraw(kept, viewOn(HOME, 18))).toEqual([15]);
  kept.set('15-5238-12666', { kind: 'blank', bytes: 0, savedAt: 0 });
  expect(zoomsToDraw(kept, view)).toEqual([14, 15]);
  expect(zoomsToDraw(new Map(), view)).toEqual([]);
});
