import { NO_REPORTS, withUpdates, type Category, type OwnReport, type ReportMemory } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { areasReceived } from '../areas/areasSlice';
import { appReset } from '../events';

export type ReportFailure =
  'unavailable' | 'noFix' | 'impreciseFix' | 'notSent' | 'unanswered' | 'networkLimited' | 'error';

interface ReportsState extends ReportMemory {
  /** Secure storage has been read, or has had its time. */
  isRecalled: boolean;
  sending: Category | null;
  /** Why the last tap warned nobody. */
  failure: ReportFailure | null;
}

const initialState: ReportsState = { ...NO_REPORTS, isRecalled: false, sending: null, failure: null };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    /** The read may have taken so long that the user has reported again. */
    reportsRecalled(state, { payload }: PayloadAction<ReportMemory>) {
      if (state.own.length === 0) return { ...state, ...payload };
      const times = [...new Set([...payload.times, ...state.times])];
      return { ...state, times, own: [...payload.own, ...state.own] };
    },
    recallWaitEnded(state) {
      state.isRecalled = true;
    },
    reportsAged: (state, { payload }: PayloadAction<ReportMemory>) => ({ ...state, ...payload }),
    soundsMuted: (state, { payload: mutedIds }: PayloadAction<readonly string[]>) => ({ ...state, mutedIds }),
    reportTapped: (state, { payload: sending }: PayloadAction<Category>) => ({
      ...state,
      sending,
      failure: null,
    }),
    reportSent(state, { payload }: PayloadAction<{ own: OwnReport; deviceHash: string }>) {
      state.own.push(payload.own);
      state.deviceHash = payload.deviceHash;
      state.unansweredAt ??= payload.own.sentAt;
    },
    /** Without an id, it was an earlier try that had arrived. */
    reportAccepted(state, { payload: { at, areaId } }: PayloadAction<{ at: number; areaId?: string }>) {
      const last = state.own.at(-1);
      // Reset App came before the answer.
      if (!last) return;
      if (areaId) last.areaId = areaId;
      state.times.push(at);
      state.unansweredAt = null;
    },
    /** The last report is known not to have counted. */
    reportRefused(state, { payload: blockedUntil }: PayloadAction<number | null>) {
      if (state.own.pop()?.sentAt === state.unansweredAt) state.unansweredAt = null;
      state.blockedUntil = blockedUntil;
    },
    reportEnded: (state, { payload: failure }: PayloadAction<ReportFailure | null>) => ({
      ...state,
      sending: null,
      failure,
    }),
    failureSeen(state) {
      state.failure = null;
    },
  },
  extraReducers: (builder) =>
    builder
      // In the same step as the area, which can arrive before the answer, or the reporter's phone would sound.
      .addCase(areasReceived, (state, { payload: areas }) => {
        for (const own of state.own) Object.assign(own, withUpdates(own, areas));
      })
      .addCase(appReset, () => ({ ...initialState, isRecalled: true })),
});

export const reportEvents = reportsSlice.actions;
