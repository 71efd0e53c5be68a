import { cellTagOf, nextStay, type WarningArea } from '@cwm/core';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { unsentEntryOf, type Pairing } from './records';
import { selectIsSharing, selectPairings } from './selectors';

/** A fix carries one entry. One that has not gone out gives way only to one as urgent; others wait. */
function mustWait({ level }: WarningArea, pairing: Pairing): boolean {
  return (unsentEntryOf(pairing)?.level ?? 0) > level;
}

/** Notes each entry into an area while sharing, whatever the user's own alert settings. */
export function noteAreaEntries(runtime: Runtime, keyring: Keyring): Effect {
  const { getState, dispatch } = runtime;
  const hasChanged = changeWatcher();

  return () => {
    const state = getState();
    const keys = keyring.current();
    const position = selectFix(state, 'alert');
    // Areas that a wrong clock dropped would be left and entered again.
    if (!keys || !position || !selectIsSharing(state) || runtime.knownNow() === null) return;
    if (!hasChanged(position, state.areas, selectPairings(state))) return;

    const tagOf = ({ cellId }: WarningArea): string => cellTagOf(cellId, keys.secretKey);
    for (const pairing of selectPairings(state)) {
      if (!pairing.myShare) continue;
      const { insideTags } = pairing.myShare;
      const { tags, entered } = nextStay(insideTags, position, selectAreas(state), tagOf);
      if (tags.join() === insideTags.join() || (entered && mustWait(entered, pairing))) continue;
      const serial = pairing.entries.made + 1;
      const entry = entered && {
        serial,
        category: entered.category,
        level: entered.level,
        at: runtime.now(),
      };
      dispatch(contactActions.areasCrossed({ pairingId: pairing.pairingId, tags, entry }));
    }
  };
}
