import { t } from '../../locales/i18n';
import { notify, withdraw } from '../device/notifications';
import type { Effect, Runtime } from '../runtime';
import { selectIsStopUnsent } from './shareHealth';

const ID = 'unsent-stop';

/** Whoever pockets the phone before their Stop has gone out is told so, until it has. */
export function tellOfUnsentStop(runtime: Runtime): Effect {
  // An earlier process may have shown it.
  let mayBeShown = selectIsStopUnsent(runtime.getState());

  return () => {
    const state = runtime.getState();
    const isUnsent = selectIsStopUnsent(state);
    if (isUnsent && !state.device.inFront && !mayBeShown) {
      mayBeShown = true;
      const words = { title: t('contacts.stopWaiting.title'), body: t('contacts.stopWaiting.body') };
      void notify(runtime, { id: ID, channel: 'status', ...words });
    } else if (!isUnsent && mayBeShown) {
      mayBeShown = false;
      withdraw(runtime, ID);
    }
  };
}
