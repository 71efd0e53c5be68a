import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { Notice } from '../../../components/ui/Notice';
import { Notices } from '../../../components/ui/Notices';
import { LinkRow } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { Disclaimer } from '../../onboarding/view/Disclaimer';
import { LegalLinks } from '../../paywall/view/LegalLinks';
import { useSaveNotice } from '../../shell/viewModel/useSaveNotice';
import { KeptStreetsRow } from '../../streets/view/KeptStreetsRow';
import { useAccountSettings } from '../viewModel/useAccountSettings';
import { useResetNotice } from '../viewModel/useResetNotice';
import { AlertSettings } from './AlertSettings';
import { ResetDialog } from './ResetDialog';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan, dialog, manage, endTestSubscription, askToReset, reset, closeDialog } = useAccountSettings();
  const resetNotice = useResetNotice(askToReset);
  return (
    <Screen
      icon="settings"
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      onBack={navigation.goBack}
      footer={resetNotice && <Notice {...resetNotice} />}
    >
      <Notices notices={[useSaveNotice()]} />
      <AlertSettings />
      <Card>
        <LinkRow
          lead="fact-check"
          title={t('checkup.title')}
          onPress={() => navigation.navigate('Checkup')}
        />
        <LinkRow
          lead="privacy-tip"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <KeptStreetsRow />
        <LinkRow lead="workspace-premium" title={t('settings.manage')} detail={plan} onPress={manage} />
        <LinkRow
          lead="delete-forever"
          title={t('settings.reset')}
          detail={t('settings.resetDetail')}
          onPress={askToReset}
        />
      </Card>
      <Card>
        <Disclaimer />
      </Card>
      <LegalLinks />
      {dialog === 'reset' && (
        <ResetDialog warning={t('settings.resetWarning')} onReset={reset} onClose={closeDialog} />
      )}
      {dialog === 'testSubscription' && (
        <Dialog
          icon="science"
          title={plan}
          message={t('paywall.test')}
          confirm={{ label: t('settings.endTest'), onPress: endTestSubscription }}
          dismiss={{ label: t('common.close'), onPress: closeDialog }}
        />
      )}
    </Screen>
  );
}
