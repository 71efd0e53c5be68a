import { bearingDeg, destination, distanceM, type LatLng } from '../geo/distance';
import { MINUTE_MS, SECOND_MS } from '../time';
import { areApart, errorOf } from './heldFixes';
import type { PrecisePosition } from './precisePosition';

const REST_WITHIN_M = 100;
const REST_AFTER_MS = 30 * MINUTE_MS;
const MIN_STRIDE_M = 20;
// Over a longer stride the walker may have turned, and a faster one is a jump of the fixes.
const MAX_STRIDE_MS = 90 * SECOND_MS;
const MAX_SPEED_M_PER_S = 50;
const COURSE_LASTS_MS = MINUTE_MS;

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
  if (metres > REST_WITHIN_M) return stay;
  const fixes = stay.fixes + 1;
  return { ...stay, fixes, centre: destination(stay.centre, bearingDeg(stay.centre, fix), metres / fixes) };
}

function nextStride(stride: Motion['stride'], fix: PrecisePosition): Motion['stride'] {
  const { end } = stride;
  const durationMs = fix.takenAt - end.takenAt;
  const metres = distanceM(end, fix);
  if (durationMs < 0 || durationMs > MAX_STRIDE_MS) return { end: fix, courseDeg: null };
  if (metres < MIN_STRIDE_M || !areApart(end, fix)) return stride;
  const isJump = metres > (MAX_SPEED_M_PER_S * durationMs) / SECOND_MS;
  return { end: fix, courseDeg: isJump ? null : bearingDeg(end, fix) };
}

export function nextMotion(motion: Motion | null, fix: PrecisePosition): Motion {
  if (!motion) return { stay: stayAt(fix), stride: { end: fix, courseDeg: null }, lastFixAt: fix.takenAt };
  return { stay: nextStay(motion.stay, fix), stride: nextStride(motion.stride, fix), lastFixAt: fix.takenAt };
}

/** The fixes have been within about 100 m for 30 minutes. */
export function isResting(motion: Motion | null): boolean {
  return motion !== null && motion.lastFixAt - motion.stay.since >= REST_AFTER_MS;
}

/** The bearing that the walker is moving along. Null unless they are. */
export function courseOf(motion: Motion | null, phoneNow: number): number | null {
  return motion && Math.abs(phoneNow - motion.stride.end.takenAt) <= COURSE_LASTS_MS
    ? motion.stride.courseDeg
    : null;
}
