import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Spinner } from '../../../components/ui/Spinner';
import { ResetDialog } from '../../settings/view/ResetDialog';
import { useShellStyles } from '../styles/shell.styles';
import type { Startup } from '../viewModel/useStartup';
import { Frame } from './Frame';

function StartupPage({ failure, retry, erase }: Startup): ReactElement {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const [confirming, setConfirming] = useState(false);
  if (!failure) {
    return (
      <View style={[styles.frame, styles.centred]}>
        <Spinner />
      </View>
    );
  }
  if (failure === 'needsHttps') {
    return (
      <Screen icon="lock" title={t('storage.needsHttpsTitle')} subtitle={t('storage.needsHttps')}>
        <Notice icon="info" text={t('storage.needsHttpsAdvice')} />
      </Screen>
    );
  }
  if (failure === 'inUse') {
    return (
      <Screen icon="tab" title={t('storage.inUseTitle')} subtitle={t('storage.inUse')}>
        <Button label={t('common.retry')} onPress={retry} />
      </Screen>
    );
  }
  return (
    <Screen
      icon="sd-card-alert"
      title={t('storage.unreadableTitle')}
      subtitle={t('storage.unreadable')}
      footer={failure === 'resetFailed' && <Notice danger icon="error" text={t('settings.resetFailed')} />}
    >
      <Button label={t('common.retry')} onPress={retry} />
      <Button label={t('settings.reset')} variant="outline" onPress={() => setConfirming(true)} />
      {confirming && (
        <ResetDialog
          warning={t('storage.resetWarning')}
          onReset={erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}

export function StartupScreen(startup: Startup): ReactElement {
  return (
    <Frame emergency={startup.emergency}>
      <StatusBar style={startup.failure ? 'light' : 'auto'} />
      <StartupPage {...startup} />
    </Frame>
  );
}
