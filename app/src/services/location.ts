import * as Location from 'expo-location';
import { toFix } from './toFix';
import type { LocationService } from './types';

const ON_THE_MAP: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // Android otherwise reports only after 50 m.
  distanceInterval: 0,
  // The map has its own notice; a system dialog comes only after a tap.
  mayShowUserSettingsDialog: false,
};

export const location: LocationService = {
  async getAccess() {
    const [foreground, background, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const precise = foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
    return { foreground: foreground.status, background: background.status, precise, servicesOn };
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
    // An accuracy of 0 is an error of more than 50 degrees, and a negative heading an unknown one.
    const subscription = await Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
      onHeading(accuracy > 0 && trueHeading >= 0 ? trueHeading : null),
    );
    return () => subscription.remove();
  },
  getFix: async () => toFix(await Location.getCurrentPositionAsync(ON_THE_MAP)),
};
