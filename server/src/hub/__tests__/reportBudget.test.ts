import fc from 'fast-check';
import { AREA_LIFETIME_MS, CATEGORIES, HOUR_MS, MINUTE_MS, SECOND_MS, type Category } from '@cwm/core';
import { WORK_WINDOW_MS } from '../workLimit';
import { expectOrdinaryUse } from './ordinaryUser';
import {
  areasIn,
  cell,
  createTestHub,
  kindsOf,
  loneCell,
  newDevice,
  tile,
  times,
  withFixedClock,
} from './testHub';

withFixedClock();

const address = '192.0.2.1';
const inOne56 = (index: number) => `2001:db8:0:${(index % 256).toString(16)}::1`;
const inOne48 = (index: number) => `2001:db8:0:${((index * 257) % 65_536).toString(16)}::1`;
const accepted = (answers: any[]) => kindsOf(answers).filter((kind) => kind === 'reported').length;

function spentBy(spender: string) {
  const testHub = createTestHub();
  expect(accepted(times(30, (index) => testHub.report(loneCell(index), { address: spender })))).toBe(30);
  return testHub;
}

test('an address range opens 30 separate areas in half an hour. The refusal names the address range, and costs the device nothing', () => {
  const { report } = spentBy(address);
  jest.advanceTimersByTime(10 * MINUTE_MS);
  const deviceHash = newDevice();
  const refusal = report(loneCell(30), { address, deviceHash });
  expect(refusal).toEqual({ kind: 'rateLimited', retryInSeconds: 21 * 60, scope: 'network' });
  expect(report(loneCell(30), { address: '192.0.2.2', deviceHash }).kind).toBe('reported');
  jest.advanceTimersByTime(21 * MINUTE_MS - 1);
  expect(report(loneCell(31), { address }).retryInSeconds).toBe(1);
  jest.advanceTimersByTime(1);
  expect(report(loneCell(31), { address }).kind).toBe('reported');
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', 'rateLimited'],
  ['192.0.2.1', '192.0.2.2', 'reported'],
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', 'rateLimited'],
  ['2001:db8:0:1::1', '2001:db8:0:ff::1', 'rateLimited'],
  ['2001:db8:0:1::1', '2001:db8:0:100::1', 'reported'],
  ['nonsense', '', 'rateLimited'],
  ['127.0.0.1', '127.0.0.1', 'reported'],
  ['::1', '::1', 'reported'],
  ['::ffff:127.0.0.1', '::ffff:127.0.0.1', 'reported'],
])('after 30 areas from %j, one from %j is %s', (first, second, kind) => {
  expect(spentBy(first).report(loneCell(30), { address: second }).kind).toBe(kind);
});

test('invented devices turn at most 30 of 400 separate yellow areas', () => {
  const testHub = createTestHub();
  times(400, (index) => testHub.report(loneCell(index), { category: 'weather' }));
  times(800, (index) => testHub.report(loneCell(index >> 1), { address }));
  const changed = areasIn(testHub.connect().subscribe(tile(0))).filter(({ reportCount }) => reportCount > 1);
  expect(changed.map(({ level }) => level)).toEqual(times(15, () => 3));
  expectOrdinaryUse(testHub);
});

test('one address relabels, or keeps alive, at most 30 of 200 separate, well-reported areas', () => {
  const { hub, connect, report } = createTestHub();
  times(1200, (index) => report(loneCell(index % 200), { address: `10.0.${index >> 8}.${index & 255}` }));
  jest.advanceTimersByTime(2 * MINUTE_MS);
  times(200, (index) => times(7, () => report(loneCell(index), { address, category: 'weather' })));
  const relabelled = areasIn(connect().subscribe(tile(0))).filter(({ category }) => category === 'weather');
  expect(relabelled.length).toBeGreaterThan(0);
  expect(relabelled.length).toBeLessThanOrEqual(30);
  times(200, (index) => report(loneCell(199 - index), { address: '192.0.2.2' }));
  jest.advanceTimersByTime(29 * MINUTE_MS);
  expect(hub.usage.areas - relabelled.length).toBeGreaterThanOrEqual(30);
  expect(hub.usage.areas - relabelled.length).toBeLessThanOrEqual(31);
});

