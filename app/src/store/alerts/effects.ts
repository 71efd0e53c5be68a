import type { Effect, Runtime } from '../runtime';
import { raiseApproachAlerts } from './approachAlerts';
import { putOffWatchdog, watchOutage, watchRunning } from './health';

export const alertEffects = (runtime: Runtime): Effect[] => [
  raiseApproachAlerts(runtime),
  watchRunning(runtime),
  watchOutage(runtime),
  putOffWatchdog(runtime),
];
