import type { Effect, Runtime } from '../runtime';
import { noteAreaEntries } from './areaEntries';
import { answerWakeUps, joinChannels } from './channels';
import { sendConfirmations } from './confirmations';
import { dropOrphanedPairings, expirePairings, expirePendingPairings, expireShares } from './expiry';
import { sealFarewells, sendFarewells } from './farewells';
import { sayHello } from './handshake';
import { createKeyring } from './keyring';
import { receiveRelay } from './receive';
import { sendFixes } from './sendFixes';
import { putOffShareWatchdog } from './shareWatchdog';

/** In order: what has run out ends, the channels are joined, and only then is anything sent. */
export function contactEffects(runtime: Runtime): Effect[] {
  const keyring = createKeyring(runtime);
  runtime.link.onRelay((message) => {
    const keys = keyring.current();
    if (keys) receiveRelay(runtime, keys, message);
  });

  return [
    dropOrphanedPairings(runtime, keyring),
    expirePairings(runtime),
    expireShares(runtime),
    () => {
      const keys = keyring.current();
      if (keys) sealFarewells(runtime, keys);
    },
    keyring.maintain,
    answerWakeUps(runtime),
    joinChannels(runtime, keyring),
    sayHello(runtime, keyring),
    sendConfirmations(runtime, keyring),
    expirePendingPairings(runtime, keyring),
    sendFarewells(runtime),
    noteAreaEntries(runtime, keyring),
    sendFixes(runtime, keyring),
    putOffShareWatchdog(runtime),
  ];
}
