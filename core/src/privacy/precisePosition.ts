import type { LatLng } from '../geo/distance';
import { MINUTE_MS } from '../time';

/**
 * Where this phone really is. No message or stored record has a field of this type, and one that
 * reaches a serialiser anyway comes out as a word.
 */
export class PrecisePosition implements LatLng {
  constructor(
    readonly lat: number,
    readonly lng: number,
    /** Infinity when the phone gave no estimate. */
    readonly accuracyM: number,
    /** By the phone's clock. */
    readonly takenAt: number,
  ) {}

  toJSON(): 'withheld' {
    return 'withheld';
  }
}

export interface FixLimits {
  readonly accuracyM: number;
  readonly ageMs: number;
}

export const REPORT_FIX: FixLimits = { accuracyM: 100, ageMs: MINUTE_MS };
export const ALERT_FIX: FixLimits = { accuracyM: 200, ageMs: 5 * MINUTE_MS };

export type FixFault = 'imprecise' | 'old';

export function fixFault(fix: PrecisePosition, limits: FixLimits, phoneNow: number): FixFault | null {
  // A fix from the future means that the clock was changed, so its age is unknown.
  if (Math.abs(phoneNow - fix.takenAt) > limits.ageMs) return 'old';
  return fix.accuracyM <= limits.accuracyM ? null : 'imprecise';
}
