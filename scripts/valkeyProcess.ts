// A real Valkey on loopback, for the tests and benchmarks of several server processes.
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** `VALKEY_SERVER`, or else Valkey or Redis from the PATH. */
export const VALKEY_COMMAND =
  process.env.VALKEY_SERVER ||
  ['valkey-server', 'redis-server']
    .flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));

export const NO_VALKEY = 'It needs valkey-server or redis-server on the PATH, or its path in VALKEY_SERVER.';

/** For the server processes around such a Valkey. */
export const SERVICE_SECRET = randomBytes(32).toString('hex');

export interface ValkeyProcess {
  readonly url: string;
  readonly port: number;
  readonly child: ChildProcess;
  /** Where it would save. */
  readonly folder: string;
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startValkey(
  flags: readonly string[] = [],
  wantedPort?: number,
): Promise<ValkeyProcess> {
  if (!VALKEY_COMMAND) throw new Error(NO_VALKEY);
  const port = wantedPort ?? (await freePort());
  const folder = mkdtempSync(join(tmpdir(), 'valkey-'));
  const args = ['--bind', '127.0.0.1', '--port', String(port), '--dir', folder, '--save', '', ...flags];
  const child = spawn(VALKEY_COMMAND, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = new Promise((resolve) => child.once('close', resolve)).then(() => {
    process.off('exit', kill);
    rmSync(folder, { recursive: true });
  });
  await new Promise<void>((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk).includes('Ready to accept') && resolve());
    child.once('error', reject).once('exit', () => reject(new Error(`Valkey stopped: ${output}`)));
  });
  const stop = (): Promise<void> => {
    kill();
    return exited;
  };
  return { url: `redis://127.0.0.1:${port}`, port, child, folder, stop };
}
