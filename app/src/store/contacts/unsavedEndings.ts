import type { Pairing } from '@cwm/core';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import { selectPairing, selectPairings } from './selectors';

// A Stop or End Pairing that storage has missed would be undone by the next start. So it is noted in
// secure storage, which no pairing works without: as this word, or as the start of the stopped share.
const UNPAIRED = 'unpaired';
const keyOf = ({ pairingId }: Pairing): string => `ended-${pairingId}`;

/** Takes the pairing as it was before the ending. */
export async function saveEnding({ getState, save, services }: Runtime, before: Pairing): Promise<void> {
  if (await save()) return;
  const note = selectPairing(getState(), before.pairingId) ? before.myShare?.startedAt : UNPAIRED;
  // If this fails too, the screens already say that changes are not saved.
  if (note) await Promise.allSettled([services.secureStorage.setItem(keyOf(before), String(note))]);
}

/** Rejects when secure storage cannot be read. Nothing may be sent before this has resolved. */
export async function redoUnsavedEndings({
  getState,
  dispatch,
  now,
  save,
  services,
}: Runtime): Promise<void> {
  const redo = async (pairing: Pairing): Promise<void> => {
    const note = await services.secureStorage.getItem(keyOf(pairing));
    if (note === null) return;
    const ending = { pairingId: pairing.pairingId, now: now() };
    if (note === UNPAIRED) dispatch(contactActions.pairingEnded(ending));
    // The stored share may be an even earlier one, whose end was missed too.
    else if (pairing.myShare && pairing.myShare.startedAt <= Number(note))
      dispatch(contactActions.shareStopped(ending));
    if (await save()) await services.secureStorage.removeItem(keyOf(pairing));
  };
  await Promise.all(selectPairings(getState()).map(redo));
}
