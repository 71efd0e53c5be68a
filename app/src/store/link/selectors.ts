import type { State } from '../state';

/** Differs for each connection. Null unless the link is live. */
export const selectConnectionId = ({ link }: State): number | null =>
  link.status === 'live' ? link.connection : null;

/** `busy`: the server answers, but has refused the request. It is being made again. */
export type Outage = 'offline' | 'busy';

function outageOf({ link }: State, isTurnedAway: boolean): Outage | null {
  if (link.status === 'offline') return 'offline';
  return isTurnedAway ? 'busy' : null;
}

export const selectAreasOutage = (state: State): Outage | null =>
  outageOf(state, state.link.areRegionTilesRefused);

export const selectContactsOutage = (state: State): Outage | null =>
  outageOf(state, state.link.areChannelsRefused || state.link.wasRelayRefused);
