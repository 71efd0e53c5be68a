import { combineSlices, configureStore, Tuple, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { entitlementSlice } from './account/entitlementSlice';
import { settingsSlice } from './account/settingsSlice';
import { alertsSlice } from './alerts/alertsSlice';
import { statusSlice } from './alerts/statusSlice';
import { areasSlice } from './areas/areasSlice';
import { expiredAreasSlice } from './areas/expiredAreasSlice';
import { regionSlice } from './areas/regionSlice';
import { wayOutSlice } from './areas/wayOutSlice';
import { checkupSlice } from './checkup/checkupSlice';
import { clockSlice } from './clock/clockSlice';
import { contactsSlice } from './contacts/contactsSlice';
import { pairingFlowSlice } from './contacts/pairingFlowSlice';
import { correctTimes } from './correctTimes';
import { bannerSlice } from './device/bannerSlice';
import { deviceSlice } from './device/deviceSlice';
import { screenSlice } from './device/screenSlice';
import { appReset } from './events';
import { failuresSlice } from './failures/failuresSlice';
import { linkSlice } from './link/linkSlice';
import { positionSlice } from './position/positionSlice';
import { reportsSlice } from './reports/reportsSlice';
import { streetsSlice } from './streets/streetsSlice';

const slices = combineSlices(
  alertsSlice,
  areasSlice,
  bannerSlice,
  checkupSlice,
  clockSlice,
  contactsSlice,
  deviceSlice,
  entitlementSlice,
  expiredAreasSlice,
  failuresSlice,
  linkSlice,
  pairingFlowSlice,
  positionSlice,
  regionSlice,
  reportsSlice,
  screenSlice,
  settingsSlice,
  statusSlice,
  streetsSlice,
  wayOutSlice,
);

export type State = ReturnType<typeof slices>;

/** Reset App erases every slice but these. The clock and the link outlast it, and the others handle it themselves. */
function reducer(state: Partial<State> = {}, action: UnknownAction): State {
  if (!appReset.match(action)) return correctTimes(slices(state, action), action);
  const { clock, contacts, device, link, pairingFlow, reports, streets } = state;
  return slices({ clock, contacts, device, link, pairingFlow, reports, streets }, action);
}

export function createStore(preloadedState: Partial<State>): Store<State> {
  // No thunks are used, and a debugging extension has no business seeing the position.
  return configureStore({ reducer, preloadedState, middleware: () => new Tuple(), devTools: false });
}
