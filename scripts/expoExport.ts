import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP = fileURLToPath(new URL('../app', import.meta.url));

/** Runs `expo export` with no network and no telemetry. */
export function expoExport(flags: readonly string[], settings: Record<string, string> = {}): void {
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', ...flags], {
    cwd: APP,
    env: { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Its output goes to stderr, because `npm pack` prints its own result on stdout.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
