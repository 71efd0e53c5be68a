import type { State } from '../createStore';

export const selectIsSharing = (state: State): boolean => 'shares' in state.contacts;
export const selectContactsNeedLink = selectIsSharing;
