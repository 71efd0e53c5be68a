import { LEVELS } from '@cwm/core';
import { selectAlertsActive } from './account/selectors';
import { selectCanNotify } from './alerts/selectors';
import { channelOfLevel } from './device/notifications';
import { selectLocationProblem } from './device/selectors';
import { selectNeedsBackground } from './needs';
import type { State } from './state';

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
