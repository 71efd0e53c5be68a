import { combineSlices, configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import { contactsSlice } from './contacts/contactsSlice';
import { pairingFlowSlice } from './contacts/pairingFlowSlice';
import { alertsSlice } from './slices/alerts';
import { areasSlice } from './slices/areas';
import { coverageSlice } from './slices/coverage';
import { deviceSlice } from './slices/device';
import { entitlementSlice } from './slices/entitlement';
import { linkSlice } from './slices/link';
import { positionSlice } from './slices/position';
import { reportsSlice } from './slices/reports';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { syncSlice } from './slices/sync';

const reducer = combineSlices(
  alertsSlice,
  areasSlice,
  contactsSlice,
  coverageSlice,
  deviceSlice,
  entitlementSlice,
  linkSlice,
  pairingFlowSlice,
  positionSlice,
  reportsSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
);

export type State = ReturnType<typeof reducer>;

export function createStore(preloadedState: Partial<State>): Store<State> {
  // No thunks are used, and a debugging extension has no business seeing the position.
  return configureStore({ reducer, preloadedState, middleware: () => new Tuple(), devTools: false });
}
