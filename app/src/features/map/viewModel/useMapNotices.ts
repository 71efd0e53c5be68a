import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { formatClock } from '../../../locales/times';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { toPhoneTime } from '../../../store/clock/clock';
import { selectAreasOutage } from '../../../store/link/selectors';
import { useEndedNotice, useSharingNotice } from '../../contacts/viewModel/useContactNotices';
import { useAlertNotice, useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { useSaveNotice } from '../../shell/viewModel/useSaveNotice';

export interface MapConditions {
  readonly streetNotices: readonly (NoticeProps | null)[];
  readonly partlyUnloaded: boolean;
}

export function useOfflineNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const outage = useAppSelector(selectAreasOutage);
  const syncedAt = useAppSelector(
    (state) => state.region.synced && toPhoneTime(state, state.region.synced.at),
  );
  if (!outage) return null;
  const text =
    syncedAt === null ? t(`map.${outage}Never`) : t(`map.${outage}`, { time: formatClock(syncedAt) });
  return { icon: 'cloud-off', text };
}

/** Most important first. The offer of alerts waits until nothing else needs saying. */
export function useMapNotices(
  { streetNotices, partlyUnloaded }: MapConditions,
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
    ...streetNotices,
    partlyUnloaded ? { icon: 'blur-on', text: t('map.notLoaded') } : null,
  ];
  if (!shouldOffer || notices.some(Boolean)) return notices;
  const actions = [
    { label: t('common.notNow'), onPress: () => dispatch(settingsEvents.alertsOfferAnswered()) },
    { label: t('map.turnOnAlerts'), onPress: turnOnAlerts },
  ];
  return [...notices, { icon: 'notifications-active', text: t('map.offerAlerts'), actions }];
}
