import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { selectAlertsActive } from '../../../store/account/selectors';
import { settingsEvents } from '../../../store/account/settingsSlice';
import { selectAlertProblem } from '../../../store/alertProblem';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectPositionQuality } from '../../../store/position/selectors';
import type { State } from '../../../store/state';
import { usePermissionFlow, type PermissionFlow } from '../../permissions/viewModel/usePermissionFlow';

export interface AlertsState {
  /** `hindered`: switched on, but an alert might not come. */
  readonly status: 'on' | 'off' | 'hindered';
  /** The user has not yet been asked. */
  readonly shouldOffer: boolean;
  /** A browser tab cannot warn from a pocket. */
  readonly worksInPocket: boolean;
  readonly flow: PermissionFlow;
  readonly turnOn: () => void;
  readonly decline: () => void;
  readonly openSettings: () => void;
}

function selectStatus(state: State): AlertsState['status'] {
  if (!selectAlertsActive(state)) return 'off';
  // The card and Settings judge the position the same way, so the three never disagree.
  const isLocated = selectPositionQuality(state) === 'good';
  return selectAlertProblem(state) || selectAreasOutage(state) || !isLocated ? 'hindered' : 'on';
}

export function useAlertsState(): AlertsState {
  const { dispatch, config } = useRuntime();
  const navigation = useAppNavigation();
  const flow = usePermissionFlow();
  return {
    status: useAppSelector(selectStatus),
    shouldOffer: useAppSelector(({ settings }) => !settings.alertsOffered && !settings.alertsOn),
    worksInPocket: config.edition === 'phone',
    flow,
    turnOn: () => flow.set('alertsOn', true),
    decline: () => dispatch(settingsEvents.alertsOfferAnswered()),
    openSettings: () => navigation.navigate('Settings'),
  };
}
