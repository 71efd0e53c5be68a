import {
  distanceM,
  MINUTE_MS,
  offsetPosition,
  packEntries,
  SECOND_MS,
  type PrecisePosition,
} from '@cwm/core';
import { toServerTime } from '../clock/clock';
import { selectConnectionId } from '../link/selectors';
import { selectFix } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed } from '../timing';
import { contactActions } from './contactsSlice';
import type { Keyring, Keys } from './keyring';
import { unsentEntriesOf, type Pairing, type Share } from './records';
import { selectIsSharing, selectPairings } from './selectors';
import { sendLetter } from './sendLetter';

const FIX_INTERVAL_MS = MINUTE_MS;
const RETRY_MS = 10 * SECOND_MS;
const LAST_TURN_BEFORE_END_MS = 10 * SECOND_MS;
const FIX_AFTER_M = 50;
// Where the user was earlier than this before a share began is not the contact's to know.
const BEFORE_START_MS = MINUTE_MS;

/** The last try for one contact. It holds a position, so it stays in memory. */
interface Attempt {
  readonly shareId: number;
  readonly position: PrecisePosition;
  readonly at: number;
  readonly connectionId: number;
  readonly isEntryWaiting: boolean;
  isDelivered: boolean;
}

type Candidate = Omit<Attempt, 'isDelivered'>;

/** A process that has just started cannot tell how far the user has moved, so it sends. */
function isDue(next: Candidate, last: Attempt | undefined, endsAt: number | null): boolean {
  if (last?.shareId !== next.shareId) return true;
  if (
    !last.isDelivered &&
    (last.connectionId !== next.connectionId || hasElapsed(RETRY_MS, last.at, next.at))
  )
    return true;
  if (distanceM(last.position, next.position) >= FIX_AFTER_M) return true;
  const lastTurnAt = (endsAt ?? Infinity) - LAST_TURN_BEFORE_END_MS;
  const isTurn =
    hasElapsed(FIX_INTERVAL_MS, last.at, next.at) || (last.at < lastTurnAt && next.at >= lastTurnAt);
  // Repeating a fix would tell the user that all is well while the phone has lost its position.
  return isTurn && (next.position.takenAt !== last.position.takenAt || next.isEntryWaiting);
}

const takenAt = ({ getState }: Runtime, position: PrecisePosition): number =>
  Math.round(toServerTime(getState(), position.takenAt));

async function sendFix(
  runtime: Runtime,
  keys: Keys,
  pairing: Pairing,
  share: Share,
  attempt: Attempt,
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
  const attempts = new Map<string, Attempt>();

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
      if (!isDue(next, attempts.get(pairingId), myShare.endsAt)) continue;
      const attempt = { ...next, isDelivered: false };
      attempts.set(pairingId, attempt);
      void runtime.track(sendFix(runtime, keys, pairing, myShare, attempt));
    }
  };
}
