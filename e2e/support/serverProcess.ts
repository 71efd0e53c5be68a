import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export interface ServerProcess {
  readonly url: string;
  /** Moves the server's clock on. */
  fastForward(ms: number): Promise<void>;
  kill(): Promise<void>;
}

/** The real server with the browser build, as `npm start` runs it. */
export async function startServerProcess(
  tileUrl: string,
  port = '0',
  entry = ['server/src/cli.ts', '--web'],
  settings: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const preloads = ['--import', 'tsx', '--import', './e2e/support/movableClock.ts'];
  const child = spawn(process.execPath, [...preloads, ...entry], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: port, TILE_URL: tileUrl, VALKEY_URL: '', ...settings },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [firstOutput] = await Promise.race([once(child.stdout!, 'data'), exited]);
  const url = /http:\/\/\S+/.exec(String(firstOutput))?.[0];
  if (!url) throw new Error('The server did not start');
  return {
    url,
    async fastForward(ms) {
      child.send(ms);
      await once(child, 'message');
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
