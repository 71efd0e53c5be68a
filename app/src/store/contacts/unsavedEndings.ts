import { withSamePhone, type Pairing } from '@cwm/core';
import { nextFound } from '../changes';
import type { Runtime } from '../runtime';
import { succeeds } from '../timing';
import { contactActions } from './contactsSlice';
import { selectPairing, selectPairings } from './selectors';

// A Stop or End Pairing that storage has missed would be undone by the next start. So until it is saved, it
// is noted in secure storage, which no pairing works without. The note is 'unpaired', 'cancelled' or 'stops N'.
const UNPAIRED = 'unpaired';
const CANCELLED = 'cancelled';
const STOPS = 'stops ';
const keyOf = ({ pairingId }: Pairing): string => `ended-${pairingId}`;

function noteOf(before: Pairing, after: Pairing | undefined): string {
  if (after) return STOPS + after.stops;
  return before.state === 'active' ? UNPAIRED : CANCELLED;
}

function missedStops({ stops, myShare }: Pairing, note: string): number {
  if (note.startsWith(STOPS)) return Number(note.slice(STOPS.length)) - stops;
  // Format 2 noted the start of the stopped share.
  return myShare && myShare.startedAt <= Number(note) ? 1 : 0;
}

async function removeOnceSaved({ store, save, services }: Runtime, pairing: Pairing): Promise<void> {
  while (!(await save())) await nextFound(store, ({ device }) => (device.saveFailed ? null : true)).found;
  await succeeds(services.secureStorage.removeItem(keyOf(pairing)));
}

/** Takes the pairing as it was before the ending. */
export async function saveEnding(runtime: Runtime, before: Pairing): Promise<void> {
  if (await runtime.save()) return;
  const note = noteOf(before, selectPairing(runtime.getState(), before.pairingId));
  // If this fails too, the screens already say that changes are not saved.
  await succeeds(runtime.services.secureStorage.setItem(keyOf(before), note));
  void removeOnceSaved(runtime, before);
}

function redoEnding({ getState, dispatch, now }: Runtime, pairing: Pairing, note: string): void {
  // Storage may also have missed that this pairing took over from an earlier one.
  const hadTakenOver = pairing.state === 'pending' && note !== CANCELLED;
  const earlier = hadTakenOver ? withSamePhone(selectPairings(getState()), pairing).earlier : [];
  const [ending, times] =
    note === UNPAIRED || note === CANCELLED
      ? [contactActions.pairingEnded, 1]
      : [contactActions.shareStopped, missedStops(pairing, note)];
  for (const { pairingId } of [pairing, ...earlier])
    for (let done = 0; done < times; done++) dispatch(ending({ pairingId, now: now() }));
}

/** Rejects when secure storage cannot be read. Nothing may be sent before this has resolved. */
export async function redoUnsavedEndings(runtime: Runtime): Promise<void> {
  const redo = async (pairing: Pairing): Promise<void> => {
    const note = await runtime.services.secureStorage.getItem(keyOf(pairing));
    if (note === null) return;
    redoEnding(runtime, pairing, note);
    void removeOnceSaved(runtime, pairing);
  };
  await Promise.all(selectPairings(runtime.getState()).map(redo));
}
