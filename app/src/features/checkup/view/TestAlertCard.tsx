import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { useWorksInPocket } from '../viewModel/useArrivals';
import { useDelayedTestAlert } from '../viewModel/useDelayedTestAlert';

export function TestAlertCard(): ReactElement {
  const { t } = useTranslation();
  const { countdown, send, cancel } = useDelayedTestAlert();
  const isWaiting = countdown !== null;
  return (
    <Card>
      <Row
        lead="alarm"
        title={t('checkup.test.title')}
        detail={t(useWorksInPocket() ? 'checkup.test.onPhone' : 'checkup.test.inBrowser')}
      />
      {/* The countdown takes the button's place, so that a second tap cannot hit Cancel. */}
      {isWaiting ? (
        <>
          <Notice quiet icon="schedule" text={t('checkup.test.due', { countdown })} />
          <Button compact variant="outline" label={t('common.cancel')} onPress={cancel} />
        </>
      ) : (
        <Button compact variant="outline" label={t('checkup.test.send')} onPress={send} />
      )}
    </Card>
  );
}
