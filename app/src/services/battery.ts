import type { BatteryService } from './batteryTypes';

/** For iPhones and browsers. */
export const battery: BatteryService = {
  isOptimised: async () => null,
  openSetting: () => Promise.reject(new Error('Only Android has battery optimisation')),
};
