import { confirmPairing, scanOffer, showOffer } from '../src/store/contacts/commands';
import { selectContacts, selectPairingFlow } from '../src/store/contacts/selectors';
import { pass } from './world';

/** Shows a QR code on this phone, and gives its text. */
export async function showCode(phone): Promise<string> {
  void showOffer(phone.runtime);
  await pass();
  const flow = selectPairingFlow(phone.state());
  if (flow.step !== 'showing') throw new Error(`No code is shown: ${JSON.stringify(flow)}`);
  return flow.qrText;
}

export async function scanCode(phone, text: string) {
  void scanOffer(phone.runtime, text);
  await pass();
}

/**
 * Pairs two running phones: `a` shows, `b` scans and both confirm. The nicknames are those of `a` and
 * of `b`, so by default `a` lists "Ben" and `b` lists "Ana". Gives the pairing's id on `a` and on `b`.
 */
export async function pairPhones(a, b, [nameOfA, nameOfB] = ['Ana', 'Ben']): Promise<[string, string]> {
  await scanCode(b, await showCode(a));
  confirmPairing(a.runtime, nameOfB);
  confirmPairing(b.runtime, nameOfA);
  await pass();
  const [onA, onB] = [a, b].map((phone) => selectContacts(phone.state()).at(-1));
  if (onA?.state !== 'active' || onB?.state !== 'active') throw new Error('The phones did not pair.');
  return [onA.pairingId, onB.pairingId];
}
