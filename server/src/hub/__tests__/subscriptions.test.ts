import fc from 'fast-check';
import { AREA_LIFETIME_MS, MINUTE_MS, serverMessageSchema } from '@cwm/core';
import { GATHER_WINDOW_MS } from '../subscriberGroup';
import { areasIn, cell, createTestHub, kindsOf, START, tile, withFixedClock } from './testHub';

withFixedClock();

test("a new subscriber gets its own region tiles' areas, then the server's clock", () => {
  const { connect, report } = createTestHub();
  const { areaId } = report(cell(0));
  report(cell(1600));
  const answer = connect().subscribe(tile(0), tile(0), tile(2));
  expect(answer).toMatchObject([
    { kind: 'areas', tileId: tile(0), areas: [{ id: areaId, cellId: cell(0), level: 2 }] },
    { kind: 'subscribed', now: START },
  ]);
  expect(answer.map((message) => serverMessageSchema.parse(message))).toEqual(answer);
});

test('with `since`, only the areas updated from then on are sent, and others still get all', () => {
  const { connect, report } = createTestHub();
  [0, 1, 1600].forEach((index) => report(cell(index)));
  jest.advanceTimersByTime(MINUTE_MS);
  [1, 2].forEach((index) => report(cell(index)));
  const cellsSince = (since) =>
    areasIn(connect().say({ kind: 'subscribe', regionTileIds: [tile(0), tile(1)], since })).map(
      ({ cellId }) => cellId,
    );
  expect(cellsSince(START + MINUTE_MS)).toEqual([1, 2].map(cell));
  expect(cellsSince(START + MINUTE_MS + 1)).toEqual([]);
  expect(cellsSince(undefined)).toEqual([0, 1, 2, 1600].map(cell));
});

test('a refresh sends nothing for kept region tiles, and a dropped tile goes quiet', () => {
  const { connect, report } = createTestHub();
  report(cell(0));
  const walker = connect();
  walker.subscribe(tile(0), tile(1));
  expect(kindsOf(walker.subscribe(tile(0)))).toEqual(['subscribed']);
  report(cell(1600));
  expect(walker.take()).toEqual([]);
  expect(kindsOf(walker.subscribe(tile(0), tile(1)))).toEqual(['areas', 'subscribed']);
});

test('the first update goes at once, those that follow in one frame, serialised once for all', () => {
  const { connect, report } = createTestHub();
  const [first, second] = [connect(), connect()];
  first.subscribe(tile(0), tile(1));
  second.subscribe(tile(0));

  report(cell(0));
  expect(first.frames[0]).toBe(second.frames[0]);
  expect(areasIn(first.take())).toHaveLength(1);
  [1, 2, 1].forEach((index) => report(cell(index)));
  expect(first.take()).toEqual([]);
  report(cell(1600));
  expect(first.take()).toMatchObject([{ tileId: tile(1) }]);

  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  expect(first.take()).toMatchObject([{ areas: [{ cellId: cell(1), level: 3 }, { cellId: cell(2) }] }]);
  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  report(cell(3));
  expect(areasIn(first.take())).toHaveLength(1);
});

test('"subscribed" never overtakes an update that is being gathered', () => {
  const { connect, report } = createTestHub();
  const walker = connect();
  walker.subscribe(tile(0));
  report(cell(0));
  walker.take();
  report(cell(1));
  expect(walker.subscribe(tile(0))).toMatchObject([{ areas: [{ cellId: cell(1) }] }, { kind: 'subscribed' }]);
  expect(areasIn(connect().subscribe(tile(0)))).toHaveLength(2);
});

test('a full region tile waits for a congested connection, and each subscribe gets its ending', () => {
  const { connect, report } = createTestHub();
  for (let index = 0; index < 1600; index++) report(cell(index));
  const walker = connect();
  walker.room = 2;
  const start = walker.subscribe(tile(0));
  expect(kindsOf(start)).toEqual(['areas', 'areas']);
  expect(walker.subscribe(tile(0))).toEqual([]);
  const rest = walker.drain();
  expect(kindsOf(rest).slice(-3)).toEqual(['areas', 'subscribed', 'subscribed']);
  expect(areasIn([...start, ...rest])).toHaveLength(1600);
});

test('an area is removed 30 minutes after its last report, with no frame to prompt it', () => {
  const { connect, report } = createTestHub();
  report(cell(0));
  jest.advanceTimersByTime(10 * MINUTE_MS);
  const { areaId } = report(cell(0));
  jest.advanceTimersByTime(AREA_LIFETIME_MS - 1);
  const walker = connect();
  expect(areasIn(walker.subscribe(tile(0)))).toHaveLength(1);
  jest.advanceTimersByTime(1);
  expect(walker.take()).toEqual([{ kind: 'areaRemoved', id: areaId }]);
  expect(kindsOf(connect().subscribe(tile(0)))).toEqual(['subscribed']);
});

