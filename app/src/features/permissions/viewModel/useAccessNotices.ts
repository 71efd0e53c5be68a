import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { usePastClock } from '../../../hooks/usePastClock';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { alertEvents } from '../../../store/alerts/alertsSlice';
import { selectAlertProblem } from '../../../store/alertProblem';
import { selectPausedAt } from '../../../store/alerts/selectors';
import { askPermission } from '../../../store/device/access';
import { selectLocationProblem } from '../../../store/device/selectors';
import { useOpenBatterySetting, useOpenSettings } from './useOpenSettings';

export function useLocationNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const problem = useAppSelector(selectLocationProblem);
  const settings = useOpenSettings(problem === 'servicesOff' ? 'location' : undefined);
  if (!problem) return null;
  const allow = {
    label: t('location.allow'),
    onPress() {
      void askPermission(runtime, 'foreground');
    },
  };
  // After a first refusal Android still prompts, so that counts as not asked and needs both ways.
  const actions = problem === 'notAsked' ? [settings, allow] : [settings];
  return {
    icon: 'location-off',
    text: t(`location.${problem}`),
    actions: problem === 'noPlayServices' ? [] : actions,
  };
}

/** Why alerts cannot work, apart from what the location notice says; or that they were interrupted. */
export function useAlertNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const { dispatch, config } = useRuntime();
  const settings = useOpenSettings();
  const batterySetting = useOpenBatterySetting();
  const isBatteryOptimised = useAppSelector((state) => state.checkup.isBatteryOptimised);
  const problem = useAppSelector(selectAlertProblem);
  const pausedAt = usePastClock(useAppSelector(selectPausedAt));
  if (problem === 'location') return null;
  if (problem)
    return { icon: 'notifications-off', text: t(`alerts.problem.${problem}`), actions: [settings] };
  if (pausedAt === null) return null;
  const ok = { label: t('common.ok'), onPress: () => dispatch(alertEvents.pauseSeen()) };
  const onPhone = isBatteryOptimised ? 'checkup.paused.byBattery' : 'alerts.paused';
  return {
    icon: 'notifications-paused',
    text: t(config.edition === 'phone' ? onPhone : 'checkup.paused.inBrowser', { time: pausedAt }),
    actions: isBatteryOptimised ? [batterySetting, ok] : [ok],
  };
}
