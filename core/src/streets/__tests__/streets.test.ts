import fc from 'fast-check';
import { blockAround, centreOf, destination, regionTileBounds, regionTileOf } from '../../geo';
import {
  forbidsWholeRegions,
  KEEP_STREETS_MS,
  lastZoomOf,
  latOfMercator,
  levelOf,
  levelsFor as levelsForView,
  mercator,
  onlyInView,
  rangeOver,
  regionToFetch,
  streetTileName,
  streetTileUrl,
  tilesIn,
  streetTilesToForget,
  zoomsToDraw,
} from '..';

const HOME = { lat: 37.7665, lng: -122.4475 };
const REGION = regionTileOf(HOME);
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
const levelsFor = (view, home = null, walker = null) =>
  levelsForView(view, regionToFetch(view, home, walker));
const namesIn = (...levels) => [...new Set(levels.flatMap(tilesIn).map(streetTileName))];
const holding = (names, tile = {}) =>
  new Map(names.map((name) => [name, { bytes: 10, width: 256, savedAt: 1, ...tile }]));

test('tiles are numbered as in a tile URL', () => {
  const [tile] = tilesIn(rangeOver({ south: HOME.lat, north: HOME.lat, west: HOME.lng, east: HOME.lng }, 15));
  expect(streetTileUrl('https://tiles.test/{z}/{x}/{y}.png', tile)).toBe(
    'https://tiles.test/15/5238/12666.png',
  );
});

test('no level has more than 1,024 tiles, at any latitude', () => {
  for (let lat = -89.99; lat < 90; lat += 0.09) {
    const region = regionTileOf({ lat, lng: lat * 2 });
    expect(tilesIn(levelOf(region, lastZoomOf(region))).length).toBeLessThanOrEqual(1024);
  }
  expect([0, 52.5, 60, 70, 78].map((lat) => lastZoomOf(regionTileOf({ lat, lng: 13 })))).toEqual([
    16, 16, 15, 15, 14,
  ]);
});

test('a view at street zoom wants the block up to zoom 14, and its own region beyond that', () => {
  const around = (z) =>
    blockAround(REGION)
      .slice(1)
      .map((region) => levelOf(region, z));
  const own = (...zooms) => zooms.map((z) => levelOf(REGION, z));
  const atStreetZoom = [...own(12), ...around(12), ...own(13, 14, 15), ...around(13), ...around(14)];
  expect(levelsFor(viewOn(HOME, 15))).toEqual(atStreetZoom);
  expect(levelsFor(viewOn(HOME, 18))).toEqual([...atStreetZoom, ...own(16)]);
});

test('A18: the requests are the same from anywhere in a region, corners included, also with a sheet open', () => {
  // The walker keeps their region until they are a tenth of it outside.
  const share = fc.oneof(fc.constantFrom(-0.1, 0, 1, 1.1), between(-0.1, 1.1));
  const anyZoom = fc.oneof(fc.integer({ min: 3, max: 18 }), between(3, 18));
  fc.assert(
    fc.property(
      anywhere,
      share,
      share,
      between(0, 0.3),
      anyZoom,
      fc.boolean(),
      (place, up, across, pushed, zoom, isFollowing) => {
        const home = regionTileOf(place);
        const { south, west, north, east } = regionTileBounds(home);
        const middle = centreOf(regionTileBounds(home));
        const walker = { lat: south + up * (north - south), lng: west + across * (east - west) };
        const northing = mercator(walker.lat) - (pushed * 844 * 2 * Math.PI) / (256 * 2 ** zoom);
        const view = { ...viewOn({ ...walker, lat: latOfMercator(northing) }, zoom), isFollowing };
        expect(namesIn(...levelsFor(view, home, walker)).join()).toBe(
          namesIn(...levelsFor(viewOn(middle, zoom), home, middle)).join(),
        );
      },
    ),
    { numRuns: 300 },
  );
});

describe('at a border, the next region is fetched', () => {
  const walker = { ...HOME, lng: regionTileBounds(REGION).east - 0.001 };
  const eastward = (metres, isFollowing) => ({ ...viewOn(destination(walker, 90, metres), 15), isFollowing });

  test('once the user has moved the map there', () => {
    expect(regionToFetch(eastward(1000, false), REGION, walker)).toBe(
      regionTileOf(destination(walker, 90, 1000)),
    );
  });

  test.each([
    ['for a nudge that leaves the walker in view', eastward(300, false), walker],
    ['for a view that has yet to catch up with the walker', eastward(5000, true), walker],
    ['when the fix is lost', eastward(300, true), null],
  ])('but not %s', (_, view, fix) => {
    expect(regionToFetch(view, REGION, fix)).toBe(REGION);
  });
});

