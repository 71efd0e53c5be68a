import { SECOND_MS, type PhoneFix } from '@cwm/core';
import { toFix } from './toFix';
import type { LocationService } from './types';

const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const REPEAT_MS = 10 * SECOND_MS;

function freshFix({ coords }: GeolocationPosition): PhoneFix {
  return toFix({ coords, timestamp: Date.now() });
}

function getFix(): Promise<PhoneFix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition((reading) => resolve(freshFix(reading)), reject, {
      ...FRESH,
      timeout: REPEAT_MS,
    });
  });
}

// A browser prompts on first use. The answer is read back through `getAccess`.
async function prompt(): Promise<void> {
  await Promise.allSettled([getFix()]);
}

export const location: LocationService = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    const permission = state === 'prompt' ? 'undetermined' : state;
    return { foreground: permission, background: permission, precise: true, servicesOn: true };
  },
  requestForeground: prompt,
  requestBackground: prompt,
  async watch(onFix) {
    // A browser reports only changes, so the last reading holds until the next one or an error.
    let current: GeolocationPosition | null = null;
    const report = (): void => {
      // A hidden page gets no readings, and no error either.
      if (document.hidden) current = null;
      if (current) onFix(freshFix(current));
    };
    const onReading = (reading: GeolocationPosition): void => {
      current = reading;
      report();
    };
    const watchId = navigator.geolocation.watchPosition(onReading, () => (current = null), FRESH);
    const timer = setInterval(report, REPEAT_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
    };
  },
  async watchHeading(onHeading) {
    // `alpha` runs anticlockwise.
    const onTurn = ({ alpha }: DeviceOrientationEvent): void =>
      onHeading(alpha === null ? null : (360 - alpha) % 360);
    window.addEventListener('deviceorientationabsolute', onTurn);
    return () => window.removeEventListener('deviceorientationabsolute', onTurn);
  },
  getFix,
};
