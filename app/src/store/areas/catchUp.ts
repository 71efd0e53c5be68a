import { CLOCK_SLACK_MS, type AreaOutput } from '@cwm/core';
import type { Runtime } from '../runtime';
import { areaRemoved, areasReceived } from './areasSlice';
import { coverageLost, regionTilesSynced } from './regionSlice';

/** Sets the clock by the answer to a `subscribe`. False when the areas have gaps, which only a new connection fills. */
function finishDownload(
  runtime: Runtime,
  { download: { tileIds, since, sentAt }, now, knownSince }: Extract<AreaOutput, { type: 'subscribed' }>,
): boolean {
  const { getState, dispatch } = runtime;
  const aheadMs = runtime.clock.confirm(sentAt, now);
  const droppedLiveAreas = getState().region.coverage.expiredBy > runtime.now() + CLOCK_SLACK_MS;
  // It may have been the server's clock that moved, and then `since` means nothing to it.
  const hasGaps = droppedLiveAreas || (since !== undefined && Math.abs(aheadMs) > CLOCK_SLACK_MS);
  dispatch(hasGaps ? coverageLost() : regionTilesSynced({ tileIds, now, knownSince }));
  return !hasGaps;
}

/** Takes in what the link hears of the areas. */
export function receiveAreas(runtime: Runtime, output: AreaOutput): void {
  const { dispatch, link } = runtime;
  switch (output.type) {
    case 'areas':
      dispatch(areasReceived(output.areas));
      return;
    case 'areaRemoved':
      dispatch(areaRemoved(output.id));
      return;
    case 'fullDownloadBegan':
      // What was dropped so far is about to be sent again.
      dispatch(coverageLost());
      return;
    case 'subscribed':
      if (!finishDownload(runtime, output)) link.restart();
  }
}
