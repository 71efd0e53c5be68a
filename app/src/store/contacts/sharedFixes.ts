import {
  isFixDue,
  MINUTE_MS,
  offsetPosition,
  packEntries,
  unsentEntriesOf,
  type FixTurn,
  type Pairing,
  type PrecisePosition,
} from '@cwm/core';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import type { Keyring, Keys } from './keyring';
import type { Envelope, Outbox } from './outbox';
import { sealLetter } from './sealLetter';
import { selectIsSharing, selectPairing, selectPairings } from './selectors';

// Where the user was earlier than this before a share began is not the contact's to know.
const BEFORE_START_MS = MINUTE_MS;

const takenAt = ({ clock }: Runtime, position: PrecisePosition): number =>
  Math.round(clock.toServerTime(position.takenAt));

/** Null while there is no position that this contact may have. */
function turnNow(runtime: Runtime, pairing: Pairing): FixTurn | null {
  const { myShare, state } = pairing;
  const position = selectFix(runtime.getState(), 'alert');
  if (!myShare || state !== 'active' || !position) return null;
  if (takenAt(runtime, position) < myShare.startedAt - BEFORE_START_MS) return null;
  const isEntryWaiting = unsentEntriesOf(pairing).length > 0;
  return { shareId: myShare.id, position, at: runtime.now(), isEntryWaiting };
}

/** Posts a fix every 60 s or 50 m. An area entry waits for that turn, so its timing tells nothing. */
export function postFixes(runtime: Runtime, keyring: Keyring, outbox: Outbox): Effect {
  const { getState } = runtime;
  const lastTurns = new Map<string, FixTurn>();

  // Each attempt reads the state anew, so a retry carries the newest position.
  async function sealNewestFix(keys: Keys, pairingId: string): Promise<Envelope | null> {
    const pairing = selectPairing(getState(), pairingId);
    const turn = pairing && turnNow(runtime, pairing);
    if (!turn || !pairing.myShare) return null;
    lastTurns.set(pairingId, turn);
    const news = packEntries(pairing.myShare.entries, pairing.entries.sent);
    const envelope = await sealLetter(runtime, keys, pairingId, {
      type: turn.isEntryWaiting ? 'areaEnter' : 'fix',
      position: offsetPosition(turn.position, keys.secretKey),
      at: takenAt(runtime, turn.position),
      endsAt: pairing.myShare.endsAt,
      ...news,
    });
    const fix = { pairingId, shareId: turn.shareId, sentAt: turn.at, entrySerial: news.entry?.serial ?? 0 };
    return envelope && { ...envelope, delivered: contactActions.fixDelivered(fix) };
  }

  return () => {
    if (!selectIsSharing(getState())) return lastTurns.clear();
    const keys = keyring.current();
    if (!keys) return;

    for (const pairing of selectPairings(getState())) {
      const { pairingId, channelId, myShare } = pairing;
      const turn = turnNow(runtime, pairing);
      if (!myShare || !turn || !isFixDue(turn, lastTurns.get(pairingId), myShare.endsAt)) continue;
      outbox.post({
        kind: 'fix',
        channelId,
        envelope: () => sealNewestFix(keys, pairingId),
        isWanted: () =>
          selectPairing(getState(), pairingId)?.myShare?.id === myShare.id &&
          runtime.now() < (myShare.endsAt ?? Infinity),
      });
    }
  };
}
