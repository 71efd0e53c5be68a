import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { areasIn, cell, tile } from '../hub/__tests__/testHub';
import { Hub } from '../hub/hub';
import { DEPLOY, HAS_CADDY, startCaddy } from './caddyProcess';
import { from, LiveClient, startOnLoopback, until } from './liveClient';

// Linux answers to all of 127.0.0.0/8, so a client can have another address than Caddy's.
const CLIENT = '127.0.0.77';
const FORGED = '203.0.113.9';

function describeIf(isPossible: boolean, name: string, tests: () => void) {
  if (!isPossible)
    process.stderr.write(`Left out: "${name}". It needs Linux, and that program on the PATH.\n`);
  return (isPossible ? describe : describe.skip)(name, tests);
}

describeIf(HAS_CADDY && process.platform === 'linux', 'behind Caddy with deploy/Caddyfile', () => {
  let streetsDir, server, caddy, client;
  const ask = (path) =>
    new Promise((resolve, reject) => {
      get(caddy.url + path, client, async (answer) => resolve([answer.statusCode, await text(answer)])).on(
        'error',
        reject,
      );
    });

  beforeEach(async () => {
    streetsDir = mkdtempSync(join(tmpdir(), 'streets-'));
    mkdirSync(join(streetsDir, '0/0'), { recursive: true });
    writeFileSync(join(streetsDir, '0/0/0.png'), 'the world');
    server = await startOnLoopback({ trustProxy: true, streetsDir });
    caddy = await startCaddy(server.url);
    client = { ca: caddy.ca, localAddress: CLIENT, ...from(FORGED) };
    // Caddy tells of its certificate just before it starts to use it.
    await until(() => ask('/healthz').then(Boolean, () => false));
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await caddy.stop();
    await server.close();
    rmSync(streetsDir, { recursive: true });
  });

  test('a subscription, a report and a street pass over TLS', async () => {
    const [walker, reporter] = await Promise.all([0, 1].map(() => LiveClient.connect(caddy.url, client)));
    await walker.subscribe(tile(0));
    const { areaId } = await reporter.report(cell(0));
    expect(areasIn([await walker.next('areas')])).toMatchObject([{ id: areaId, cellId: cell(0) }]);
    expect(await ask('/streets/0/0/0.png')).toEqual([200, 'the world']);
  });

  test("the hub, which keeps the budgets, gets the client's real address and not a forged one", async () => {
    const connect = jest.spyOn(Hub.prototype, 'connect');
    await (await LiveClient.connect(caddy.url, client)).report(cell(0));
    expect(connect.mock.calls.map(([, address]) => address)).toEqual([CLIENT]);
  });

  test('Caddy logs no address and no street, not even while the server is down', async () => {
    await (await LiveClient.connect(caddy.url, client)).subscribe(tile(0));
    await ask('/streets/0/0/0.png');
    await server.close();
    expect(await ask('/streets/0/0/0.png')).toEqual([502, '']);
    const log = await caddy.stop();
    for (const trace of [CLIENT, FORGED, '/streets']) expect(log).not.toContain(trace);
  });
});

describeIf(!spawnSync('systemd-analyze', ['--version']).error, 'systemd-analyze', () => {
  test('finds nothing to say about deploy/warning-map.service', () => {
    const unit = join(DEPLOY, 'warning-map.service');
    const verdict = spawnSync('systemd-analyze', ['verify', '--recursive-errors=no', unit], {
      encoding: 'utf8',
    });
    expect(verdict).toMatchObject({ status: 0, stderr: '' });
  });
});
