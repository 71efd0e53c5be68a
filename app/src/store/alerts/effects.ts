import type { Effect, Runtime } from '../runtime';
import { raiseApproachAlerts } from './approachAlerts';
import { putOffWatchdog, watchAlertHealth } from './health';

export const alertEffects = (runtime: Runtime): Effect[] => [
  raiseApproachAlerts(runtime),
  watchAlertHealth(runtime),
  putOffWatchdog(runtime),
];
