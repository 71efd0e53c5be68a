import type { Effect, Runtime } from '../runtime';
import { noteAreaEntries } from './areaEntries';
import { sendConfirmations } from './confirmations';
import { dropOrphanedPairings, expirePairings, expirePendingPairings, expireShares } from './expiry';
import { sealFarewells, sendFarewells } from './farewells';
import { sayHello } from './handshake';
import { createKeyring } from './keyring';
import { openMail } from './receive';
import { sendFixes } from './sendFixes';
import { putOffShareWatchdog } from './shareWatchdog';
import { tellOfUnsentStop } from './unsentStop';
import { answerWakeUps, registerForWakeUps } from './wakeUps';

/** In order: what has run out ends, what has arrived is read, and only then is anything sent. */
export function contactEffects(runtime: Runtime): Effect[] {
  const keyring = createKeyring(runtime);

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
    openMail(runtime, keyring),
    sayHello(runtime, keyring),
    sendConfirmations(runtime, keyring),
    expirePendingPairings(runtime, keyring),
    sendFarewells(runtime),
    tellOfUnsentStop(runtime),
    noteAreaEntries(runtime, keyring),
    sendFixes(runtime, keyring),
    putOffShareWatchdog(runtime),
  ];
}
