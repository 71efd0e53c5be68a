import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { NoticeAction } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsUnlocked } from '../../../store/account/selectors';
import { askBackgroundLocation, reconnect } from '../../../store/checkup/commands';
import {
  selectFindings,
  selectMutedChannels,
  VERDICTS,
  type CheckName,
  type Finding,
  type Verdict,
} from '../../../store/checkup/selectors';
import { askPermission } from '../../../store/device/access';
import { requestFix } from '../../../store/position/commands';
import { useOpenBatterySetting, useOpenSettings } from '../../permissions/viewModel/useOpenSettings';
import type { PermissionFlow } from '../../permissions/viewModel/usePermissionFlow';

export interface Check {
  readonly name: CheckName;
  readonly label: string;
  readonly value: string;
  readonly verdict: Verdict;
  readonly remedy: NoticeAction | undefined;
}

type BadFinding = { [F in Finding]: (typeof VERDICTS)[F] extends 'bad' ? F : never }[Finding];
/** Every bad finding has a button. */
type Remedies = Record<BadFinding, NoticeAction> & Partial<Record<Finding, NoticeAction>>;

function useRemedies(flow: PermissionFlow): Remedies {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const settings = useOpenSettings();
  const home = {
    label: t(useAppSelector(selectIsUnlocked) ? 'checkup.fix.map' : 'checkup.fix.plans'),
    onPress: () => navigation.popToTop(),
  };
  const locate = { label: t('checkup.fix.locate'), onPress: () => requestFix(runtime) };
  const connect = { label: t('checkup.fix.reconnect'), onPress: () => reconnect(runtime) };
  return {
    'alerts.off': { label: t('checkup.fix.turnOn'), onPress: () => flow.set('alertsOn', true) },
    'alerts.locked': home,
    'location.none': locate,
    'location.weak': locate,
    'location.notAsked': {
      label: t('location.allow'),
      onPress() {
        void askPermission(runtime, 'foreground');
      },
    },
    'location.denied': settings,
    'location.servicesOff': useOpenSettings('location'),
    'location.noPlayServices': locate,
    'location.approximate': settings,
    'background.undetermined': {
      label: t('permissions.background.title'),
      onPress() {
        void askBackgroundLocation(runtime);
      },
    },
    'background.denied': settings,
    'background.stopped': settings,
    'notifications.undetermined': {
      label: t('permissions.notifications.title'),
      onPress() {
        void askPermission(runtime, 'notifications');
      },
    },
    'notifications.denied': settings,
    'notifications.muted': settings,
    'battery.optimised': useOpenBatterySetting(),
    'server.offline': connect,
    'server.busy': connect,
    'streets.none': home,
    'streets.notAccepted': home,
    'streets.overAllowance': home,
    'streets.unavailable': home,
  };
}

export function useChecks(flow: PermissionFlow): Check[] {
  const { t } = useTranslation();
  const { config } = useRuntime();
  const findings = useAppSelector((state) => selectFindings(state, config), shallowEqual);
  const muted = useAppSelector(selectMutedChannels, shallowEqual);
  const channels = muted.map((channel) => t(`channels.${channel}`)).join(', ');
  const remedies = useRemedies(flow);
  return findings.map((finding) => {
    const name = finding.split('.')[0] as CheckName;
    return {
      name,
      label: t(`checkup.${name}.title`),
      value: t(`checkup.${finding}`, { channels }),
      verdict: VERDICTS[finding],
      remedy: remedies[finding],
    };
  });
}