test('15 /64s of one /56 paint no more than one address, and the next /56 is not held to it', () => {
  const testHub = createTestHub();
  times(3200, (index) => testHub.report(loneCell(index >> 1), { address: inOne56(index % 15) }));
  expect(testHub.hub.usage.areas).toBe(15);
  expectOrdinaryUse(testHub, '2001:db8:0:100::1');
});

test('opening 30 areas each half hour and refreshing the old ones never keeps 60 alive', () => {
  const testHub = createTestHub();
  let most = 0;
  for (let round = 1; round <= 12; round++) {
    for (const waitMs of [AREA_LIFETIME_MS - MINUTE_MS, 2 * MINUTE_MS]) {
      times(60 * round, (index) => testHub.report(loneCell(index >> 1), { address }));
      most = Math.max(most, testHub.hub.usage.areas);
      jest.advanceTimersByTime(waitMs);
    }
  }
  expect(most).toBeGreaterThanOrEqual(15);
  expect(most).toBeLessThan(60);
  expectOrdinaryUse(testHub);
});

const move = fc.record({
  waitS: fc.constantFrom(0, 1, 59, 60, 300, 899, 1740, 1799, 1800, 1801, 1860),
  target: fc.constantFrom('new', 'own', 'ownOldestFirst', 'honest'),
  cells: fc.constantFrom(1, 5, 14, 29, 30, 100),
  repeats: fc.constantFrom(1, 1, 2, 3),
  category: fc.constantFrom(...CATEGORIES),
  honestReports: fc.constantFrom(1, 2, 7),
});

test.each([
  ['one IPv4 address', () => address, 1, 25],
  ['one /56', inOne56, 1, 10],
  ['one /48', inOne48, 10, 2],
])('whatever %s sends for 12 hours, it stays within its budget', (_, addressAt, scale, numRuns) => {
  let mostAtAGo = 0;
  const property = fc.property(fc.array(move, { minLength: 2, maxLength: 8 }), (moves) => {
    const { hub, store, report } = createTestHub();
    const levelOf = (cellId: string) => {
      let level = 0;
      store.transact({
        reads: [{ table: 'areas', key: cellId }],
        decide: (read) => ({ result: (level = read('areas', cellId)?.area.level ?? 0) }),
      });
      return level;
    };
    const lastReportedAt = new Map<string, number>();
    let changedAt: number[] = [];
    let [cells, sent] = [0, 0];
    const attack = (cellId: string, category: Category) => {
      const level = levelOf(cellId);
      if (report(cellId, { address: addressAt(sent++), category }).kind !== 'reported') return false;
      lastReportedAt.set(cellId, Date.now());
      if (levelOf(cellId) > level) changedAt.push(Date.now());
      return true;
    };

    const end = Date.now() + 12 * HOUR_MS;
    for (let turn = 0; Date.now() < end; turn++) {
      const { target, repeats, category, waitS, cells: count, honestReports } = moves[turn % moves.length]!;
      const own = [...lastReportedAt.keys()];
      const targets = target.startsWith('own')
        ? (target === 'own' ? own.reverse() : own).slice(0, count * scale)
        : times(count * scale, () => loneCell(cells++ % 250_000));
      for (const cellId of targets) {
        if (target === 'honest') times(honestReports, () => report(cellId, { category: 'weather' }));
        if (!times(repeats, () => attack(cellId, category)).includes(true) && scale === 1) break;
      }
      const isRecent = (time: number) => Date.now() - time < AREA_LIFETIME_MS;
      changedAt = changedAt.filter(isRecent);
      for (const [cellId, time] of lastReportedAt) if (!isRecent(time)) lastReportedAt.delete(cellId);
      mostAtAGo = Math.max(mostAtAGo, changedAt.length);
      expect(changedAt.length).toBeLessThanOrEqual(30 * scale);
      expect(lastReportedAt.size).toBeLessThan(60 * scale);
      // Each round of moves takes some minutes, or 12 hours would be too many rounds.
      jest.advanceTimersByTime((waitS + (turn % moves.length === 0 ? 300 * scale ** 0.5 : 0)) * SECOND_MS);
    }
    hub.stop();
  });
  fc.assert(property, { numRuns });
  expect(mostAtAGo).toBe(30 * scale);
});

