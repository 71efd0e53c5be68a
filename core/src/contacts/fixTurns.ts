// When a share's next fix is due.
import { distanceM } from '../geo/distance';
import { hasElapsed, MINUTE_MS, SECOND_MS } from '../time';
import type { PrecisePosition } from '../walker/precisePosition';

const FIX_INTERVAL_MS = MINUTE_MS;
const LAST_TURN_BEFORE_END_MS = 10 * SECOND_MS;
const FIX_AFTER_M = 50;

/** What one contact was sent, and when. It holds a position, so it stays in memory. */
export interface FixTurn {
  readonly shareId: number;
  readonly position: PrecisePosition;
  readonly at: number;
  readonly isEntryWaiting: boolean;
}

/** A process that has just started cannot tell how far the user has moved, so it sends. */
export function isFixDue(next: FixTurn, last: FixTurn | undefined, endsAt: number | null): boolean {
  if (last?.shareId !== next.shareId) return true;
  if (distanceM(last.position, next.position) >= FIX_AFTER_M) return true;
  const lastTurnAt = (endsAt ?? Infinity) - LAST_TURN_BEFORE_END_MS;
  const isTurn =
    hasElapsed(FIX_INTERVAL_MS, last.at, next.at) || (last.at < lastTurnAt && next.at >= lastTurnAt);
  // Repeating a fix would tell the user that all is well while the phone has lost its position.
  return isTurn && (next.position.takenAt !== last.position.takenAt || next.isEntryWaiting);
}
