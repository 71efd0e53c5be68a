import fc from 'fast-check';
import { AREA_LIFETIME_MS } from '@cwm/core';
import { GATHER_WINDOW_MS } from '../subscriberGroup';
import { GROUP_SIZE } from '../regionFeed';
import { areasIn, cell, createTestHub, tile, times, withFixedClock, type TestClient } from './testHub';

// First, or the fake timers cannot put the real `setImmediate` back.
afterEach(() => jest.restoreAllMocks());
withFixedClock();

function withCrowd(size: number) {
  const testHub = createTestHub();
  const arrive = () => {
    const walker = testHub.connect();
    return Object.assign(walker, { snapshot: walker.subscribe(tile(0)) });
  };
  const crowd = times(size, arrive);
  return { ...testHub, arrive, crowd, first: crowd[0]!, last: crowd.at(-1)! };
}
const cellsOf = (walker: TestClient) => areasIn(walker.take()).map(({ cellId }) => cellId);

/** Gives the function that ends a turn of the event loop. Jest's own timers would run several. */
function turnByTurn() {
  const due: (() => void)[] = [];
  jest.spyOn(globalThis, 'setImmediate').mockImplementation((step) => due.push(step) as any);
  return () => due.splice(0).forEach((step) => step());
}

test('a crowd holds up no other work, and those served later get what came in meanwhile', () => {
  const endTurn = turnByTurn();
  const { connect, report, first, last } = withCrowd(4 * GROUP_SIZE);
  const elsewhere = connect();
  elsewhere.subscribe(tile(1));
  [0, 1, 1600].forEach((index) => report(cell(index)));
  expect([first, elsewhere, last].map(cellsOf)).toEqual([[cell(0)], [], []]);
  times(2, endTurn);
  expect([elsewhere, last].map(cellsOf)).toEqual([[cell(1600)], []]);
  endTurn();
  expect([first, last].map(cellsOf)).toEqual([[], [cell(0), cell(1)]]);
});

test('"subscribed" does not overtake an update that waits for its turn', () => {
  const { report, last } = withCrowd(GROUP_SIZE + 1);
  report(cell(0));
  expect(last.subscribe(tile(0))).toMatchObject([{ areas: [{ cellId: cell(0) }] }, { kind: 'subscribed' }]);
});

test('subscribers who were just served get the next change after one window', () => {
  const { report, first } = withCrowd(GROUP_SIZE + 1);
  times(3, (index) => report(cell(index)));
  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  expect(cellsOf(first)).toHaveLength(3);
  report(cell(9));
  jest.advanceTimersByTime(GATHER_WINDOW_MS - 1);
  expect(cellsOf(first)).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(cellsOf(first)).toEqual([cell(9)]);
});

test('the last of a crowd is served before the first is served again', () => {
  const endTurn = turnByTurn();
  const { report, first, last } = withCrowd(2 * GROUP_SIZE);
  [0, 1].forEach((index) => report(cell(index)));
  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  endTurn();
  expect([first, last].map(cellsOf)).toEqual([[cell(0)], [cell(0), cell(1)]]);
});

test('a group keeps its place when the one before it leaves', () => {
  const endTurn = turnByTurn();
  const { report, crowd } = withCrowd(3 * GROUP_SIZE);
  report(cell(0));
  crowd.splice(0, GROUP_SIZE).forEach((walker) => walker.leave());
  endTurn();
  expect(cellsOf(crowd[0]!)).toEqual([cell(0)]);
});

test('a process that stops first sends what it has gathered', () => {
  const { hub, report, first, last } = withCrowd(GROUP_SIZE + 1);
  [0, 1].forEach((index) => report(cell(index)));
  hub.stop();
  expect([first, last].map(cellsOf)).toEqual(times(2, () => [cell(0), cell(1)]));
});

test('however many region tiles have news, one turn serves one group', () => {
  const endTurn = turnByTurn();
  const { report, crowd, last } = withCrowd(GROUP_SIZE);
  for (const walker of crowd) walker.subscribe(...times(9, tile));
  times(9, (at) => report(cell(1600 * at)));
  for (let at = 0; at < 9; at++, endTurn()) expect(cellsOf(last)).toEqual([cell(1600 * at)]);
});

test('however a crowd comes and goes, each who stays has every area in time, and the region tile is paid once', () => {
  const step = fc.oneof(
    fc.record({ reports: fc.array(fc.nat(5), { minLength: 1, maxLength: 3 }) }),
    fc.record({ waitMs: fc.constantFrom(0, 1, 100, GATHER_WINDOW_MS) }),
    fc.record({ arrivals: fc.constantFrom(1, GROUP_SIZE) }),
    fc.record({ from: fc.constantFrom(0, GROUP_SIZE), leavers: fc.constantFrom(1, GROUP_SIZE) }),
  );
  const property = fc.property(fc.array(step, { minLength: 5, maxLength: 15 }), (steps) => {
    const { hub, report, arrive } = withCrowd(0);
    // These expire during the run.
    [3, 4, 5].forEach((index) => report(cell(index)));
    jest.advanceTimersByTime(AREA_LIFETIME_MS - 50);
    const crowd = times(2 * GROUP_SIZE + 1, arrive);
    for (const action of steps) {
      if ('reports' in action) action.reports.forEach((index) => report(cell(index)));
      if ('waitMs' in action) jest.advanceTimersByTime(action.waitMs);
      if ('arrivals' in action) crowd.push(...times(action.arrivals, arrive));
      if ('leavers' in action) crowd.splice(action.from, action.leavers).forEach((walker) => walker.leave());
      expect(hub.usage.watchedTiles).toBe(Math.min(1, crowd.length));
    }
    jest.advanceTimersByTime(GATHER_WINDOW_MS + 70);
    const mapOf = (walker: (typeof crowd)[number]) => {
      const counts = new Map<string, number>();
      for (const { kind, id, areas = [] } of [...walker.snapshot, ...walker.take()]) {
        if (kind === 'areaRemoved') counts.delete(id);
        for (const area of areas) counts.set(area.id, area.reportCount);
      }
      return [...counts].sort().join();
    };
    expect(new Set([...crowd, arrive()].map(mapOf)).size).toBe(1);
    hub.stop();
    jest.advanceTimersByTime(1);
    expect(jest.getTimerCount()).toBe(0);
  });
  fc.assert(property, { numRuns: 25 });
});
