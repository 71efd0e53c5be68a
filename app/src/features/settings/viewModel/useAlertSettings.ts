import { ALERT_RADIUS_M, type Level } from '@cwm/core';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectIsUnlocked } from '../../../store/account/selectors';
import { settingsEvents, type Settings } from '../../../store/account/settingsSlice';
import { sendTestAlert } from '../../../store/alerts/commands';
import { selectPositionQuality } from '../../../store/position/selectors';

export const RADIUS_CHOICES_M = [ALERT_RADIUS_M.min, 200, 300, 400, ALERT_RADIUS_M.max];

interface AlertSettings {
  readonly settings: Settings;
  readonly isUnlocked: boolean;
  /** Alerts are on, but the fixes are too poor for them. */
  readonly isSignalWeak: boolean;
  readonly setRadius: (alertRadiusM: number) => void;
  readonly setMinLevel: (minLevel: Level) => void;
  readonly sendTestAlert: () => void;
}

export function useAlertSettings(): AlertSettings {
  const runtime = useRuntime();
  const settings = useAppSelector((state) => state.settings);

  return {
    settings,
    isUnlocked: useAppSelector(selectIsUnlocked),
    isSignalWeak: useAppSelector(
      (state) => state.settings.alertsOn && selectPositionQuality(state) === 'weak',
    ),
    setRadius: (alertRadiusM) => runtime.dispatch(settingsEvents.alertRadiusChosen(alertRadiusM)),
    setMinLevel: (minLevel) => runtime.dispatch(settingsEvents.minLevelChosen(minLevel)),
    sendTestAlert: () => void sendTestAlert(runtime),
  };
}
