import type { LatLng } from '../geo/distance';
import type { PhoneTime, SteadyTime } from '../time';

/**
 * Where this phone really is. No message or stored record has a field of this type, and one that
 * reaches a serialiser anyway comes out as a word.
 */
export class PrecisePosition<Time = SteadyTime> implements LatLng {
  constructor(
    readonly lat: number,
    readonly lng: number,
    /** Infinity when the phone gave no estimate. */
    readonly accuracyM: number,
    readonly takenAt: Time,
  ) {}

  restamped<NewTime>(takenAt: NewTime): PrecisePosition<NewTime> {
    return new PrecisePosition(this.lat, this.lng, this.accuracyM, takenAt);
  }

  toJSON(): 'withheld' {
    return 'withheld';
  }
}

/** A fix as the phone delivers it, before the store's clock has stamped it. */
export type PhoneFix = PrecisePosition<PhoneTime>;
