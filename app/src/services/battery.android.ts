import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { BatteryService } from './batteryTypes';

export const battery: BatteryService = {
  isOptimised: isBatteryOptimizationEnabledAsync,
  async openSetting() {
    // The list of all apps. The prompt for this app alone needs a permission that Google Play restricts.
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
