import type { PhoneFix } from '@cwm/core';
import { location } from './location';
import type { LocationTask, Unsubscribe } from './types';

let deliver: ((fixes: PhoneFix[]) => Promise<void>) | null = null;
let stopWatching: Unsubscribe | null = null;

export function defineLocationTask(onFixes: (fixes: PhoneFix[]) => Promise<void>): void {
  deliver = onFixes;
}

/** A browser has no background task. This keeps watching while the tab stays open. */
export const locationTask: LocationTask = {
  async start() {
    stopWatching ??= await location.watch((fix) => {
      void deliver?.([fix]);
    });
  },
  async stop() {
    stopWatching?.();
    stopWatching = null;
  },
  isRunning: async () => stopWatching !== null,
};
