import { SECOND_MS, type PhoneFix } from '@cwm/core';
import { receiveFixes } from './position/commands';
import type { Runtime } from './runtime';
import { succeeds, within } from './timing';

// Android gives a task 15 s, and ends a headless app soon after.
const WORK_MS = 8 * SECOND_MS;
const SAVE_MS = 1.5 * SECOND_MS;

/**
 * One call of the location task, possibly in an app that has just started with no screen. It alerts at
 * once from the areas it has, then waits for whatever the effects began, such as a refresh.
 */
export async function runBackgroundCheck(
  loadRuntime: () => Promise<Runtime>,
  fixes: PhoneFix[],
): Promise<void> {
  const started: { runtime?: Runtime } = {};
  const work = async (): Promise<void> => {
    const runtime = (started.runtime = await loadRuntime());
    receiveFixes(runtime, fixes);
    await runtime.settled();
  };
  // Whatever failed or ran late is tried again with the next fixes.
  const hasFinished = await succeeds(within(WORK_MS, work()));
  if (!started.runtime) return;
  if (!hasFinished) started.runtime.recordFailure('backgroundCheck.unfinished');
  await succeeds(within(SAVE_MS, started.runtime.save()));
}