test('a warning does not queue behind a mass expiry', () => {
  const { connect, report } = createTestHub();
  for (let index = 0; index < 400; index++) report(cell(index));
  jest.advanceTimersByTime(AREA_LIFETIME_MS - 1);
  const walker = connect();
  walker.subscribe(tile(0));
  jest.advanceTimersByTime(1);
  report(cell(500));
  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  const early = walker.take();
  expect(areasIn(early)).toHaveLength(1);
  expect(early.length).toBeLessThan(40);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(new Set([...early, ...walker.take()].flatMap(({ id }) => id ?? [])).size).toBe(400);
});

test('after the clock is set back, areas still end and none is left behind in a snapshot', () => {
  const { hub, connect, report } = createTestHub();
  report(cell(0));
  jest.setSystemTime(START - 120 * MINUTE_MS);
  report(cell(1));
  jest.advanceTimersByTime(40 * MINUTE_MS);
  report(cell(1));
  expect(areasIn(connect().subscribe(tile(0)))).toHaveLength(2);
  jest.advanceTimersByTime(120 * MINUTE_MS);
  expect(hub.usage).toMatchObject({ areas: 0 });
  expect(areasIn(connect().subscribe(tile(0)))).toEqual([]);
});

test('however reports, time, region tile changes and congestion interleave, nothing is lost or goes backwards', () => {
  const step = fc.oneof(
    fc.record({ report: fc.nat(199), tile: fc.nat(1), times: fc.constantFrom(1, 1, 90) }),
    fc.record({ waitMs: fc.constantFrom(1, 100, GATHER_WINDOW_MS, MINUTE_MS) }),
    fc.record({ subscribe: fc.subarray([tile(0), tile(1)]), room: fc.constantFrom(0, 1, Infinity) }),
    fc.record({ drain: fc.constantFrom(1, 2, Infinity) }),
  );
  const property = fc.property(fc.array(step, { maxLength: 25, size: 'max' }), (steps) => {
    const { hub, connect, report } = createTestHub();
    // These expire a minute into the run.
    for (let index = 0; index < 70; index++) report(cell(index));
    jest.advanceTimersByTime(AREA_LIFETIME_MS - MINUTE_MS);
    const walker = connect();
    const known = new Map<string, number>();
    const removed = new Set<string>();
    let tiles: string[] = [];
    const expectUpToDate = () => {
      const live = areasIn(connect().subscribe(...tiles));
      expect(live.filter(({ id, reportCount }) => known.get(id) !== reportCount)).toEqual([]);
    };
    const hear = (messages: any[]) => {
      for (const message of messages) {
        if (message.kind === 'areaRemoved') removed.add(message.id);
        for (const { id, reportCount } of message.areas ?? []) {
          if (removed.has(id) || reportCount < (known.get(id) ?? 0))
            throw new Error('An area went backwards');
          known.set(id, reportCount);
        }
      }
      if (messages.at(-1)?.kind === 'subscribed') expectUpToDate();
    };

    for (const action of steps) {
      if ('report' in action) {
        for (let at = 0; at < action.times; at++) report(cell(1600 * action.tile + action.report + at));
      }
      if ('waitMs' in action) jest.advanceTimersByTime(action.waitMs);
      if ('drain' in action) hear(walker.drain(action.drain));
      if ('subscribe' in action) {
        walker.room = action.room;
        tiles = action.subscribe;
        hear(walker.subscribe(...tiles));
      }
      hear(walker.take());
    }
    hear(walker.drain());
    jest.advanceTimersByTime(GATHER_WINDOW_MS);
    hear(walker.take());
    if (walker.closedWith === undefined) expectUpToDate();
    hub.stop();
  });
  fc.assert(property, { numRuns: 150 });
});

test('a busy region tile is kept up to date for a minute after its last subscriber, and not loaded again', () => {
  const { hub, store, connect, report } = createTestHub();
  const listAreas = jest.spyOn(store, 'listAreas');
  const checkInAfter = (ms: number, index: number) => {
    jest.advanceTimersByTime(ms);
    report(cell(index));
    const phone = connect();
    const areas = areasIn(phone.subscribe(tile(0)));
    phone.leave();
    return [areas.length, listAreas.mock.calls.length, hub.usage.watchedTiles];
  };
  for (let index = 0; index < 9; index++) report(cell(index));
  expect(checkInAfter(0, 9)).toEqual([10, 1, 0]);
  expect(checkInAfter(MINUTE_MS - 1, 10)).toEqual([11, 1, 0]);
  expect(checkInAfter(MINUTE_MS, 11)).toEqual([12, 2, 0]);
  hub.stop();
  expect(jest.getTimerCount()).toBe(0);
});
