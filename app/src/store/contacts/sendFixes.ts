import {
  isFixDue,
  MINUTE_MS,
  offsetPosition,
  packEntries,
  unsentEntriesOf,
  type FixAttempt,
  type Pairing,
  type PrecisePosition,
  type Share,
} from '@cwm/core';
import { toServerTime } from '../clock/clock';
import { selectConnectionId } from '../link/selectors';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring, Keys } from './keyring';
import { selectIsSharing, selectPairings } from './selectors';
import { sendLetter } from './sendLetter';

// Where the user was earlier than this before a share began is not the contact's to know.
const BEFORE_START_MS = MINUTE_MS;

const takenAt = ({ getState }: Runtime, position: PrecisePosition): number =>
  Math.round(toServerTime(getState(), position.takenAt));

async function sendFix(
  runtime: Runtime,
  keys: Keys,
  pairing: Pairing,
  share: Share,
  attempt: FixAttempt,
): Promise<void> {
  const { pairingId } = pairing;
  const { id: shareId, endsAt, entries } = share;
  const news = packEntries(entries, pairing.entries.sent);
  const body = {
    type: attempt.isEntryWaiting ? 'areaEnter' : 'fix',
    position: offsetPosition(attempt.position, keys.secretKey),
    at: takenAt(runtime, attempt.position),
    endsAt,
    ...news,
  } as const;
  const isStillSharing = ({ myShare }: Pairing): boolean =>
    myShare?.id === shareId && runtime.now() < (endsAt ?? Infinity);

  attempt.isDelivered = await sendLetter(runtime, keys, pairingId, body, isStillSharing);
  if (!attempt.isDelivered) return;
  const entrySerial = news.entry?.serial ?? 0;
  runtime.dispatch(contactActions.fixDelivered({ pairingId, shareId, sentAt: attempt.at, entrySerial }));
}

/** Sends the newest fix every 60 s or 50 m. An area entry waits for that turn, so its timing tells nothing. */
export function sendFixes(runtime: Runtime, keyring: Keyring): Effect {
  const attempts = new Map<string, FixAttempt>();

  return () => {
    const state = runtime.getState();
    if (!selectIsSharing(state)) return attempts.clear();
    const keys = keyring.current();
    const position = selectFix(state, 'alert');
    const connectionId = selectConnectionId(state);
    if (!keys || !position || connectionId === null) return;

    for (const pairing of selectPairings(state)) {
      const { pairingId, myShare } = pairing;
      if (!myShare || pairing.state !== 'active') continue;
      if (takenAt(runtime, position) < myShare.startedAt - BEFORE_START_MS) continue;
      const isEntryWaiting = unsentEntriesOf(pairing).length > 0;
      const next = { shareId: myShare.id, position, at: runtime.now(), connectionId, isEntryWaiting };
      if (!isFixDue(next, attempts.get(pairingId), myShare.endsAt)) continue;
      const attempt = { ...next, isDelivered: false };
      attempts.set(pairingId, attempt);
      void runtime.track(sendFix(runtime, keys, pairing, myShare, attempt));
    }
  };
}
