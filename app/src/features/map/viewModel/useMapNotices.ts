import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { usePastClock } from '../../../hooks/usePastClock';
import { useAppSelector } from '../../../hooks/useRuntime';
import { toPhoneTime } from '../../../store/clock/clock';
import { selectAreasOutage } from '../../../store/link/selectors';
import {
  usePairingNotice,
  useSharingNotice,
  useUnsentStopNotice,
} from '../../contacts/viewModel/useContactNotices';
import { useAlertNotice, useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { useReportFailureNotice } from '../../report/viewModel/useReportSheet';
import { useSaveNotice } from '../../shell/viewModel/useSaveNotice';

export interface MapConditions {
  readonly streetNotices: readonly (NoticeProps | null)[];
  /** The view is wider than the block that loads around it. */
  readonly partlyUnloaded: boolean;
}

export function useOfflineNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const outage = useAppSelector(selectAreasOutage);
  const time = usePastClock(
    useAppSelector((state) => state.region.synced && toPhoneTime(state, state.region.synced.at)),
  );
  if (!outage) return null;
  return { icon: 'cloud-off', text: time === null ? t(`map.${outage}Never`) : t(`map.${outage}`, { time }) };
}

/** Most important first. */
export function useMapNotices({ streetNotices, partlyUnloaded }: MapConditions): (NoticeProps | null)[] {
  const { t } = useTranslation();
  const offline = useOfflineNotice();
  return [
    useReportFailureNotice(),
    offline,
    useLocationNotice(),
    useAlertNotice(),
    useSharingNotice(),
    useUnsentStopNotice(),
    usePairingNotice(),
    useSaveNotice(),
    ...streetNotices,
    // Zooming in loads nothing while the server is away.
    partlyUnloaded ? { icon: 'zoom-in', text: t(offline ? 'map.notLoaded' : 'map.zoomIn') } : null,
  ];
}
