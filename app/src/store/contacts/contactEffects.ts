import type { Effects, Runtime } from '../runtime';
import { noteAreaEntries } from './areaEntries';
import { postConfirmations } from './confirmations';
import { alertToEntries } from './entryAlerts';
import { dropOrphanedPairings, expirePairings, expirePendingPairings, expireShares } from './expiry';
import { sealFarewells, postFarewells } from './farewells';
import { postHello } from './handshake';
import { createKeyring } from './keyring';
import { postponeNotSharingNotice } from './notSharingNotice';
import { createOutbox } from './outbox';
import { tellOfEndedShare, tellOfUnsentStop } from './pocketNotices';
import { openMail } from './receive';
import { postFixes } from './sharedFixes';
import { answerWakeUps, registerForWakeUps } from './wakeUps';

/** They share one keyring and one outbox. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The type would repeat each name.
export function contactEffects(runtime: Runtime) {
  const keyring = createKeyring(runtime);
  const outbox = createOutbox(runtime);

  return {
    dropOrphanedPairings: dropOrphanedPairings(runtime, keyring),
    expirePairings: expirePairings(runtime),
    expireShares: expireShares(runtime),
    sealFarewells() {
      const keys = keyring.current();
      if (keys) sealFarewells(runtime, keys);
    },
    keepKeys: keyring.maintain,
    registerForWakeUps: registerForWakeUps(runtime),
    answerWakeUps: answerWakeUps(runtime),
    openMail: openMail(runtime, keyring, outbox),
    alertToEntries: alertToEntries(runtime),
    postHello: postHello(runtime, keyring, outbox),
    postConfirmations: postConfirmations(runtime, keyring, outbox),
    expirePendingPairings: expirePendingPairings(runtime, keyring),
    postFarewells: postFarewells(runtime, outbox),
    tellOfUnsentStop: tellOfUnsentStop(runtime),
    tellOfEndedShare: tellOfEndedShare(runtime),
    noteAreaEntries: noteAreaEntries(runtime, keyring),
    postFixes: postFixes(runtime, keyring, outbox),
    sendFromOutbox: outbox.maintain,
    postponeNotSharingNotice: postponeNotSharingNotice(runtime),
  } satisfies Partial<Effects>;
}
