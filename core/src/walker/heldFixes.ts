import { distanceM } from '../geo/distance';
import { MINUTE_MS, msBetween, type SteadyTime } from '../time';
import type { PrecisePosition } from './precisePosition';

/** What each use asks of a fix. The screens say "You are here" only from a recent one. */
export const FIX_LIMITS = {
  report: { accuracyM: 100, ageMs: MINUTE_MS },
  screen: { accuracyM: 200, ageMs: 2 * MINUTE_MS },
  alert: { accuracyM: 200, ageMs: 5 * MINUTE_MS },
  any: { accuracyM: Infinity, ageMs: 2 * MINUTE_MS },
} as const;
export type FixUse = keyof typeof FIX_LIMITS;

/** Newest first, each more accurate than all before it. An older and poorer fix would serve no use. */
export type HeldFixes = readonly PrecisePosition[];

// A fix's stated accuracy holds the true place two times in three. Half as much again holds it nine in ten.
const ERROR_ALLOWANCE = 1.5;

export const errorOf = (fix: PrecisePosition): number => ERROR_ALLOWANCE * fix.accuracyM;

/** The two fixes cannot both be of one place. */
export function areApart(first: PrecisePosition, second: PrecisePosition): boolean {
  return distanceM(first, second) > errorOf(first) + errorOf(second);
}

const gradeOf = ({ accuracyM }: PrecisePosition): number =>
  Object.values(FIX_LIMITS).filter((limits) => accuracyM <= limits.accuracyM).length;

/** Takes in fixes, in any order. A newer fix of any accuracy cancels each older one that it rules out. */
export function holdFixes(held: HeldFixes, fixes: readonly PrecisePosition[]): HeldFixes {
  const newestFirst = [...[...fixes].reverse(), ...held].sort((a, b) => msBetween(a.takenAt, b.takenAt));
  return newestFirst.filter((fix, index) =>
    newestFirst.slice(0, index).every((newer) => gradeOf(fix) > gradeOf(newer) && !areApart(newer, fix)),
  );
}

/** Where the walker is, as far as this use may rely on it. */
export function usableFix(held: HeldFixes, use: FixUse, now: SteadyTime): PrecisePosition | null {
  const { accuracyM, ageMs } = FIX_LIMITS[use];
  return held.find((fix) => fix.accuracyM <= accuracyM && msBetween(fix.takenAt, now) <= ageMs) ?? null;
}
