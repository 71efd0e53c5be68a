import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { useEmergencyCall } from '../viewModel/useEmergencyCall';

export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const { number, dialFailed, dial, dismiss } = useEmergencyCall();
  return (
    <>
      <Button
        variant="floating"
        icon="call"
        label={number}
        aria-label={t('emergency.call', { number })}
        onPress={dial}
      />
      {dialFailed && (
        <Dialog
          icon="call"
          title={t('emergency.dialTitle', { number })}
          message={t('emergency.dialFailed', { number })}
          dismiss={{ label: t('common.ok'), onPress: dismiss }}
        />
      )}
    </>
  );
}
