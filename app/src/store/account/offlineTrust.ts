import { HOUR_MS } from '@cwm/core';
import { selectIsTimeGuessed } from '../clock/clock';
import type { State } from '../state';

const TRUST_OFFLINE_MS = 72 * HOUR_MS;

/** Time since the store last answered. Unless our server tells the time, only forward steps of the clock count. */
export function selectUncheckedMs(state: State, now: number): number {
  const { cached, uncheckedMs, countedAt } = state.entitlement;
  if (cached && cached.checkedAt <= now && !selectIsTimeGuessed(state)) return now - cached.checkedAt;
  return uncheckedMs + Math.max(0, now - countedAt);
}

/** The store's last answer was "active", and is recent enough to stand in for it. */
export const selectIsCacheTrusted = (state: State, now: number): boolean =>
  state.entitlement.cached?.active === true && selectUncheckedMs(state, now) < TRUST_OFFLINE_MS;
