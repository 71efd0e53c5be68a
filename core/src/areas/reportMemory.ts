import { z } from 'zod';
import { hasElapsed, HOUR_MS } from '../time';
import { ownReportSchema } from './ownReports';
import { recentReportTimes, REPORT_GAP_MS } from './rateLimit';

/** The last hour's reports. It says who reported what and where, so it goes only to secure storage. */
export const reportMemorySchema = z.object({
  /** Of the reports that arrived, oldest first. */
  times: z.array(z.number()),
  /** Set when the server refused for this device's limit. */
  blockedUntil: z.number().nullable(),
  /** A report left at this time, and no answer has come. */
  unansweredAt: z.number().nullable(),
  own: z.array(ownReportSchema).default([]),
  /** The AlertLog's rows that these reports kept from sounding. */
  mutedIds: z.array(z.string()).readonly().default([]),
  deviceHash: z.string().nullable().default(null),
});
export type ReportMemory = z.infer<typeof reportMemorySchema>;

export const NO_REPORTS: ReportMemory = {
  times: [],
  blockedUntil: null,
  unansweredAt: null,
  own: [],
  mutedIds: [],
  deviceHash: null,
};

export const reportMemoryOf = ({
  times,
  blockedUntil,
  unansweredAt,
  own,
  mutedIds,
  deviceHash,
}: ReportMemory): ReportMemory => ({
  times,
  blockedUntil,
  unansweredAt,
  own,
  mutedIds,
  deviceHash,
});

/** What still serves. The hash goes with the last report, so that it links no more than an hour's. */
export function recentReportMemory(memory: ReportMemory, now: number): ReportMemory {
  const keep = <T>(all: T[], recent: T[]): T[] => (recent.length === all.length ? all : recent);
  const { blockedUntil, unansweredAt } = memory;
  const own = keep(
    memory.own,
    memory.own.filter(({ sentAt }) => !hasElapsed(HOUR_MS, sentAt, now)),
  );
  return {
    times: keep(memory.times, recentReportTimes(memory.times, now)),
    blockedUntil: blockedUntil !== null && now < blockedUntil ? blockedUntil : null,
    unansweredAt: hasElapsed(REPORT_GAP_MS, unansweredAt, now) ? null : unansweredAt,
    own,
    mutedIds: own.length > 0 ? memory.mutedIds : NO_REPORTS.mutedIds,
    deviceHash: own.length > 0 ? memory.deviceHash : null,
  };
}
