import { bearingDeg, destination, distanceM, type LatLng } from '../geo/distance';
import { MINUTE_MS, SECOND_MS } from '../time';
import { areApart, errorOf, FIX_LIMITS } from './heldFixes';
import type { PrecisePosition } from './precisePosition';

const REST_WITHIN_M = 100;
const REST_AFTER_MS = 30 * MINUTE_MS;
// Indoors, a single fix may stray far. Only satellites give one as good as this.
const SURE_WITHIN_M = 15;
const MIN_STRIDE_M = 20;
// Over a longer stride the walker may have turned, and a faster one is a jump of the fixes.
const MAX_STRIDE_MS = 90 * SECOND_MS;
const MAX_SPEED_M_PER_S = 50;
const COURSE_LASTS_MS = MINUTE_MS;

/** The time since the walker last went anywhere. */
interface Stay {
  /** The mean of its fixes. */
  readonly centre: LatLng;
  readonly fixes: number;
  readonly durationMs: number;
  /** The last fix was elsewhere, and the next will tell whether it strayed. */
  readonly isInDoubt: boolean;
}

/** What the fixes so far say of the walker's movement. It holds places, so it is never stored. */
export interface Motion {
  readonly stay: Stay;
  /** Where the last stride ended, and its bearing. */
  readonly stride: { readonly end: PrecisePosition; readonly courseDeg: number | null };
  readonly lastFixAt: number;
}

const stayAt = (fix: PrecisePosition): Stay => ({ centre: fix, fixes: 1, durationMs: 0, isInDoubt: false });

function nextStay(stay: Stay, fix: PrecisePosition, sinceLastMs: number): Stay {
  const metres = distanceM(stay.centre, fix);
  if (metres > Math.max(REST_WITHIN_M, errorOf(fix)))
    return stay.isInDoubt || fix.accuracyM <= SURE_WITHIN_M ? stayAt(fix) : { ...stay, isInDoubt: true };
  const fixes = stay.fixes + 1;
  return {
    centre: destination(stay.centre, bearingDeg(stay.centre, fix), metres / fixes),
    fixes,
    // A long gap, or a clock that was moved, is no proof of having stayed.
    durationMs: stay.durationMs + Math.max(0, Math.min(sinceLastMs, FIX_LIMITS.alert.ageMs)),
    isInDoubt: false,
  };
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

export function nextMotion(motion: Motion | null, fix: PrecisePosition): Motion | null {
  if (fix.accuracyM > FIX_LIMITS.alert.accuracyM) return motion;
  if (!motion) return { stay: stayAt(fix), stride: { end: fix, courseDeg: null }, lastFixAt: fix.takenAt };
  const stay = nextStay(motion.stay, fix, fix.takenAt - motion.lastFixAt);
  return { stay, stride: nextStride(motion.stride, fix), lastFixAt: fix.takenAt };
}

/** `resting`: within about 100 m for 30 minutes. `stirring`: the same, but for the last fix. */
export type Repose = 'moving' | 'stirring' | 'resting';

export function reposeOf(motion: Motion | null): Repose {
  if (!motion || motion.stay.durationMs < REST_AFTER_MS) return 'moving';
  return motion.stay.isInDoubt ? 'stirring' : 'resting';
}

/** The bearing that the walker is moving along. Null unless they are. */
export function courseOf(motion: Motion | null, phoneNow: number): number | null {
  return motion && Math.abs(phoneNow - motion.stride.end.takenAt) <= COURSE_LASTS_MS
    ? motion.stride.courseDeg
    : null;
}
