import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { cell, hex, relayFrame, tile } from '../hub/__tests__/testHub';
import { LiveClient, TILE_URL, until } from './liveClient';

const PERMISSION = process.allowedNodeEnvironmentFlags.has('--permission')
  ? '--permission'
  : '--experimental-permission';
let folder: string;
let command: string;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'server-cli-'));
  command = join(folder, 'server.mjs');
  const build = spawnSync(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, '../../../scripts/buildServer.ts'),
    command,
  ]);
  expect(build.stderr.toString()).toBe('');
});
afterAll(() => rmSync(folder, { recursive: true }));

const run = (args: string[], env = {}) =>
  spawnSync(process.execPath, [command, ...args], { env: { PORT: '0', TILE_URL, ...env }, encoding: 'utf8' });

test('--help names every setting and --version is the package version', () => {
  expect(run(['--help']).stdout).toMatch(
    /--web[^]*PORT[^]*HOST[^]*TILE_URL[^]*TRUST_PROXY[^]*MAX_CONNECTIONS[^]*VALKEY_URL[^]*METRICS_PORT[^]*METRICS_HOST/,
  );
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
});

test.each([
  [['--wbe'], {}, /^Unknown option '--wbe'.*--help\.\n$/],
  [['serve'], {}, /^Unexpected argument 'serve'.*--help\.\n$/],
  [[], { PORT: 'http' }, /^PORT must be .*, not "http"\.\n$/],
])('%j with %j stops with one line', (args, env, line) => {
  expect(run(args, env)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(line) });
});

test('through every kind of traffic it logs only its address and writes no file, and SIGTERM ends it cleanly', async () => {
  // Node itself refuses any write to disk under these flags, and the error would show in the output.
  const server = spawn(process.execPath, [PERMISSION, '--allow-fs-read=*', '--no-warnings', command], {
    cwd: folder,
    env: { PORT: '0', TILE_URL, TRUST_PROXY: 'true', HOME: folder, TMPDIR: folder },
  });
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(server, 'close');
  try {
    await until(() => output.includes('\n'));
    const url = output.trim().split(' ').at(-1)!;
    const connect = () => LiveClient.connect(url, { headers: { 'X-Forwarded-For': '203.0.113.77' } });
    const [walker, vandal] = await Promise.all([connect(), connect()]);
    await walker.subscribe(tile(0));
    expect((await walker.report(cell(0), 'fight', hex(1))).kind).toBe('reported');
    expect((await walker.report(cell(0), 'fight', hex(1))).kind).toBe('rateLimited');
    expect((await walker.report(`${cell(0)}x`)).kind).toBe('error');
    walker.send({ kind: 'join', channels: [{ channelId: hex(2), side: 0 }], pushToken: 'token' });
    walker.send(relayFrame(hex(2), 'fix', 1));
    await walker.subscribe();
    vandal.socket.send(cell(0).repeat(2000));
    expect(await vandal.closed).toBe(1009);
    expect((await fetch(`${url}/${cell(0)}`)).status).toBe(404);

    server.kill('SIGTERM');
    expect(await walker.closed).toBe(1001);
    expect(await exited).toEqual([0, null]);
    expect(output).toMatch(/^Community Warning Map is running at http:\/\/127\.0\.0\.1:\d+\n$/);
    expect(readdirSync(folder)).toEqual(['server.mjs']);
  } finally {
    server.kill('SIGKILL');
  }
});
