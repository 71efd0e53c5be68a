import { WIRE_LIMITS } from '@cwm/core';
import { LiveClient, startOnLoopback, until } from '../../__tests__/liveClient';
import { areasIn, cell, hex, relayFrame, tile } from '../../hub/__tests__/testHub';
import type { RunningServer } from '../../index';

let server: RunningServer;
beforeEach(async () => (server = await startOnLoopback()));
afterEach(() => server.close());

const connectMany = (length: number) =>
  Promise.all(Array.from({ length }, () => LiveClient.connect(server.url)));
const cellsHeardBy = (client: LiveClient) => new Set(areasIn(client.received).map(({ cellId }) => cellId));

async function reportCells(first: number, count: number) {
  for (let start = first; start < first + count; start += WIRE_LIMITS.frameBurst) {
    const reporter = await LiveClient.connect(server.url);
    const length = Math.min(WIRE_LIMITS.frameBurst, first + count - start);
    for (let at = 0; at < length; at++)
      expect((await reporter.report(cell(start + at))).kind).toBe('reported');
    reporter.socket.close();
  }
}

test('no update is lost in a burst, nor while every subscriber reconnects at once', async () => {
  const stayers = await connectMany(50);
  const leavers = await connectMany(100);
  await Promise.all([...stayers, ...leavers].map((client) => client.subscribe(tile(0))));
  await reportCells(0, 100);

  leavers.forEach(({ socket }) => socket.terminate());
  const comeBack = async () => {
    const client = await LiveClient.connect(server.url);
    await client.subscribe(tile(0));
    return client;
  };
  const [returned] = await Promise.all([Promise.all(leavers.map(comeBack)), reportCells(100, 200)]);

  const everyone = [...stayers, ...returned];
  await Promise.all(everyone.map((client) => client.subscribe(tile(0))));
  expect(everyone.map((client) => cellsHeardBy(client).size)).toEqual(everyone.map(() => 300));
});

test('a client that stops reading is cut off, while its neighbour misses nothing', async () => {
  const [deaf, neighbour] = (await connectMany(2)) as [LiveClient, LiveClient];
  const join = (client: LiveClient, side: number) => {
    client.send({ kind: 'join', channels: [{ channelId: hex(1), side }] });
    return client.subscribe();
  };
  await Promise.all([join(deaf, 1), join(neighbour, 1)]);
  deaf.socket.pause();

  // The system's buffers take a few megabytes before the server notices anything.
  let sent = 0;
  while (server.read().usage.joinedChannels > 1 && sent < 20_000) {
    const sender = await LiveClient.connect(server.url);
    await join(sender, 0);
    for (const last = sent + 100; sent < last; sent++) {
      sender.send(relayFrame(hex(1), 'fix', sent, 'A'.repeat(WIRE_LIMITS.ciphertext)));
      expect((await neighbour.next('relay')).sentAt).toBe(sent);
    }
    sender.send({ kind: 'join', channels: [] });
    await sender.subscribe();
  }

  deaf.socket.resume();
  expect(await deaf.closed).toBe(1006);
  expect(deaf.received.length).toBeLessThan(sent);
  expect(await neighbour.subscribe()).toMatchObject({ kind: 'subscribed' });
});

test('snapshots wait for a client that reads late, instead of piling up until it is cut off', async () => {
  await reportCells(0, 1600);
  const walker = await LiveClient.connect(server.url);
  walker.socket.pause();
  // Asks for 30 MB, which is more than the system's buffers take.
  for (let asked = 0; asked < 80; asked++) {
    walker.send({ kind: 'subscribe', regionTileIds: [tile(0)] });
    walker.send({ kind: 'subscribe', regionTileIds: [] });
  }
  walker.send({ kind: 'subscribe', regionTileIds: [tile(0), tile(1)] });
  await until(() => server.read().usage.watchedTiles === 2);
  walker.socket.resume();
  for (let answered = 0; answered < 161; answered++) await walker.next('subscribed');

  const snapshots = walker.received.filter(({ kind }) => kind === 'areas');
  expect(new Set(areasIn(snapshots.slice(-25)).map(({ id }) => id)).size).toBe(1600);
  expect(areasIn(snapshots).length).toBeLessThan(80 * 1600);
});
