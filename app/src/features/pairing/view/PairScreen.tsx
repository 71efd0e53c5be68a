import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Choices } from '../../../components/ui/Choices';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { PAIR_TABS, usePairing } from '../viewModel/usePairing';
import { CompareCodes } from './CompareCodes';
import { ScanTab } from './ScanTab';
import { ShowTab } from './ShowTab';

export function PairScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tab, flow, comparison, outage, setTab, startOver, scan, confirm } = usePairing();
  return (
    <Screen icon="qr-code-2" title={t('pair.title')} subtitle={t('pair.subtitle')} onBack={navigation.goBack}>
      {flow.step !== 'comparing' && (
        <Choices
          tabs
          label={t('pair.title')}
          options={PAIR_TABS}
          value={tab}
          describe={(option) => t(`pair.${option}`)}
          onChange={setTab}
        />
      )}
      {outage && <Notice icon="cloud-off" text={t(`pair.outage.${outage}`)} />}
      <Card>
        {flow.step === 'idle' && (tab === 'scan' ? <ScanTab onScan={scan} /> : <Spinner />)}
        {flow.step === 'showing' && (
          <ShowTab qrText={flow.qrText} expiresAt={flow.expiresAt} onRenew={startOver} />
        )}
        {flow.step === 'waiting' && (
          <>
            <Spinner />
            <Text centred>{t('pair.waiting')}</Text>
          </>
        )}
        {comparison && <CompareCodes {...comparison} onConfirm={confirm} onCancel={navigation.goBack} />}
        {flow.step === 'failed' && (
          <>
            <Notice danger icon="error" text={t(`pair.failure.${flow.reason}`)} />
            <Button label={t(tab === 'scan' ? 'pair.scanAgain' : 'pair.newCode')} onPress={startOver} />
          </>
        )}
      </Card>
    </Screen>
  );
}
