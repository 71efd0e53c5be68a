import { resolve } from 'node:path';
import { DrawError } from './drawError';
import { drawTown } from './drawTown';
import { openTownFile } from './townFile';

const USAGE = `Usage: npm run streets -- TOWN.pmtiles DIR

Draws a file of vector tiles in the OpenMapTiles schema into DIR/{z}/{x}/{y}.png, for STREETS_DIR.
Put quotes around a path with spaces. After an interruption, the same command goes on where it stopped.
It needs Chromium, on the PATH or named in CHROMIUM.`;

/** What the map shows unless TILE_CREDIT is set. */
const USUAL_CREDIT = /©|OpenMapTiles|OpenStreetMap|contributors/gi;

async function main(args: readonly string[]): Promise<void> {
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);
  // npm runs a script in the project's root, and says in INIT_CWD where the user is.
  const [path, folder] = args.filter(Boolean).map((arg) => resolve(process.env.INIT_CWD ?? '', arg));
  if (!path || !folder || args.length > 2 || args.some((arg) => arg.startsWith('-')))
    throw new DrawError(USAGE);

  const file = await openTownFile(path);
  const sizes = await drawTown(file, folder).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? new DrawError(`Cannot write into "${folder}" (${error.message}).`) : error;
  });
  const bytes = sizes.reduce((sum, size) => sum + size);
  console.log(
    `${sizes.length} tiles take ${(bytes / 1e6).toFixed(1)} MB, or ${(bytes / sizes.length / 1e3).toFixed(1)} kB each.`,
  );
  console.log(`Serve them with STREETS_DIR="${folder}"`);
  if (/\p{L}/u.test(file.credit.replace(USUAL_CREDIT, '')))
    console.log(`The file asks for this credit, so put it in TILE_CREDIT: ${JSON.stringify(file.credit)}`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof DrawError ? error.message : error);
  // Playwright ends a browser that is still open when the process exits.
  process.exit(1);
});
