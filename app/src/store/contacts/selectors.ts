import {
  isConfirmedHere,
  isSameNickname,
  MINUTE_MS,
  SCANNER_SIDE,
  SHOWER_SIDE,
  WIRE_LIMITS,
  withSamePhone,
  type Channel,
  type Pairing,
  type PairingNoticeKind,
  type PeerFix,
} from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../state';
import type { PairingFlow } from './pairingFlowSlice';

const STALE_AFTER_MS = 15 * MINUTE_MS;

/** A paired phone as the screens see it. */
export interface Contact {
  readonly pairingId: string;
  readonly nickname: string;
  readonly safetyCode: string;
  readonly state: 'pending' | 'active';
  /** The two phones are pairing again, and the other has yet to confirm the new code. */
  readonly isRenewing: boolean;
  readonly alertsEnabled: boolean;
  readonly myShare: { readonly endsAt: number | null; readonly lastSentAt: number | null } | null;
  readonly theirFix: Readonly<PeerFix> | null;
}

export const selectPairings = (state: State): Pairing[] => state.contacts.pairings;

export const selectPairing = (state: State, pairingId: string): Pairing | undefined =>
  selectPairings(state).find((pairing) => pairing.pairingId === pairingId);

/** The pairing whose safety code is on the screen. */
export const selectComparison = (state: State): Pairing | undefined =>
  selectPairings(state).find((pairing) => pairing.state === 'comparing');

/** The nickname of the contact whose pairing this one would replace. */
export const selectEarlierNickname = (state: State, pairing: Pairing): string | undefined =>
  withSamePhone(selectPairings(state), pairing).earlier[0]?.nickname;

/** Whether a contact on another phone than this pairing's has that nickname. */
export function selectIsNicknameTaken(state: State, pairingId: string, nickname: string): boolean {
  const phone = selectPairing(state, pairingId)?.peerPublicKey;
  return selectPairings(state).some(
    (other) => other.peerPublicKey !== phone && isSameNickname(other.nickname, nickname),
  );
}

function toContacts(pairing: Pairing, pairings: Pairing[]): Contact[] {
  const { earlier, later } = withSamePhone(pairings, pairing);
  if (!isConfirmedHere(pairing) || earlier.length > 0) return [];
  const { pairingId, nickname, safetyCode, state, alertsEnabled, myShare, theirFix } = pairing;
  return [
    {
      pairingId,
      nickname,
      safetyCode,
      state,
      isRenewing: state === 'active' && later.length > 0,
      alertsEnabled,
      myShare: myShare && { endsAt: myShare.endsAt, lastSentAt: myShare.lastSentAt },
      theirFix,
    },
  ];
}

export const selectContacts = createSelector([selectPairings], (pairings) =>
  pairings.flatMap((pairing) => toContacts(pairing, pairings)),
);

export const isStale = (fix: { readonly at: number }, now: number): boolean => now - fix.at > STALE_AFTER_MS;

export const selectIsSharing = (state: State): boolean =>
  selectPairings(state).some(({ myShare }) => myShare !== null);

/** A Stop or End Pairing has yet to reach the server, and the app stays awake to get it there. */
export const selectIsStopping = (state: State): boolean =>
  state.contacts.farewells.some(({ awakeUntil }) => awakeUntil !== null);

export const selectNoticeNicknames = ({ contacts }: State, kind: PairingNoticeKind): string[] => [
  ...new Set(contacts.notices.filter((notice) => notice.kind === kind).map(({ nickname }) => nickname)),
];

export const selectPairingFlow = (state: State): PairingFlow => state.pairingFlow.flow;

/** What to join. Past the connection's limit, the oldest farewells wait for room. */
export const selectChannels = createSelector(
  [
    selectPairings,
    (state: State) => state.pairingFlow.scan,
    (state: State) => state.pairingFlow.offers,
    (state: State) => state.contacts.farewells,
  ],
  (pairings, scan, offers, farewells): Channel[] => {
    const sides = new Map<string, Channel['side']>();
    for (const { channelId, side } of pairings) sides.set(channelId, side);
    if (scan) sides.set(scan.meetingId, SCANNER_SIDE);
    for (const { meetingId } of offers) sides.set(meetingId, SHOWER_SIDE);
    for (const { channelId, side } of farewells) sides.set(channelId, side);
    return [...sides].slice(0, WIRE_LIMITS.channels).map(([channelId, side]) => ({ channelId, side }));
  },
);

export const selectContactsNeedLink = (state: State): boolean =>
  selectChannels(state).length > 0 || selectPairingFlow(state).step === 'waiting';

/** Sealed farewells need none, so no new key is made for them after Reset App. */
export const selectNeedsKey = ({ contacts, pairingFlow }: State): boolean =>
  contacts.pairings.length > 0 ||
  pairingFlow.offers.length > 0 ||
  pairingFlow.scan !== null ||
  contacts.farewells.some(({ draft }) => draft !== null);
