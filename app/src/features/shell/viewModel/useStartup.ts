import { useEffect, useState } from 'react';
import { chooseLanguage } from '../../../locales/i18n';
import type { Services } from '../../../services/types';
import { eraseStoredState } from '../../../store/persistence';
import type { Runtime } from '../../../store/runtime';

export interface Startup {
  readonly runtime: Runtime | null;
  readonly failed: boolean;
  readonly retry: () => void;
  /** The way out when the stored data stays unreadable. */
  readonly erase: () => void;
}

export function useStartup(loadRuntime: () => Promise<Runtime>, services: Services): Startup {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    chooseLanguage(services.system.languages());
    loadRuntime().then(setRuntime, () => setFailed(true));
  }, [failed, loadRuntime, services]);

  const retry = (): void => setFailed(false);
  return {
    runtime,
    failed,
    retry,
    erase: () => void Promise.allSettled([eraseStoredState(services.storage)]).then(retry),
  };
}
