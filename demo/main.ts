import { randomInt } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { CATEGORIES, destination, SECOND_MS, type Category } from '@cwm/core';
import { readSettings, StartError, startServer } from '@cwm/server';
import { buildSync } from 'esbuild';
import { reportAsNeighbour } from './neighbours';
import { START } from './start';

const REPORT_EVERY_MS = 20 * SECOND_MS;
const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

async function main(): Promise<void> {
  const { outputFiles } = buildSync({ entryPoints: [here('arrowKeys.ts')], bundle: true, write: false });
  const server = await startServer({
    ...readSettings(process.env),
    web: { root: here('../dist/web'), edition: 'demo', script: outputFiles[0]?.text },
  });
  const report = (bearing: number, metres: number, category: Category): Promise<void> =>
    reportAsNeighbour(server.url, destination(START, bearing, metres), category);

  await report(0, 800, 'fight');
  await report(120, 900, 'gathering');
  console.log(
    `The demo is running at ${server.url}\nTurn on alerts, then hold the up arrow to walk towards the fight.`,
  );
  // At a distance, so that the first alert is the one that the user walks into.
  setInterval(() => {
    report(randomInt(360), randomInt(900, 2000), CATEGORIES[randomInt(CATEGORIES.length)] ?? 'police').catch(
      console.error,
    );
  }, REPORT_EVERY_MS);
}

main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
