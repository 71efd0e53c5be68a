// Builds the browser build into dist/web, unless what is there is newer than all its sources.
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { APP, expoExport } from './expoExport';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const DIST = join(ROOT, 'dist');
const OUTPUT = join(DIST, 'web');
const SOURCES = ['app', 'core', 'package-lock.json', 'scripts/buildWeb.ts'];
const NOT_SOURCE = new Set(['node_modules', '__tests__', 'test', 'dist', '.expo', 'ios', 'android']);
const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wasm|ico)$/;
// The highest quality takes ten times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** A folder's own time counts too, because that is how a deleted file shows. */
function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const children = readdirSync(path).filter((name) => !NOT_SOURCE.has(name));
  // Expo writes its own files into the app's top folder while it builds.
  return Math.max(path === APP ? 0 : stats.mtimeMs, ...children.map((name) => lastChange(join(path, name))));
}

/** The server writes no file, so the compressed copies that it serves are made here. */
function compress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const path = join(folder, name);
    if (!COMPRESSIBLE.test(name) || !statSync(path).isFile()) continue;
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(bytes));
  }
}

function build(): void {
  const startedAt = new Date();
  mkdirSync(DIST, { recursive: true });
  // Built aside and then moved, so that a failed build never looks finished.
  const scratch = mkdtempSync(join(DIST, 'building-'));
  try {
    const folder = join(scratch, 'web');
    expoExport(['-p', 'web', '--output-dir', folder]);
    compress(folder);
    // A source saved during the build has to count as newer.
    utimesSync(join(folder, 'index.html'), startedAt, startedAt);
    rmSync(OUTPUT, { recursive: true, force: true });
    renameSync(folder, OUTPUT);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

const builtAt = lastChange(join(OUTPUT, 'index.html'));
if (SOURCES.some((source) => lastChange(join(ROOT, source)) > builtAt)) {
  console.error('Building the browser build…');
  build();
}
