import { areaCentre, destination, distanceM } from '@cwm/core';
import fc from 'fast-check';
import { anywhere, between } from '../../../../../core/src/geo/__tests__/arbitraries';
import { MAX_BADGES, placeBadges } from '../geometry/badges';
import { holds, overlaps } from '../geometry/boxes';
import { placePins } from '../geometry/pins';
import { lngNear, offsetOf, placeAt, roughLng } from '../geometry/viewport';
import { zonesOf } from '../geometry/zones';
import { areaAt, crowd, HOME, pinAt, SIZE } from './fixtures';

const inland = anywhere.filter(({ lat }) => Math.abs(lat) < 84);
const step = (mostM) => fc.tuple(between(0, 360), between(0, mostM));
// Some on a grid, where rims touch, coincide and meet three at a point.
const gridStep = fc.tuple(fc.constantFrom(0, 90, 180, 270), fc.constantFrom(0, 60, 120, 280, 340, 400, 800));
const streets = fc.array(fc.tuple(fc.oneof(step(900), gridStep), fc.constantFrom(1, 2, 3)), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});
const areasOn = (centre, street) =>
  street.map(([away, level], index) => areaAt(`a${index}`, destination(centre, ...away), level));
const check = (...args) => fc.assert(fc.property(...args), { numRuns: 100 });

function isIn(ring, point) {
  const lng = lngNear(point.lng, ring[0].lng);
  const crossings = ring.filter((to, index) => {
    const from = ring.at(index - 1);
    const crossesAt = from.lng + ((point.lat - from.lat) * (to.lng - from.lng)) / (to.lat - from.lat);
    return from.lat > point.lat !== to.lat > point.lat && lng < crossesAt;
  });
  return crossings.length % 2 === 1;
}
const paintAt = (zones, point) =>
  zones.flatMap(({ level, polygons }) =>
    polygons
      .filter(([outer, ...holes]) => isIn(outer, point) && !holes.some((hole) => isIn(hole, point)))
      .map(() => level),
  );
const edgeM = (area, point) => distanceM(point, areaCentre(area)) - area.radiusM;

function expectOneCoat(areas, zones, points) {
  for (const point of points) {
    if (areas.some((area) => Math.abs(edgeM(area, point)) < 2)) continue;
    const levels = areas.filter((area) => edgeM(area, point) < 0).map(({ level }) => level);
    expect(paintAt(zones, point)).toEqual(levels.length > 0 ? [Math.max(...levels)] : []);
  }
}

describe('zones', () => {
  test('red stays red: every place has one coat, of the highest level that holds it', () => {
    check(inland, streets, fc.array(step(1300), { minLength: 60 }), (centre, street, samples) => {
      const areas = areasOn(centre, street);
      const points = samples.map((away) => destination(centre, ...away));
      expectOneCoat(areas, zonesOf(areas, roughLng(centre.lng), 48), points);
    });
  });

  test('also among 2,000 areas', () => {
    const areas = crowd(2000);
    const points = crowd(300, destination(HOME, 30, 170)).map(areaCentre);
    expectOneCoat(areas, zonesOf(areas, -120, 48), points);
  });

  test('an edge runs along its own circles, and never through its own level or a higher one', () => {
    check(streets, (street) => {
      const areas = areasOn(HOME, street);
      for (const { level, edges } of zonesOf(areas, -120, 16)) {
        const nearest = (point, isAmong) =>
          Math.min(...areas.filter(isAmong).map((area) => edgeM(area, point)));
        const strays = edges
          .flat()
          .filter(
            (point) =>
              nearest(point, (area) => area.level >= level) < -0.5 ||
              nearest(point, (area) => area.level === level) > 0.5,
          );
        expect(strays).toEqual([]);
      }
    });
  });
});

