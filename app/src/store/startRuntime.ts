import { PageNeedsHttps, StorageInUse } from '../services/keyValueStorage';
import type { Services } from '../services/types';
import { checkEntitlement } from './account/effects';
import { createIdentityKeeper } from './account/identity';
import { listenToBilling } from './account/subscription';
import { raiseApproachAlerts } from './alerts/approachAlerts';
import { watchOutage, watchRunning } from './alerts/health';
import { keepStatusNotice } from './alerts/statusNotice';
import { receiveAreas } from './areas/catchUp';
import { expireAreas, followWalker } from './areas/effects';
import { findWayOut } from './areas/wayOut';
import { endTestAlert } from './checkup/delayedTestAlert';
import { noteArrivals, watchBattery } from './checkup/effects';
import { createClock } from './clock/clock';
import { contactEffects } from './contacts/contactEffects';
import { watchAccess } from './device/access';
import { withdraw } from './device/notifications';
import { listenToPhone } from './device/phone';
import { createEffectLoop } from './effectLoop';
import { failureRecorder, withFailuresRecorded } from './failures/recordFailures';
import { createServerLink } from './link/serverLink';
import { selectIsDozing, selectLinkNeeds, selectNeedsAreas, selectTaskNeeds } from './needs';
import { judgePosition, watchPositionInFront } from './position/effects';
import { runLocationTask } from './position/locationTask';
import { keepOwnReports } from './reports/memory';
import type { Runtime } from './runtime';
import { createStore } from './state';
import { readStoredState } from './storage/formats';
import { persistChanges } from './storage/persistChanges';
import { keepStreets } from './streets/effects';
import { createQueues, untilItWorks } from './timing';

/** Rejects, and writes nothing, when the stored data cannot be read or is in use. */
async function startRuntime(device: Services): Promise<Runtime> {
  await device.claimStorage();
  const stored = await readStoredState(device.storage);
  const store = createStore(stored.state);
  const clock = createClock(store, device.system);
  const recordFailure = failureRecorder(store.dispatch, clock.now);
  const services = withFailuresRecorded(device, recordFailure);
  const persistence = persistChanges(store, services.storage, clock, stored);
  const loop = createEffectLoop(store, (effect, fault) => recordFailure(`effect.${effect}.${fault}`));
  if (stored.hasUnreadableAreas) recordFailure('storedAreas.unreadable');
  const pending = new Set<Promise<unknown>>();

  const base: Omit<Runtime, 'link' | 'stop'> = {
    services,
    config: services.config,
    store,
    identity: createIdentityKeeper(services),
    getState: store.getState,
    dispatch: store.dispatch,
    clock,
    now: clock.now,
    knownNow: clock.knownNow,
    steadyNow: clock.steadyNow,
    tick: loop.tick,
    together: loop.together,
    inOrder: createQueues(),
    track(work) {
      const done: Promise<unknown> = Promise.allSettled([work]).then(() => pending.delete(done));
      pending.add(done);
      return work;
    },
    async settled() {
      while (pending.size > 0) await Promise.all(pending);
    },
    save: persistence.save,
    recordFailure,
  };
  const link = createServerLink(base, (state) => selectLinkNeeds(state, clock.now()));
  const runtime: Runtime = {
    ...base,
    link,
    stop: () => [...unsubscribes, loop.stop, persistence.stop, link.stop].forEach((stop) => stop()),
  };
  link.onAreas((output) => receiveAreas(runtime, output));
  const unsubscribes = [...listenToPhone(runtime), listenToBilling(runtime)];

  loop.start({
    watchClock: () => clock.watch(link.restart),
    stopAskingTime: () => clock.stopAsking(store.getState().link.phase === 'greeting'),
    watchAccess: watchAccess(runtime),
    checkEntitlement: checkEntitlement(runtime),
    keepLink: link.maintain,
    judgePosition: judgePosition(runtime),
    watchPositionInFront: watchPositionInFront(runtime, selectNeedsAreas),
    runLocationTask: runLocationTask(runtime, selectTaskNeeds),
    expireAreas: expireAreas(runtime),
    followWalker: followWalker(runtime, selectNeedsAreas),
    findWayOut: findWayOut(runtime),
    // With storage whose failures are not recorded: a failed write would show that the owner has reported.
    keepOwnReports: keepOwnReports(runtime, device.secureStorage),
    raiseApproachAlerts: raiseApproachAlerts(runtime),
    watchRunning: watchRunning(runtime, selectIsDozing),
    watchOutage: watchOutage(runtime),
    keepStatusNotice: keepStatusNotice(runtime),
    ...contactEffects(runtime),
    keepStreets: keepStreets(runtime),
    noteArrivals: noteArrivals(runtime),
    watchBattery: watchBattery(runtime),
    endTestAlert: endTestAlert(runtime),
    saveChanges: persistence.maintain(runtime),
  });
  // Version 2.0.0 posted "Warning areas are out of date" under this id, which nothing else would take back.
  if (!stored.isCurrent) withdraw(runtime, 'outdated');
  return runtime;
}

export const runtimeLoader = (services: Services): (() => Promise<Runtime>) =>
  untilItWorks(() => startRuntime(services));

export function whyNotStarted(error: unknown): 'needsHttps' | 'inUse' | 'unreadable' {
  if (error instanceof PageNeedsHttps) return 'needsHttps';
  return error instanceof StorageInUse ? 'inUse' : 'unreadable';
}
