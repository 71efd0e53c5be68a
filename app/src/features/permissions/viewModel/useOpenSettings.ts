import { useTranslation } from 'react-i18next';
import type { NoticeAction } from '../../../components/ui/Notice';
import { useRuntime } from '../../../hooks/useRuntime';
import { toastShown } from '../../../store/slices/session';

/** The link to the system's settings. A browser has none, so there it says where to look. */
export function useOpenSettings(): NoticeAction {
  const { t } = useTranslation();
  const { services, dispatch } = useRuntime();
  return {
    label: t('common.openSettings'),
    onPress: () =>
      void services.system.openSettings().catch(() => dispatch(toastShown(t('common.settingsByHand')))),
  };
}
