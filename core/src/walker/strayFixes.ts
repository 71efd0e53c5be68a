// A phone can place itself kilometres away with full confidence, for example by a Wi-Fi router that has moved.
import { distanceM } from '../geo/distance';
import { hasElapsed, msBetween, SECOND_MS } from '../time';
import { areApart, errorOf, FIX_LIMITS, type HeldFixes } from './heldFixes';
import type { PrecisePosition } from './precisePosition';

// On a train that is faster than this, every second fix counts.
const TOP_SPEED_M_PER_S = 50;
// A phone that finds its satellites corrects itself by this much from one second to the next.
const CORRECTION_M = 250;
// The map's watcher and the location task each deliver the same reading.
const SAME_READING_MS = SECOND_MS;

/** Whether one person can have been at both. After a gap in the fixes they can be anywhere. */
export function isWithinReach(first: PrecisePosition, second: PrecisePosition): boolean {
  const betweenMs = Math.abs(msBetween(first.takenAt, second.takenAt));
  if (betweenMs > FIX_LIMITS.alert.ageMs) return true;
  const reachM = Math.max(CORRECTION_M, (TOP_SPEED_M_PER_S * betweenMs) / SECOND_MS);
  return distanceM(first, second) <= reachM + errorOf(first) + errorOf(second);
}

export interface ScreenedFix {
  /** The fixes that count from now on, oldest first. */
  readonly believed: readonly PrecisePosition[];
  /** A fix that nobody could have reached. It waits for a second one. */
  readonly stray: PrecisePosition | null;
}

/** Decides whether a new fix counts, given those that do and the one that waits. */
export function screenFix(held: HeldFixes, stray: PrecisePosition | null, fix: PrecisePosition): ScreenedFix {
  const contradicted = held.find((known) => !isWithinReach(known, fix));
  // A fix that is rough enough to fit both places does not settle which is right.
  if (!contradicted) {
    const fitsBoth = stray && !areApart(stray, fix) && held.every((known) => !areApart(known, fix));
    return { believed: [fix], stray: fitsBoth ? stray : null };
  }
  if (!stray || distanceM(stray, fix) >= distanceM(contradicted, fix)) return { believed: [], stray: fix };
  if (!hasElapsed(SAME_READING_MS, stray.takenAt, fix.takenAt)) return { believed: [], stray };
  return { believed: stray.accuracyM < fix.accuracyM ? [stray, fix] : [fix], stray: null };
}
