import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { SystemService } from './types';

// Left on, this polls Google. Our own socket tells whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS is "inactive" under a permission prompt or the control centre, with the app still on screen.
const isInFront = (): boolean => AppState.currentState === 'active' || AppState.currentState === 'inactive';

export const system: SystemService = {
  now: () => Date.now(),
  uptimeMs: () => performance.now(),
  isInFront,
  onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener(isInFront()));
    return () => subscription.remove();
  },
  onNetworkChange(listener) {
    let previous: string | null = null;
    // NetInfo also fires on subscribing and when the signal strength changes.
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const current = `${type} ${isConnected}`;
      if (previous !== null && current !== previous) listener(isConnected !== false);
      previous = current;
    });
  },
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  region: () => getLocales()[0].regionCode,
  openSettings: () => Linking.openSettings(),
  async dial(number) {
    await Linking.openURL(`tel:${number}`);
  },
  vibrate(outcome) {
    const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
    // Many devices cannot vibrate, and the screen says the same thing.
    Haptics.notificationAsync(outcome === 'success' ? Success : Failure).catch(() => undefined);
  },
};
