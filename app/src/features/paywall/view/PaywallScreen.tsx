import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Notices } from '../../../components/ui/Notices';
import { LinkRow } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { useSharingNotice } from '../../contacts/viewModel/useContactNotices';
import { TopBar } from '../../shell/view/TopBar';
import { usePaywall } from '../viewModel/usePaywall';
import { LegalLinks } from './LegalLinks';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { plans, busy, isTest, lapse, message, buy, restore, retry } = usePaywall();
  const sharing = useSharingNotice();
  const isUnavailable = message === 'unavailable';
  return (
    <Screen
      icon="workspace-premium"
      title={t('paywall.title')}
      subtitle={t('paywall.subtitle')}
      bar={<TopBar />}
    >
      <Notices notices={[sharing]} />
      {lapse && <Notice icon="info" text={t(`paywall.${lapse}`)} />}
      {isTest && <Notice icon="science" text={t('paywall.test')} />}
      {plans.map(({ id, price }) => (
        <Card key={id}>
          <LinkRow
            lead={id === 'monthly' ? 'calendar-month' : 'event-repeat'}
            title={t(`paywall.${id}`)}
            detail={t(`paywall.price.${id}`, { price })}
            disabled={busy}
            onPress={() => buy(id)}
          />
        </Card>
      ))}
      <Button label={t('paywall.restore')} variant="outline" disabled={busy} onPress={restore} />
      {/* Below the controls, so that nothing moves under a second tap. */}
      {busy && <Spinner />}
      {message && (
        <Notice
          icon="info"
          danger={isUnavailable}
          text={t(`paywall.${message}`)}
          actions={isUnavailable ? [{ label: t('common.retry'), onPress: retry }] : []}
        />
      )}
      {!isTest && (
        <Text variant="detail" centred>
          {t('paywall.terms')}
        </Text>
      )}
      <LegalLinks />
    </Screen>
  );
}
