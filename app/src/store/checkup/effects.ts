import { selectAlertsActive } from '../account/selectors';
import { changeWatcher, riseWatcher } from '../changes';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { succeeds } from '../timing';
import { checkupEvents } from './checkupSlice';

/** Notes when fixes and refreshes of the areas arrive, for as long as alerts are on. */
export function noteArrivals({ getState, dispatch, knownNow }: Runtime): Effect {
  const [isFixNew, isRefreshNew] = [changeWatcher(), changeWatcher()];
  // The one that was read from storage has not just arrived.
  isRefreshNew(getState().region.synced);

  return () => {
    const state = getState();
    if (!selectAlertsActive(state)) {
      if (state.checkup.arrivals) dispatch(checkupEvents.countingEnded());
      return;
    }
    const now = knownNow();
    if (now === null) return;
    const moment = { now, nextInMs: state.alerts.runNotedEveryMs, isInPocket: !state.device.inFront };
    if (!state.checkup.arrivals) dispatch(checkupEvents.countingBegan(moment));
    // A poor fix counts too, or the gaps would tell when the user was indoors.
    const fix = selectFix(state, 'any');
    const { synced } = state.region;
    if (fix && isFixNew(fix)) dispatch(checkupEvents.arrived({ ...moment, kind: 'fix' }));
    if (synced && isRefreshNew(synced)) dispatch(checkupEvents.arrived({ ...moment, kind: 'refresh' }));
  };
}

/** The setting is changed outside the app, so it is read each time that the user comes back. */
export function watchBattery({ getState, dispatch, services }: Runtime): Effect {
  const hasComeBack = riseWatcher();
  const read = async (): Promise<void> => {
    dispatch(checkupEvents.batteryRead(await services.battery.isOptimised()));
  };
  return () => {
    // A failure goes into the record of failures, and the last answer stands.
    if (hasComeBack(getState().device.isActive)) void succeeds(read());
  };
}
