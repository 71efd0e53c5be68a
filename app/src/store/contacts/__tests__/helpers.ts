import { sharedKeyOf, unseal } from '@cwm/core';
import { pairPhones } from '../../../../test/pairPhones';
import { pass } from '../../../../test/world';
import { startSharing } from '../commands';
import { selectContacts, selectPairingFlow } from '../selectors';

export { restart } from '../../../../test/world';

export const contactsOf = (phone) => selectContacts(phone.state());
export const contactOf = (phone) => contactsOf(phone)[0];
export const flowOf = (phone) => selectPairingFlow(phone.state()) as any;
export const relayed = (world, type) => world.sent('relay').filter((message) => message.type === type);

/** Ana and Ben, paired, both with contact alerts on. */
export async function pairedPhones(world, osOfA = {}, osOfB = {}) {
  const a = await world.phone({ contactAlertsOn: true }, osOfA);
  const b = await world.phone({ contactAlertsOn: true }, osOfB);
  const [idOnA, idOnB] = await pairPhones(a, b);
  return { a, b, idOnA, idOnB };
}

export async function share(phone, durationMs: number | null = null) {
  const outcome = startSharing(phone.runtime, contactOf(phone).pairingId, durationMs);
  await pass();
  return outcome;
}

export async function moveTo(phone, position, accuracyM = 10) {
  void phone.moveTo(position, accuracyM);
  await pass();
}

/** Every letter so far that this phone's first contact has sealed for it. */
export async function lettersTo(phone, world) {
  const [pairing] = phone.state().contacts.pairings;
  const key = sharedKeyOf(pairing.peerPublicKey, (await phone.runtime.identity.get()).keyPair.secretKey);
  return world.sent('relay').flatMap((message) => unseal(message, key, pairing) ?? []);
}

/** Plays a relay that misbehaves: hands these messages to the phone on its first contact's channel. */
export async function handTo(phone, world, ...messages) {
  const [{ channelId, side }] = phone.state().contacts.pairings;
  const socket = world.server.openSocket();
  await pass();
  socket.send(JSON.stringify({ kind: 'join', channels: [{ channelId, side: 1 - side }] }));
  for (const message of messages) socket.send(JSON.stringify({ ...message, channelId }));
  socket.close();
  await pass();
}

/** Loses each relay message of this phone that `isLost` picks, while its link looks fine. */
export function loseRelays(phone, isLost) {
  const { link } = phone.runtime;
  const send = link.send;
  link.send = (message) => (isLost(message) ? Promise.resolve(true) : send(message));
  return () => void (link.send = send);
}
