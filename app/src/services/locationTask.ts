import { hasElapsed, SECOND_MS, type PhoneFix, type PhoneTime } from '@cwm/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { FIX_EVERY_MS } from './taskPace';
import { toFix } from './toFix';
import type { LocationTask } from './types';

const TASK_NAME = 'warning-map-location';
// iOS ignores timeInterval, and would otherwise run a check every second.
const BATCH_MS = 5 * SECOND_MS;

/** Call this while the entry file loads: in the background no component mounts. */
export function defineLocationTask(onFixes: (fixes: PhoneFix[]) => Promise<void>): void {
  const held: PhoneFix[] = [];
  let passedAt: PhoneTime | null = null;
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    const fixes = (data?.locations ?? []).map(toFix);
    held.push(...fixes);
    const newest = fixes.at(-1);
    // A call that brings an error and no fixes is still a chance to refresh the areas.
    if (newest) {
      if (!hasElapsed(BATCH_MS, passedAt, newest.takenAt)) return;
      passedAt = newest.takenAt;
    }
    await onFixes(held.splice(0));
  });
}

const isRunning = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK_NAME);

/** With Android's "Location Accuracy" switched off, balanced accuracy gets no fix at all. */
async function hasOnlySatellites(): Promise<boolean> {
  return (await Location.getProviderStatusAsync()).networkAvailable === false;
}

export const locationTask: LocationTask = {
  start: async ({ pace, notice }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy:
        pace === 'sharing' || (await hasOnlySatellites())
          ? Location.Accuracy.High
          : Location.Accuracy.Balanced,
      timeInterval: FIX_EVERY_MS[pace],
      // The library holds fixes until the newest is this much later than the last one it passed on. Even
      // with 0, setting the clock back an hour would silence an iPhone for an hour. So the task batches them.
      deferredUpdatesInterval: Number.MIN_SAFE_INTEGER,
      // With a distance filter, a phone at rest would hear nothing of a new area.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // From a pocket the library refuses this option, and without it leaves a running service alone.
      ...(notice && {
        foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
      }),
    }),
  async stop() {
    if (await isRunning()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  isRunning,
};
