import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../hooks/useRuntime';

/** Stands until a reset has gone through, on Onboarding or in Settings: a failed one can end on either. */
export function useResetNotice(resetAgain: () => void): NoticeProps | null {
  const { t } = useTranslation();
  if (!useAppSelector((state) => state.device.isResetUnfinished)) return null;
  return {
    icon: 'error',
    danger: true,
    text: t('settings.resetFailed'),
    actions: [{ label: t('settings.reset'), onPress: resetAgain }],
  };
}
