import { LEVELS } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Choices } from '../../../components/ui/Choices';
import { Notice } from '../../../components/ui/Notice';
import { Notices } from '../../../components/ui/Notices';
import { Row, SwitchRow } from '../../../components/ui/Row';
import { useOfflineNotice } from '../../map/viewModel/useMapNotices';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { useAlertNotice, useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';
import { RADIUS_CHOICES_M, useAlertSettings } from '../viewModel/useAlertSettings';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { settings, isUnlocked, isSignalWeak, setRadius, setMinLevel, sendTestAlert } = useAlertSettings();
  const flow = usePermissionFlow();
  const weakSignal = isSignalWeak ? ({ icon: 'gps-not-fixed', text: t('status.weakDetail') } as const) : null;
  const hindrances = [useLocationNotice() ?? weakSignal, useAlertNotice(), useOfflineNotice()];
  return (
    <>
      <Card>
        <SwitchRow
          lead="notifications-active"
          title={t('settings.alerts')}
          detail={t('settings.alertsDetail')}
          value={settings.alertsOn}
          onChange={(on) => flow.set('alertsOn', on)}
        />
        {isUnlocked ? (
          <Notices notices={hindrances} />
        ) : (
          <Notice icon="lock" text={t('settings.alertsLocked')} />
        )}
        <Row title={t('settings.radius')} detail={t('settings.radiusDetail')} />
        <Choices
          label={t('settings.radius')}
          options={RADIUS_CHOICES_M}
          value={settings.alertRadiusM}
          describe={String}
          onChange={setRadius}
        />
        <Row
          title={t('settings.minLevel')}
          detail={t('area.level', { level: settings.minLevel, advice: t(`levels.${settings.minLevel}`) })}
        />
        <Choices
          label={t('settings.minLevel')}
          options={LEVELS}
          value={settings.minLevel}
          describe={String}
          onChange={setMinLevel}
        />
        {settings.alertsOn && (
          <Button compact variant="outline" label={t('settings.testAlert')} onPress={sendTestAlert} />
        )}
      </Card>
      <Card>
        <SwitchRow
          lead="people"
          title={t('settings.contactAlerts')}
          detail={t('settings.contactAlertsDetail')}
          value={settings.contactAlertsOn}
          onChange={(on) => flow.set('contactAlertsOn', on)}
        />
      </Card>
      <PermissionDialog flow={flow} />
    </>
  );
}
