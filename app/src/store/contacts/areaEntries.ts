import { cellTagOf, nextStay, type AreaEntry, type WarningArea } from '@cwm/core';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { selectIsSharing, selectPairings } from './selectors';

/** Notes each entry into an area, and each rise of one around the user, while sharing, whatever the user's own alert settings. */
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
    for (const { pairingId, myShare, entries } of selectPairings(state)) {
      const crossing = myShare && nextStay(myShare.stay, position, selectAreas(state), tagOf);
      if (!crossing) continue;
      const { stay, news } = crossing;
      const entry: AreaEntry | null = news && {
        serial: entries.made + 1,
        category: news.area.category,
        level: news.area.level,
        at: Math.round(runtime.now()),
        ...(news.isRise && { isRise: true }),
      };
      dispatch(contactActions.areasCrossed({ pairingId, stay, entry }));
    }
  };
}
