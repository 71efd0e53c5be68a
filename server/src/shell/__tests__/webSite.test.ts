import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startOnLoopback } from '../../__tests__/liveClient';
import type { RunningServer } from '../../index';

const BUNDLE = `/static/app-${'0a'.repeat(16)}.js`;
const CODE = 'console.log("app");'.repeat(50);
let folder: string;
let root: string;
let server: RunningServer;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'web-site-'));
  root = join(folder, 'web');
  mkdirSync(join(root, 'static'), { recursive: true });
  writeFileSync(join(folder, 'secret.txt'), 'secret');
  writeFileSync(join(root, 'index.html'), `<head><title>x</title></head><script src="${BUNDLE}"></script>`);
  writeFileSync(join(root, 'reader.wasm'), 'wasm');
  writeFileSync(join(root, BUNDLE), CODE);
  writeFileSync(join(root, `${BUNDLE}.gz`), gzipSync(CODE));
  server = await startOnLoopback({
    tileUrl: 'http://127.0.0.1:9/{z}/{x}/{y}.png?key="><b>&$&',
    web: { root, edition: 'demo', script: 'window.demo = true;' },
  });
});

afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/index.html', '/?from=poster'])('%s carries the settings ahead of the app', async (path) => {
  expect(await (await fetch(server.url + path)).text()).toBe(
    '<head><title>x</title>' +
      '<meta name="tile-url" content="http://127.0.0.1:9/{z}/{x}/{y}.png?key=&#34;&#62;&#60;b&#62;&#38;$&#38;">' +
      '<meta name="edition" content="demo"><script src="/before-app.js"></script>' +
      `</head><script src="${BUNDLE}"></script>`,
  );
  expect(await (await fetch(`${server.url}/before-app.js`)).text()).toBe('window.demo = true;');
});

test('the page may reach only its server and the tile host, which learns only the origin', async () => {
  const { headers } = await fetch(server.url);
  expect(headers.get('content-security-policy')?.split('; ')).toEqual([
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob: http://127.0.0.1:9",
    "connect-src 'self' http://127.0.0.1:9",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
  expect(headers.get('referrer-policy')).toBe('strict-origin');
  expect(headers.get('cache-control')).toBe('no-cache');
});

test('files come compressed, and only hashed names are cached for good', async () => {
  const bundle = await fetch(server.url + BUNDLE);
  expect(bundle.headers.get('content-encoding')).toBe('gzip');
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  expect(await bundle.text()).toBe(CODE);

  const reader = await fetch(`${server.url}/reader.wasm`);
  expect(reader.headers.get('content-type')).toBe('application/wasm');
  expect(reader.headers.get('cache-control')).toBe('no-cache');
});

test.each(['/missing', '/index', '/..%2fsecret.txt', '/%', '/%00'])('%s is not found', async (path) => {
  expect((await fetch(server.url + path)).status).toBe(404);
});

test('a backwards range and a vanished file leave the server running', async () => {
  const ranged = await fetch(`${server.url}/reader.wasm`, { headers: { Range: 'bytes=3-1' } });
  expect(await ranged.text()).toBe('wasm');
  rmSync(join(root, 'reader.wasm'));
  await expect(fetch(`${server.url}/reader.wasm`)).rejects.toThrow();
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test('a missing build stops the start with its cause', async () => {
  await expect(startOnLoopback({ web: { root: folder, edition: 'trial' } })).rejects.toThrow(
    'The browser build is missing',
  );
});
