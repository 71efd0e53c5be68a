import { existsSync, readFileSync } from 'node:fs';
import type { RequestListener, ServerResponse } from 'node:http';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import sirv from 'sirv';
import { escapeHtml } from '../escapeHtml';
import type { Settings } from '../settings';
import { StartError } from '../startError';

export interface WebOptions {
  /** The folder of the browser build. */
  readonly root: string;
  readonly edition: 'trial' | 'demo';
  /** JavaScript that runs before the app. */
  readonly script?: string;
}

const SCRIPT_PATH = '/before-app.js';
// Expo puts a content hash in the name of each bundle and asset.
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/]*$/;

function securityHeaders(tileUrl: string): Map<string, string> {
  const tileHosts = URL.canParse(tileUrl) ? [new URL(tileUrl).origin] : [];
  const policy = [
    "default-src 'self'",
    // The QR reader is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    ["img-src 'self' data: blob:", ...tileHosts].join(' '),
    ["connect-src 'self'", ...tileHosts].join(' '),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return new Map([
    ['Content-Security-Policy', policy.join('; ')],
    // OpenStreetMap's tile policy asks for a referrer; the origin is enough.
    ['Referrer-Policy', 'strict-origin'],
    ['X-Content-Type-Options', 'nosniff'],
  ]);
}

function indexPage({ root, edition, script }: WebOptions, { tileUrl, tileCredit }: Settings): string {
  const path = join(root, 'index.html');
  if (!existsSync(path)) throw new StartError(`The browser build is missing: there is no ${path}.`);
  const tags = [
    `<meta name="tile-url" content="${escapeHtml(tileUrl)}">`,
    tileCredit === undefined ? '' : `<meta name="tile-credit" content="${escapeHtml(tileCredit)}">`,
    `<meta name="edition" content="${edition}">`,
    script === undefined ? '' : `<script src="${SCRIPT_PATH}"></script>`,
  ];
  return readFileSync(path, 'utf8').replace(/<script|<\/head>/i, (next) => tags.join('') + next);
}

/** sirv does not watch the file that it pipes: a read error would end the process, and an abort leak the file. */
function superviseFileStream(response: ServerResponse): void {
  response.once('pipe', (file: Readable) => {
    file.once('error', () => response.destroy());
    response.once('close', () => file.destroy());
  });
}

/** Serves the browser build, with this server's settings written into its page. */
export function createWebSite(web: WebOptions, settings: Settings): RequestListener {
  const headers = securityHeaders(settings.tileUrl);
  const page = { type: 'text/html', body: indexPage(web, settings) };
  const generated = new Map([
    ['/', page],
    ['/index.html', page],
  ]);
  if (web.script !== undefined) generated.set(SCRIPT_PATH, { type: 'text/javascript', body: web.script });
  const serveFile = sirv(web.root, {
    etag: true,
    brotli: true,
    gzip: true,
    extensions: [],
    setHeaders: (response, path) => {
      if (HASHED_NAME.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    },
  });

  return (request, response) => {
    response.setHeaders(headers).setHeader('Cache-Control', 'no-cache');
    const file = generated.get(request.url?.split('?')[0] ?? '');
    if (file) {
      response.setHeader('Content-Type', `${file.type}; charset=utf-8`).end(file.body);
      return;
    }
    // sirv throws on a backwards range, and nothing here is large enough to need ranges.
    delete request.headers.range;
    superviseFileStream(response);
    serveFile(request, response);
  };
}
