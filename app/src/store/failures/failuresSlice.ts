import { HOUR_MS } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { isFailureName, type FailureName } from './failureNames';

export const MAX_FAILURES = 20;

export interface Failure {
  readonly name: FailureName;
  /** The start of the hour in which it last failed. */
  readonly lastHour: number;
  /** In how many different hours it has failed. */
  readonly hours: number;
}

/** A row whose name this version does not know is dropped, and a damaged record is begun anew. */
export const storedFailuresSchema = z
  .array(z.object({ name: z.string(), lastHour: z.number(), hours: z.int() }))
  .transform((rows) => rows.filter((row): row is Failure => isFailureName(row.name)))
  .catch([]);

const initialState: readonly Failure[] = [];

/** What has failed on this phone, newest first, with one row for each name. */
export const failuresSlice = createSlice({
  name: 'failures',
  initialState,
  reducers: {
    failureRecorded(rows, { payload: { name, now } }: PayloadAction<{ name: FailureName; now: number }>) {
      const lastHour = Math.floor(now / HOUR_MS) * HOUR_MS;
      const known = rows.find((row) => row.name === name);
      // Each change of state runs the effects, so counting every failure would make a failing one loop.
      if (known?.lastHour === lastHour) return rows;
      const others = rows.filter((row) => row !== known);
      return [{ name, lastHour, hours: (known?.hours ?? 0) + 1 }, ...others].slice(0, MAX_FAILURES);
    },
  },
  selectors: { selectFailures: (rows): readonly Failure[] => rows },
});

export const { failureRecorded } = failuresSlice.actions;
export const { selectFailures } = failuresSlice.selectors;
