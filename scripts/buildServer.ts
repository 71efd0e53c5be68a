// Bundles the server and its libraries into one file, so that the installed package has no dependencies.
// An argument names another output file.
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { bin } from '../package.json';
import { LEGAL_TEXTS } from '../server/src/legal/texts';

/** The packed server has no docs folder to read the legal texts from. */
const readyLegalTexts: Plugin = {
  name: 'ready legal texts',
  setup({ onLoad }) {
    const contents = `export const LEGAL_TEXTS = ${JSON.stringify(LEGAL_TEXTS)};`;
    onLoad({ filter: /legal[\\/]texts\.ts$/ }, () => ({ contents }));
  },
};

void build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['server/src/cli.ts'],
  outfile: process.argv[2] ?? bin['community-warning-map'],
  bundle: true,
  plugins: [readyLegalTexts],
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Optional native helpers of ws, which works without them.
  external: ['bufferutil', 'utf-8-validate'],
  banner: {
    // ws is CommonJS, and asks for Node's own modules with require.
    js: `#!/usr/bin/env node
import { createRequire } from 'node:module';
const require = createRequire(import.meta.url);`,
  },
});
