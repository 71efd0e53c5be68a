import type { SteadyTime } from '../time';
import { FIX_LIMITS, usableFix, type FixUse, type HeldFixes } from './heldFixes';
import { courseOf, restStateOf, type Motion, type RestState } from './motion';
import type { PrecisePosition } from './precisePosition';

/** What the fixes are good for just now. Screens, reports and alerts all go by this. */
export type Judgement = Readonly<Record<FixUse, PrecisePosition | null>> & {
  /** The last fix that was good enough for alerts, however old, while newer ones come and do not rule it out. */
  readonly lastGood: PrecisePosition | null;
  readonly restState: RestState;
  readonly courseDeg: number | null;
};

/** `stray` is a fix that waits for a second one. */
export function judgeFixes(
  held: HeldFixes,
  motion: Motion | null,
  now: SteadyTime,
  stray: PrecisePosition | null = null,
): Judgement {
  const fixFor = (use: FixUse): PrecisePosition | null => usableFix(held, use, now);
  // Indoors, fixes turn poor for long spells. A rest goes on until one of them rules out the last good one.
  const lastGood =
    fixFor('alert') ??
    (fixFor('any') && held.find(({ accuracyM }) => accuracyM <= FIX_LIMITS.alert.accuracyM)) ??
    null;
  return {
    // Either of the two places may be the wrong one, and a report cannot be taken back.
    report: stray ? null : fixFor('report'),
    screen: fixFor('screen'),
    alert: fixFor('alert'),
    any: fixFor('any'),
    lastGood,
    restState: lastGood ? restStateOf(motion) : 'moving',
    courseDeg: courseOf(motion, now),
  };
}
