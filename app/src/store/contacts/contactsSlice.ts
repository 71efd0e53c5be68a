import { DAY_MS, type AreaEntry, type RelayMessage } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';
import { CONFIRM_WITHIN_MS, type Farewell, type NewPairing, type Pairing, type PeerFix } from './records';

const KEEP_FAREWELL_MS = 7 * DAY_MS;

interface ContactsState {
  pairings: Pairing[];
  /** Newest first. */
  farewells: Farewell[];
  endedNicknames: string[];
}

const initialState: ContactsState = { pairings: [], farewells: [], endedNicknames: [] };

/** A reducer for one pairing. It does nothing when that pairing has gone meanwhile. */
function onPairing<Payload = unknown>(
  change: (pairing: Pairing, payload: Payload, state: ContactsState) => void,
) {
  return (state: ContactsState, { payload }: PayloadAction<Payload & { pairingId: string }>): void => {
    const pairing = state.pairings.find(({ pairingId }) => pairingId === payload.pairingId);
    if (pairing) change(pairing, payload, state);
  };
}

function dropFarewell(state: ContactsState, { channelId }: Pairing): void {
  state.farewells = state.farewells.filter((farewell) => farewell.channelId !== channelId);
}

function draftFarewell(
  state: ContactsState,
  pairing: Pairing,
  type: 'shareStop' | 'unpair',
  now: number,
): void {
  const { channelId, side, peerPublicKey } = pairing;
  dropFarewell(state, pairing);
  state.farewells.unshift({
    channelId,
    side,
    // Without this user's confirmation, the other phone soon drops the pairing anyway.
    keepUntil: now + (pairing.state === 'comparing' ? CONFIRM_WITHIN_MS : KEEP_FAREWELL_MS),
    draft: { type, peerPublicKey, counter: ++pairing.counter, sentAt: now },
    sealed: null,
  });
}

function remove(state: ContactsState, { pairingId }: Pairing): void {
  state.pairings = state.pairings.filter((pairing) => pairing.pairingId !== pairingId);
}

function activateIfConfirmed(state: ContactsState, pairing: Pairing): void {
  if (pairing.state !== 'pending' || !pairing.peerConfirmed) return;
  // Pairing with the same phone again replaces the earlier pairing, on both phones alike.
  state.pairings = state.pairings.filter(
    (other) => other.state !== 'active' || other.peerPublicKey !== pairing.peerPublicKey,
  );
  pairing.state = 'active';
}

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    comparisonBegan(state, { payload }: PayloadAction<NewPairing>) {
      state.pairings.push({
        ...payload,
        state: 'comparing',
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
    },
    userConfirmed: onPairing<{ nickname: string }>((pairing, { nickname }, state) => {
      pairing.nickname = nickname;
      pairing.state = 'pending';
      activateIfConfirmed(state, pairing);
    }),
    peerConfirmed: onPairing<{ counter: number }>((pairing, { counter }, state) => {
      pairing.heard.confirm = counter;
      pairing.peerConfirmed = true;
      activateIfConfirmed(state, pairing);
    }),
    contactChanged: onPairing<Partial<Pick<Pairing, 'nickname' | 'alertsEnabled'>>>((pairing, changes) => {
      Object.assign(pairing, changes);
    }),
    counterAdvanced: onPairing((pairing) => void pairing.counter++),
    pairingEnded: onPairing<{ now: number }>((pairing, { now }, state) => {
      draftFarewell(state, pairing, 'unpair', now);
      remove(state, pairing);
    }),
    /** Ended by something other than this user, who has to be told. */
    pairingLost: onPairing((pairing, _, state) => {
      if (pairing.state !== 'comparing') state.endedNicknames.push(pairing.nickname);
      dropFarewell(state, pairing);
      remove(state, pairing);
    }),
    endedAcknowledged(state) {
      state.endedNicknames = [];
    },

    shareStarted: onPairing<{ now: number; endsAt: number | null }>((pairing, { now, endsAt }, state) => {
      dropFarewell(state, pairing);
      // Giving a running share a new end is no new entry into the area that the user is in.
      const kept = pairing.myShare ?? { lastSentAt: null, insideTags: [], lastEntry: null };
      pairing.myShare = { ...kept, id: ++pairing.counter, startedAt: now, endsAt };
    }),
    shareStopped: onPairing<{ now: number }>((pairing, { now }, state) => {
      pairing.stops++;
      if (pairing.myShare) draftFarewell(state, pairing, 'shareStop', now);
      pairing.myShare = null;
    }),
    stayChanged: onPairing<{ tags: string[]; entry: AreaEntry | null }>(
      ({ myShare, entries }, { tags, entry }) => {
        if (!myShare) return;
        myShare.insideTags = tags;
        if (!entry) return;
        myShare.lastEntry = entry;
        entries.made = entry.serial;
      },
    ),
    fixDelivered: onPairing<{ shareId: number; sentAt: number; entrySerial: number }>((pairing, fix) => {
      pairing.entries.sent = Math.max(pairing.entries.sent, fix.entrySerial);
      if (pairing.myShare?.id === fix.shareId) pairing.myShare.lastSentAt = fix.sentAt;
    }),

    /** A null fix means that the contact has stopped. */
    peerShareChanged: onPairing<{ counter: number; fix: PeerFix | null }>((pairing, { counter, fix }) => {
      pairing.heard.share = counter;
      pairing.theirFix = fix;
    }),
    peerShareRanOut: onPairing((pairing) => void (pairing.theirFix = null)),
    entryHeard: onPairing<{ serial: number }>((pairing, { serial }) => void (pairing.entries.heard = serial)),

    farewellSealed(state, { payload: sealed }: PayloadAction<RelayMessage>) {
      const farewell = state.farewells.find(({ channelId }) => channelId === sealed.channelId);
      if (farewell) Object.assign(farewell, { draft: null, sealed });
    },
    farewellsExpired(state, { payload: now }: PayloadAction<number>) {
      state.farewells = state.farewells.filter(({ keepUntil }) => keepUntil > now);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appReset, ({ farewells }) => ({
      ...initialState,
      farewells: farewells.filter(({ sealed }) => sealed !== null),
    })),
});

export const contactActions = contactsSlice.actions;
