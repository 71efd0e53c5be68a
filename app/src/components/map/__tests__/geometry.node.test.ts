import {
  blockAround,
  centreOf,
  destination,
  distanceM,
  MAX_MAP_LAT,
  regionTileBounds,
  regionTileOf,
  wrapLng,
} from '@cwm/core';
import fc from 'fast-check';
import { anywhere, between, fraction } from '../../../../../core/src/geo/__tests__/arbitraries';
import { areasInView, isLeaving } from '../geometry/areasInView';
import { circleRing } from '../geometry/rings';
import { scaleFor } from '../geometry/scale';
import { areasUnder, markerUnder } from '../geometry/underFinger';
import { veilAround } from '../geometry/veil';
import { boundsOf, cameraOn, metresPerPoint, offsetOf, placeAt, zoomToFit } from '../geometry/viewport';
import { areaAt, HOME, SIZE } from './fixtures';

const inland = anywhere.filter(({ lat }) => Math.abs(lat) < 84);
const views = fc.record({ centre: inland, zoom: between(10, 18) }).map((camera) => ({ ...camera, ...SIZE }));
const onScreen = fc.record({ x: between(-195, 195), y: between(-422, 422) });
const bearings = between(0, 360);
const check = (...args) => fc.assert(fc.property(...args), { numRuns: 300 });
const ids = (areas) => areas.map(({ id }) => id);

describe('the viewport', () => {
  test('a point on screen and its place convert both ways', () => {
    check(views, onScreen, (view, point) => {
      const { lat, lng } = placeAt(view, point);
      const back = offsetOf(view, { lat, lng: wrapLng(lng) });
      expect(Math.hypot(back.x - point.x, back.y - point.y)).toBeLessThan(0.001);
    });
  });

  test('the focus lies midway between the insets', () => {
    check(inland, between(10, 18), between(0, 200), between(0, 500), (place, zoom, top, bottom) => {
      const { y } = offsetOf(cameraOn(place, zoom, { top, bottom }), place);
      expect(SIZE.height / 2 + y).toBeCloseTo((top + SIZE.height - bottom) / 2);
    });
  });

  test('a fitted circle lies between the insets, and nearly fills them', () => {
    check(inland, between(0, 200), between(0, 500), (place, top, bottom) => {
      const diameter = 800 / metresPerPoint(place.lat, zoomToFit(place, 400, SIZE, { top, bottom }));
      const room = Math.min(SIZE.width, SIZE.height - top - bottom);
      expect(diameter).toBeLessThan(room);
      expect(1.2 * diameter).toBeGreaterThan(room - 8);
    });
  });

  test('the scale is a round distance of its true length', () => {
    const metresIn = { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 };
    check(inland, between(3, 18), fc.boolean(), ({ lat }, zoom, usesFeet) => {
      const { count, unit, points } = scaleFor(metresPerPoint(lat, zoom), 90, usesFeet);
      expect(`${count} ${unit}`).toMatch(usesFeet ? /^[125]0* (ft|mi)$/ : /^[125]0* k?m$/);
      expect(points * metresPerPoint(lat, zoom)).toBeCloseTo(count * metresIn[unit], 3);
      expect(points).toBeGreaterThan(35);
      expect(points).toBeLessThanOrEqual(90);
    });
  });

  test('bounds run on past longitude 180', () => {
    const { west, east } = boundsOf({ centre: { lat: 0, lng: 180 }, zoom: 2, width: 256, height: 256 });
    expect([west, east]).toEqual([135, 225]);
  });
});

