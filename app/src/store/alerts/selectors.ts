import type { PhoneTime } from '@cwm/core';
import type { NotificationChannel } from '../../services/types';
import { selectIsAskingTime, toPhoneTime } from '../clock/clock';
import type { State } from '../state';

/** Whether a notification on each of these channels would be seen. True until the phone has been asked. */
export function selectCanNotify(
  { device: { access } }: State,
  channels: readonly NotificationChannel[],
): boolean {
  return (
    !access ||
    (access.notifications === 'granted' &&
      !channels.some((channel) => access.mutedChannels.includes(channel)))
  );
}

/** It waits for the time to be known, which may yet show that there was no pause. */
export function selectPausedAt(state: State): PhoneTime | null {
  const { pausedAt } = state.alerts;
  return pausedAt === null || selectIsAskingTime(state) ? null : toPhoneTime(state, pausedAt);
}
