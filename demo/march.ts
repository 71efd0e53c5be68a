import { destination, SECOND_MS, type Category, type LatLng } from '@cwm/core';
import type { NeighbourReport, Scene } from './neighbours';
import { START } from './start';

// The march runs from west to east, far enough north that the walker starts out of range.
const LENGTH_M = 3000;
const WIDTH_M = 500;
const NEAR_SIDE_M = 900;
const CELL_M = 250;
const POLICE_SHARE = 0.15;

const placeInMarch = (alongM: number, acrossM: number): LatLng =>
  destination(destination(START, 0, NEAR_SIDE_M + acrossM), 90, alongM - LENGTH_M / 2);

/** Out of range of where the walker meets the march, so that the fight is an alert of its own. */
export const MARCH_FIGHT: LatLng = placeInMarch(LENGTH_M / 2 + 3.5 * CELL_M, CELL_M / 2);

const cellMiddles = (spanM: number): number[] =>
  Array.from({ length: spanM / CELL_M }, (_, index) => (index + 0.5) * CELL_M);

const repeated = (count: number, place: LatLng, category: Category): NeighbourReport[] =>
  Array.from({ length: count }, () => ({ place, category }));

/** A march with police at its head, and a fight in a cell where most reports say "gathering". */
export const MARCH: Scene = {
  opening: [
    ...cellMiddles(LENGTH_M).flatMap((alongM) =>
      cellMiddles(WIDTH_M).flatMap((acrossM) => repeated(1, placeInMarch(alongM, acrossM), 'gathering')),
    ),
    ...repeated(2, placeInMarch(CELL_M / 2, CELL_M / 2), 'police'),
    ...repeated(6, MARCH_FIGHT, 'gathering'),
    ...repeated(4, MARCH_FIGHT, 'fight'),
  ],
  reportEveryMs: 5 * SECOND_MS,
  nextReport: () => ({
    place: placeInMarch(Math.random() * LENGTH_M, Math.random() * WIDTH_M),
    category: Math.random() < POLICE_SHARE ? 'police' : 'gathering',
  }),
  hint: 'Turn on alerts. The up arrow walks to the march, and the right arrow then follows it to the fight.',
};
