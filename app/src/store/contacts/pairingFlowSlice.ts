import { formatOffer, type Offer, type OfferFault } from '@cwm/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { appReset } from '../events';
import { contactActions } from './contactsSlice';

export type PairingFailure =
  | OfferFault
  | 'offline'
  | 'busy'
  | 'expired'
  | 'own'
  | 'noAnswer'
  | 'cancelled'
  | 'timedOut'
  | 'tooMany'
  | 'keyUnavailable';

export type PairingFlow =
  | { step: 'idle' }
  | { step: 'showing'; qrText: string; expiresAt: number }
  | { step: 'waiting' }
  | { step: 'comparing'; safetyCode: string }
  | { step: 'failed'; reason: PairingFailure };

export interface OwnOffer extends Offer {
  meetingId: string;
  /** Secret until a scanner has been accepted. */
  salt: string;
  /** Of the scan that was accepted. */
  receipt: string | null;
}

export interface Scan {
  offer: Offer;
  meetingId: string;
  nonce: string;
  /** The pairing that waits for the answer. */
  pairingId: string;
  channelId: string;
  /** When the wait for an answer ends. */
  until: number;
}

/** Never stored. */
interface PairingFlowState {
  flow: PairingFlow;
  /** Changes with each step, so that slow work can tell that the user has moved on. */
  turn: number;
  /** The offer on the screen, and used ones, which go on refusing later scanners. */
  offers: OwnOffer[];
  scan: Scan | null;
}

const initialState: PairingFlowState = { flow: { step: 'idle' }, turn: 0, offers: [], scan: null };

function moveTo(state: PairingFlowState, flow: PairingFlow): void {
  state.flow = flow;
  state.turn++;
  state.offers = state.offers.filter(({ receipt }) => receipt !== null);
  state.scan = null;
}

export const pairingFlowSlice = createSlice({
  name: 'pairingFlow',
  initialState,
  reducers: {
    left: (state) => moveTo(state, { step: 'idle' }),
    failed: (state, { payload: reason }: PayloadAction<PairingFailure>) =>
      moveTo(state, { step: 'failed', reason }),
    offerShown(state, { payload: offer }: PayloadAction<Omit<OwnOffer, 'receipt'>>) {
      moveTo(state, { step: 'showing', qrText: formatOffer(offer), expiresAt: offer.expiresAt });
      state.offers.push({ ...offer, receipt: null });
    },
    offerTaken(state, { payload }: PayloadAction<Pick<OwnOffer, 'meetingId' | 'receipt'>>) {
      const offer = state.offers.find(({ meetingId }) => meetingId === payload.meetingId);
      if (offer) offer.receipt = payload.receipt;
    },
    offersForgotten(state, { payload: expiredBy }: PayloadAction<number>) {
      state.offers = state.offers.filter(({ expiresAt }) => expiresAt > expiredBy);
    },
    scanBegan: (state) => moveTo(state, { step: 'waiting' }),
    scanChecked(state, { payload }: PayloadAction<Scan>) {
      state.scan = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appReset, ({ turn }) => ({ ...initialState, turn: turn + 1 }))
      .addMatcher(
        isAnyOf(contactActions.comparisonBegan, contactActions.callAccepted),
        (state, { payload: { safetyCode } }) => moveTo(state, { step: 'comparing', safetyCode }),
      ),
});

export const flowActions = pairingFlowSlice.actions;
