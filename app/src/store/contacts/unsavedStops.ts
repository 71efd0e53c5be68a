import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Pairing } from './records';
import { selectPairings } from './selectors';

// A Stop that storage has missed would be undone by the next start. So it is noted in secure storage,
// which a share cannot run without, as the time at which the stopped share began.
const keyOf = ({ pairingId }: Pairing): string => `stopped-${pairingId}`;

/** Takes the pairing as it was before its share was stopped. */
export async function saveStop({ save, services }: Runtime, pairing: Pairing): Promise<void> {
  if ((await save()) || !pairing.myShare) return;
  // If this fails too, the screens already say that changes are not saved.
  await Promise.allSettled([
    services.secureStorage.setItem(keyOf(pairing), String(pairing.myShare.startedAt)),
  ]);
}

/** Rejects when secure storage cannot be read. Nothing may be sent before this has resolved. */
export async function redoUnsavedStops({ getState, dispatch, now, save, services }: Runtime): Promise<void> {
  const redo = async (pairing: Pairing): Promise<void> => {
    const startedAt = await services.secureStorage.getItem(keyOf(pairing));
    if (startedAt === null) return;
    if (Number(startedAt) === pairing.myShare?.startedAt)
      dispatch(contactActions.shareStopped({ pairingId: pairing.pairingId, now: now() }));
    if (await save()) await services.secureStorage.removeItem(keyOf(pairing));
  };
  await Promise.all(
    selectPairings(getState())
      .filter(({ myShare }) => myShare)
      .map(redo),
  );
}
