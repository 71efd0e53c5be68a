import { wordsOf } from '../../locales/i18n';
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
      void notify(runtime, { id: ID, channel: 'status', ...wordsOf('contacts.stopWaiting') });
    } else if (!isUnsent && mayBeShown) {
      mayBeShown = false;
      withdraw(runtime, ID);
    }
  };
}
