import { once } from 'node:events';
import { mkdtempSync, readdirSync, readlinkSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { from, LiveClient, startOnLoopback, until } from '../../__tests__/liveClient';
import { cell, hex, relayFrame, tile, times } from '../../hub/__tests__/testHub';
import { WORK, WorkLimit } from '../../hub/workLimit';
import type { RunningServer, ServerOptions } from '../../index';

const HEAVY = '198.51.100.1';
let root: string;
let server: RunningServer;

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'hostile-'));
  writeFileSync(join(root, 'index.html'), '<head></head>');
  writeFileSync(join(root, 'bundle.js'), Buffer.alloc(16 * 1024 * 1024));
});
afterEach(async () => {
  await server.close();
  rmSync(root, { recursive: true });
});

async function start(options: Partial<ServerOptions> = {}) {
  server = await startOnLoopback({ trustProxy: true, web: { root, edition: 'trial' }, ...options });
}
const usage = () => server.read().usage;

function rawSocket(text: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
  socket.write(text);
  return socket;
}
const requestFor = (path: string, address = HEAVY) =>
  `GET ${path} HTTP/1.1\r\nHost: x\r\nX-Forwarded-For: ${address}\r\n\r\n`;

async function expectOrdinaryUse() {
  const [ana, ben] = await Promise.all(
    times(2, (at) => LiveClient.connect(server.url, from(`203.0.113.${at}`))),
  );
  await ana!.subscribe(tile(0));
  const { areaId } = await ben!.report(cell(0));
  expect(await ana!.next()).toMatchObject({ areas: [{ id: areaId }] });
  await ana!.join(0, [hex(1)]);
  await ana!.relay(relayFrame(hex(1), 'fix', 1));
  expect(await ben!.join(1, [hex(1)])).toMatchObject([{ type: 'fix' }]);
}

test('a message may come in 8 fragments, and one in more is closed', async () => {
  await start();
  const client = await LiveClient.connect(server.url, from(HEAVY));
  const pieces = ['{"kind"', ':', '"subscribe"', ',', '"regionTileIds"', ':', '[]', '}'];
  pieces.forEach((piece, at) => client.socket.send(piece, { fin: at === 7 }));
  expect(await client.next()).toMatchObject({ kind: 'subscribed' });
  times(16_000, () => client.socket.send(' ', { fin: false }));
  await client.closed;
  await expectOrdinaryUse();
});

test('unfinished messages are bounded together, and their sender gives way', async () => {
  await start({ caps: { bufferedBytes: 100_000 } });
  const slow = await LiveClient.connect(server.url, from('192.0.2.1'));
  slow.socket.send('{"kind":"subscribe",'.padEnd(15_000), { fin: false });
  let closed = 0;
  for (const client of await Promise.all(times(40, () => LiveClient.connect(server.url, from(HEAVY))))) {
    client.socket.send(' '.repeat(15_000), { fin: false });
    void client.closed.then(() => closed++);
  }
  await until(() => closed >= 34);
  expect(usage().bufferedBytes).toBeLessThanOrEqual(100_000);
  slow.socket.send('"regionTileIds":[]}');
  expect(await slow.next()).toMatchObject({ kind: 'subscribed' });
  await expectOrdinaryUse();
});

(process.platform === 'linux' ? test : test.skip)(
  'pipelined and abandoned downloads leave no file open',
  async () => {
    await start();
    const openBundles = () =>
      readdirSync('/proc/self/fd').filter((fd) => {
        try {
          return readlinkSync(`/proc/self/fd/${fd}`).startsWith(root);
        } catch {
          return false;
        }
      }).length;
    const stalled = times(5, () => rawSocket(requestFor('/bundle.js').repeat(2)));
    await until(() => openBundles() === 5);
    await Promise.all(
      times(
        41,
        () =>
          new Promise((resolve) =>
            rawSocket(requestFor('/bundle.js').repeat(500)).resume().on('close', resolve),
          ),
      ),
    );
    stalled.forEach((socket) => socket.destroy());
    await until(() => openBundles() === 0 && usage().otherSockets === 0);
    await expectOrdinaryUse();
  },
);

