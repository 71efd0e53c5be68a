import { AREA_LIFETIME_MS, MINUTE_MS, type TileId } from '@cwm/core';
import { clockAheadMs } from '../clock/clock';
import { timeConfirmed } from '../clock/clockSlice';
import type { LinkOutput } from '../link/signals';
import type { Runtime } from '../runtime';
import { CLOCK_SLACK_MS } from '../timing';
import { coverageLost, tilesSynced, type Coverage } from './regionSlice';

/** The `since` of a connection's first `subscribe`. Undefined asks for every area. */
export function catchUpFrom(coverage: Coverage, tileIds: readonly TileId[], now: number): number | undefined {
  const isCovered = tileIds.length > 0 && tileIds.every((tileId) => coverage.tileIds.includes(tileId));
  if (!isCovered || now - coverage.at >= AREA_LIFETIME_MS) return undefined;
  // An exact time would let the server recognise the phone from its last connection.
  return Math.floor((coverage.at - CLOCK_SLACK_MS) / MINUTE_MS) * MINUTE_MS;
}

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
