import {
  hasElapsed,
  NO_REPORTS,
  parseJson,
  recentReportMemory,
  reportMemoryOf,
  reportMemorySchema,
  SECOND_MS,
  type ReportMemory,
  type SteadyTime,
} from '@cwm/core';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { isSameRecord } from '../changes';
import type { Effect, Runtime } from '../runtime';
import { succeeds, within } from '../timing';
import { reportEvents } from './reportsSlice';

const STORAGE_KEY = 'reports';
// Alerts wait for the read this long. An alert for one's own report is a lesser harm than a late one.
const RECALL_WITHIN_MS = SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;

export const eraseOwnReports = (secureStorage: KeyValueStorage): Promise<void> =>
  secureStorage.removeItem(STORAGE_KEY);

/** Reads what secure storage remembers, drops what has served, and writes each change back. */
export function keepOwnReports(
  { getState, dispatch, knownNow, steadyNow, track, inOrder }: Runtime,
  secureStorage: KeyValueStorage,
): Effect {
  // What secure storage holds. Nothing is written before it has been read.
  let stored: ReportMemory | 'unread' | 'reading' | 'unknown' = 'unread';
  let failedAt: SteadyTime | null = null;

  const recall = async (): Promise<void> => {
    stored = 'reading';
    try {
      const text = await secureStorage.getItem(STORAGE_KEY);
      const memory = parseJson(text ?? '', reportMemorySchema);
      stored = text === null ? NO_REPORTS : 'unknown';
      if (memory.ok) {
        stored = memory.value;
        dispatch(reportEvents.reportsRecalled(memory.value));
      }
    } catch {
      stored = 'unread';
      failedAt = steadyNow();
    }
  };
  const write = async (memory: ReportMemory): Promise<void> => {
    stored = memory;
    const isEmpty = memory.own.length + memory.times.length === 0 && memory.blockedUntil === null;
    const store = (): Promise<void> =>
      isEmpty ? eraseOwnReports(secureStorage) : secureStorage.setItem(STORAGE_KEY, JSON.stringify(memory));
    if (await succeeds(inOrder(STORAGE_KEY, store))) return;
    stored = 'unknown';
    failedAt = steadyNow();
  };

  return () => {
    const { reports } = getState();
    const now = knownNow();
    const memory = now === null ? reportMemoryOf(reports) : recentReportMemory(reports, now);
    if (!isSameRecord(memory, reports)) dispatch(reportEvents.reportsAged(memory));
    if (stored === 'reading' || !hasElapsed(RETRY_MS, failedAt, steadyNow())) return;
    if (stored === 'unread')
      void track(
        succeeds(within(RECALL_WITHIN_MS, recall())).then(() => dispatch(reportEvents.recallWaitEnded())),
      );
    else if (stored === 'unknown' || !isSameRecord(memory, stored)) void track(write(memory));
  };
}
