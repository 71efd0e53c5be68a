import { ALERT_RADIUS_M, type Level } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { notify } from '../../../store/commands/notify';
import { isGranted, readAccess } from '../../../store/commands/permissions';
import { selectIsUnlocked } from '../../../store/selectors';
import { toastShown } from '../../../store/slices/session';
import { settingsChanged, type Settings } from '../../../store/slices/settings';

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
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useAppSelector((state) => state.settings);

  const sendTestAlert = async (): Promise<void> => {
    await readAccess(runtime);
    const alert = {
      channel: `level${settings.minLevel}`,
      title: t('alerts.test.title'),
      body: t('alerts.test.body'),
    } as const;
    // Without the permission, both phones accept a notification and drop it.
    const shown = isGranted(runtime, 'notifications') && (await notify(runtime, alert));
    runtime.dispatch(toastShown(t(shown ? 'alerts.test.sent' : 'alerts.test.failed')));
  };

  return {
    settings,
    isUnlocked: useAppSelector(selectIsUnlocked),
    isSignalWeak: useAppSelector((state) => state.settings.alertsOn && state.position.quality === 'weak'),
    setRadius: (alertRadiusM) => runtime.dispatch(settingsChanged({ alertRadiusM })),
    setMinLevel: (minLevel) => runtime.dispatch(settingsChanged({ minLevel })),
    sendTestAlert: () => void sendTestAlert(),
  };
}
