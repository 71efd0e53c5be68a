import { ALERT_RADIUS_M, type Level } from '@cwm/core';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectIsUnlocked } from '../../../store/account/selectors';
import { settingsEvents, type Settings } from '../../../store/account/settingsSlice';
import { sendTestAlert } from '../../../store/alerts/commands';
import { selectCanNotify } from '../../../store/alerts/selectors';
import { selectPositionQuality } from '../../../store/position/selectors';

export const RADIUS_CHOICES_M = [ALERT_RADIUS_M.min, 200, 300, 400, ALERT_RADIUS_M.max];

interface AlertSettings {
  readonly settings: Settings;
  readonly isUnlocked: boolean;
  /** A browser's tab does not run in a pocket. */
  readonly worksInPocket: boolean;
  /** Alerts are on, but have no fix to go by. */
  readonly positionTrouble: 'weak' | 'none' | null;
  readonly areContactAlertsBlocked: boolean;
  readonly setSoundsOnRise: (on: boolean) => void;
  readonly setRadius: (alertRadiusM: number) => void;
  readonly setMinLevel: (minLevel: Level) => void;
  readonly sendTestAlert: () => void;
}

export function useAlertSettings(): AlertSettings {
  const runtime = useRuntime();
  const settings = useAppSelector((state) => state.settings);
  const quality = useAppSelector(selectPositionQuality);

  return {
    settings,
    isUnlocked: useAppSelector(selectIsUnlocked),
    worksInPocket: runtime.config.edition === 'phone',
    positionTrouble: settings.alertsOn && quality !== 'good' ? quality : null,
    areContactAlertsBlocked: useAppSelector(
      (state) => settings.contactAlertsOn && !selectCanNotify(state, ['contacts']),
    ),
    setSoundsOnRise: (on) => runtime.dispatch(settingsEvents.switchTurned({ setting: 'soundsOnRise', on })),
    setRadius: (alertRadiusM) => runtime.dispatch(settingsEvents.alertRadiusChosen(alertRadiusM)),
    setMinLevel: (minLevel) => runtime.dispatch(settingsEvents.minLevelChosen(minLevel)),
    sendTestAlert() {
      void sendTestAlert(runtime);
    },
  };
}
