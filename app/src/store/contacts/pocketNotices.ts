import { t, wordsOf } from '../../locales/i18n';
import { notify, withdraw } from '../device/notifications';
import type { Effect, Runtime } from '../runtime';
import type { State } from '../state';
import { selectNoticeNicknames } from './selectors';
import { selectIsStopUnsent, selectUntoldNames } from './shareHealth';

type Words = ReturnType<typeof wordsOf>;

/** Shows these words as a notification once the app is put away, for as long as they hold. */
function tellInPocket(runtime: Runtime, id: string, wordsFor: (state: State) => Words | null): Effect {
  // An earlier process may have shown it.
  let shown = wordsFor(runtime.getState());

  return () => {
    const state = runtime.getState();
    const words = wordsFor(state);
    if (words && words.body !== shown?.body && !state.device.inFront) {
      void notify(runtime, { id, channel: 'status', delivery: shown ? 'silent' : 'sound', ...words });
      shown = words;
    } else if (!words && shown) {
      shown = null;
      withdraw(runtime, id);
    }
  };
}

export function tellOfUnsentStop(runtime: Runtime): Effect {
  return tellInPocket(runtime, 'unsent-stop', (state) => {
    if (!selectIsStopUnsent(state)) return null;
    const names = selectUntoldNames(state);
    const words = wordsOf('contacts.stopWaiting');
    return names ? { ...words, body: t('contacts.stopWaiting.bodyNamed', { names }) } : words;
  });
}

/** Otherwise the user would walk on in the belief that someone is watching. */
export function tellOfEndedShare(runtime: Runtime): Effect {
  return tellInPocket(runtime, 'share-ended', (state) => {
    const names = selectNoticeNicknames(state, 'shareEnded').join(', ');
    if (names === '') return null;
    return { title: t('contacts.shareEndedTitle'), body: t('contacts.shareEnded', { names }) };
  });
}
