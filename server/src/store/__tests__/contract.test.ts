import fc from 'fast-check';
import { HOUR_MS } from '@cwm/core';
import { until } from '../../__tests__/liveClient';
import { describeWithValkey, SERVICE_SECRET, startValkey } from '../../__tests__/withValkey';
import { MemoryStore } from '../memoryStore';
import type { Store } from '../store';
import { ValkeyStore } from '../valkey/valkeyStore';

const now = () => Date.now();
const caps = { letters: 100 };

/** The store does not look into values, so these tests use small ones. */
function put(table: string, key: string, value: unknown, more: object = {}): any {
  return { table, key, value, expiresAt: now() + HOUR_MS, weight: 1, shelf: [], ...more };
}
const write = (store: Store, writes: object) =>
  new Promise<boolean>((resolve) =>
    store.transact({
      reads: [],
      decide: () => ({ result: 0, ...writes }),
      done: (_, wasHeard) => resolve(wasHeard),
    }),
  );
const get = (store: Store, table: any, ...keys: string[]) =>
  new Promise<any[]>((done) =>
    store.transact({
      reads: keys.map((key) => ({ table, key })),
      decide: (read) => ({ result: keys.map((key) => read(table, key)) }),
      done,
    }),
  );
const list = (store: Store, shelf: string) =>
  new Promise<readonly any[]>((done) => store.listAreas(shelf, done));
const catchUp = (store: Store) => new Promise<void>((done) => store.catchUp(done));

