import { parseJson, SECOND_MS } from '@cwm/core';
import type { Services } from '../../services/types';
import { isSameRecord } from '../changes';
import type { Effect, Runtime } from '../runtime';
import { hasElapsed, succeeds, within } from '../timing';
import {
  memoryOf,
  NO_REPORTS,
  recentMemory,
  reportEvents,
  reportMemorySchema,
  type ReportMemory,
} from './reportsSlice';

const STORAGE_KEY = 'reports';
// Alerts wait for this, and an alert for one's own report is the lesser harm.
const RECALL_WITHIN_MS = SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

export const eraseOwnReports = ({ secureStorage }: Services): Promise<void> =>
  secureStorage.removeItem(STORAGE_KEY);

/** Reads what secure storage remembers, drops what has served, and writes each change back. */
export function keepOwnReports({ getState, dispatch, knownNow, services, track, inOrder }: Runtime): Effect {
  const { secureStorage, system } = services;
  let written: ReportMemory | null = NO_REPORTS;
  let failedAt: number | null = null;

  const recall = async (): Promise<void> => {
    const text = await within(RECALL_WITHIN_MS, secureStorage.getItem(STORAGE_KEY)).catch(() => null);
    const stored = parseJson(text ?? '', reportMemorySchema);
    if (text !== null) written = stored.ok ? stored.value : null;
    dispatch(reportEvents.reportsRecalled(stored.ok ? stored.value : null));
  };
  const write = async (memory: ReportMemory): Promise<void> => {
    written = memory;
    const isEmpty = memory.own.length + memory.times.length === 0 && memory.blockedUntil === null;
    const store = (): Promise<void> =>
      isEmpty ? eraseOwnReports(services) : secureStorage.setItem(STORAGE_KEY, JSON.stringify(memory));
    if (await succeeds(inOrder(STORAGE_KEY, store))) return;
    written = null;
    failedAt = system.now();
  };
  void track(recall());

  return () => {
    const { reports } = getState();
    if (!reports.isRecalled) return;
    const now = knownNow();
    const memory = now === null ? memoryOf(reports) : recentMemory(reports, now);
    if (!isSameRecord(memory, reports)) dispatch(reportEvents.reportsAged(memory));
    if (!(written && isSameRecord(memory, written)) && hasElapsed(RETRY_MS, failedAt, system.now()))
      void track(write(memory));
  };
}
