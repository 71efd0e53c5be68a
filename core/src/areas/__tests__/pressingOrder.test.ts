import fc from 'fast-check';
import { between } from '../../geo/__tests__/arbitraries';
import { areasWithin, mostPressingFirst, sideOf } from '../../index';
import { areaAt, HERE } from './layouts';

test('sides turn with the course', () => {
  fc.assert(
    fc.property(between(0, 360), between(-44, 44), (course, off) => {
      const sides = [0, 90, 180, 270].map((turn) => sideOf((course + turn + off + 360) % 360, course));
      expect(sides).toEqual(['ahead', 'right', 'behind', 'left']);
    }),
  );
});

test('a moving walker hears of what holds them, then of what is not behind them', () => {
  const [holding, redBehind, yellowAhead] = [
    areaAt(HERE, 180, 100, 280, 1),
    areaAt(HERE, 180, 500, 400, 3),
    areaAt(HERE, 0, 450, 280, 1),
  ];
  const order = (course) =>
    mostPressingFirst(areasWithin(HERE, [redBehind, yellowAhead, holding], 500), course).map(
      ({ area }) => area,
    );
  expect(order(0)).toEqual([holding, yellowAhead, redBehind]);
  expect(order(null)).toEqual([holding, redBehind, yellowAhead]);
});

test('an area near enough to alert comes before a worse one that is not', () => {
  const [yellow, red] = [areaAt(HERE, 0, 430, 280, 1), areaAt(HERE, 90, 830, 400, 3)];
  const order = mostPressingFirst(areasWithin(HERE, [red, yellow], 500), null);
  expect(order.map(({ area }) => area)).toEqual([yellow, red]);
});
