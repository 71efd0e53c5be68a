import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readSettings, StartError, startServer } from '@cwm/server';
import { buildSync } from 'esbuild';
import { EVENING } from './evening';
import { MARCH } from './march';
import { reportAsNeighbour, stageScene, type Scene } from './neighbours';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

function chosenScene(): Scene {
  try {
    return parseArgs({ options: { march: { type: 'boolean' } } }).values.march ? MARCH : EVENING;
  } catch (error) {
    throw new StartError(`${(error as Error).message}. The demo's only option is --march.`);
  }
}

async function main(): Promise<void> {
  const scene = chosenScene();
  const { outputFiles } = buildSync({ entryPoints: [here('arrowKeys.ts')], bundle: true, write: false });
  const server = await startServer({
    ...readSettings(process.env),
    web: { root: here('../dist/web'), edition: 'demo', script: outputFiles[0]?.text },
  });

  await stageScene(server.url, scene);
  console.log(`The demo is running at ${server.url}\n${scene.hint}`);
  setInterval(() => {
    const { place, category } = scene.nextReport();
    reportAsNeighbour(server.url, place, category).catch(console.error);
  }, scene.reportEveryMs);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
