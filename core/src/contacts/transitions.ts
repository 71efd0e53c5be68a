import { CLOCK_SLACK_MS, DAY_MS, HOUR_MS } from '../time';
import { phoneTagOf } from './keys';
import {
  CONFIRM_WITHIN_MS,
  isConfirmedHere,
  unsentEntriesOf,
  type ContactsState,
  type Farewell,
  type FormerNickname,
  type NewPairing,
  type Pairing,
  type Share,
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
    theirFix: null,
  });
}

export function removePairing(state: ContactsState, { pairingId }: Pairing): void {
  state.pairings = state.pairings.filter((pairing) => pairing.pairingId !== pairingId);
}

export function dropFarewell(state: ContactsState, { channelId }: Pairing): void {
  state.farewells = state.farewells.filter((farewell) => farewell.channelId !== channelId);
}

/** The contact drops the marker at the share's planned end, told or not. */
function urgencyOf(
  state: ContactsState,
  { channelId, myShare }: Pairing,
  now: number,
): Pick<Farewell, 'markerUntil' | 'awakeUntil'> {
  const markerUntil = myShare
    ? (myShare.endsAt ?? now + KEEP_FAREWELL_MS)
    : (state.farewells.find((farewell) => farewell.channelId === channelId)?.markerUntil ?? now);
  return markerUntil > now
    ? { markerUntil, awakeUntil: Math.min(markerUntil, now + AWAKE_FOR_FAREWELL_MS) }
    : { markerUntil: null, awakeUntil: null };
}

export function draftFarewell(
  state: ContactsState,
  pairing: Pairing,
  type: 'shareStop' | 'unpair',
  now: number,
): void {
  const { channelId, side, peerPublicKey, myShare } = pairing;
  const urgency = urgencyOf(state, pairing, now);
  const entries = type === 'shareStop' && myShare ? myShare.entries : [];
  dropFarewell(state, pairing);
  state.farewells.unshift({
    channelId,
    side,
    // Without this user's confirmation, the other phone soon drops the pairing anyway.
    keepUntil: now + (isConfirmedHere(pairing) ? KEEP_FAREWELL_MS : CONFIRM_WITHIN_MS),
    draft: { type, peerPublicKey, counter: ++pairing.counter, sentAt: now, entries },
    sealed: null,
    ...urgency,
  });
}

export function formerNicknameOf({ nickname, peerPublicKey }: Pairing): FormerNickname {
  return { nickname, phoneTag: phoneTagOf(peerPublicKey) };
}

/** After Reset App the same person has a new key, so the nickname counts too. */
function forgetEndingsOf(state: ContactsState, pairing: Pairing): void {
  const { nickname, phoneTag } = formerNicknameOf(pairing);
  const isOther = (former: FormerNickname): boolean =>
    former.phoneTag !== phoneTag && former.nickname !== nickname;
  state.endedNicknames = state.endedNicknames.filter(isOther);
  state.unconfirmedNicknames = state.unconfirmedNicknames.filter(isOther);
}

export function findWithSamePhone(
  state: ContactsState,
  pairing: Pairing,
  step: Pairing['state'],
): Pairing | undefined {
  return state.pairings.find(
    (other) => other.state === step && other.peerPublicKey === pairing.peerPublicKey,
  );
}

/** Pairing with the same phone again replaces the earlier pairing. The user's choices for it hold. */
export function handOver(state: ContactsState, earlier: Pairing, later: Pairing): void {
  later.alertsEnabled = earlier.alertsEnabled;
  // Ids and serials belong to a pairing's counters, and no share that the later one starts has the id 0.
  const entries = unsentEntriesOf(earlier).map((entry) => ({ ...entry, serial: ++later.entries.made }));
  later.myShare = earlier.myShare && { ...earlier.myShare, id: 0, entries };
  removePairing(state, earlier);
}

export function activateIfConfirmed(state: ContactsState, pairing: Pairing, now: number): void {
  if (pairing.state !== 'pending' || !pairing.peerConfirmed) return;
  const earlier = findWithSamePhone(state, pairing, 'active');
  if (earlier) {
    // Should the other phone miss this pairing, it must not go on sharing into the earlier one.
    // The user has stopped nothing, so it is drafted as if without the share.
    draftFarewell(state, { ...earlier, myShare: null }, 'unpair', now);
    handOver(state, earlier, pairing);
  }
  pairing.state = 'active';
  forgetEndingsOf(state, pairing);
}

/** Begun by a wrong clock, a share would run that much too long or too short. */
export function correctShareTimes(share: Share, aheadMs: number, now: number): void {
  // The error may be newer than the share, and then ending early is the safe side.
  const earlierMs = share.isTimeGuessed === 'beforeJump' ? Math.max(0, aheadMs) : aheadMs;
  share.startedAt -= earlierMs;
  share.endsAt &&= share.endsAt - earlierMs;
  share.isTimeGuessed = false;
  if (share.startedAt <= now + CLOCK_SLACK_MS) return;
  // Its clock has been put right since, so nothing tells how long it has run.
  share.startedAt = now;
  share.endsAt &&= now;
}
