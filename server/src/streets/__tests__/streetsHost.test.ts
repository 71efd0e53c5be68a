import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent, get } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { from, LiveClient, startOnLoopback } from '../../__tests__/liveClient';
import { cell, tile } from '../../hub/__tests__/testHub';
import { readSettings, type RunningServer } from '../../index';
import { streetTilePath, townPath } from '../folder';
import { hatchingAt } from '../palette';
import { streetPicture } from '../picture';

const BOUNDS = { south: 60.16, west: 24.93, north: 60.18, east: 24.96 };
const DRAWN = streetPicture((x) => x % 3);
let folder: string;
let server: RunningServer;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'our streets '));
  const path = streetTilePath(folder, { z: 14, x: 9327, y: 4742 });
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, DRAWN);
  writeFileSync(townPath(folder), JSON.stringify({ bounds: BOUNDS, fingerprint: '', drawnSheets: 1 }));
  writeFileSync(join(folder, 'index.html'), '<head></head>');
  server = await startOnLoopback({
    ...readSettings({ PORT: '0', STREETS_DIR: folder, TRUST_PROXY: 'true' }),
    web: { root: folder, edition: 'trial' },
  });
});

afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const ask = (name: string) => fetch(`${server.url}/streets/${name}`);
const bytesOf = async (answer: Response) => Buffer.from(await answer.arrayBuffer());

test('a drawn tile is served to any page, and stays out of HTTP caches', async () => {
  const answer = await ask('14/9327/4742.png');
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    'content-type': 'image/png',
    'access-control-allow-origin': '*',
    'cache-control': 'no-store',
  });
  expect(await bytesOf(answer)).toEqual(DRAWN);
});

test('ground outside the town is a hatched picture of under a kilobyte', async () => {
  const answer = await ask('14/9000/4742.png');
  const picture = await bytesOf(answer);
  expect([answer.status, picture]).toEqual([200, streetPicture(hatchingAt)]);
  expect(picture.length).toBeLessThan(1000);
});

test('a tile of the town that is not drawn yet is never passed off as empty ground', async () => {
  expect((await ask('14/9327/4741.png')).status).toBe(503);
  writeFileSync(streetTilePath(folder, { z: 14, x: 9327, y: 4741 }), DRAWN);
  expect(await bytesOf(await ask('14/9327/4741.png'))).toEqual(DRAWN);
});

test.each(['town.json', '14/9327', '14/9327/..%2f..%2ftown.json', '2/4/0.png', '25/0/0.png', '1/-1/0.png'])(
  '/streets/%s is not found',
  async (name) => expect((await ask(name)).status).toBe(404),
);

test('the browser build uses the town with its credit, and may reach no other host', async () => {
  const page = await fetch(server.url);
  expect(await page.text()).toContain(
    '<meta name="tile-url" content="/streets/{z}/{x}/{y}.png"><meta name="tile-credit" content="© OpenMapTiles">',
  );
  expect(page.headers.get('content-security-policy')).not.toContain('http');
});

test('TILE_URL overrides the town, and brings only the credit that is set', () => {
  const both = { STREETS_DIR: folder, TILE_URL: 'http://127.0.0.1:9/{z}/{x}/{y}.png' };
  expect(readSettings(both)).toMatchObject({ tileUrl: both.TILE_URL, tileCredit: undefined });
  expect(readSettings({ ...both, TILE_CREDIT: '© Us' }).tileCredit).toBe('© Us');
});

test.each([
  ['missing', 'does not exist'],
  ['town.json', 'is not a folder'],
  ['14', 'holds no street tiles'],
])('STREETS_DIR at %s stops the start, since it %s', async (name, cause) => {
  await expect(startOnLoopback({ streetsDir: join(folder, name) })).rejects.toThrow(cause);
});

test('fifty phones behind one address all get their streets, and warnings meanwhile', async () => {
  const crowd = from('203.0.113.7');
  const agent = new Agent({ keepAlive: true, maxSockets: 50 * 4 });
  const statuses: unknown[] = [];
  const fetchOne = () =>
    new Promise((resolve, reject) => {
      get(`${server.url}/streets/14/9327/4742.png`, { agent, ...crowd }, (answer) =>
        answer.resume().on('end', () => resolve(statuses.push(answer.statusCode))),
      ).on('error', reject);
    });
  // By the 1,600th, so many requests for pages would have used up the address's allowance.
  const downloads = Array.from({ length: 1900 }, fetchOne);
  await downloads[1600];

  const walker = await LiveClient.connect(server.url, crowd);
  const reporter = await LiveClient.connect(server.url, crowd);
  expect((await walker.subscribe(tile(0))).kind).toBe('subscribed');
  expect((await reporter.report(cell(0))).kind).toBe('reported');
  await walker.next('areas');
  expect(statuses.length).toBeLessThan(downloads.length);

  await Promise.all(downloads);
  expect(new Set(statuses)).toEqual(new Set([200]));
  agent.destroy();
});
