import { DAY_MS, type AreaEntry, type RelayMessage } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { timeConfirmed } from '../clock/clockSlice';
import { appReset } from '../events';
import {
  CONFIRM_WITHIN_MS,
  unsentEntryOf,
  type ContactsState,
  type NewPairing,
  type Pairing,
  type PeerFix,
  type Share,
} from './records';

const KEEP_FAREWELL_MS = 7 * DAY_MS;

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

function findWithSamePhone(
  state: ContactsState,
  pairing: Pairing,
  step: Pairing['state'],
): Pairing | undefined {
  return state.pairings.find(
    (other) => other.state === step && other.peerPublicKey === pairing.peerPublicKey,
  );
}

/** Pairing with the same phone again replaces the earlier pairing. The user's choices for it hold. */
function handOver(state: ContactsState, earlier: Pairing, later: Pairing): void {
  later.alertsEnabled = earlier.alertsEnabled;
  // Ids and serials belong to a pairing's counters, and no share that the later one starts has the id 0.
  const unsent = unsentEntryOf(earlier);
  const lastEntry = unsent && { ...unsent, serial: ++later.entries.made };
  later.myShare = earlier.myShare && { ...earlier.myShare, id: 0, lastEntry };
  remove(state, earlier);
}

function activateIfConfirmed(state: ContactsState, pairing: Pairing, now: number): void {
  if (pairing.state !== 'pending' || !pairing.peerConfirmed) return;
  const earlier = findWithSamePhone(state, pairing, 'active');
  if (earlier) {
    // Should the other phone miss this pairing, it must not go on sharing into the earlier one.
    draftFarewell(state, earlier, 'unpair', now);
    handOver(state, earlier, pairing);
  }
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
      remove(state, pairing);
    }),
    pairingUnconfirmed: onPairing<{ now: number }>((pairing, { now }, state) => {
      if (pairing.state !== 'pending') return;
      state.unconfirmedNicknames.push(pairing.nickname);
      draftFarewell(state, pairing, 'unpair', now);
      remove(state, pairing);
    }),
    /** Ended by something other than this user, who has to be told. */
    pairingLost: onPairing((pairing, _, state) => {
      dropFarewell(state, pairing);
      const later = pairing.state === 'active' && findWithSamePhone(state, pairing, 'pending');
      if (later) return handOver(state, pairing, later);
      if (pairing.state === 'active') state.endedNicknames.push(pairing.nickname);
      if (pairing.state === 'pending') state.unconfirmedNicknames.push(pairing.nickname);
      remove(state, pairing);
    }),
    endedAcknowledged(state) {
      state.endedNicknames = [];
    },
    unconfirmedAcknowledged(state) {
      state.unconfirmedNicknames = [];
    },

    shareStarted: onPairing<Pick<Share, 'startedAt' | 'endsAt' | 'isTimeGuessed'>>(
      (pairing, { startedAt, endsAt, isTimeGuessed }, state) => {
        dropFarewell(state, pairing);
        // Giving a running share a new end is no new entry into the area that the user is in.
        const kept = pairing.myShare ?? { lastSentAt: null, insideTags: [], lastEntry: null };
        pairing.myShare = { ...kept, id: ++pairing.counter, startedAt, endsAt, isTimeGuessed };
      },
    ),
    shareStopped: onPairing<{ now: number }>((pairing, { now }, state) => {
      pairing.stops++;
      if (pairing.myShare) draftFarewell(state, pairing, 'shareStop', now);
      pairing.myShare = null;
    }),
    areasCrossed: onPairing<{ tags: string[]; entry: AreaEntry | null }>(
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
    farewellsExpired(state, { payload: now }: PayloadAction<number>) {
      state.farewells = state.farewells.filter(({ keepUntil }) => keepUntil > now);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(timeConfirmed, ({ pairings }, { payload: { aheadMs } }) => {
        // Begun by a wrong clock, a share would run that much too long or too short.
        for (const { myShare } of pairings) {
          if (!myShare?.isTimeGuessed) continue;
          myShare.startedAt -= aheadMs;
          myShare.endsAt &&= myShare.endsAt - aheadMs;
          myShare.isTimeGuessed = false;
        }
      })
      .addCase(appReset, ({ farewells }) => ({
        ...initialState,
        farewells: farewells.filter(({ sealed }) => sealed !== null),
      })),
});

export const contactActions = contactsSlice.actions;
