import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { PermissionDialog } from '../../permissions/view/PermissionDialog';
import { usePermissionFlow } from '../../permissions/viewModel/usePermissionFlow';
import { useWorksInPocket } from '../viewModel/useArrivals';
import { useChecks } from '../viewModel/useChecks';
import { ArrivalCards } from './ArrivalCards';
import { CheckList } from './CheckList';
import { TestAlertCard } from './TestAlertCard';
import { TextCard } from './TextCard';

export function CheckupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const flow = usePermissionFlow();
  const checks = useChecks(flow);
  const worksInPocket = useWorksInPocket();
  return (
    <Screen
      icon="fact-check"
      title={t('checkup.title')}
      subtitle={t('checkup.subtitle')}
      onBack={navigation.goBack}
    >
      <CheckList checks={checks} />
      <TestAlertCard />
      {worksInPocket && <ArrivalCards />}
      <TextCard checks={checks} />
      <PermissionDialog flow={flow} />
    </Screen>
  );
}
