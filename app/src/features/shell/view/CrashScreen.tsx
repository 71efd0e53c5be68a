import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import type { EmergencyCall } from '../../emergency/viewModel/useEmergencyCall';
import { Frame } from './Frame';

interface Props {
  readonly emergency: EmergencyCall;
  /** Starts the screens anew. The runtime, and with it alerts and sharing, has gone on meanwhile. */
  readonly restart: () => void;
}

/** Takes the place of a screen that threw. It reads nothing from the store, whose state may be the cause. */
export function CrashScreen({ emergency, restart }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame emergency={emergency}>
      <StatusBar style="light" />
      <Screen icon="error" title={t('crash.title')} subtitle={t('crash.body')}>
        <Button label={t('crash.restart')} onPress={restart} />
      </Screen>
    </Frame>
  );
}
