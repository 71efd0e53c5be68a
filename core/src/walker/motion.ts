import { bearingDeg, destination, distanceM, type LatLng } from '../geo/distance';
import { MINUTE_MS, SECOND_MS } from '../time';
import { areApart, errorOf, FIX_LIMITS } from './heldFixes';
import type { PrecisePosition } from './precisePosition';

const REST_WITHIN_M = 100;
const REST_AFTER_MS = 30 * MINUTE_MS;
const MIN_STRIDE_M = 20;
// Over a longer stride, or this long after it, the walker may have turned or stopped.
const COURSE_LASTS_MS = 90 * SECOND_MS;

/** What the fixes so far say of the walker's movement. It holds places, so it is never stored. */
export interface Motion {
  /** The mean of the fixes since the walker last went anywhere. */
  readonly stay: { readonly centre: LatLng; readonly fixes: number; readonly since: number };
  /** Where the last stride ended, and its bearing. */
  readonly stride: { readonly end: PrecisePosition; readonly courseDeg: number | null };
  readonly lastFixAt: number;
}

const stayAt = (fix: PrecisePosition): Motion['stay'] => ({ centre: fix, fixes: 1, since: fix.takenAt });

function nextStay(stay: Motion['stay'], fix: PrecisePosition): Motion['stay'] {
  const metres = distanceM(stay.centre, fix);
  if (metres > Math.max(REST_WITHIN_M, errorOf(fix))) return stayAt(fix);
  const fixes = stay.fixes + 1;
  return { ...stay, fixes, centre: destination(stay.centre, bearingDeg(stay.centre, fix), metres / fixes) };
}

function nextStride(stride: Motion['stride'], fix: PrecisePosition): Motion['stride'] {
  const { end } = stride;
  if (fix.takenAt - end.takenAt > COURSE_LASTS_MS) return { end: fix, courseDeg: null };
  const hasMoved = areApart(end, fix) && distanceM(end, fix) >= MIN_STRIDE_M;
  return hasMoved ? { end: fix, courseDeg: bearingDeg(end, fix) } : stride;
}

export function nextMotion(motion: Motion | null, fix: PrecisePosition): Motion {
  // Across a gap in the fixes, or a change of the clock, nothing is known of the time between.
  if (!motion || Math.abs(fix.takenAt - motion.lastFixAt) > FIX_LIMITS.alert.ageMs)
    return { stay: stayAt(fix), stride: { end: fix, courseDeg: null }, lastFixAt: fix.takenAt };
  if (fix.takenAt < motion.lastFixAt) return motion;
  return { stay: nextStay(motion.stay, fix), stride: nextStride(motion.stride, fix), lastFixAt: fix.takenAt };
}

/** The walker has been within about 100 m for 30 minutes, and fixes still say so. */
export function isResting(motion: Motion | null, phoneNow: number): boolean {
  if (!motion || Math.abs(phoneNow - motion.lastFixAt) > FIX_LIMITS.alert.ageMs) return false;
  return motion.lastFixAt - motion.stay.since >= REST_AFTER_MS;
}

/** The bearing that the walker is moving along. Null unless they are. */
export function courseOf(motion: Motion | null, phoneNow: number): number | null {
  return motion && Math.abs(phoneNow - motion.stride.end.takenAt) <= COURSE_LASTS_MS
    ? motion.stride.courseDeg
    : null;
}
