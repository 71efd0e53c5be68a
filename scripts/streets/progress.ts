import { MINUTE_MS } from '@cwm/core';

export interface Progress {
  add(tiles: number): void;
  end(): void;
}

/** The first sheets have one street tile each, and say little about the pace of the rest. */
const TILES_FOR_AN_ESTIMATE = 300;

/** One line that is rewritten in a terminal, and a line for each twentieth in a log. */
export function createProgress(total: number, toDraw: number): Progress {
  const { isTTY } = process.stdout;
  const startedAt = performance.now();
  let [drawn, lastStep] = [0, -1];

  function add(tiles: number): void {
    drawn += tiles;
    const done = total - toDraw + drawn;
    const percent = Math.floor((100 * done) / total);
    const minutes = Math.ceil(((performance.now() - startedAt) * (toDraw - drawn)) / drawn / MINUTE_MS);
    const estimate = drawn >= TILES_FOR_AN_ESTIMATE && minutes > 0 ? `, about ${minutes} min to go` : '';
    const line = `${done} of ${total} tiles (${percent}%)${estimate}`;
    const step = Math.floor(percent / 5);
    if (isTTY) process.stdout.write(`\r${line}\x1b[K`);
    else if (step > lastStep) console.log(line);
    lastStep = step;
  }

  if (toDraw < total) console.log(`Resuming: ${total - toDraw} tiles are already drawn.`);
  add(0);
  return {
    add,
    end() {
      if (isTTY) console.log();
    },
  };
}
