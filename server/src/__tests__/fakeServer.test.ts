import { AREA_LIFETIME_MS, cellOf, regionTileOfCell } from '@cwm/core';
import { createFakeServer, type FakeServer } from '../fakeServer';

const CELL = cellOf({ lat: 52.52, lng: 13.405 });
const SUBSCRIBE = JSON.stringify({ kind: 'subscribe', regionTileIds: [regionTileOfCell(CELL)] });
const settle = async () => {
  for (let turn = 0; turn < 10; turn++) await Promise.resolve();
};

function watch(server: FakeServer) {
  const socket = server.openSocket();
  const events: string[] = [];
  socket.onopen = () => events.push('open');
  socket.onmessage = ({ data }) => events.push(JSON.parse(data).kind);
  socket.onclose = ({ code }) => events.push(`close ${code}`);
  return { socket, events };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('events arrive in order, never synchronously and without any timer running', async () => {
  const server = createFakeServer();
  const { socket, events } = watch(server);
  expect(() => socket.send(SUBSCRIBE)).toThrow('still connecting');
  await settle();
  socket.send(SUBSCRIBE);
  expect(events).toEqual(['open']);
  await settle();
  const areaId = server.report(CELL, 'fight');
  await settle();
  socket.close();
  await settle();

  expect(events).toEqual(['open', 'subscribed', 'areas', 'close 1000']);
  expect(server.frames.map(({ connection, from }) => `${connection} ${from}`)).toEqual([
    '0 app',
    '0 server',
    '0 server',
  ]);
  expect(server.frames[2]?.text).toContain(areaId);
  expect(server.openConnections).toBe(0);
});

test('stopping closes sockets, fails new ones and leaves no timer; starting begins empty', async () => {
  const server = createFakeServer();
  const before = watch(server);
  server.report(CELL, 'fight');
  await settle();
  server.stop();
  const during = watch(server);
  await settle();
  expect(jest.getTimerCount()).toBe(0);

  server.start();
  const after = watch(server);
  await settle();
  after.socket.send(SUBSCRIBE);
  await settle();
  expect(before.events).toEqual(['open', 'close 1001']);
  expect(during.events).toEqual(['close 1006']);
  expect(after.events).toEqual(['open', 'subscribed']);
});

test('a clock of its own expires areas even though no timer ran', () => {
  let time = 0;
  const server = createFakeServer({ now: () => time, random: () => 0.5 });
  const first = server.report(CELL, 'fight');
  expect(server.report(CELL, 'fight')).toBe(first);
  time += AREA_LIFETIME_MS;
  expect(server.report(CELL, 'fight')).not.toBe(first);
});

test('an oversized frame closes the socket as the real server does', async () => {
  const { socket, events } = watch(createFakeServer());
  await settle();
  socket.send('x'.repeat(16 * 1024 + 1));
  await settle();
  expect(events).toEqual(['open', 'close 1009']);
});

test('it has known of reports for an hour, and after a restart only since then', async () => {
  const uptimeOf = async (server: FakeServer) => {
    const { socket } = watch(server);
    await settle();
    socket.send(SUBSCRIBE);
    await settle();
    return Date.now() - JSON.parse(server.frames.at(-1)!.text).knownSince;
  };
  const server = createFakeServer();
  expect(await uptimeOf(server)).toBe(3_600_000);
  server.stop();
  server.start();
  expect(await uptimeOf(server)).toBe(0);
  expect(await uptimeOf(createFakeServer({ uptimeMs: 5 }))).toBe(5);
});
