import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { formatClock } from '../../../locales/times';
import { settingsChanged } from '../../../store/slices/settings';
import { useEndedNotice, useSharingNotice } from '../../contacts/viewModel/useContactNotices';
import { useAlertNotice, useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { useSaveNotice } from '../../shell/viewModel/useSaveNotice';

export interface MapConditions {
  readonly tilesAvailable: boolean;
  readonly partlyUnloaded: boolean;
}

export function useOfflineNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector((state) => state.link.status === 'offline');
  const { syncedAt, clockOffsetMs } = useAppSelector((state) => state.sync);
  if (!isOffline) return null;
  // By the phone's clock, which is the one that the user compares it with.
  const text =
    syncedAt === null
      ? t('map.offlineNever')
      : t('map.offline', { time: formatClock(syncedAt - clockOffsetMs) });
  return { icon: 'cloud-off', text };
}

/** Most important first. The offer of alerts waits until nothing else needs saying. */
export function useMapNotices(
  { tilesAvailable, partlyUnloaded }: MapConditions,
  turnOnAlerts: () => void,
): (NoticeProps | null)[] {
  const { t } = useTranslation();
  const { dispatch } = useRuntime();
  const shouldOffer = useAppSelector(({ settings }) => !settings.alertsOffered && !settings.alertsOn);
  const offline = useOfflineNotice();
  const notices: (NoticeProps | null)[] = [
    offline,
    useLocationNotice(),
    useAlertNotice(),
    useSharingNotice(),
    useEndedNotice('ended'),
    useEndedNotice('unconfirmed'),
    useSaveNotice(),
    tilesAvailable || offline ? null : { icon: 'layers-clear', text: t('streets.unavailable') },
    partlyUnloaded ? { icon: 'blur-on', text: t('map.notLoaded') } : null,
  ];
  if (!shouldOffer || notices.some(Boolean)) return notices;
  const actions = [
    { label: t('common.notNow'), onPress: () => dispatch(settingsChanged({ alertsOffered: true })) },
    { label: t('map.turnOnAlerts'), onPress: turnOnAlerts },
  ];
  return [...notices, { icon: 'notifications-active', text: t('map.offerAlerts'), actions }];
}