test('500 people behind one address report the same five cells, and none is refused', () => {
  const refusalsOf = (people: { atMs: number; place: number; category: Category }[]) => {
    const { hub, report } = createTestHub();
    const start = Date.now();
    const answers = people
      .toSorted((a, b) => a.atMs - b.atMs)
      .map(({ atMs, place, category }) => {
        jest.advanceTimersByTime(start + atMs - Date.now());
        return report(loneCell(place), { address, category });
      });
    hub.stop();
    return 500 - accepted(answers);
  };
  const crowd = (atMs: (index: number) => number) =>
    times(500, (index) => ({ atMs: atMs(index), place: index % 5, category: 'weather' as const }));
  expect(refusalsOf(crowd(() => 0))).toBe(0);
  expect(refusalsOf(crowd((index) => index * 3600))).toBe(0);
  // The costliest way: the lightest category, and each area's life extended by a whole lifetime.
  expect(refusalsOf(crowd((index) => (index < 495 ? 0 : AREA_LIFETIME_MS - 1)))).toBe(0);
  const withFightsFirst = crowd((index) => (index < 495 ? 0 : AREA_LIFETIME_MS - 1)).map((person, index) =>
    index < 5 ? { ...person, place: 0, category: 'fight' as const } : person,
  );
  expect(refusalsOf(withFightsFirst)).toBe(0);
  const person = fc.record({
    atMs: fc.nat(AREA_LIFETIME_MS - 1),
    place: fc.nat(4),
    category: fc.constantFrom(...CATEGORIES),
  });
  const people = fc.array(person, { minLength: 500, maxLength: 500 });
  fc.assert(
    fc.property(people, (some) => refusalsOf(some) === 0),
    { numRuns: 10 },
  );
});

test.each([
  ['devices', (index: number) => index % 3],
  ['areas', (index: number) => index],
])('a /48 cannot fill the table of %s', (table, cellAt) => {
  const testHub = createTestHub({ [table]: 200 });
  times(1000, (index) => testHub.report(loneCell(cellAt(index)), { address: inOne48(index) }));
  expect(testHub.hub.usage[table]).toBeGreaterThan(100);
  expect(testHub.hub.usage[table]).toBeLessThan(200);
  expectOrdinaryUse(testHub);
});

test('twelve /56s of one /48 that invent all the devices they can leave another address and another /48 their whole budgets', () => {
  const { hub, connect, report } = createTestHub();
  const invented = () => ({ kind: 'report', cellId: '0:0', category: 'fight', deviceHash: newDevice() });
  const inventDevices = () => {
    for (let turn = 0, isRefused = false; !isRefused; turn++) {
      if (turn % 24 === 0) jest.advanceTimersByTime(WORK_WINDOW_MS);
      const sender = connect(inOne48(turn % 12));
      isRefused = accepted(times(150, () => sender.say(invented())).flat()) === 0;
      sender.leave();
    }
  };
  inventDevices();
  jest.advanceTimersByTime(31 * MINUTE_MS);
  inventDevices();
  expect(hub.usage.devices).toBeGreaterThan(30_000);
  expect(accepted(times(31, (index) => report(loneCell(index), { address })))).toBe(30);
  const fromCarrier = (index: number) =>
    report(loneCell(100 + index), { address: inOne48(index).replace('db8:0', 'db8:1') });
  expect(accepted(times(301, fromCarrier))).toBe(300);
});

describe('beside a live area', () => {
  test('a report costs a fifth, so one address can open 146 adjoining cells', () => {
    const { report } = createTestHub();
    expect(accepted(times(400, (index) => report(cell(index), { address })))).toBe(146);
  });

  test('of a lower level, a report costs in full', () => {
    const { report } = createTestHub();
    times(100, (index) => report(cell(160 * index), { category: 'weather' }));
    expect(accepted(times(100, (index) => report(cell(160 * index + 1), { address })))).toBe(30);
  });

  test('that is about to end, a report costs in full', () => {
    const { report } = createTestHub();
    times(100, (index) => report(cell(160 * index)));
    jest.advanceTimersByTime(AREA_LIFETIME_MS - SECOND_MS);
    expect(accepted(times(100, (index) => report(cell(160 * index + 1), { address })))).toBe(30);
  });

  test('a crowd that has spent all it may still gets a fight and a new place on the map', () => {
    const { report } = createTestHub();
    times(400, (index) => report(cell(index % 132), { address, category: 'gathering' }));
    expect(report(cell(0), { address, category: 'gathering' }).kind).toBe('rateLimited');
    expect(report(cell(0), { address, category: 'fight' }).kind).toBe('reported');
    expect(report(cell(1000), { address, category: 'police' }).kind).toBe('reported');
  });
});
