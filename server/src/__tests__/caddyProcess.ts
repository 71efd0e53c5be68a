import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { until } from './liveClient';
import { freePort } from './withValkey';

export const DEPLOY = join(__dirname, '../../../deploy');
const CADDY = process.env.CADDY || 'caddy';
export const HAS_CADDY = !spawnSync(CADDY, ['version']).error;

/** Keeps Caddy on loopback, and away from public certificate authorities and this machine's trust store. */
const LOCAL_OPTIONS = ['admin off', 'auto_https disable_redirects', 'local_certs', 'skip_install_trust'];

/** Caddy with `deploy/Caddyfile`, in front of the server at this address. */
export async function startCaddy(serverUrl: string) {
  const folder = mkdtempSync(join(tmpdir(), 'caddy-'));
  const url = `https://127.0.0.1:${await freePort()}`;
  const caddyfile = readFileSync(join(DEPLOY, 'Caddyfile'), 'utf8')
    .replace(/^\{$/m, ['{', ...LOCAL_OPTIONS].join('\n'))
    .replace('warnings.example.org {', `${url} {\nbind 127.0.0.1`)
    .replace('127.0.0.1:8081', new URL(serverUrl).host);
  expect(caddyfile).toMatch(/skip_install_trust[^]*bind 127/);
  writeFileSync(join(folder, 'Caddyfile'), caddyfile);

  const child = spawn(CADDY, ['run'], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder },
  });
  const closed = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (log += chunk));
  await until(() => log.includes('certificate obtained') || child.exitCode !== null);
  if (child.exitCode !== null) throw new Error(log);
  return {
    url,
    ca: readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt')),
    /** Resolves to all that it has logged. */
    async stop() {
      child.kill('SIGKILL');
      await closed;
      rmSync(folder, { recursive: true, force: true });
      return log;
    },
  };
}
