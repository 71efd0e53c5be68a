import { AREA_LIFETIME_MS, MINUTE_MS, type TileId } from '@cwm/core';
import type { Coverage } from '../slices/coverage';
import { CLOCK_SLACK_MS } from '../timing';

/** The `since` of a connection's first `subscribe`. Undefined asks for every area. */
export function catchUpFrom(coverage: Coverage, tileIds: readonly TileId[], now: number): number | undefined {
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
export function clockErrorOf({ sentAt, answeredAt, serverNow }: RoundTrip): number {
  return Math.max(0, Math.min(sentAt, answeredAt) - serverNow) + Math.min(0, answeredAt - serverNow);
}

/** Whether areas that the server will not send again may be missing here. */
export function leavesGaps(coverage: Coverage, trip: RoundTrip, since: number | undefined): boolean {
  const errorMs = clockErrorOf(trip);
  const droppedLiveAreas = coverage.expiredBy > trip.answeredAt - errorMs + CLOCK_SLACK_MS;
  // It may have been the server's clock that moved, and then `since` means nothing to it.
  return droppedLiveAreas || (since !== undefined && Math.abs(errorMs) > CLOCK_SLACK_MS);
}
