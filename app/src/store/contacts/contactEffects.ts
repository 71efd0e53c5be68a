import type { Effect, Runtime } from '../runtime';
import { noteAreaEntries } from './areaEntries';
import { postConfirmations } from './confirmations';
import { alertToEntries } from './entryAlerts';
import { dropOrphanedPairings, expirePairings, expirePendingPairings, expireShares } from './expiry';
import { sealFarewells, postFarewells } from './farewells';
import { postHello } from './handshake';
import { createKeyring } from './keyring';
import { createOutbox } from './outbox';
import { tellOfEndedShare, tellOfUnsentStop } from './pocketNotices';
import { openMail } from './receive';
import { postFixes } from './sharedFixes';
import { putOffShareWatchdog } from './shareWatchdog';
import { answerWakeUps, registerForWakeUps } from './wakeUps';

/** In order: what has run out ends, what has arrived is read, and only then is anything sent. */
export function contactEffects(runtime: Runtime): Effect[] {
  const keyring = createKeyring(runtime);
  const outbox = createOutbox(runtime);

  return [
    dropOrphanedPairings(runtime, keyring),
    expirePairings(runtime),
    expireShares(runtime),
    () => {
      const keys = keyring.current();
      if (keys) sealFarewells(runtime, keys);
    },
    keyring.maintain,
    registerForWakeUps(runtime),
    answerWakeUps(runtime),
    openMail(runtime, keyring, outbox),
    alertToEntries(runtime),
    postHello(runtime, keyring, outbox),
    postConfirmations(runtime, keyring, outbox),
    expirePendingPairings(runtime, keyring),
    postFarewells(runtime, outbox),
    tellOfUnsentStop(runtime),
    tellOfEndedShare(runtime),
    noteAreaEntries(runtime, keyring),
    postFixes(runtime, keyring, outbox),
    outbox.maintain,
    putOffShareWatchdog(runtime),
  ];
}