describe('badges', () => {
  const size = { width: 96, height: 32 };
  const dot = { x: 0, y: -60, width: 44, height: 44 };
  const window = { x: 0, y: -60, width: SIZE.width, height: 480 };
  const room = { size, window, obstacles: [dot], walker: HOME, markedCellId: null };
  const boxesOf = (badges, view) => badges.map(({ place }) => ({ ...offsetOf(view, place), ...size }));
  const atZoom = (zoom) => ({ centre: HOME, zoom, ...SIZE });

  test('none is under another, a marker or a control, and the most urgent on screen always has one', () => {
    check(streets, between(9, 18), (street, zoom) => {
      const [view, areas] = [atZoom(zoom), areasOn(HOME, street)];
      const badges = placeBadges(areas, view, room);
      const boxes = boxesOf(badges, view).filter((box) => overlaps({ x: 0, y: 0, ...SIZE }, box));
      expect(
        boxes.filter(
          (box) =>
            !holds(window, box) ||
            [dot, ...boxes].some((other) => other !== box && overlaps(box, other, 0.999)),
        ),
      ).toEqual([]);
      const seen = areas.filter((area) =>
        holds({ x: 0, y: 0, ...SIZE }, { ...offsetOf(view, areaCentre(area)), width: 0, height: 0 }),
      );
      if (seen.length > 0)
        expect(badges[0].area.level).toBeGreaterThanOrEqual(Math.max(...seen.map(({ level }) => level)));
      expect(placeBadges([...areas].reverse(), view, room)).toEqual(badges);
    });
  });

  test.each([9, 12, 14])('are few among 2,000 areas at zoom %i', (zoom) => {
    const badges = placeBadges(crowd(2000), atZoom(zoom), room);
    expect(badges.length).toBeLessThanOrEqual(MAX_BADGES);
    expect(badges[0].area.level).toBe(3);
  });

  test("a badge steps out from under the walker's dot and stays in its circle", () => {
    const area = areaAt('a', placeAt(atZoom(15), dot), 3);
    const [{ place }] = placeBadges([area], atZoom(15), room);
    expect(distanceM(place, areaCentre(area))).toBeGreaterThan(140);
    expect(edgeM(area, place)).toBeLessThan(0);
  });

  test('a yellow badge stands on yellow ground, not on the red that covers its centre', () => {
    const [red, yellow] = [areaAt('red', HOME, 3), areaAt('yellow', destination(HOME, 0, 330), 1)];
    const { place } = placeBadges([red, yellow], atZoom(15), { ...room, obstacles: [] })[1];
    expect(edgeM(red, place)).toBeGreaterThan(0);
    expect(edgeM(yellow, place)).toBeLessThan(0);
  });

  test('a marked area has a badge, and the most urgent keeps its own', () => {
    const areas = [...crowd(200), areaAt('chosen', destination(HOME, 0, 300), 1)];
    const [first, second] = placeBadges(areas, atZoom(11), { ...room, markedCellId: areas[200].cellId });
    expect([first.area.id, second.area.level]).toEqual(['chosen', 3]);
  });
});

test('up to eight people who stand together cover neither each other nor the walker', () => {
  const camera = { centre: HOME, zoom: 15 };
  const dot = { x: 0, y: 0, width: 44, height: 44 };
  check(fc.array(step(150), { maxLength: 8 }), (steps) => {
    const pins = steps.map((away, index) => pinAt(`${index}`, destination(HOME, ...away)));
    const boxes = [
      dot,
      ...placePins(pins, camera, dot, { ...dot, ...SIZE }, () => ({ width: 90, height: 72, drop: 12 })).map(
        ({ box }) => box,
      ),
    ];
    expect(boxes.filter((box) => boxes.some((other) => other !== box && overlaps(box, other)))).toEqual([]);
  });
});

test('on a short screen they step sideways, and not under the controls', () => {
  const window = { x: 0, y: 0, width: 320, height: 120 };
  const [dot, pins] = [{ ...window, width: 44, height: 44 }, [pinAt('ana', HOME), pinAt('bo', HOME)]];
  const placed = placePins(pins, { centre: HOME, zoom: 15 }, dot, window, () => ({
    width: 90,
    height: 72,
    drop: 12,
  }));
  expect(placed.map(({ box }) => holds(window, box))).toEqual([true, true]);
});
