import { useTranslation } from 'react-i18next';
import type { NoticeAction } from '../../../components/ui/Notice';
import { useRuntime } from '../../../hooks/useRuntime';
import { openBatterySetting } from '../../../store/checkup/commands';
import { openSystemSettings } from '../../../store/device/phone';

/** The link to the system's settings. */
export function useOpenSettings(page?: 'location'): NoticeAction {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return {
    label: t('common.openSettings'),
    onPress: () => openSystemSettings(runtime, page),
  };
}

export function useOpenBatterySetting(): NoticeAction {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return { label: t('checkup.fix.battery'), onPress: () => openBatterySetting(runtime) };
}
