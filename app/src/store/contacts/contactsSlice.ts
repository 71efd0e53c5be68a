import {
  activateIfConfirmed,
  addPairing,
  correctShareTimes,
  draftFarewell,
  dropFarewell,
  findWithSamePhone,
  formerNicknameOf,
  handOver,
  removePairing,
  withEntry,
  type AreaEntry,
  type ContactsState,
  type NewPairing,
  type Pairing,
  type PeerFix,
  type RelayMessage,
  type Share,
  type Stay,
} from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clockUnwatched, timeConfirmed } from '../clock/clockSlice';
import { appReset } from '../events';

const initialState: ContactsState = {
  pairings: [],
  farewells: [],
  endedNicknames: [],
  unconfirmedNicknames: [],
};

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
    contactRenamed: onPairing<{ nickname: string }>(
      (pairing, { nickname }) => void (pairing.nickname = nickname),
    ),
    contactAlertsTurned: onPairing<{ on: boolean }>((pairing, { on }) => void (pairing.alertsEnabled = on)),
    counterAdvanced: onPairing((pairing) => void pairing.counter++),
    pairingEnded: onPairing<{ now: number }>((pairing, { now }, state) => {
      draftFarewell(state, pairing, 'unpair', now);
      removePairing(state, pairing);
    }),
    pairingUnconfirmed: onPairing<{ now: number }>((pairing, { now }, state) => {
      if (pairing.state !== 'pending') return;
      state.unconfirmedNicknames.push(formerNicknameOf(pairing));
      draftFarewell(state, pairing, 'unpair', now);
      removePairing(state, pairing);
    }),
    /** Ended by something other than this user, who has to be told. */
    pairingLost: onPairing((pairing, _, state) => {
      dropFarewell(state, pairing);
      const later = pairing.state === 'active' && findWithSamePhone(state, pairing, 'pending');
      if (later) return handOver(state, pairing, later);
      if (pairing.state === 'active') state.endedNicknames.push(formerNicknameOf(pairing));
      if (pairing.state === 'pending') state.unconfirmedNicknames.push(formerNicknameOf(pairing));
      removePairing(state, pairing);
    }),
    endedAcknowledged(state) {
      state.endedNicknames = [];
    },
    unconfirmedAcknowledged(state) {
      state.unconfirmedNicknames = [];
    },

    shareStarted: onPairing<Pick<Share, 'startedAt' | 'endsAt' | 'isTimeGuessed' | 'entries'>>(
      (pairing, { startedAt, endsAt, isTimeGuessed, entries }, state) => {
        dropFarewell(state, pairing);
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
    areasCrossed: onPairing<{ stay: Stay; entry: AreaEntry | null }>(
      ({ myShare, entries }, { stay, entry }) => {
        if (!myShare) return;
        myShare.stay = stay;
        if (!entry) return;
        myShare.entries = withEntry(myShare.entries, entry);
        entries.made = entry.serial;
      },
    ),
    fixDelivered: onPairing<{ shareId: number; sentAt: number; entrySerial: number }>((pairing, fix) => {
      pairing.entries.sent = Math.max(pairing.entries.sent, fix.entrySerial);
      if (pairing.myShare?.id === fix.shareId) pairing.myShare.lastSentAt = fix.sentAt;
    }),

    /** A null fix means that the contact has stopped. */
    peerShareHeard: onPairing<{ counter: number; fix: PeerFix | null }>((pairing, { counter, fix }) => {
      pairing.heard.share = counter;
      pairing.theirFix = fix;
    }),
    peerShareRanOut: onPairing((pairing) => void (pairing.theirFix = null)),
    entryHeard: onPairing<{ serial: number }>((pairing, { serial }) => void (pairing.entries.heard = serial)),

    farewellSealed(state, { payload: sealed }: PayloadAction<RelayMessage>) {
      const farewell = state.farewells.find(({ channelId }) => channelId === sealed.channelId);
      if (farewell) Object.assign(farewell, { draft: null, sealed });
    },
    farewellDelivered(state, { payload: { nonce } }: PayloadAction<RelayMessage>) {
      const farewell = state.farewells.find(({ sealed }) => sealed?.nonce === nonce);
      if (farewell) farewell.markerUntil = farewell.awakeUntil = null;
    },
    farewellsAged(state, { payload: now }: PayloadAction<number>) {
      state.farewells = state.farewells.filter(({ keepUntil }) => keepUntil > now);
      for (const farewell of state.farewells) {
        if ((farewell.markerUntil ?? Infinity) <= now) farewell.markerUntil = null;
        if ((farewell.awakeUntil ?? Infinity) <= now) farewell.awakeUntil = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clockUnwatched, ({ pairings }) => {
        for (const { myShare } of pairings) if (myShare?.isTimeGuessed) myShare.isTimeGuessed = 'beforeJump';
      })
      .addCase(timeConfirmed, ({ pairings }, { payload: { aheadMs, now } }) => {
        for (const { myShare } of pairings)
          if (myShare?.isTimeGuessed) correctShareTimes(myShare, aheadMs, now);
      })
      .addCase(appReset, ({ farewells }) => ({
        ...initialState,
        farewells: farewells.filter(({ sealed }) => sealed !== null),
      })),
});

export const contactActions = contactsSlice.actions;
