import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Versions } from './types';

const { version, android, ios } = Constants.expoConfig ?? {};

export const versions: Versions =
  Platform.OS === 'android'
    ? {
        app: `${version} (${android?.versionCode})`,
        // Makers differ widely in how readily they end apps.
        system: `Android ${Platform.constants.Release}, ${Platform.constants.Manufacturer}`,
      }
    : { app: `${version} (${ios?.buildNumber})`, system: `iOS ${Platform.Version}` };
