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

interface Answer {
  /** `whole`: every area was sent. `catchUp`: those after `since`. `refresh`: none that the connection had. */
  readonly kind: 'whole' | 'catchUp' | 'refresh';
  readonly serverNow: number;
  /** What the phone took the server's time to be. */
  readonly believedNow: number;
}

/** Whether the areas that the server left out of its answer may be missing here. */
export function leavesGaps(coverage: Coverage, { kind, serverNow, believedNow }: Answer): boolean {
  if (kind === 'whole') return false;
  const droppedLiveAreas = coverage.expiredBy > serverNow + CLOCK_SLACK_MS;
  // It may have been the server's clock that moved, and then `since` means nothing to it.
  const clocksDisagree = Math.abs(believedNow - serverNow) > CLOCK_SLACK_MS;
  return droppedLiveAreas || (kind === 'catchUp' && clocksDisagree);
}
