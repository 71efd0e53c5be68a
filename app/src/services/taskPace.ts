import { SECOND_MS } from '@cwm/core';

/** How often the location task asks for a fix. Any slower at rest, and setting off would be noticed late. */
export const FIX_EVERY_MS = {
  resting: 30 * SECOND_MS,
  walking: 15 * SECOND_MS,
  sharing: 15 * SECOND_MS,
} as const;

export type TaskPace = keyof typeof FIX_EVERY_MS;
