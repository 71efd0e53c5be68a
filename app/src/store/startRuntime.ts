import { PageNeedsHttps, StorageInUse } from '../services/keyValueStorage';
import type { Services } from '../services/types';
import { checkEntitlement } from './account/effects';
import { createIdentityKeeper } from './account/identity';
import { listenToStore } from './account/subscription';
import { raiseApproachAlerts } from './alerts/approachAlerts';
import { watchOutage, watchRunning } from './alerts/health';
import { keepStatusNotice } from './alerts/statusNotice';
import { expireAreas, followWalker } from './areas/effects';
import { findWayOut } from './areas/wayOut';
import { createClock } from './clock/clock';
import { contactEffects } from './contacts/contactEffects';
import { watchAccess } from './device/access';
import { listenToPhone } from './device/phone';
import { createEffectLoop } from './effectLoop';
import { createLink } from './link/link';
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
async function startRuntime(services: Services): Promise<Runtime> {
  await services.claimStorage();
  const stored = await readStoredState(services.storage);
  const store = createStore(stored.state);
  const persistence = persistChanges(store, services, stored);
  const loop = createEffectLoop(store);
  const clock = createClock(store, services.system);
  const pending = new Set<Promise<unknown>>();

  const base: Omit<Runtime, 'link' | 'watchClock' | 'stop'> = {
    services,
    config: services.config,
    store,
    identity: createIdentityKeeper(services),
    getState: store.getState,
    dispatch: store.dispatch,
    now: clock.now,
    knownNow: clock.knownNow,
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
  };
  const link = createLink(base);
  const runtime: Runtime = {
    ...base,
    link,
    watchClock: clock.watch(link),
    stop: () => [...unsubscribes, loop.stop, persistence.stop, link.stop].forEach((stop) => stop()),
  };
  const unsubscribes = [...listenToPhone(runtime), listenToStore(runtime)];

  loop.start([
    runtime.watchClock,
    expireAreas(runtime),
    judgePosition(runtime),
    followWalker(runtime),
    findWayOut(runtime),
    keepOwnReports(runtime),
    raiseApproachAlerts(runtime),
    watchRunning(runtime),
    watchOutage(runtime),
    keepStatusNotice(runtime),
    watchAccess(runtime),
    checkEntitlement(runtime),
    watchPositionInFront(runtime),
    runLocationTask(runtime),
    ...contactEffects(runtime),
    keepStreets(runtime),
    persistence.maintain(runtime),
    // Last, so that it stays up for whatever the others have just sent.
    link.maintain,
    clock.stopAsking,
  ]);
  return runtime;
}

export const runtimeLoader = (services: Services): (() => Promise<Runtime>) =>
  untilItWorks(() => startRuntime(services));

export function whyNotStarted(error: unknown): 'needsHttps' | 'inUse' | 'unreadable' {
  if (error instanceof PageNeedsHttps) return 'needsHttps';
  return error instanceof StorageInUse ? 'inUse' : 'unreadable';
}
