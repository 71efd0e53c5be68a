import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Notices } from '../../../components/ui/Notices';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/theme';
import { useUnsentStopNotice } from '../../contacts/viewModel/useContactNotices';
import { useResetNotice } from '../../settings/viewModel/useResetNotice';
import { useOnboardingStyles } from '../styles/onboarding.styles';
import { useOnboarding } from '../viewModel/useOnboarding';
import { Disclaimer } from './Disclaimer';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useOnboardingStyles();
  const theme = useTheme();
  const { ticked, toggle, proceed, finishReset } = useOnboarding();
  // After Reset App, a contact may still see the position that was shared before it.
  const notices = [useResetNotice(finishReset), useUnsentStopNotice()];
  return (
    <Screen
      icon="radar"
      title={t('app.name')}
      subtitle={t('onboarding.subtitle')}
      footer={notices.some(Boolean) && <Notices notices={notices} />}
    >
      <Card>
        <Disclaimer />
        <Row lead="person" title={t('onboarding.ageTitle')} detail={t('onboarding.age')} />
        <Row lead="my-location" title={t('onboarding.locationTitle')} detail={t('onboarding.location')} />
      </Card>
      <Tappable role="checkbox" aria-checked={ticked} onPress={toggle} style={styles.consent}>
        <Icon name={ticked ? 'check-box' : 'check-box-outline-blank'} color={theme.accent} size={28} />
        <Text variant="label">{t('onboarding.confirmAge')}</Text>
      </Tappable>
      <Button label={t('common.continue')} disabled={!ticked} onPress={proceed} />
    </Screen>
  );
}
