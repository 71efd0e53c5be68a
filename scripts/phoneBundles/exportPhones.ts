import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { APP, expoExport } from '../expoExport';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

// A release needs its own secure URLs. Nothing connects to these.
const SETTINGS = {
  SERVER_URL: 'wss://127.0.0.1:8443',
  TILE_URL: 'https://127.0.0.1:8443/{z}/{x}/{y}.png',
  TERMS_URL: 'https://127.0.0.1:8443/terms',
  PRIVACY_POLICY_URL: 'https://127.0.0.1:8443/privacy',
};

/** Exports the release bundles into this folder of dist, and gives the way to each one's path. */
export function exportPhones(name: string, flags: readonly string[] = []): (platform: Platform) => string {
  const output = join(APP, '../dist', name);
  expoExport(
    [...PLATFORMS.flatMap((platform) => ['-p', platform]), '--output-dir', output, ...flags],
    SETTINGS,
  );
  return (platform) => {
    const folder = join(output, '_expo/static/js', platform);
    const [bundle] = readdirSync(folder).filter((file) => !file.endsWith('.map'));
    if (!bundle) throw new Error(`Expo wrote no bundle into ${folder}`);
    return join(folder, bundle);
  };
}

/** The same bundles as JavaScript. */
export const exportReadablePhones = (): ReturnType<typeof exportPhones> =>
  exportPhones('phones-js', ['--no-bytecode']);
