import { LEVELS } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Choices } from '../../../components/ui/Choices';
import { Notice } from '../../../components/ui/Notice';
import { Notices } from '../../../components/ui/Notices';
import { Row, SwitchRow } from '../../../components/ui/Row';
import { describeSetDistance } from '../../../locales/describe';
import { useOfflineNotice } from '../../map/viewModel/useMapNotices';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { useAlertNotice, useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { useOpenSettings } from '../../permissions/viewModel/useOpenSettings';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';
import { RADIUS_CHOICES_M, useAlertSettings } from '../viewModel/useAlertSettings';

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const model = useAlertSettings();
  const { settings, isUnlocked, positionTrouble, setRadius, setMinLevel, sendTestAlert } = model;
  const flow = usePermissionFlow();
  const openSettings = useOpenSettings();
  const noFix =
    positionTrouble && ({ icon: 'gps-not-fixed', text: t(`alerts.position.${positionTrouble}`) } as const);
  const hindrances = [useLocationNotice() ?? noFix, useAlertNotice(), useOfflineNotice()];
  return (
    <>
      <Card>
        <SwitchRow
          lead="notifications-active"
          title={t('settings.alerts')}
          detail={t(model.worksInPocket ? 'settings.alertsDetail' : 'alerts.onlyWhileOpen')}
          value={settings.alertsOn}
          onChange={(on) => flow.set('alertsOn', on)}
        />
        {isUnlocked ? (
          <Notices notices={hindrances} />
        ) : (
          <Notice icon="lock" text={t('settings.alertsLocked')} />
        )}
        <Row
          title={t('settings.radius')}
          detail={t('alerts.radiusDetail', { distance: describeSetDistance(settings.alertRadiusM) })}
        />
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
        <SwitchRow
          title={t('alerts.rise.title')}
          detail={t('alerts.rise.detail')}
          value={settings.soundsOnRise}
          onChange={model.setSoundsOnRise}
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
        {model.areContactAlertsBlocked && (
          <Notice icon="notifications-off" text={t('alerts.problem.contacts')} actions={[openSettings]} />
        )}
      </Card>
      <PermissionDialog flow={flow} />
    </>
  );
}
