import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/ui/Dialog';

interface Props {
  readonly warning: string;
  readonly onReset: () => void;
  readonly onClose: () => void;
}

export function ResetDialog({ warning, onReset, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onReset();
  };
  return (
    <Dialog
      danger
      icon="delete-forever"
      title={t('settings.resetTitle')}
      message={`${warning}\n\n${t('settings.resetKeepsSubscription')}`}
      confirm={{ label: t('settings.resetConfirm'), onPress: confirm }}
      dismiss={{ label: t('common.cancel'), onPress: onClose }}
    />
  );
}
