import { asPhoneTime } from '@cwm/core';
import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { AppState as AppStateName, SystemService } from './types';

// Left on, this polls Google. Our own socket tells whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isMetered = false;
// A browser calls a connection expensive only when its user saves data.
NetInfo.addEventListener(({ type, details }) => {
  isMetered = type === 'cellular' || details?.isConnectionExpensive === true;
});

function appState(): AppStateName {
  const state = AppState.currentState;
  return state === 'active' || state === 'inactive' ? state : 'background';
}

export const system: SystemService = {
  now: () => asPhoneTime(Date.now()),
  uptimeMs: () => performance.now(),
  appState,
  onAppStateChange(listener) {
    const subscription = AppState.addEventListener('change', () => listener(appState()));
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
  isMetered: () => isMetered,
  locale() {
    const locales = getLocales();
    const { regionCode, measurementSystem } = locales[0];
    return {
      languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
      region: regionCode,
      timeZone: getCalendars()[0].timeZone,
      // A browser names no system of measurement.
      usesFeet: measurementSystem ? measurementSystem === 'us' : regionCode === 'US',
    };
  },
  async openSettings(page) {
    if (page === 'location' && Platform.OS === 'android')
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    else await Linking.openSettings();
  },
  async dial(number) {
    await Linking.openURL(`tel:${number}`);
  },
  vibrate(outcome) {
    const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
    // Many devices cannot vibrate, and the screen says the same thing.
    Haptics.notificationAsync(outcome === 'success' ? Success : Failure).catch(() => undefined);
  },
};