describe('what is mounted', () => {
  test('an area that reaches into view is mounted, also while the map is moving', () => {
    const moves = fc.record({ x: between(-60, 60), y: between(-120, 120), zoom: between(-0.3, 0.3) });
    check(views, moves, onScreen, bearings, (view, move, point, bearing) => {
      const moved = { centre: placeAt(view, move), zoom: view.zoom + move.zoom };
      fc.pre(!isLeaving(view, moved));
      const area = areaAt('a', destination(placeAt(moved, point), bearing, 399), 3);
      expect(areasInView([area], view)).toEqual([area]);
    });
  });

  test('an area well out of view is not', () => {
    check(views, bearings, (view, bearing) => {
      const corner = placeAt(view, { x: SIZE.width, y: SIZE.height });
      const far = destination(view.centre, bearing, 1.2 * distanceM(view.centre, corner) + 600);
      expect(areasInView([areaAt('a', far, 3)], view)).toEqual([]);
    });
  });

  test("a circle's ring stays in one piece at its radius", () => {
    check(inland, (centre) => {
      const ring = circleRing(centre, 400);
      expect(ring.filter((point) => Math.abs(distanceM(centre, point) - 400) > 0.01)).toEqual([]);
      expect(ring.filter(({ lng }) => Math.abs(lng - centre.lng) > 0.1)).toEqual([]);
    });
  });
});

describe('a tap', () => {
  test('finds every circle that holds it, most urgent first', () => {
    check(inland, bearings, (finger, bearing) => {
      const at = (id, metres, level) => areaAt(id, destination(finger, bearing, metres), level);
      const areas = [
        at('low', 10, 1),
        at('far', 339, 2),
        at('near', 200, 2),
        at('high', 399, 3),
        at('out', 401, 3),
      ];
      expect(ids(areasUnder(finger, areas, 15))).toEqual(['high', 'near', 'far', 'low']);
    });
  });

  test('finds a small circle through its badge', () => {
    check(views, between(-28, 28), between(-10, 10), (view, x, y) => {
      const area = areaAt('a', view.centre, 1);
      expect(areasUnder(placeAt(view, { x, y }), [area], view.zoom)).toEqual([area]);
    });
  });

  test('finds the nearest pin within a target of 48', () => {
    const camera = { centre: HOME, zoom: 15 };
    const pins = [
      { id: 'left', place: HOME },
      { id: 'right', place: placeAt(camera, { x: 30, y: 0 }) },
    ];
    const hit = (x, y) => markerUnder(placeAt(camera, { x, y }), pins, 15, { width: 48, height: 48 })?.id;
    expect([hit(-23, -23), hit(14, 0), hit(16, 0), hit(-26, 0)]).toEqual([
      'left',
      'left',
      'right',
      undefined,
    ]);
  });
});

describe('the veil', () => {
  const holds = ({ south, west, north, east }, { lat, lng }) =>
    lat >= south && lat < north && lng >= west && lng < east;
  const size = ({ south, west, north, east }) => (north - south) * (east - west);

  test('covers a place once if its tile is not loaded, and otherwise not at all', () => {
    const steps = fc.tuple(bearings, between(0, 40_000));
    check(inland, steps, fc.array(steps, { minLength: 30 }), fraction, (walker, away, samples, share) => {
      const blocks = [walker, destination(walker, ...away)].flatMap((place) =>
        blockAround(regionTileOf(place)),
      );
      const loaded = blocks.slice(0, Math.ceil(share * blocks.length));
      const veil = veilAround(loaded);
      const places = [
        ...samples.map((step) => destination(walker, ...step)),
        ...blocks.map(regionTileBounds).map(centreOf),
      ];
      for (const place of places) {
        const isLoaded = loaded.some((id) => holds(regionTileBounds(id), place));
        expect(veil.filter((patch) => holds(patch, place))).toHaveLength(isLoaded ? 0 : 1);
      }
      const total = [...veil, ...[...new Set(loaded)].map(regionTileBounds)].reduce(
        (sum, part) => sum + size(part),
        0,
      );
      expect(total).toBeCloseTo(360 * 2 * MAX_MAP_LAT, 6);
      expect(veil.filter(({ west, east }) => west < -180 || east > 180 || east - west >= 180)).toEqual([]);
    });
  });

  test('leaves a block open that runs off the top of the map', () => {
    const edge = { lat: 85.04, lng: 10 };
    const veil = veilAround(blockAround(regionTileOf(edge)));
    expect(veil.filter((patch) => holds(patch, edge))).toEqual([]);
    expect(veil.filter((patch) => holds(patch, { lat: 85.04, lng: 60 }))).toHaveLength(1);
  });
});
