import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';

export function useSaveNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { save } = useRuntime();
  const saveFailed = useAppSelector((state) => state.device.saveFailed);
  if (!saveFailed) return null;
  return {
    icon: 'sd-card-alert',
    text: t('storage.saveFailed'),
    actions: [
      {
        label: t('common.retry'),
        onPress() {
          void save();
        },
      },
    ],
  };
}
