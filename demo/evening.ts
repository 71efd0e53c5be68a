import { randomInt } from 'node:crypto';
import { CATEGORIES, destination, SECOND_MS } from '@cwm/core';
import type { Scene } from './neighbours';
import { START } from './start';

/** An ordinary evening: a fight ahead, and single reports around town. */
export const EVENING: Scene = {
  opening: [
    { place: destination(START, 0, 800), category: 'fight' },
    { place: destination(START, 120, 900), category: 'gathering' },
  ],
  reportEveryMs: 20 * SECOND_MS,
  // At a distance, so that the first alert is the one that the user walks into.
  nextReport: () => ({
    place: destination(START, randomInt(360), randomInt(900, 2000)),
    category: CATEGORIES[randomInt(CATEGORIES.length)] ?? 'police',
  }),
  hint: 'Turn on alerts, then hold the up arrow to walk towards the fight.',
};
