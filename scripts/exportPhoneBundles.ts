// Exports the iOS and Android bundles, which catches imports that only the browser build accepts. Then it
// checks what was cut from the libraries, and the bundles' sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import cuts from '../app/config/unusedModules.json';
import { APP } from './expoExport';
import { usesOfCut, type Source } from './phoneBundles/cutImports';
import { exportPhones, exportReadablePhones, PLATFORMS } from './phoneBundles/exportPhones';

const MAX_MB = { JavaScript: 3.4, 'Hermes bytecode': 5.3 };

interface SourceMap {
  readonly sections: { readonly map: { readonly sources: string[]; readonly sourcesContent: string[] } }[];
}

function sourcesOf(bundle: string): Source[] {
  const { sections } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as SourceMap;
  return sections.flatMap(({ map }) =>
    map.sources.map((path, index) => ({
      path: join(APP, '..', path),
      text: map.sourcesContent[index] ?? '',
    })),
  );
}

function checkSize(platform: string, form: keyof typeof MAX_MB, bundle: string): void {
  const megabytes = statSync(bundle).size / 1e6;
  console.log(`${platform}, ${form}: ${megabytes.toFixed(2)} MB`);
  assert.ok(megabytes <= MAX_MB[form], `The ${platform} bundle has grown past ${MAX_MB[form]} MB of ${form}`);
}

const readable = exportReadablePhones();
// The Hermes compiler ships no build for Linux on Arm.
const compiled = process.platform === 'linux' && process.arch === 'arm64' ? null : exportPhones('phones');

for (const platform of PLATFORMS) {
  const sources = sourcesOf(readable(platform));
  const uses = cuts.flatMap((cut) => usesOfCut(cut, sources));
  assert.deepEqual(uses, [], `Take these out of app/config/unusedModules.json:\n${uses.join('\n')}`);
  checkSize(platform, 'JavaScript', readable(platform));
  if (compiled) checkSize(platform, 'Hermes bytecode', compiled(platform));
}
