import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../node_modules');
export const EXPO = join(MODULES, 'expo/bin/cli');
export const AUTOLINKING = join(MODULES, 'expo/bin/autolinking');
/** What Gradle and Xcode run to put the config into the app. */
export const EMBED_CONFIG = join(MODULES, 'expo-constants/scripts/getAppConfig.js');

/** A copy of the app's config in a folder of its own, so that Expo's commands leave the checkout alone. */
export function scratchProject() {
  const root = mkdtempSync(join(tmpdir(), 'cwm-config-'));
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'config', 'assets']) {
    cpSync(join(APP, name), join(root, name), { recursive: true });
  }
  symlinkSync(MODULES, join(root, 'node_modules'));
  const inherited = { PATH: process.env.PATH, HOME: process.env.HOME };
  return {
    root,
    read: (path) => readFileSync(join(root, path), 'utf8'),
    remove: () => rmSync(root, { recursive: true, force: true }),
    run: (args, env = {}) =>
      spawnSync(process.execPath, args, {
        cwd: root,
        encoding: 'utf8',
        env: { ...inherited, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      }),
  };
}
