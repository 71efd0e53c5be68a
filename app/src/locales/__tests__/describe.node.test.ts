import { bearingOf, COMPASS_POINTS, destination, wayOut } from '@cwm/core';
import fc from 'fast-check';
import { areaAt, HERE, layouts, levelAt } from '../../../../core/src/areas/__tests__/layouts';
import { chooseUnits, describeArea, describeWayOut } from '../describe';
import { t } from '../i18n';

afterEach(() => chooseUnits(false));

test('a fight is named beside the category that outnumbers it', () => {
  expect(describeArea({ category: 'gathering', otherCategories: ['fight', 'police'], level: 3 })).toBe(
    'Gathering, fight · level 3',
  );
  expect(describeArea({ category: 'fight', otherCategories: ['police'], level: 3 })).toBe('Fight · level 3');
});

test('a way that ends in a lower level says which level it leaves', () => {
  const around = COMPASS_POINTS.map((direction) => areaAt(HERE, bearingOf(direction), 350));
  const way = wayOut(HERE, [areaAt(HERE, 90, 205, 400, 3), ...around]);
  expect(describeWayOut(way)).toMatch(/^Way out of level 3: 200\sm west$/);
});

test('someone who does as the words say enters no higher level, and ends in a lower one', () => {
  fc.assert(
    fc.property(layouts, fc.boolean(), ({ here, areas }, usesFeet) => {
      const way = wayOut(here, areas);
      fc.pre(way !== null);
      chooseUnits(usesFeet);
      const [, number, unit, word] = /([\d,]+)\s(m|ft) (\S+)$/.exec(describeWayOut(way));
      const metres = Number(number.replace(',', '')) * (unit === 'ft' ? 0.3048 : 1);
      const bearing = bearingOf(COMPASS_POINTS.find((point) => t(`directions.${point}`) === word));
      const levels = Array.from({ length: 101 }, (_, step) =>
        levelAt(destination(here, bearing, (metres * step) / 100), areas),
      );
      expect(Math.max(...levels)).toBe(levels[0]);
      expect(levels.at(-1)).toBeLessThan(levels[0]);
      if (way.leavesEveryArea) expect(levels.at(-1)).toBe(0);
    }),
    { numRuns: 300 },
  );
});
