import { AREA_LIFETIME_MS } from '@cwm/core';
import type { Caps } from '../../caps';
import { MemoryStore } from '../../store/memoryStore';
import type { News } from '../../store/store';
import { GATHER_WINDOW_MS } from '../subscriberGroup';
import {
  areasIn,
  cell,
  createTestHub,
  hex,
  kindsOf,
  relayFrame,
  tile,
  times,
  withFixedClock,
} from './testHub';

withFixedClock();

/** A hub whose store catches up, lists and passes on news only when told to. */
function withSlowStore(caps: Partial<Caps> = {}) {
  const store = new MemoryStore({ now: () => Date.now() });
  const [attach, listAreas] = [store.attach.bind(store), store.listAreas.bind(store)];
  const calls: (() => void)[] = [];
  const news: (() => void)[] = [];
  store.catchUp = (done) => calls.push(done);
  store.listAreas = (shelf, done) => calls.push(() => listAreas(shelf, done));
  store.attach = (events) =>
    attach({ ...events, onNews: (item: News) => news.push(() => events.onNews(item)) });
  const run = (steps: (() => void)[]) => {
    while (steps.length > 0) steps.shift()?.();
  };
  return { ...createTestHub(caps, { store }), calls, news, answer: () => run(calls), tell: () => run(news) };
}

test('waiting frames are served in order, even after the client left, and are bounded', () => {
  const { hub, connect, answer } = withSlowStore({ waitingBytes: 20_000 });
  const [sender, heavy] = [connect('192.0.2.1'), connect('198.51.100.1')];
  sender.join(0, [hex(1)]);
  sender.say({ ...relayFrame(hex(1), 'fix', 1), id: 1 });
  sender.leave();
  times(100, () => heavy.subscribe());
  expect(heavy.closedWith).toBe(1013);

  answer();
  expect(sender.take()).toEqual([{ kind: 'ack', id: 1 }]);
  expect(hub.usage).toMatchObject({ connections: 0, waitingBytes: 0, joinedChannels: 0 });
});

test('a relay message that arrives during a join does not overtake the held ones', () => {
  const { connect, answer, tell } = withSlowStore();
  const [ana, ben] = [connect(), connect()];
  ana.join(0, [hex(1)]);
  answer();
  ana.say(relayFrame(hex(1), 'pairConfirm', 1));
  ben.join(1, [hex(1)]);
  ana.say(relayFrame(hex(1), 'fix', 2));
  tell();
  answer();
  expect(ben.take()).toMatchObject([{ sentAt: 1 }, { sentAt: 2 }]);
});

test('news that is older than a loaded region tile does not take an area backwards', () => {
  const { connect, report, news, answer, tell } = withSlowStore();
  const walker = connect();
  walker.subscribe(tile(0));
  times(4, () => report(cell(0)));
  news.splice(0, 2).forEach((pass) => pass());
  answer();
  tell();
  jest.advanceTimersByTime(GATHER_WINDOW_MS);
  expect(areasIn(walker.take())).toMatchObject([{ reportCount: 4 }]);
});

test('many subscribers wait for one load of a region tile, and one who is dropped meanwhile leaves nothing', () => {
  const { hub, connect, report, calls, answer } = withSlowStore({ waitingBytes: 0 });
  [0, 1600].forEach((index) => report(cell(index)));
  const [leaver, ...walkers] = times(4, () => connect());
  leaver!.subscribe(tile(0), tile(1));
  walkers.forEach((walker) => walker.subscribe(tile(0)));
  calls.splice(0).forEach((call) => call());
  expect(calls).toHaveLength(2);
  expect(kindsOf(leaver!.subscribe())).toEqual(['serverFull']);
  answer();
  expect(walkers.map((walker) => kindsOf(walker.take()))).toEqual(times(3, () => ['areas', 'subscribed']));
  expect([leaver!.take(), hub.usage.watchedTiles]).toEqual([[], 1]);
  hub.stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('an area that was renewed in its last moment stays on the map, though the news comes after its end', () => {
  const { connect, report, answer, tell } = withSlowStore();
  const { areaId } = report(cell(0));
  jest.advanceTimersByTime(AREA_LIFETIME_MS - 1);
  const walker = connect();
  walker.subscribe(tile(0));
  answer();
  report(cell(1));
  tell();
  walker.take();
  report(cell(0));
  jest.advanceTimersByTime(2);
  tell();
  jest.advanceTimersByTime(2 * GATHER_WINDOW_MS);
  expect(walker.take()).toMatchObject([{ areas: [{ id: areaId, reportCount: 2 }] }]);
});
