// Exports the iOS and Android bundles, which catches imports that only the browser build accepts.
import { join } from 'node:path';
import { APP, expoExport } from './expoExport';

// The Hermes compiler ships no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// A release needs its own secure URLs. Nothing connects to these.
expoExport(['-p', 'ios', '-p', 'android', '--output-dir', join(APP, '../dist/phones'), ...bytecode], {
  SERVER_URL: 'wss://127.0.0.1:8443',
  TILE_URL: 'https://127.0.0.1:8443/{z}/{x}/{y}.png',
  TERMS_URL: 'https://127.0.0.1:8443/terms',
  PRIVACY_POLICY_URL: 'https://127.0.0.1:8443/privacy',
});
