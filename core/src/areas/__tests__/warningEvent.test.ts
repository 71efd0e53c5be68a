import fc from 'fast-check';
import {
  areaCentre,
  asOneEvent,
  destination,
  distanceM,
  eventsOf,
  extentOf,
  firstMet,
  hasFight,
  nearbyAreas,
} from '../../index';
import { areaAt, HERE, layouts } from './layouts';

const overlap = (a, b) => distanceM(areaCentre(a), areaCentre(b)) < a.radiusM + b.radiusM;

test('an event is all the areas that overlap, directly or through others', () => {
  fc.assert(
    fc.property(layouts, ({ areas }) => {
      const events = eventsOf(areas);
      expect(events.flatMap((event) => event.areas)).toHaveLength(areas.length);
      for (const event of events) {
        const reached = new Set([event.areas[0]]);
        for (const area of reached) for (const other of areas) if (overlap(area, other)) reached.add(other);
        expect(event.areas).toEqual(areas.filter((area) => reached.has(area)));
        expect(event.categories.slice(0, 2).includes('fight')).toBe(event.areas.some(hasFight));
      }
    }),
  );
});

test('an event names the most reported category first, and the others by weight', () => {
  const areas = [
    areaAt(HERE, 0, 0, 400, 3, { reportCount: 11, otherCategories: ['fight'], updatedAt: 5 }),
    areaAt(HERE, 90, 250, 340, 2, { category: 'police', reportCount: 2, updatedAt: 9 }),
  ];
  expect(asOneEvent(areas)).toEqual({
    areas,
    level: 3,
    categories: ['gathering', 'fight', 'police'],
    reportCount: 13,
    updatedAt: 9,
  });
});

test('the extent of a straight march is half its length, about its middle', () => {
  const { centre, radiusM } = extentOf([0, 500, 1000, 1320].map((metres) => areaAt(HERE, 45, metres)));
  expect(distanceM(centre, destination(HERE, 45, 660))).toBeLessThan(1);
  expect(radiusM).toBeCloseTo(1000, 0);
});

test('an event is as far away as its nearest edge, unless that is behind a moving walker', () => {
  const [yellowBehind, redAhead] = [areaAt(HERE, 180, 300, 280, 1), areaAt(HERE, 0, 550, 400, 3)];
  const front = (course) => firstMet(nearbyAreas(HERE, [yellowBehind, redAhead], course), course).area;
  expect([front(null), front(0)]).toEqual([yellowBehind, redAhead]);
});
