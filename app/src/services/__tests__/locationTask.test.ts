import { MINUTE_MS, SECOND_MS } from '@cwm/core';
import { startLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { defineLocationTask, locationTask } from '../locationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, startLocationUpdatesAsync: jest.fn() }));

const NOON = Date.UTC(2030, 0, 1, 12);

/** Hands fixes to the task as EXLocationTaskConsumer does in the background. Returns the batches' times. */
async function batchesFrom(times) {
  const batches = [];
  defineLocationTask(async (fixes) => void batches.push(fixes.map(({ takenAt }) => takenAt)));
  await locationTask.start({ pace: 'sharing', notice: { title: 'T', body: 'B' } });
  const [, run] = defineTask.mock.lastCall;
  const [, { deferredUpdatesInterval = 0 }] = startLocationUpdatesAsync.mock.lastCall;
  const deferred = [];
  let reportedAt = times[0];
  for (const timestamp of times) {
    deferred.push({ coords: { latitude: 1, longitude: 2, accuracy: 10 }, timestamp });
    if (timestamp - reportedAt < deferredUpdatesInterval) continue;
    reportedAt = timestamp;
    await run({ data: { locations: deferred.splice(0) } });
  }
  return batches;
}

const everySecond = (start, count) => Array.from({ length: count }, (_, step) => start + step * SECOND_MS);

test('the first fix is passed on at once, and a fix a second in batches of 5 s with none lost', async () => {
  const times = everySecond(NOON, 11);
  expect(await batchesFrom(times)).toEqual([[NOON], times.slice(1, 6), times.slice(6)]);
});

test('fixes keep coming after the clock is set back', async () => {
  const earlier = everySecond(NOON - 60 * MINUTE_MS, 6);
  expect(await batchesFrom([NOON, ...earlier])).toEqual([[NOON], earlier.slice(0, 1), earlier.slice(1)]);
});
