import { chooseLanguage } from '../locales/i18n';
import { StorageInUse, type Services } from '../services/types';
import { contactEffects } from './contacts/contactEffects';
import { createStore } from './createStore';
import { createEffectLoop } from './effectLoop';
import { watchAccess } from './effects/access';
import { watchAlertHealth } from './effects/alertHealth';
import { putOffWatchdog } from './effects/alertWatchdog';
import { raiseApproachAlerts } from './effects/approachAlerts';
import { watchClock } from './effects/clockChanges';
import { checkEntitlement } from './effects/entitlement';
import { forgetExpired } from './effects/forgetExpired';
import { runLocationTask } from './effects/locationTask';
import { followPosition, watchPositionInFront } from './effects/position';
import { retrySave } from './effects/retrySave';
import { createIdentityKeeper } from './identity';
import { createLink } from './link/link';
import { persistChanges } from './storage/persistChanges';
import { readStoredState } from './storage/storedState';
import type { BaseRuntime, Runtime } from './runtime';
import { deviceChanged } from './slices/device';
import { sessionChanged } from './slices/session';

function listenToPhone({ services, dispatch, together, link, track, save }: Runtime): (() => void)[] {
  const { system, notifications } = services;
  const setInFront = (inFront: boolean): void => {
    chooseLanguage(system.languages());
    if (inFront) link.hurry();
    dispatch(deviceChanged({ inFront }));
  };
  together(() => setInFront(system.isInFront()));
  return [
    system.onFrontChange((inFront) => {
      setInFront(inFront);
      // The writers' timers may not run again.
      if (!inFront) void track(save());
    }),
    system.onNetworkChange((connected) => link.restart(connected ? 'connecting' : 'offline')),
    notifications.onTap((tapped) => dispatch(sessionChanged({ tapped }))),
  ];
}

/** Rejects, and writes nothing, when the stored data cannot be read or is in use. */
async function startRuntime(services: Services): Promise<Runtime> {
  await services.claimStorage();
  const store = createStore(await readStoredState(services.storage));
  const persistence = persistChanges(store, services.storage);
  const loop = createEffectLoop(store);
  const pending = new Set<Promise<unknown>>();

  const base: BaseRuntime = {
    services,
    store,
    identity: createIdentityKeeper(services),
    getState: store.getState,
    dispatch: store.dispatch,
    now: () => services.system.now() + store.getState().sync.clockOffsetMs,
    tick: loop.tick,
    together: loop.together,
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
  const runtime: Runtime = {
    ...base,
    link: createLink(base),
    stop() {
      [...unsubscribes, loop.stop, persistence.stop, runtime.link.stop].forEach((stop) => stop());
    },
  };
  const unsubscribes = listenToPhone(runtime);

  loop.start([
    watchClock(runtime),
    forgetExpired(runtime),
    followPosition(runtime),
    raiseApproachAlerts(runtime),
    watchAlertHealth(runtime),
    putOffWatchdog(runtime),
    watchAccess(runtime),
    checkEntitlement(runtime),
    watchPositionInFront(runtime),
    runLocationTask(runtime),
    retrySave(runtime),
    ...contactEffects(runtime),
    // Last, so that a round trip confirms whatever the others have just sent.
    runtime.link.maintain,
  ]);
  return runtime;
}

/** Starts the runtime once, and tries again on the next call if that failed. */
export function runtimeLoader(services: Services): () => Promise<Runtime> {
  let starting: Promise<Runtime> | null = null;
  return () =>
    (starting ??= startRuntime(services).catch((error: unknown) => {
      starting = null;
      throw error;
    }));
}

export const whyNotStarted = (error: unknown): 'inUse' | 'unreadable' =>
  error instanceof StorageInUse ? 'inUse' : 'unreadable';
