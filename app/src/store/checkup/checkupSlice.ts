import { arrivalsFrom, arrivalsSchema, arrivalsToStore, isNextArrivalUrgent, withArrival } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { alertEvents } from '../alerts/alertsSlice';

const arrivalsByKindSchema = z.object({ fix: arrivalsSchema, refresh: arrivalsSchema });
type ArrivalsByKind = z.infer<typeof arrivalsByKindSchema>;
export type ArrivalKind = keyof ArrivalsByKind;

/** A record that is missing or damaged is begun anew. */
export const storedArrivalsSchema = arrivalsByKindSchema.nullable().catch(null);

interface CheckupState {
  /** Null while alerts are off. */
  arrivals: ArrivalsByKind | null;
  /** Lags behind `arrivals`, because each change of it is a write to storage. */
  storedArrivals: ArrivalsByKind | null;
  /** Null unless Android has answered. */
  isBatteryOptimised: boolean | null;
  /** When the system will sound the test alert that it holds. */
  testAlertDueAt: number | null;
}

const initialState: CheckupState = {
  arrivals: null,
  storedArrivals: null,
  isBatteryOptimised: null,
  testAlertDueAt: null,
};

export function restoreCheckup(storedArrivals: ArrivalsByKind | null): CheckupState {
  return { ...initialState, arrivals: storedArrivals, storedArrivals };
}

interface WriteTimes {
  readonly now: number;
  /** How long it may be until alerts next note that they are running. */
  readonly nextInMs: number;
}

function storeArrivals(state: CheckupState, { now, nextInMs }: WriteTimes): void {
  state.storedArrivals = state.arrivals && {
    fix: arrivalsToStore(state.arrivals.fix, now, nextInMs),
    refresh: arrivalsToStore(state.arrivals.refresh, now, nextInMs),
  };
}

export const checkupSlice = createSlice({
  name: 'checkup',
  initialState,
  reducers: {
    countingBegan(state, { payload }: PayloadAction<WriteTimes>) {
      state.arrivals = { fix: arrivalsFrom(payload.now), refresh: arrivalsFrom(payload.now) };
      storeArrivals(state, payload);
    },
    countingEnded: (state) => ({ ...state, arrivals: null, storedArrivals: null }),
    arrived(state, { payload }: PayloadAction<WriteTimes & { kind: ArrivalKind; isInPocket: boolean }>) {
      const { kind, now, isInPocket } = payload;
      if (!state.arrivals) return;
      const isUrgent = isNextArrivalUrgent(state.arrivals[kind], now);
      state.arrivals[kind] = withArrival(state.arrivals[kind], now, isInPocket);
      if (isUrgent) storeArrivals(state, payload);
    },
    batteryRead(state, { payload }: PayloadAction<boolean | null>) {
      state.isBatteryOptimised = payload;
    },
    testAlertScheduled(state, { payload: dueAt }: PayloadAction<number>) {
      state.testAlertDueAt = dueAt;
    },
    testAlertEnded(state) {
      state.testAlertDueAt = null;
    },
  },
  // `alertsRan` causes a write to storage anyway, so storing the arrivals with it costs no extra write.
  extraReducers: (builder) =>
    builder.addCase(alertEvents.alertsRan, (state, { payload }) => storeArrivals(state, payload)),
});

export const checkupEvents = checkupSlice.actions;
