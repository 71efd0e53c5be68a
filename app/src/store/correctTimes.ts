// When the app's time turns out to have been wrong, so are the times that were noted by it. This is the one
// place that puts them right: no domain listens to the clock's events.
import { CLOCK_SLACK_MS, type ClockMove, type Share } from '@cwm/core';
import { createNextState, type Draft, type UnknownAction } from '@reduxjs/toolkit';
import type { alertsSlice } from './alerts/alertsSlice';
import { clockUnwatched, sleepDisproved, timeConfirmed, type Confirmation } from './clock/clockSlice';
import type { contactsSlice } from './contacts/contactsSlice';

interface NotedTimes {
  readonly alerts: ReturnType<typeof alertsSlice.reducer>;
  readonly contacts: ReturnType<typeof contactsSlice.reducer>;
}

const guessedShares = ({ contacts }: Draft<NotedTimes>): Share[] =>
  contacts.pairings.flatMap(({ myShare }) => (myShare?.isTimeGuessed ? myShare : []));

function moveEarlier(share: Share, byMs: number): void {
  share.startedAt -= byMs;
  share.endsAt &&= share.endsAt - byMs;
}

/** Alerts did not pause, if the gap between two of their runs was only the clock's error. */
function dropFalsePause({ alerts }: Draft<NotedTimes>, aheadMs: number): void {
  if (aheadMs >= (alerts.pauseDoubtMs ?? Infinity)) alerts.pausedAt = null;
}

/** It is not known since when the time was wrong, so each noted time moves only towards its safe side. */
function afterConfirmation(state: Draft<NotedTimes>, { aheadMs, now }: Confirmation): void {
  const { alerts } = state;
  // Later, so that no area sounds again within its 20 minutes.
  for (const [id, at] of Object.entries(alerts.log))
    alerts.log[id] = Math.min(now, Math.max(at, at - aheadMs));
  if (alerts.lastRunAt !== null && Math.abs(aheadMs) > CLOCK_SLACK_MS) alerts.lastRunAt = now;
  dropFalsePause(state, aheadMs);
  alerts.pauseDoubtMs = null;

  for (const share of guessedShares(state)) {
    // If the clock may have changed since the share began, the share only moves earlier, so that it cannot run
    // too long. Otherwise the whole error applies, and it gets its true length.
    moveEarlier(share, share.isTimeGuessed === 'beforeJump' ? Math.max(0, aheadMs) : aheadMs);
    share.isTimeGuessed = false;
    if (share.startedAt <= now + CLOCK_SLACK_MS) continue;
    // Its start still lies in the future, so nothing tells how long it has run. A timed share ends now.
    share.startedAt = now;
    share.endsAt &&= now;
  }
}

/** Exactly the times from the move on are wrong, and by exactly its size. */
function afterDisprovedSleep(state: Draft<NotedTimes>, move: ClockMove): void {
  const { alerts } = state;
  const errorOf = (time: number): number => (time >= move.at ? move.byMs : 0);
  for (const [id, at] of Object.entries(alerts.log)) alerts.log[id] = at - errorOf(at);
  alerts.lastRunAt &&= alerts.lastRunAt - errorOf(alerts.lastRunAt);
  dropFalsePause(state, move.byMs);
  for (const share of guessedShares(state)) moveEarlier(share, errorOf(share.startedAt));
}

function afterUnwatchedGap(state: Draft<NotedTimes>): void {
  for (const share of guessedShares(state)) share.isTimeGuessed = 'beforeJump';
}

export function correctTimes<State extends NotedTimes>(state: State, action: UnknownAction): State {
  const corrected = (correct: (draft: Draft<NotedTimes>) => void): State => createNextState(state, correct);
  if (timeConfirmed.match(action)) return corrected((draft) => afterConfirmation(draft, action.payload));
  if (sleepDisproved.match(action)) return corrected((draft) => afterDisprovedSleep(draft, action.payload));
  return clockUnwatched.match(action) ? corrected(afterUnwatchedGap) : state;
}
