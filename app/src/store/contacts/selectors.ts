import {
  isConfirmedHere,
  MINUTE_MS,
  SCANNER_SIDE,
  SHOWER_SIDE,
  WIRE_LIMITS,
  type Channel,
  type FormerNickname,
  type Pairing,
  type PeerFix,
} from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../state';
import type { PairingFlow } from './pairingFlowSlice';

const STALE_AFTER_MS = 15 * MINUTE_MS;

/** A pairing as the screens see it. */
export interface Contact {
  readonly pairingId: string;
  readonly nickname: string;
  readonly safetyCode: string;
  readonly state: 'pending' | 'active';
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

function toContacts(pairing: Pairing): Contact[] {
  if (!isConfirmedHere(pairing)) return [];
  const { pairingId, nickname, safetyCode, state, alertsEnabled, myShare, theirFix } = pairing;
  return [
    {
      pairingId,
      nickname,
      safetyCode,
      state,
      alertsEnabled,
      myShare: myShare && { endsAt: myShare.endsAt, lastSentAt: myShare.lastSentAt },
      theirFix,
    },
  ];
}

export const selectContacts = createSelector([selectPairings], (pairings) => pairings.flatMap(toContacts));

export const isStale = (fix: { readonly at: number }, now: number): boolean => now - fix.at > STALE_AFTER_MS;

export const selectIsSharing = (state: State): boolean =>
  selectPairings(state).some(({ myShare }) => myShare !== null);

/** A Stop or End Pairing has yet to reach the server, and the app stays awake to get it there. */
export const selectIsStopping = (state: State): boolean =>
  state.contacts.farewells.some(({ awakeUntil }) => awakeUntil !== null);

const nicknamesOf = (former: FormerNickname[]): string[] => [
  ...new Set(former.map(({ nickname }) => nickname)),
];

export const selectEndedNicknames = createSelector(
  [(state: State) => state.contacts.endedNicknames],
  nicknamesOf,
);

export const selectUnconfirmedNicknames = createSelector(
  [(state: State) => state.contacts.unconfirmedNicknames],
  nicknamesOf,
);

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
