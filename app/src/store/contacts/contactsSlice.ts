import {
  activateIfConfirmed,
  addPairing,
  draftFarewell,
  dropFarewell,
  dropNotices,
  losePairing,
  markerDeadlinesOf,
  unpair,
  withEntry,
  type AreaEntry,
  type ContactsState,
  type NewPairing,
  type Pairing,
  type PeerFix,
  type RelayMessage,
  type Share,
  type ToldToContact,
} from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';

const initialState: ContactsState = { pairings: [], farewells: [], notices: [] };

/** A reducer for one pairing. It does nothing when that pairing has gone meanwhile. */
function onPairing<Payload = unknown>(
  change: (pairing: Pairing, payload: Payload, state: ContactsState) => void,
) {
  return (state: ContactsState, { payload }: PayloadAction<Payload & { pairingId: string }>): void => {
    const pairing = state.pairings.find(({ pairingId }) => pairingId === payload.pairingId);
    if (pairing) change(pairing, payload, state);
  };
}

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    callBegan: (state, { payload }: PayloadAction<NewPairing>) =>
      addPairing(state, { ...payload, state: 'calling', safetyCode: '' }),
    callAccepted: onPairing<{ safetyCode: string }>((pairing, { safetyCode }) => {
      pairing.state = 'comparing';
      pairing.safetyCode = safetyCode;
    }),
    comparisonBegan: (state, { payload }: PayloadAction<NewPairing & { safetyCode: string }>) =>
      addPairing(state, { ...payload, state: 'comparing' }),
    userConfirmed: onPairing<{ nickname: string; now: number }>((pairing, { nickname, now }, state) => {
      pairing.nickname = nickname;
      pairing.state = 'pending';
      activateIfConfirmed(state, pairing, now);
    }),
    peerConfirmed: onPairing<{ counter: number; now: number }>((pairing, { counter, now }, state) => {
      pairing.heard.confirm = counter;
      pairing.peerConfirmed = true;
      activateIfConfirmed(state, pairing, now);
    }),
    contactRenamed: onPairing<{ nickname: string }>((pairing, { nickname }) => {
      pairing.nickname = nickname;
    }),
    contactAlertsTurned: onPairing<{ on: boolean }>((pairing, { on }) => {
      pairing.alertsEnabled = on;
    }),
    counterAdvanced: onPairing((pairing) => {
      pairing.counter++;
    }),
    pairingEnded: onPairing<{ now: number }>((pairing, { now }, state) => unpair(state, pairing, now)),
    pairingUnconfirmed: onPairing<{ now: number }>((pairing, { now }, state) => {
      if (pairing.state !== 'pending') return;
      // No fix has gone out on a pending pairing's channel, so there is no marker to take away.
      draftFarewell(state, { ...pairing, myShare: null }, 'unpair', now);
      losePairing(state, pairing);
    }),
    /** Ended by the other phone, or by the loss of this one's key. */
    pairingLost: onPairing((pairing, _, state) => {
      dropFarewell(state, pairing);
      losePairing(state, pairing);
    }),
    noticesAcknowledged(state) {
      state.notices = [];
    },

    shareStarted: onPairing<Pick<Share, 'startedAt' | 'endsAt' | 'isTimeGuessed' | 'entries'>>(
      (pairing, { startedAt, endsAt, isTimeGuessed, entries }, state) => {
        pairing.earlierMarkerUntil = markerDeadlinesOf(state, pairing, startedAt).markerUntil;
        dropFarewell(state, pairing);
        dropNotices(state, pairing, ['shareEnded']);
        // Giving a running share a new end is no new entry into the area that the user is in.
        const kept = pairing.myShare ?? { lastSentAt: null, stay: {}, entries };
        pairing.myShare = { ...kept, id: ++pairing.counter, startedAt, endsAt, isTimeGuessed };
      },
    ),
    shareStopped: onPairing<{ now: number }>((pairing, { now }, state) => {
      pairing.stops++;
      if (pairing.myShare) draftFarewell(state, pairing, 'shareStop', now);
      pairing.myShare = null;
    }),
    areasCrossed: onPairing<{ stay: ToldToContact; entries: AreaEntry[] }>((pairing, { stay, entries }) => {
      if (!pairing.myShare) return;
      pairing.myShare.stay = stay;
      pairing.myShare.entries = entries.reduce(withEntry, pairing.myShare.entries);
      pairing.entries.made += entries.length;
    }),
    fixDelivered: onPairing<{ shareId: number; sentAt: number; entrySerial: number }>((pairing, fix) => {
      pairing.entries.sent = Math.max(pairing.entries.sent, fix.entrySerial);
      if (pairing.myShare?.id !== fix.shareId) return;
      pairing.myShare.lastSentAt = fix.sentAt;
      pairing.earlierMarkerUntil = null;
    }),

    /** A null fix means that the contact has stopped. */
    peerShareHeard: onPairing<{ counter: number; fix: PeerFix | null; entries: AreaEntry[] }>(
      (pairing, { counter, fix, entries }) => {
        pairing.heard.share = counter;
        pairing.theirFix = fix;
        if (entries.some(({ serial }) => serial > pairing.entries.heard)) pairing.theirEntries = entries;
      },
    ),
    peerShareRanOut: onPairing((pairing) => {
      pairing.theirFix = null;
    }),
    entriesTold: onPairing<{ serial: number }>((pairing, { serial }) => {
      pairing.entries.heard = serial;
      if (pairing.theirEntries.every((entry) => entry.serial <= serial)) pairing.theirEntries = [];
    }),

    farewellSealed(state, { payload: sealed }: PayloadAction<RelayMessage>) {
      const farewell = state.farewells.find(({ channelId }) => channelId === sealed.channelId);
      if (farewell) Object.assign(farewell, { draft: null, sealed });
    },
    farewellDelivered(state, { payload: { nonce } }: PayloadAction<RelayMessage>) {
      const farewell = state.farewells.find(({ sealed }) => sealed?.nonce === nonce);
      if (farewell) farewell.markerUntil = farewell.nickname = farewell.awakeUntil = null;
    },
    farewellsAged(state, { payload: now }: PayloadAction<number>) {
      state.farewells = state.farewells.filter(({ keepUntil }) => keepUntil > now);
      for (const farewell of state.farewells) {
        if ((farewell.markerUntil ?? Infinity) <= now) farewell.markerUntil = farewell.nickname = null;
        if ((farewell.awakeUntil ?? Infinity) <= now) farewell.awakeUntil = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appReset, ({ farewells }) => ({
      ...initialState,
      farewells: farewells
        .filter(({ sealed }) => sealed !== null)
        .map((kept) => ({ ...kept, nickname: null })),
    })),
});

export const contactActions = contactsSlice.actions;