/** `open` gives the same service as two processes see it. */
function contract(open: () => Promise<{ stores: [Store, Store]; close(): unknown }>) {
  let [a, b]: Store[] = [];
  let close: () => unknown;
  let news: any[];
  let evicted: string[];
  beforeEach(async () => {
    ({
      stores: [a, b],
      close,
    } = await open());
    [news, evicted] = [[], []];
    const events = {
      onNews: (item) => news.push(item),
      onEvicted: (table) => evicted.push(table),
      onLost() {},
    };
    a.attach({ ...events, onNews() {} });
    b.attach(events);
  });
  afterEach(() => close());

  test('both see one salt, one start, and each other’s writes and deletes', async () => {
    expect([a.isReady, a.salt, a.knownSince]).toEqual([true, b.salt, b.knownSince]);
    const odd = { token: '€"\\\u0000\ud800', keptAt: 1_799_272_800_000_001 };
    await write(a, { puts: [put('devices', 'k', [1]), put('pushTokens', 'k', odd, { shelf: ['n'] })] });
    expect([await get(b, 'devices', 'k', 'other'), await get(b, 'pushTokens', 'k')]).toEqual([
      [[1], undefined],
      [odd],
    ]);
    await write(b, {
      deletes: [
        { table: 'devices', key: 'k' },
        { table: 'devices', key: 'never' },
      ],
    });
    expect(await get(a, 'devices', 'k')).toEqual([undefined]);
    expect(b.usage).toEqual({ areas: 0, devices: 0, networks: 0, letters: 0, pushTokens: 1 });
  });

  test('simultaneous transactions on one key each see all before them', async () => {
    const count = (store: Store) =>
      new Promise<number>((done) =>
        store.transact({
          reads: [{ table: 'devices', key: 'k' }],
          decide(read) {
            const result = (read('devices', 'k')?.[0] ?? 0) + 1;
            return { result, puts: result > 300 ? [] : [put('devices', 'k', [result])] };
          },
          done,
        }),
      );
    const results = await Promise.all(Array.from({ length: 400 }, (_, at) => count(at % 2 ? a : b)));
    expect(results.sort((x, y) => x - y)).toEqual(results.map((_, at) => Math.min(301, at + 1)));
  });

  test('a record goes at its time, from reads, lists and usage, unless it was put again', async () => {
    const area = (key: string, more = {}) =>
      put('areas', key, { area: key, revision: 1 }, { shelf: ['tile'], ...more });
    const soon = { expiresAt: now() + 50 };
    await write(a, {
      puts: [area('brief', soon), area('renewed', soon), area('renewed'), area('far', { shelf: ['other'] })],
    });
    await until(() => a.usage.areas === 2);
    expect(await get(b, 'areas', 'brief')).toEqual([undefined]);
    expect(await list(b, 'tile')).toEqual([{ area: 'renewed', revision: 1 }]);
    expect(await list(b, 'empty')).toEqual([]);
  });

  test('news reaches only listeners, in order, before they have caught up', async () => {
    const tell = (topic: string, content: number) => write(a, { news: { topic, content } });
    b.listen('here');
    await catchUp(b);
    expect(await Promise.all([tell('here', 1), tell('there', 2), tell('here', 3)])).toEqual([
      true,
      false,
      true,
    ]);
    await catchUp(b);
    expect(news).toEqual([1, 3].map((content) => ({ topic: 'here', content })));
    b.unlisten('here');
    await catchUp(b);
    expect(await tell('here', 4)).toBe(false);
  });

  test('a full table loses the heaviest shelf’s heaviest and then oldest record', async () => {
    const heldMessage = (key: string, weight: number, ...shelf: string[]) =>
      put('letters', key, key, { weight, shelf });
    const records = [
      heldMessage('light', 25, 'a'),
      heldMessage('old', 15, 'b', 'b1'),
      heldMessage('new', 15, 'b', 'b1'),
      heldMessage('big', 20, 'b', 'b1'),
      heldMessage('aside', 10, 'b', 'b2'),
    ];
    for (const record of records) {
      await write(a, { puts: [record] });
      const writtenAt = now();
      await until(() => now() > writtenAt + 1);
    }
    await write(b, { puts: [heldMessage('newcomer', 40, 'c')] });
    const left = await get(a, 'letters', ...records.map(({ key }) => key), 'newcomer');
    expect(left.filter(Boolean)).toEqual(['light', 'new', 'aside', 'newcomer']);
    expect([b.usage.letters, evicted]).toEqual([90, ['letters', 'letters']]);
  });

  test.each([
    ['its stale records first', 25, ['renewed', 'fresh', 'heavy', 'other']],
    ['no stale record to a shelf that floods it', 26, ['renewed', 'stale', 'fresh', 'other']],
  ])('a full table loses %s', async (_, heaviest, kept) => {
    const heldMessage = (key: string, weight: number, staleAt?: number) =>
      put('letters', key, key, { weight, staleAt, shelf: [`of ${key}`] });
    const records = [
      heldMessage('renewed', 10, now() + HOUR_MS),
      heldMessage('fresh', 10, now() + HOUR_MS),
      heldMessage('heavy', heaviest),
      heldMessage('other', 24),
    ];
    await write(a, {
      puts: [heldMessage('renewed', 10, now() - 2000), heldMessage('stale', 20, now() - 1000)],
    });
    await write(a, { puts: records });
    await write(b, { puts: [heldMessage('newcomer', 20)] });
    expect((await get(a, 'letters', 'renewed', 'stale', 'fresh', 'heavy', 'other')).filter(Boolean)).toEqual(
      kept,
    );
  });

  test('through any puts and deletes, usage is the weight of what is there, and the last put stays', async () => {
    const keys = [...'abcdefghijkl'];
    const step = fc.tuple(fc.constantFrom(...keys), fc.nat(30), fc.nat(5));

    for (const [key, weight, owner] of fc.sample(step, 300)) {
      const shelf = [`w${owner % 2}`, `n${owner}`];
      await write(
        a,
        weight
          ? { puts: [put('letters', key, weight, { weight, shelf })] }
          : { deletes: [{ table: 'letters', key }] },
      );
      const weights = (await get(b, 'letters', ...keys)).map((value) => value ?? 0);
      const total = weights.reduce((sum, value) => sum + value);
      expect([weights[keys.indexOf(key)], total]).toEqual([weight, a.usage.letters]);
      expect(total).toBeLessThanOrEqual(caps.letters);
    }
  });
}

describe('the store in memory', () =>
  contract(async () => {
    const store = new MemoryStore({ now, caps });
    return { stores: [store, store], close: () => store.close() };
  }));

describeWithValkey('the store in Valkey', () =>
  contract(async () => {
    const valkey = await startValkey();
    const open = () =>
      ValkeyStore.open({ url: valkey.url, secret: SERVICE_SECRET, caps, warn: console.warn });
    const stores = await Promise.all([open(), open()]);
    const close = () => {
      stores.forEach((store) => store.close());
      return valkey.stop();
    };
    return { stores, close };
  }),
);