test('a request with an unknown expectation is not answered', async () => {
  await start();
  const socket = rawSocket('GET / HTTP/1.1\r\nHost: x\r\nExpect: x\r\n\r\n'.repeat(500)).resume();
  await new Promise((resolve) => socket.on('close', resolve));
  expect(socket.bytesRead).toBe(0);
});

test('a handshake is charged to its address range even when it fails, and refused past the allowance', async () => {
  await start();
  const charge = jest.spyOn(WorkLimit.prototype, 'charge');
  const broken = requestFor('/v1').replace('Host', 'Connection: Upgrade\r\nUpgrade: websocket\r\nHost');
  expect(String(await once(rawSocket(broken), 'data'))).toMatch(/^HTTP\/1.1 400/);
  expect(charge.mock.calls).toEqual([[[expect.any(String)], WORK.handshake]]);
  jest.spyOn(WorkLimit.prototype, 'loadOf').mockReturnValue(2);
  await expect(LiveClient.connect(server.url, from(HEAVY))).rejects.toThrow('429');
  expect((await fetch(server.url, from(HEAVY))).status).toBe(429);
  jest.restoreAllMocks();
});

test('a request that comes before the last answer has ended is served in its turn', async () => {
  await start();
  let tail = '';
  rawSocket(requestFor('/bundle.js') + requestFor('/index.html')).on(
    'data',
    (chunk) => (tail = (tail + chunk).slice(-7)),
  );
  await until(() => tail === '</head>');
});

test('sockets that say nothing, or do not read, oust each other and not a visitor who is loading the page', async () => {
  await start({ caps: { otherSockets: 20, connections: 2 } });
  const visitor = rawSocket(requestFor('/bundle.js', '192.0.2.1'));
  await once(visitor, 'readable');
  let closed = 0;
  const sockets = times(100, (at) =>
    rawSocket(at % 2 ? '' : requestFor('/'))
      .resume()
      .on('close', () => closed++),
  );
  await until(() => closed >= 81);
  expect(usage().otherSockets).toBeLessThanOrEqual(20);
  await expectOrdinaryUse();
  let bytes = 0;
  visitor.on('data', (chunk) => (bytes += chunk.length)).resume();
  await until(() => bytes > 16 * 1024 * 1024);
  [visitor, ...sockets].forEach((socket) => socket.destroy());
});

test('while the server has room, a wave of sockets may wait before they speak', async () => {
  await start({ caps: { otherSockets: 10, connections: 300 } });
  const sockets = times(110, () => rawSocket(''));
  await until(() => usage().otherSockets === 10);
  sockets.forEach((socket) => socket.write(requestFor('/healthz')));
  const answers = await Promise.all(sockets.map((socket) => once(socket, 'data')));
  expect(answers.filter((answer) => String(answer).startsWith('HTTP/1.1 200'))).toHaveLength(110);
  sockets.forEach((socket) => socket.destroy());
});

test('metrics give the use of each cap, refusals by cause and the event loop’s delay, and nothing of anyone', async () => {
  await start({ metrics: { host: '127.0.0.1', port: 0 }, maxConnections: 30_000 });
  await expectOrdinaryUse();
  const client = await LiveClient.connect(server.url, from(HEAVY));
  for (const cellId of [cell(1), cell(1), 'nowhere']) await client.report(cellId, 'fight', hex(2));
  const text = await (await fetch(server.metricsUrl!)).text();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'cwm_ready 1',
      'cwm_cap_used{cap="areas"} 2',
      'cwm_cap_used{cap="connections"} 3',
      'cwm_cap_limit{cap="connections"} 30000',
      'cwm_cap_limit{cap="joinedChannels"} 120000',
      'cwm_refusals_total{cause="deviceLimit"} 1',
      'cwm_refusals_total{cause="badFrame"} 1',
      expect.stringMatching(/^nodejs_eventloop_lag_p99_seconds \d/),
    ]),
  );
  expect(text.match(/^cwm_cap_used/gm)).toHaveLength(Object.keys(server.read().caps).length);
  expect(text).not.toMatch(
    new RegExp([tile(0), cell(0), hex(1), hex(2), HEAVY, '203.0.113', 'nowhere'].join('|')),
  );
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
