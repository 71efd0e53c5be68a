import { CLOCK_SLACK_MS, clockAheadMs, type LinkOutput } from '@cwm/core';
import { timeConfirmed } from '../clock/clockSlice';
import type { Runtime } from '../runtime';
import { coverageLost, tilesSynced } from './regionSlice';

/** Sets the clock by the answer to a `subscribe`. False when the areas have gaps, which only a new connection fills. */
export function finishDownload(
  runtime: Pick<Runtime, 'getState' | 'dispatch' | 'now'>,
  { download: { tileIds, since, sentAt }, now, knownSince }: Extract<LinkOutput, { type: 'subscribed' }>,
): boolean {
  const { getState, dispatch } = runtime;
  const aheadMs = clockAheadMs(sentAt, runtime.now(), now);
  dispatch(timeConfirmed({ aheadMs, now: runtime.now() - aheadMs }));
  const droppedLiveAreas = getState().region.coverage.expiredBy > runtime.now() + CLOCK_SLACK_MS;
  // It may have been the server's clock that moved, and then `since` means nothing to it.
  const hasGaps = droppedLiveAreas || (since !== undefined && Math.abs(aheadMs) > CLOCK_SLACK_MS);
  dispatch(hasGaps ? coverageLost() : tilesSynced({ tileIds, now, knownSince }));
  return !hasGaps;
}
