import { useEffect, useState } from 'react';
import { clearTileCache } from '../../../components/map/tileCache';
import { chooseLanguage } from '../../../locales/i18n';
import type { Services } from '../../../services/types';
import { eraseUnreadableApp } from '../../../store/commands/resetApp';
import type { Runtime } from '../../../store/runtime';
import { whyNotStarted } from '../../../store/startRuntime';

export interface Startup {
  readonly runtime: Runtime | null;
  readonly failure: 'unreadable' | 'inUse' | 'resetFailed' | null;
  readonly retry: () => void;
  /** The way out when the stored data stays unreadable. */
  readonly erase: () => void;
}

export function useStartup(loadRuntime: () => Promise<Runtime>, services: Services): Startup {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<Startup['failure']>(null);

  useEffect(() => {
    if (failure) return;
    chooseLanguage(services.system.languages());
    loadRuntime().then(setRuntime, (error) => setFailure(whyNotStarted(error)));
  }, [failure, loadRuntime, services]);

  const retry = (): void => setFailure(null);
  return {
    runtime,
    failure,
    retry,
    erase: () =>
      void Promise.all([eraseUnreadableApp(services), clearTileCache()]).then(retry, () =>
        setFailure('resetFailed'),
      ),
  };
}
