import { DAY_MS, HOUR_MS } from '../time';
import { addNotice, dropNotices } from './pairingNotices';
import {
  CONFIRM_WITHIN_MS,
  isConfirmedHere,
  unsentEntriesOf,
  type ContactsState,
  type Farewell,
  type NewPairing,
  type Pairing,
} from './records';

// How pairings begin, replace one another and end. Each step changes the record that it is given, which is a draft.

const KEEP_FAREWELL_MS = 7 * DAY_MS;
// Staying awake takes the location task, which must not run for days after a Stop.
const AWAKE_FOR_FAREWELL_MS = 2 * HOUR_MS;

export function addPairing(
  state: ContactsState,
  pairing: NewPairing & Pick<Pairing, 'state' | 'safetyCode'>,
): void {
  state.pairings.push({
    ...pairing,
    peerConfirmed: false,
    nickname: '',
    alertsEnabled: true,
    counter: 0,
    heard: { confirm: 0, share: 0 },
    entries: { made: 0, sent: 0, heard: 0 },
    stops: 0,
    myShare: null,
    earlierMarkerUntil: null,
    theirFix: null,
    theirEntries: [],
  });
}

function removePairing(state: ContactsState, pairing: Pairing): void {
  state.pairings = state.pairings.filter(({ pairingId }) => pairingId !== pairing.pairingId);
  if (pairing.state === 'active') dropNotices(state, pairing, ['notRenewed']);
}

export function dropFarewell(state: ContactsState, { channelId }: Pairing): void {
  state.farewells = state.farewells.filter((farewell) => farewell.channelId !== channelId);
}

/** The contact drops the marker at the last planned end that they have heard of. */
export function markerDeadlinesOf(
  state: ContactsState,
  { channelId, myShare, earlierMarkerUntil, nickname }: Pairing,
  now: number,
): Pick<Farewell, 'markerUntil' | 'nickname' | 'awakeUntil'> {
  const markerUntil = myShare
    ? Math.max(myShare.endsAt ?? now + KEEP_FAREWELL_MS, earlierMarkerUntil ?? 0)
    : (state.farewells.find((farewell) => farewell.channelId === channelId)?.markerUntil ?? now);
  return markerUntil > now
    ? { markerUntil, nickname, awakeUntil: Math.min(markerUntil, now + AWAKE_FOR_FAREWELL_MS) }
    : { markerUntil: null, nickname: null, awakeUntil: null };
}

export function draftFarewell(
  state: ContactsState,
  pairing: Pairing,
  type: 'shareStop' | 'unpair',
  now: number,
): void {
  const { channelId, side, peerPublicKey, myShare } = pairing;
  const deadlines = markerDeadlinesOf(state, pairing, now);
  const entries = type === 'shareStop' && myShare ? myShare.entries : [];
  dropFarewell(state, pairing);
  state.farewells.unshift({
    channelId,
    side,
    // Without this user's confirmation, the other phone soon drops the pairing anyway.
    keepUntil: now + (isConfirmedHere(pairing) ? KEEP_FAREWELL_MS : CONFIRM_WITHIN_MS),
    draft: { type, peerPublicKey, counter: ++pairing.counter, sentAt: now, entries },
    sealed: null,
    ...deadlines,
  });
}

/** The pairings with the same phone that this user has confirmed: those begun before this one, and after. */
export function withSamePhone(
  pairings: readonly Pairing[],
  { pairingId, peerPublicKey }: Pairing,
): { earlier: Pairing[]; later: Pairing[] } {
  const place = pairings.findIndex((other) => other.pairingId === pairingId);
  const isSamePhone = (other: Pairing): boolean =>
    other.peerPublicKey === peerPublicKey && isConfirmedHere(other);
  return {
    earlier: pairings.slice(0, place).filter(isSamePhone),
    later: pairings.slice(place + 1).filter(isSamePhone),
  };
}

/** Pairing with the same phone again replaces the earlier pairing. The user's choices for it hold. */
function handOver(state: ContactsState, earlier: Pairing, later: Pairing): void {
  later.alertsEnabled &&= earlier.alertsEnabled;
  // Ids and serials belong to a pairing's counters, and no share that the later one starts has the id 0.
  const entries = unsentEntriesOf(earlier).map((entry) => ({ ...entry, serial: ++later.entries.made }));
  if (earlier.myShare) later.myShare = { ...earlier.myShare, id: 0, entries };
  removePairing(state, earlier);
}

export function activateIfConfirmed(state: ContactsState, pairing: Pairing, now: number): void {
  if (pairing.state !== 'pending' || !pairing.peerConfirmed) return;
  for (const earlier of withSamePhone(state.pairings, pairing).earlier) {
    // Should the other phone miss this pairing, it must not go on sharing into the earlier one.
    // The user has stopped nothing, so it is drafted as if without the share.
    draftFarewell(state, { ...earlier, myShare: null }, 'unpair', now);
    handOver(state, earlier, pairing);
  }
  pairing.state = 'active';
  dropNotices(state, pairing, ['ended', 'unconfirmed']);
}

/** By the user's own choice. A pairing that waits to replace it goes too, since the two are one contact. */
export function unpair(state: ContactsState, pairing: Pairing, now: number): void {
  for (const ended of [pairing, ...withSamePhone(state.pairings, pairing).later]) {
    draftFarewell(state, ended, 'unpair', now);
    removePairing(state, ended);
  }
}

/** By anything but the user's own choice, so they are told what became of the contact and of their share. */
export function losePairing(state: ContactsState, pairing: Pairing): void {
  const { earlier, later } = withSamePhone(state.pairings, pairing);
  // The other phone ends a pairing as it takes up the next, and that letter may overtake its confirmation.
  if (later[0]) return handOver(state, pairing, later[0]);
  removePairing(state, pairing);
  if (pairing.state === 'calling') return;
  const goesOn = earlier.find((other) => other.state === 'active');
  if (goesOn) addNotice(state, goesOn, 'notRenewed');
  else if (isConfirmedHere(pairing))
    addNotice(state, pairing, pairing.state === 'active' ? 'ended' : 'unconfirmed');
  if (pairing.myShare) addNotice(state, pairing, 'shareEnded');
}
