import { HOUR_MS, MINUTE_MS, nicknameSchema, recentEntries } from '@cwm/core';
import type { Action } from '@reduxjs/toolkit';
import { selectIsTimeGuessed } from '../clock/clock';
import { requestFix } from '../position/commands';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import { entriesInKeptStop, sealFarewells } from './farewells';
import { keysOf, readIdentity } from './keyring';
import { leavePairing } from './pairingCommands';
import { selectNeedsKey, selectPairing, selectPairings } from './selectors';
import { saveEnding } from './unsavedEndings';

export { confirmPairing, leavePairing, scanOffer, showOffer } from './pairingCommands';

/** Null is "until I stop". */
export const SHARE_DURATIONS_MS = [15 * MINUTE_MS, HOUR_MS, 4 * HOUR_MS, 8 * HOUR_MS, null] as const;

const saveNow = (runtime: Runtime): void => {
  void runtime.track(runtime.save());
};

/** A Stop that comes while the key is still being read wins. */
export async function startSharing(
  runtime: Runtime,
  pairingId: string,
  durationMs: number | null,
): Promise<'started' | 'keyUnavailable'> {
  const stopsBefore = selectPairing(runtime.getState(), pairingId)?.stops;
  const [identity] = await Promise.allSettled([readIdentity(runtime)]);
  if (identity.status === 'rejected') return 'keyUnavailable';
  const pairing = selectPairing(runtime.getState(), pairingId);
  if (pairing && pairing.stops === stopsBefore) {
    const now = runtime.now();
    const endsAt = durationMs === null ? null : now + durationMs;
    runtime.dispatch(
      contactActions.shareStarted({
        pairingId,
        startedAt: now,
        endsAt,
        isTimeGuessed: selectIsTimeGuessed(runtime.getState()),
        entries: recentEntries(entriesInKeptStop(runtime, keysOf(identity.value), pairing), now),
      }),
    );
    requestFix(runtime);
    saveNow(runtime);
  }
  return 'started';
}

function end(
  runtime: Runtime,
  pairingId: string,
  ending: (when: { pairingId: string; now: number }) => Action,
): void {
  const pairing = selectPairing(runtime.getState(), pairingId);
  runtime.dispatch(ending({ pairingId, now: runtime.now() }));
  if (pairing) void runtime.track(saveEnding(runtime, pairing));
}

export function stopSharing(runtime: Runtime, pairingId: string): void {
  end(runtime, pairingId, contactActions.shareStopped);
}

/** Throws for a nickname that `nicknameSchema` refuses. */
export function renameContact(runtime: Runtime, pairingId: string, nickname: string): void {
  runtime.dispatch(contactActions.contactRenamed({ pairingId, nickname: nicknameSchema.parse(nickname) }));
}

export function setContactAlerts(runtime: Runtime, pairingId: string, enabled: boolean): void {
  runtime.dispatch(contactActions.contactAlertsTurned({ pairingId, on: enabled }));
}

export function endPairing(runtime: Runtime, pairingId: string): void {
  end(runtime, pairingId, contactActions.pairingEnded);
}

/** Resolves once the farewells are sealed, so that the key can be erased. They go out when they can. */
export async function endAllPairings(runtime: Runtime): Promise<void> {
  runtime.together(() => {
    for (const { pairingId } of selectPairings(runtime.getState()))
      runtime.dispatch(contactActions.pairingEnded({ pairingId, now: runtime.now() }));
    leavePairing(runtime);
  });
  if (selectNeedsKey(runtime.getState())) {
    const [identity] = await Promise.allSettled([readIdentity(runtime)]);
    if (identity.status === 'fulfilled') sealFarewells(runtime, keysOf(identity.value));
  }
  saveNow(runtime);
}

export function acknowledgeNotices(runtime: Runtime): void {
  runtime.dispatch(contactActions.noticesAcknowledged());
}
