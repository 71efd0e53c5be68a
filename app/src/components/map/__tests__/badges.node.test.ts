import { areaCentre, bearingDeg, bearingOf, destination, distanceM, hasFight } from '@cwm/core';
import fc from 'fast-check';
import { layouts } from '../../../../../core/src/areas/__tests__/layouts';
import { between } from '../../../../../core/src/geo/__tests__/arbitraries';
import { placeBadges } from '../geometry/badgePlaces';
import { MAX_BADGES } from '../geometry/badges';
import { holds, overlaps } from '../geometry/boxes';
import { cameraOn, offsetOf } from '../geometry/viewport';
import { areaAt, crowd, HOME, SIZE } from './fixtures';

const dot = { x: 0, y: -60, width: 44, height: 44 };
const window = { x: 0, y: -60, width: SIZE.width, height: 480 };
const sizeOf = () => ({ width: 92, height: 28 });
const room = { sizeOf, window, obstacles: [dot], markedCellId: null };
/** With the walker's dot on the place. */
const viewOf = (place, zoom) => ({ ...cameraOn(place, zoom, { top: 0, bottom: 120 }), ...SIZE });
const isOn = (area, place) => distanceM(place, areaCentre(area)) < area.radiusM + 1;

const inAnyView = (check) =>
  fc.assert(
    fc.property(layouts, fc.noBias(between(10, 18)), ({ here, areas }, zoom) => {
      const view = viewOf(here, zoom);
      check(placeBadges(areas, view, room), areas, view);
    }),
    { numRuns: 150 },
  );

test('every fight in view is marked, also one that is outnumbered in its cell', () => {
  inAnyView((badges, areas, view) => {
    const marked = badges
      .filter(({ categories }) => categories.includes('fight'))
      .flatMap((badge) => badge.areas);
    const isInView = (area) => holds(window, { ...offsetOf(view, areaCentre(area)), width: 0, height: 0 });
    expect(areas.filter((area) => hasFight(area) && isInView(area) && !marked.includes(area))).toEqual([]);
  });
});

test('a badge is on its own circle or points to it', () => {
  inAnyView((badges) => {
    for (const { area, place, pointsTo } of badges) {
      const degreesOff = () =>
        Math.abs(((bearingDeg(place, areaCentre(area)) - bearingOf(pointsTo) + 540) % 360) - 180);
      expect(pointsTo ? degreesOff() < 23.5 : isOn(area, place)).toBe(true);
    }
  });
});

test('none is under another, a marker or a control, whatever the order of the areas', () => {
  inAnyView((badges, areas, view) => {
    const boxes = badges.map(({ box }) => box);
    const isCovered = (box) =>
      !holds(window, box) || [dot, ...boxes].some((other) => other !== box && overlaps(box, other));
    expect(boxes.filter(isCovered)).toEqual([]);
    expect(placeBadges([...areas].reverse(), view, room)).toEqual(badges);
  });
});

test('a fight under the card gets a badge that points down to it', () => {
  const fight = areaAt('fight', destination(HOME, 180, 1500));
  const weather = { ...areaAt('weather', destination(HOME, 180, 520), 1), category: 'weather' };
  expect(placeBadges([fight, weather], viewOf(HOME, 15), room)).toMatchObject([
    { area: fight, pointsTo: 's' },
    { area: weather, pointsTo: null },
  ]);
});

test.each([9, 12, 14])('they are few among 2,000 areas at zoom %i', (zoom) => {
  const badges = placeBadges(crowd(2000), viewOf(HOME, zoom), room);
  expect(badges.length).toBeLessThanOrEqual(MAX_BADGES.fight);
  expect(badges[0].area.level).toBe(3);
});

test("a badge steps out from under the walker's dot and stays in its circle", () => {
  const area = areaAt('a', HOME, 3);
  const [{ place }] = placeBadges([area], viewOf(HOME, 15), room);
  expect([distanceM(place, HOME) > 130, isOn(area, place)]).toEqual([true, true]);
});

test('a yellow badge stands on yellow ground, not on the red that covers its centre', () => {
  const [red, yellow] = [areaAt('red', HOME, 3), areaAt('yellow', destination(HOME, 0, 330), 1)];
  const { place } = placeBadges([red, yellow], viewOf(HOME, 15), { ...room, obstacles: [] })[1];
  expect([isOn(red, place), isOn(yellow, place)]).toEqual([false, true]);
});

test('a marked area has a badge, and the most urgent keeps its own', () => {
  const areas = [...crowd(200), areaAt('chosen', destination(HOME, 0, 300), 1)];
  const [first, second] = placeBadges(areas, viewOf(HOME, 11), { ...room, markedCellId: areas[200].cellId });
  expect([first.area.id, second.area.level]).toEqual(['chosen', 3]);
});
