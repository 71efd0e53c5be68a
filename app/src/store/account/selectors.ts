import type { State } from '../state';

export const selectIsUnlocked = ({ settings, entitlement }: State): boolean =>
  settings.ageConfirmed && entitlement.status === 'active';

export const selectAlertsActive = (state: State): boolean =>
  state.settings.alertsOn && selectIsUnlocked(state);
