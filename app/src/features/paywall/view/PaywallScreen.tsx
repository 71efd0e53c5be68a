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
import { useSharingNotice, useUnsentStopNotice } from '../../contacts/viewModel/useContactNotices';
import { TopBar } from '../../shell/view/TopBar';
import { usePaywall, type Paywall } from '../viewModel/usePaywall';
import { LegalLinks } from './LegalLinks';

function StoreAnswer({ message, retry, giveUpPending }: Paywall): ReactElement | null {
  const { t } = useTranslation();
  if (!message) return null;
  const actions = {
    unavailable: [{ label: t('common.retry'), onPress: retry }],
    pending: [{ label: t('paywall.declined'), onPress: giveUpPending }],
    notSaved: [],
    inactive: [],
  }[message];
  const isFailure = message === 'unavailable' || message === 'notSaved';
  return <Notice icon="info" danger={isFailure} text={t(`paywall.${message}`)} actions={actions} />;
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const paywall = usePaywall();
  const { plans, busy, canBuy, isTest, lapse, message, buy, restore } = paywall;
  const sharing = useSharingNotice();
  return (
    <Screen
      icon="workspace-premium"
      title={t('paywall.title')}
      subtitle={t('paywall.subtitle')}
      bar={<TopBar />}
      footer={busy ? <Spinner /> : message && <StoreAnswer {...paywall} />}
    >
      <Notices notices={[sharing, useUnsentStopNotice()]} />
      {lapse && <Notice icon="info" text={t(`paywall.${lapse}`)} />}
      {isTest && <Notice icon="science" text={t('paywall.test')} />}
      {plans.map(({ id, price }) => (
        <Card key={id}>
          <LinkRow
            lead={id === 'monthly' ? 'calendar-month' : 'event-repeat'}
            title={t(`paywall.${id}`)}
            detail={t(`paywall.price.${id}`, { price })}
            disabled={!canBuy}
            onPress={() => buy(id)}
          />
        </Card>
      ))}
      <Button label={t('paywall.restore')} variant="outline" disabled={busy} onPress={restore} />
      {!isTest && (
        <Text variant="detail" centred>
          {t('paywall.terms')}
        </Text>
      )}
      <LegalLinks />
    </Screen>
  );
}
