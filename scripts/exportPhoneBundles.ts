// Exports the iOS and Android release bundles, which catches imports that only the browser build accepts.
// Then it starts each one, and checks that a fix in a warning area sounds an alert.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import stored from '../app/src/store/storage/__tests__/storedFormat3.json';
import { handOverFix } from './phoneBundles/backgroundFix';
import { exportPhones, exportReadablePhones, PLATFORMS } from './phoneBundles/exportPhones';

// The stored phone has alerts on, and knows of a fight here. Without its own report, it has not been told.
const IN_THE_FIGHT = { lat: 37.7665, lng: -122.4475 };
const bystander = { ...stored, secureStorage: { identity: stored.secureStorage.identity } };

const sizeOf = (bundle: string): string => `${(statSync(bundle).size / 1e6).toFixed(2)} MB`;

async function checkBundles(): Promise<void> {
  const readable = exportReadablePhones();
  // The Hermes compiler ships no build for Linux on Arm.
  const compiled = process.platform === 'linux' && process.arch === 'arm64' ? null : exportPhones('phones');

  for (const platform of PLATFORMS) {
    const bundle = readable(platform);
    console.log(`${platform}: ${sizeOf(bundle)} of JavaScript`);
    if (compiled) console.log(`${platform}: ${sizeOf(compiled(platform))} of Hermes bytecode`);
    const canRegister = readFileSync(bundle, 'utf8').includes('exp.host/--/api');
    assert.ok(!canRegister, `The ${platform} bundle can register a push token with Expo's servers`);

    const sounded = (await handOverFix(bundle, bystander, IN_THE_FIGHT)).filter(({ sound }) => sound);
    assert.deepEqual(
      sounded.map(({ title }) => title.replaceAll('\u00a0', ' ')),
      ['You are inside: Fight · level 2'],
    );
    console.log(`${platform}: a fix in the background sounded an alert`);
  }
}

void checkBundles();
