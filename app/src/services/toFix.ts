import { asPhoneTime, PrecisePosition, type PhoneFix } from '@cwm/core';

interface Reading {
  readonly coords: {
    readonly latitude: number;
    readonly longitude: number;
    readonly accuracy: number | null;
  };
  readonly timestamp: number;
}

export function toFix({ coords, timestamp }: Reading): PhoneFix {
  // iOS marks an invalid reading with a negative accuracy.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : Infinity;
  return new PrecisePosition(coords.latitude, coords.longitude, accuracyM, asPhoneTime(timestamp));
}
