import { ALERT_FIX, fixFault, MINUTE_MS } from '@cwm/core';
import { t } from '../../locales/i18n';
import type { Effect, Runtime } from '../runtime';
import { selectAlertsActive } from '../selectors';
import { hasElapsed } from '../timing';

const SILENCE_MS = 10 * MINUTE_MS;

/**
 * An app that the system has ended, or left without fixes, cannot say so. So the notice is handed to the
 * system in advance, and put off for as long as usable fixes keep coming.
 */
export function putOffWatchdog({ getState, services, track }: Runtime): Effect {
  const { notifications, system } = services;
  let setAt: number | null = null;
  let isCancelled = false;
  let queue: Promise<unknown> = Promise.resolve();
  // In order, so that a cancellation cannot be overtaken.
  const enqueue = (call: () => Promise<void>): void =>
    void (queue = track(Promise.allSettled([queue.then(call)])));

  return () => {
    const state = getState();
    if (!selectAlertsActive(state)) {
      if (!isCancelled) enqueue(() => notifications.cancelWatchdog());
      isCancelled = true;
      setAt = null;
      return;
    }
    const now = system.now();
    const fix = state.position.forAlerts;
    const isWorking = fix !== null && !fixFault(fix, { ...ALERT_FIX, ageMs: MINUTE_MS }, now);
    const isStarting = setAt === null && state.device.inFront;
    if (!(isWorking || isStarting) || !hasElapsed(MINUTE_MS, setAt, now)) return;
    setAt = now;
    isCancelled = false;
    enqueue(() =>
      notifications.setWatchdog(
        { channel: 'status', title: t('alerts.silent.title'), body: t('alerts.silent.body') },
        SILENCE_MS,
      ),
    );
  };
}
