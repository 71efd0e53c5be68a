// Installs the package outside the checkout and uses it. With --git it installs the last commit instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { WebSocket } from 'ws';
import { cellOf, serverMessageSchema, SOCKET_PATH, regionTileOfCell, type ServerMessage } from '@cwm/core';
import { name, version } from '../package.json';

const ROOT = new URL('..', import.meta.url);
const TILE_URL = 'http://127.0.0.1:9/{z}/{x}/{y}.png';
const ANSWER_TIMEOUT_MS = 60_000;

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--no-audit', '--no-fund', '--loglevel=error'], { cwd, stdio: 'inherit' });
}

function pack(folder: string): string {
  npm(fileURLToPath(ROOT), 'pack', '--pack-destination', folder);
  return join(folder, `${name}-${version}.tgz`);
}

/** Connects and sends one message. The function that comes back waits for each next answer. */
async function converse(url: string, message: object): Promise<() => Promise<ServerMessage>> {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const answers = on(socket, 'message', { signal: AbortSignal.timeout(ANSWER_TIMEOUT_MS) });
  await once(socket, 'open');
  socket.send(JSON.stringify(message));
  return async () => serverMessageSchema.parse(JSON.parse(String((await answers.next()).value[0])));
}

async function checkReport(url: string): Promise<void> {
  const cellId = cellOf({ lat: 52.52, lng: 13.405 });
  const walker = await converse(url, { kind: 'subscribe', regionTileIds: [regionTileOfCell(cellId)] });
  assert.equal((await walker()).kind, 'subscribed');
  const reporter = await converse(url, {
    kind: 'report',
    cellId,
    category: 'fight',
    deviceHash: 'a'.repeat(64),
  });
  const update = await walker();
  assert.ok(update.kind === 'areas');
  assert.deepEqual(await reporter(), { kind: 'reported', areaId: update.areas[0]?.id });
}

async function checkWeb(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  assert.ok(page.includes('<meta name="edition" content="trial">') && page.includes(TILE_URL));
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)?.[1]);
  assert.equal(script.status, 200);
  assert.ok(script.headers.has('content-encoding'));
  // npm leaves some folder names out of a package, so look for every file that the bundle names.
  const assets = (await script.text()).match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g) ?? [];
  assert.ok(assets.length > 0);
  for (const asset of assets) assert.equal((await fetch(url + asset, { method: 'HEAD' })).status, 200, asset);
}

async function checkCommand(folder: string): Promise<void> {
  const command = join(folder, 'node_modules/.bin', name);
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: '0', TILE_URL } };
  assert.match(execFileSync(command, ['--help'], options).toString(), /^Usage: community-warning-map/);
  assert.equal(execFileSync(command, ['--version'], options).toString(), `${version}\n`);

  const server = spawn(command, ['--web'], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    const firstLine = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
    const url = /http:\S+/.exec(firstLine.value)?.[0];
    assert.ok(url, 'The server printed no address.');
    await checkReport(url);
    await checkWeb(url);
    assert.match(await (await fetch(`${url}/privacy`)).text(), /<h1>Privacy policy/);
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exited, [0, null]);
}

async function main(): Promise<void> {
  const { git } = parseArgs({ options: { git: { type: 'boolean' } } }).values;
  const folder = mkdtempSync(join(tmpdir(), 'package-test-'));
  try {
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--prefix', folder, git ? `git+${ROOT.href.slice(0, -1)}` : pack(folder));
    const installed = readdirSync(join(folder, 'node_modules')).filter((entry) => !entry.startsWith('.'));
    assert.deepEqual(installed, [name]);
    assert.ok(!readdirSync(join(folder, 'node_modules', name)).includes('node_modules'));
    assert.ok(readdirSync(join(folder, 'node_modules', name, 'deploy')).includes('Caddyfile'));
    await checkCommand(folder);
    console.log('The installed command answers --help and --version, delivers a report and serves --web.');
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

void main();
