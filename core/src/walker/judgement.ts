import { usableFix, type FixUse, type HeldFixes } from './heldFixes';
import { courseOf, reposeOf, type Motion, type Repose } from './motion';
import type { PrecisePosition } from './precisePosition';

/** What the fixes are good for just now. Screens, reports and alerts all go by this. */
export type Judgement = Readonly<Record<FixUse, PrecisePosition | null>> & {
  readonly repose: Repose;
  readonly courseDeg: number | null;
};

export function judgeFixes(held: HeldFixes, motion: Motion | null, phoneNow: number): Judgement {
  const fixFor = (use: FixUse): PrecisePosition | null => usableFix(held, use, phoneNow);
  return {
    report: fixFor('report'),
    screen: fixFor('screen'),
    alert: fixFor('alert'),
    any: fixFor('any'),
    repose: fixFor('alert') ? reposeOf(motion) : 'moving',
    courseDeg: courseOf(motion, phoneNow),
  };
}