test('what is wanted fills the view, and only tiles wider than a region come outside a whole level', () => {
  fc.assert(
    fc.property(anywhere, between(5, 18), (place, zoom) => {
      const view = viewOn(place, zoom);
      const levels = levelsFor(view);
      const z = Math.min(...levels.map((level) => level.z));
      const names = new Set(namesIn(...levels));
      expect(namesIn(rangeOver(view, z)).filter((name) => !names.has(name))).toEqual([]);
      const { west, east } = regionTileBounds(regionTileOf(place));
      for (const level of levels.filter((each) => 360 / 2 ** each.z < (east - west) * 0.98)) {
        const x = (level.left + level.right + 1) / 2 / 2 ** level.z;
        const y = (level.top + level.bottom + 1) / 2 / 2 ** level.z;
        const region = regionTileOf({ lng: x * 360 - 180, lat: latOfMercator((0.5 - y) * 2 * Math.PI) });
        expect(level).toEqual(levelOf(region, level.z));
      }
    }),
  );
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
  const streetsAt = (km, zoom = 15) => namesIn(...levelsFor(viewOn(destination(HOME, 0, 1000 * km), zoom)));
  const [home, work] = [streetsAt(0), streetsAt(50)];
  const forgotten = (kept, { now = 1, ...keeping } = {}) =>
    streetTilesToForget(kept, { wanted: [], walkerRegion: REGION, roomBytes: Infinity, ...keeping }, now);
  const visited = (...kms) =>
    new Map(kms.flatMap((km, turn) => [...holding(streetsAt(km), { savedAt: 10 * (turn + 1) })]));

  test('home and work both stay, and so does what the map needed when zoomed out on them', () => {
    const zoomedOut = [0, 50].flatMap((km) => [5, 9, 11, 12, 13].flatMap((zoom) => streetsAt(km, zoom)));
    expect(forgotten(holding([...home, ...work, ...zoomedOut]))).toEqual([]);
    expect(forgotten(holding(streetsAt(50, 12)))).toEqual([]);
  });

  test('of more regions the latest 12 stay, and one with sharp streets outlasts those around it', () => {
    const kept = visited(0, 50, 100, 150);
    forgotten(kept).forEach((name) => kept.delete(name));
    const wholeRegionsAt = (km, z) =>
      blockAround(regionTileOf(destination(HOME, 0, 1000 * km))).filter((region) =>
        namesIn(levelOf(region, z)).every((name) => kept.has(name)),
      ).length;
    expect([0, 50, 100, 150].map((km) => wholeRegionsAt(km, 14))).toEqual([9, 0, 3, 9]);
    expect([0, 50, 100, 150].map((km) => wholeRegionsAt(km, 15))).toEqual([1, 0, 1, 1]);
    expect(work.filter((name) => kept.has(name))).toEqual([]);
    expect(forgotten(kept)).toEqual([]);
  });

  test('an unfinished level stays, also with gaps', () => {
    const level = namesIn(levelOf(REGION, 15));
    expect(forgotten(holding(level.slice(0, 5)))).toEqual([]);
    expect(forgotten(holding([...level.slice(2, 30), ...level.slice(50, 53)]))).toEqual([]);
  });

  test("a region that goes takes its sharp tiles along the block's border with it", () => {
    const beyond = { ...HOME, lat: centreOf(regionTileBounds(REGION)).lat - 0.18 };
    const other = namesIn(levelOf(regionTileOf(beyond), 15));
    expect(forgotten(holding([...home, ...other]), { now: 2 * KEEP_STREETS_MS })).toEqual(other);
  });

  test("after half a year other regions go, and the walker's block stays", () => {
    const kept = holding([...home, ...work]);
    expect(forgotten(kept, { now: KEEP_STREETS_MS })).toEqual([]);
    expect(forgotten(kept, { now: KEEP_STREETS_MS + 1 })).toEqual(work);
  });

  test('without room other regions go first, then the finest levels, and never what is wanted', () => {
    const kept = holding([...home, ...work]);
    const sharp = namesIn(levelOf(REGION, 15));
    expect(forgotten(kept, { roomBytes: 10 * (home.length - 40) })).toEqual([...sharp.slice(-40), ...work]);
    expect(forgotten(kept, { roomBytes: 0, wanted: levelsFor(viewOn(HOME, 15)) })).toEqual(work);
  });
});

test('the sharpest level is drawn alone, and over a coarser one where it has gaps', () => {
  const view = viewOn(HOME, 15);
  const kept = holding(namesIn(...levelsFor(view)));
  expect(zoomsToDraw(kept, view)).toEqual([15]);
  expect(zoomsToDraw(kept, viewOn(HOME, 18))).toEqual([15]);
  kept.delete('15-5238-12666');
  expect(zoomsToDraw(kept, view)).toEqual([14, 15]);
  expect(zoomsToDraw(new Map(), view)).toEqual([]);
});
