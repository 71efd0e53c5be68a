import { ALERT_FIX, cellTagOf, fixFault, nextStay, type AreaEntry, type WarningArea } from '@cwm/core';
import { changeWatcher } from '../changeWatcher';
import type { Effect, Runtime } from '../runtime';
import { selectAreas } from '../selectors';
import { hasElapsed } from '../timing';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { FIX_INTERVAL_MS, type Pairing } from './records';
import { selectIsSharing, selectPairings } from './selectors';

function entryInto(
  { category, level }: WarningArea,
  { myShare, entries }: Pairing,
  now: number,
): AreaEntry | null {
  const last = myShare?.lastEntry;
  // A fix carries one entry, so one that still waits for its turn gives way only to one as urgent.
  const isWaiting = last && last.serial > entries.sent && !hasElapsed(FIX_INTERVAL_MS, last.at, now);
  return isWaiting && last.level > level ? null : { serial: entries.made + 1, category, level, at: now };
}

/** Notes each entry into an area while sharing, whatever the user's own alert settings. */
export function noteAreaEntries(runtime: Runtime, keyring: Keyring): Effect {
  const { getState, dispatch, services } = runtime;
  const hasChanged = changeWatcher();

  return () => {
    const state = getState();
    const keys = keyring.current();
    const position = state.position.forAlerts;
    if (!keys || !position || !selectIsSharing(state)) return;
    if (!hasChanged(position, state.areas, selectPairings(state))) return;
    if (fixFault(position, ALERT_FIX, services.system.now())) return;

    const tagOf = ({ cellId }: WarningArea): string => cellTagOf(cellId, keys.secretKey);
    for (const pairing of selectPairings(state)) {
      if (!pairing.myShare) continue;
      const { insideTags } = pairing.myShare;
      const { tags, entered } = nextStay(insideTags, position, selectAreas(state), tagOf);
      if (tags.join() === insideTags.join()) continue;
      const entry = entered && entryInto(entered, pairing, runtime.now());
      dispatch(contactActions.stayChanged({ pairingId: pairing.pairingId, tags, entry }));
    }
  };
}
