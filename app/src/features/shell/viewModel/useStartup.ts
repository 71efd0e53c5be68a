import { useEffect, useState } from 'react';
import type { Services } from '../../../services/types';
import { eraseUnreadableApp } from '../../../store/resetApp';
import { readLocale } from '../../../store/device/phone';
import type { Runtime } from '../../../store/runtime';
import { whyNotStarted } from '../../../store/startRuntime';
import { useEmergencyCall, type EmergencyCall } from '../../emergency/viewModel/useEmergencyCall';

export interface Startup {
  readonly runtime: Runtime | null;
  readonly failure: ReturnType<typeof whyNotStarted> | 'resetFailed' | null;
  readonly emergency: EmergencyCall;
  readonly retry: () => void;
  /** The way out when the stored data stays unreadable. */
  readonly erase: () => void;
}

export function useStartup(loadRuntime: () => Promise<Runtime>, services: Services): Startup {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [locale] = useState(() => readLocale(services));
  const [failure, setFailure] = useState<Startup['failure']>(null);

  useEffect(() => {
    if (failure) return;
    loadRuntime().then(setRuntime, (error) => setFailure(whyNotStarted(error)));
  }, [failure, loadRuntime]);

  const retry = (): void => setFailure(null);
  return {
    runtime,
    failure,
    emergency: useEmergencyCall({ services }, locale),
    retry,
    erase() {
      eraseUnreadableApp(services).then(retry, () => setFailure('resetFailed'));
    },
  };
}
