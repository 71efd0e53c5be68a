import * as Location from 'expo-location';
import { toFix } from './toFix';
import { toPermission } from './toPermission';
import type { LocationService } from './types';

const ON_THE_MAP: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // Android otherwise reports only after 50 m.
  distanceInterval: 0,
  // The map has its own notice; a system dialog comes only after a tap.
  mayShowUserSettingsDialog: false,
};

// The library has no call that says whether Google Play services are there. Google's client only refuses a
// fix, in these words.
const NO_PLAY_SERVICES = /LocationServices\.API is not available/i;
let lacksPlayServices = false;

export const location: LocationService = {
  async getAccess() {
    const [foreground, background, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const precise = foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
    return {
      foreground: toPermission(foreground),
      background: toPermission(background),
      precise,
      servicesOn,
      lacksPlayServices,
    };
  },
  async requestForeground() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async watch(onFix) {
    const subscription = await Location.watchPositionAsync(ON_THE_MAP, (reading) => onFix(toFix(reading)));
    return () => subscription.remove();
  },
  async watchHeading(onHeading) {
    // An accuracy of 0 is an error of more than 50 degrees, and -1 an unknown heading. Android gives other negative ones.
    const subscription = await Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
      onHeading(accuracy > 0 && trueHeading !== -1 ? (trueHeading + 360) % 360 : null),
    );
    return () => subscription.remove();
  },
  async getFix() {
    const [reading] = await Promise.allSettled([Location.getCurrentPositionAsync(ON_THE_MAP)]);
    lacksPlayServices = reading.status === 'rejected' && NO_PLAY_SERVICES.test(String(reading.reason));
    if (reading.status === 'rejected') throw reading.reason;
    return toFix(reading.value);
  },
};
