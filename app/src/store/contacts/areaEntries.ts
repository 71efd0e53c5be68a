import {
  ALERT_REPEAT_MS,
  cellTagOf,
  hasElapsed,
  heaviestCategoryOf,
  nextToldToContact,
  type AreaEntry,
  type ToldToContact,
  type WarningArea,
} from '@cwm/core';
import { selectAreas } from '../areas/selectors';
import { changeWatcher } from '../changes';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring } from './keyring';
import { selectIsSharing, selectPairing, selectPairings } from './selectors';

/** While sharing, notes each area around the user that is news to the contact, whatever the user's own alert settings. */
export function noteAreaEntries(runtime: Runtime, keyring: Keyring): Effect {
  const { getState, dispatch } = runtime;
  const hasChanged = changeWatcher();
  const tags = new WeakMap<WarningArea, string>();
  // By pairing, for a share that soon follows a Stop. Not stored, since a closed app could not erase it on time.
  const lastStays = new Map<string, { shareId: number; stay: ToldToContact; at: number }>();

  return () => {
    const state = getState();
    const now = runtime.knownNow();
    // Areas that a wrong clock dropped would be left and entered again.
    if (now === null) return;
    for (const [pairingId, { at }] of lastStays)
      if (hasElapsed(ALERT_REPEAT_MS, at, now) || !selectPairing(state, pairingId))
        lastStays.delete(pairingId);

    const keys = keyring.current();
    const position = selectFix(state, 'alert');
    if (!keys || !position || !selectIsSharing(state)) return;
    if (!hasChanged(position, state.areas, selectPairings(state))) return;

    const tagOf = (area: WarningArea): string => {
      const tag = tags.get(area) ?? cellTagOf(area.cellId, keys.secretKey);
      tags.set(area, tag);
      return tag;
    };
    for (const { pairingId, myShare, entries: serials } of selectPairings(state)) {
      if (!myShare) continue;
      const last = lastStays.get(pairingId);
      const before = last && last.shareId !== myShare.id ? last.stay : myShare.stay;
      const { stay, news } = nextToldToContact(before, position, selectAreas(state), tagOf, now);
      lastStays.set(pairingId, { shareId: myShare.id, stay, at: now });
      if (stay === myShare.stay) continue;
      const entries = news.map(({ area, isRise }, index): AreaEntry => ({
        serial: serials.made + 1 + index,
        // A fight must not hide behind a more frequent category.
        category: heaviestCategoryOf(area),
        level: area.level,
        at: Math.round(now),
        ...(isRise && { isRise: true }),
      }));
      dispatch(contactActions.areasCrossed({ pairingId, stay, entries }));
    }
  };
}
