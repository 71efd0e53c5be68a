import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '../../../components/qr/QrScanner';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { useOpenSettings } from '../../permissions/viewModel/useOpenSettings';
import { useCameraAccess } from '../viewModel/useCameraAccess';

export function ScanTab({ onScan }: { readonly onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { permission, wasRefused, ask } = useCameraAccess();
  const settings = useOpenSettings();
  const [failed, setFailed] = useState(false);
  const refusal = <Notice icon="no-photography" text={t('pair.cameraDenied')} actions={[settings]} />;

  if (permission === null) return <Spinner />;
  if (permission === 'denied') return refusal;
  if (failed) return <Notice danger icon="no-photography" text={t('pair.cameraFailed')} />;
  if (permission === 'undetermined') {
    return (
      <>
        {wasRefused ? refusal : <Text centred>{t('pair.cameraWhy')}</Text>}
        <Button icon="photo-camera" label={t('pair.allowCamera')} onPress={ask} />
      </>
    );
  }
  return (
    <>
      <QrScanner onScan={onScan} onError={() => setFailed(true)} />
      <Text variant="detail" centred>
        {t('pair.scanHint')}
      </Text>
    </>
  );
}
