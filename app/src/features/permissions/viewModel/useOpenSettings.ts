import { useTranslation } from 'react-i18next';
import type { NoticeAction } from '../../../components/ui/Notice';
import { useRuntime } from '../../../hooks/useRuntime';
import { openSystemSettings } from '../../../store/device/phone';

/** The link to the system's settings. */
export function useOpenSettings(): NoticeAction {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return {
    label: t('common.openSettings'),
    onPress: () => openSystemSettings(runtime),
  };
}
