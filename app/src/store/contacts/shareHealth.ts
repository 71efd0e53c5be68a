import { MINUTE_MS } from '@cwm/core';
import { selectLocationProblem } from '../device/selectors';
import { selectContactsOutage, type Outage } from '../link/selectors';
import { selectFix } from '../position/selectors';
import type { State } from '../state';
import type { Contact } from './selectors';

// Whether what the user believes about sharing is true just now.

// A fix goes out every minute, so by then one has been missed.
const OVERDUE_MS = 2 * MINUTE_MS;

export type ShareObstacle = Outage | 'noLocation' | 'noPosition' | 'notSaved';

/** What keeps every fix from going out, as far as the phone can name it. */
export function selectShareObstacle(state: State): ShareObstacle | null {
  if (selectLocationProblem(state)) return 'noLocation';
  const outage = selectContactsOutage(state);
  if (outage) return outage;
  if (state.device.saveFailed) return 'notSaved';
  return selectFix(state, 'screen') ? null : 'noPosition';
}

/** Goes by the server's acknowledgements, so it also catches what no obstacle explains. */
export function isGoingOut({ myShare }: Contact, now: number): boolean {
  return now - (myShare?.lastSentAt ?? -Infinity) < OVERDUE_MS;
}

/** A contact may still see the user's marker, since the server does not have the Stop or End Pairing. */
export const selectIsStopUnsent = ({ contacts }: State): boolean =>
  contacts.farewells.some(({ markerUntil }) => markerUntil !== null);

/** The same, when that is more than the moment that any letter takes. */
export const selectIsStopHeldUp = (state: State): boolean =>
  selectIsStopUnsent(state) &&
  (selectContactsOutage(state) !== null || state.contacts.farewells.some(({ draft }) => draft !== null));

/** The nicknames of those contacts, as a list. Null when one is not known, as after Reset App. */
export function selectUntoldNames({ contacts: { farewells, pairings } }: State): string | null {
  const nicknames = farewells
    .filter(({ markerUntil }) => markerUntil !== null)
    .map(
      (farewell) => (pairings.find(({ channelId }) => channelId === farewell.channelId) ?? farewell).nickname,
    );
  return nicknames.includes(null) ? null : nicknames.reverse().join(', ');
}

/** Silence from a contact means "not sharing" only while this holds. */
export const selectHearsContacts = (state: State): boolean =>
  state.link.status === 'live' && selectContactsOutage(state) === null;
