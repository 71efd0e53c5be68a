import type { WatchdogId } from './types';

/** The id of the notification that a watchdog shows when it falls due. */
export const watchdogNoticeId = (id: WatchdogId): string => `watchdog-${id}`;
