import type { LatLng } from '../geo/distance';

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

  restamped(takenAt: number): PrecisePosition {
    return new PrecisePosition(this.lat, this.lng, this.accuracyM, takenAt);
  }

  toJSON(): 'withheld' {
    return 'withheld';
  }
}
