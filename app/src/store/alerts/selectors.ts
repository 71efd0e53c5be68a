import { LEVELS } from '@cwm/core';
import type { NotificationChannel } from '../../services/types';
import { selectAlertsActive } from '../account/selectors';
import { selectIsAskingTime, toPhoneTime } from '../clock/clock';
import { channelOfLevel } from '../device/notifications';
import { selectLocationProblem } from '../device/selectors';
import { selectNeedsBackground } from '../needs';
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

/** By the phone's clock. It waits for the time to be known, which may yet show that there was no pause. */
export function selectPausedAt(state: State): number | null {
  const { pausedAt } = state.alerts;
  return pausedAt === null || selectIsAskingTime(state) ? null : toPhoneTime(state, pausedAt);
}

export type AlertProblem = 'location' | 'notifications' | 'background' | 'taskStopped';

/** Why alerts or a share, though switched on, cannot work. */
export function selectAlertProblem(state: State): AlertProblem | null {
  const { access, taskStopped } = state.device;
  if (!access || !selectNeedsBackground(state)) return null;
  if (selectLocationProblem(state)) return 'location';
  const channels = LEVELS.filter((level) => level >= state.settings.minLevel).map(channelOfLevel);
  if (selectAlertsActive(state) && !selectCanNotify(state, channels)) return 'notifications';
  if (selectAlertsActive(state) && access.background !== 'granted') return 'background';
  return taskStopped ? 'taskStopped' : null;
}
