import { AREA_LIFETIME_MS, MINUTE_MS, type TileId } from '@cwm/core';
import type { BaseRuntime } from '../runtime';
import { coverageLost, type Coverage } from '../slices/coverage';
import { clockCorrected } from '../slices/sync';
import { CLOCK_SLACK_MS } from '../timing';

/** The `since` of a connection's first `subscribe`. Undefined asks for every area. */
function catchUpFrom(coverage: Coverage, tileIds: readonly TileId[], now: number): number | undefined {
  const isCovered = tileIds.length > 0 && tileIds.every((tileId) => coverage.tileIds.includes(tileId));
  if (!isCovered || now - coverage.at >= AREA_LIFETIME_MS) return undefined;
  // An exact time would let the server recognise the phone from its last connection.
  return Math.floor((coverage.at - CLOCK_SLACK_MS) / MINUTE_MS) * MINUTE_MS;
}

interface RoundTrip {
  /** When the `subscribe` left and its answer ended, by what the phone took to be the server's clock. */
  readonly sentAt: number;
  readonly answeredAt: number;
  readonly serverNow: number;
}

/**
 * How far the phone's idea of the time is ahead, at the least. The server read its clock at some point
 * of the round trip, so a slow download proves nothing about the clocks.
 */
function clockErrorOf({ sentAt, answeredAt, serverNow }: RoundTrip): number {
  return Math.max(0, Math.min(sentAt, answeredAt) - serverNow) + Math.min(0, answeredAt - serverNow);
}

interface CatchUp {
  readonly since: number | undefined;
  /** Sets the clock by the answer. False when the areas have gaps, which only a new connection fills. */
  readonly finish: (serverNow: number) => boolean;
}

/** Call this as a `subscribe` leaves. */
export function beginCatchUp(
  { getState, dispatch, now }: BaseRuntime,
  tileIds: readonly TileId[],
  isFirst: boolean,
): CatchUp {
  const sentAt = now();
  const since = isFirst ? catchUpFrom(getState().coverage, tileIds, sentAt) : undefined;
  // What was dropped so far is about to be sent again.
  if (isFirst && since === undefined) dispatch(coverageLost());
  return {
    since,
    finish(serverNow) {
      const answeredAt = now();
      const errorMs = clockErrorOf({ sentAt, answeredAt, serverNow });
      dispatch(clockCorrected(errorMs));
      const droppedLiveAreas = getState().coverage.expiredBy > answeredAt - errorMs + CLOCK_SLACK_MS;
      // It may have been the server's clock that moved, and then `since` means nothing to it.
      const hasGaps = droppedLiveAreas || (since !== undefined && Math.abs(errorMs) > CLOCK_SLACK_MS);
      if (hasGaps) dispatch(coverageLost());
      return !hasGaps;
    },
  };
}
