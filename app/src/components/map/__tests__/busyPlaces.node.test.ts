import { areaCentre, destination, distanceM } from '@cwm/core';
import fc from 'fast-check';
import { anywhere, between } from '../../../../../core/src/geo/__tests__/arbitraries';
import { holds, overlaps } from '../geometry/boxes';
import { placePins } from '../geometry/pins';
import { lngNear, roughLng } from '../geometry/viewport';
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
