import { bearingDeg, destination, distanceM, type LatLng } from '../geo/distance';
import { MINUTE_MS, msBetween, SECOND_MS, type SteadyTime } from '../time';
import { areApart, errorOf, FIX_LIMITS } from './heldFixes';
import type { PrecisePosition } from './precisePosition';

const REST_WITHIN_M = 100;
const REST_AFTER_MS = 30 * MINUTE_MS;
// A fix this accurate is from GPS, so one is enough to show leaving.
const SURE_WITHIN_M = 15;
// Rougher fixes drift for longer: those of 30 m must stay away for 12 s, and those of 65 m for 40 s.
const DRIFT_MS_PER_M = 800;
// A resting phone has missed three fixes by then.
const GAP_AFTER_MS = 90 * SECOND_MS;
// Further than a home is wide, and soon enough to be warned of an area in the next street.
const CLOSE_STAY_WITHIN_M = 40;
const SETTING_OFF_MS = 2 * MINUTE_MS;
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
  readonly arrivedAt: SteadyTime;
  readonly durationMs: number;
  /** Where and for how long the fixes have been elsewhere, which may be drift. Null when the last one was here. */
  readonly away: { readonly place: LatLng; readonly durationMs: number } | null;
}

/** What the fixes so far say of the walker's movement. It holds places, so it is never stored. */
export interface Motion {
  readonly stay: Stay;
  /** The same within a few dozen metres. Leaving it is the first sign of setting off. */
  readonly closeStay: Stay;
  /** Where the last stride ended, and its bearing. */
  readonly stride: { readonly end: PrecisePosition; readonly courseDeg: number | null };
  readonly lastFixAt: SteadyTime;
}

function stayAt(fix: PrecisePosition): Stay {
  return { centre: fix, fixes: 1, arrivedAt: fix.takenAt, durationMs: 0, away: null };
}

/** Scatter alone puts a fix this far out less than once in a night. */
const scatterOf = (fix: PrecisePosition): number => 16 + 1.6 * errorOf(fix);

function nextStay(stay: Stay, withinM: number, fix: PrecisePosition, sinceLastMs: number): Stay {
  const metres = distanceM(stay.centre, fix);
  // After a gap, as on the metro, one distant fix shows leaving. Among regular fixes it may be a stray.
  if (sinceLastMs > GAP_AFTER_MS && metres > Math.max(withinM, 3 * scatterOf(fix))) return stayAt(fix);
  if (metres > Math.max(withinM, errorOf(fix))) {
    // Scatter falls on all sides, while a walk goes on from the last fix.
    const awayMs =
      stay.away && distanceM(stay.away.place, fix) < metres ? stay.away.durationMs + sinceLastMs : 0;
    const hasLeft = metres > scatterOf(fix) && awayMs >= (fix.accuracyM - SURE_WITHIN_M) * DRIFT_MS_PER_M;
    return hasLeft ? stayAt(fix) : { ...stay, away: { place: fix, durationMs: awayMs } };
  }
  const fixes = stay.fixes + 1;
  return {
    centre: destination(stay.centre, bearingDeg(stay.centre, fix), metres / fixes),
    fixes,
    arrivedAt: stay.arrivedAt,
    durationMs: stay.durationMs + sinceLastMs,
    away: null,
  };
}

function nextStride(stride: Motion['stride'], fix: PrecisePosition): Motion['stride'] {
  const { end } = stride;
  const durationMs = msBetween(end.takenAt, fix.takenAt);
  const metres = distanceM(end, fix);
  if (durationMs < 0 || durationMs > MAX_STRIDE_MS) return { end: fix, courseDeg: null };
  if (metres < MIN_STRIDE_M || !areApart(end, fix)) return stride;
  const isJump = metres > (MAX_SPEED_M_PER_S * durationMs) / SECOND_MS;
  return { end: fix, courseDeg: isJump ? null : bearingDeg(end, fix) };
}

export function nextMotion(motion: Motion | null, fix: PrecisePosition): Motion | null {
  if (fix.accuracyM > FIX_LIMITS.alert.accuracyM) return motion;
  const lastFixAt = fix.takenAt;
  if (!motion)
    return { stay: stayAt(fix), closeStay: stayAt(fix), stride: { end: fix, courseDeg: null }, lastFixAt };
  // A long gap is no proof of having stayed.
  const sinceLastMs = Math.max(0, Math.min(msBetween(motion.lastFixAt, lastFixAt), FIX_LIMITS.alert.ageMs));
  return {
    stay: nextStay(motion.stay, REST_WITHIN_M, fix, sinceLastMs),
    closeStay: nextStay(motion.closeStay, CLOSE_STAY_WITHIN_M, fix, sinceLastMs),
    stride: nextStride(motion.stride, fix),
    lastFixAt,
  };
}

/** `resting`: within about 100 m for 30 minutes. `stirring`: the same, but for the last fix. */
export type RestState = 'moving' | 'stirring' | 'resting';

export function restStateOf(motion: Motion | null): RestState {
  if (!motion || motion.stay.durationMs < REST_AFTER_MS) return 'moving';
  return motion.stay.away === null ? 'resting' : 'stirring';
}

/** What alerts need to know of the walker's stay. */
export interface StayFacts {
  /** Tells one stay from the next. */
  readonly arrivedAt: SteadyTime;
  readonly centre: LatLng;
  /** For how long they have kept within a few dozen metres. */
  readonly stillMs: number;
  readonly isRest: boolean;
  /** They have just moved a few dozen metres, which may be the start of a walk. */
  readonly isSettingOff: boolean;
}

export function stayFactsOf({ stay: { arrivedAt, centre, durationMs }, closeStay }: Motion): StayFacts {
  const isSettingOff = closeStay.arrivedAt !== arrivedAt && closeStay.durationMs < SETTING_OFF_MS;
  return {
    arrivedAt,
    centre,
    stillMs: closeStay.durationMs,
    isRest: durationMs >= REST_AFTER_MS,
    isSettingOff,
  };
}

/** The bearing that the walker is moving along. Null unless they are. */
export function courseOf(motion: Motion | null, now: SteadyTime): number | null {
  return motion && msBetween(motion.stride.end.takenAt, now) <= COURSE_LASTS_MS
    ? motion.stride.courseDeg
    : null;
}
