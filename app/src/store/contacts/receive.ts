import { SECOND_MS, unseal, type AreaEntry, type FixBody, type RelayMessage } from '@cwm/core';
import { describeArea } from '../../locales/describe';
import { t } from '../../locales/i18n';
import { formatAgo } from '../../locales/times';
import { notify } from '../device/notifications';
import type { Effect, Runtime } from '../runtime';
import { answerConfirmation } from './confirmations';
import { contactActions } from './contactsSlice';
import { answerHello, receiveAnswer } from './handshake';
import type { Keyring, Keys } from './keyring';
import { flowActions } from './pairingFlowSlice';
import { CONFIRM_WITHIN_MS, type Pairing } from './records';
import { selectPairings } from './selectors';

// The two phones' deadlines lie a moment apart, and the first to pass ends the pairing for both.
const DEADLINE_SLACK_MS = 20 * SECOND_MS;

function alertToEntry(runtime: Runtime, pairing: Pairing, entry: AreaEntry): void {
  const { pairingId, nickname, alertsEnabled, entries } = pairing;
  if (entry.serial <= entries.heard) return;
  runtime.dispatch(contactActions.entryHeard({ pairingId, serial: entry.serial }));
  if (!alertsEnabled || !runtime.getState().settings.contactAlertsOn) return;
  void notify(runtime, {
    channel: 'contacts',
    title: t('contacts.entered.title', { name: nickname }),
    body: t('contacts.entered.body', { area: describeArea(entry), ago: formatAgo(entry.at, runtime.now()) }),
    target: { pairingId },
  }).then((shown) => {
    // The next fix repeats the entry, which is the retry.
    if (!shown) runtime.dispatch(contactActions.entryHeard({ pairingId, serial: entries.heard }));
  });
}

function receiveFix(runtime: Runtime, pairing: Pairing, counter: number, body: FixBody): void {
  const { position, at, endsAt, entry } = body;
  const now = runtime.now();
  const isRunning = endsAt === null || now < endsAt;
  const fix = isRunning ? { ...position, at: Math.min(at, now), endsAt } : null;
  runtime.dispatch(contactActions.peerShareHeard({ pairingId: pairing.pairingId, counter, fix }));
  if (isRunning && entry) alertToEntry(runtime, pairing, entry);
}

function receiveUnpair({ dispatch, now }: Runtime, { pairingId, state, createdAt }: Pairing): void {
  dispatch(contactActions.pairingLost({ pairingId }));
  const ranOut = now() >= createdAt + CONFIRM_WITHIN_MS - DEADLINE_SLACK_MS;
  if (state === 'comparing') dispatch(flowActions.failed(ranOut ? 'timedOut' : 'cancelled'));
}

function receiveLetter(runtime: Runtime, keys: Keys, pairing: Pairing, message: RelayMessage): void {
  const letter = unseal(message, keys.sharedWith(pairing.peerPublicKey), pairing);
  if (!letter) return;
  const { body, counter } = letter;
  const { pairingId, heard, state } = pairing;

  if (body.type === 'unpair') return receiveUnpair(runtime, pairing);
  if (body.type === 'confirm' && counter > heard.confirm) {
    runtime.dispatch(contactActions.peerConfirmed({ pairingId, counter, now: runtime.now() }));
    if (state !== 'comparing' && !body.isAnswer) answerConfirmation(runtime, keys, pairingId);
  }

  if (state === 'comparing' || counter <= heard.share) return;
  if (body.type === 'shareStop')
    runtime.dispatch(contactActions.peerShareHeard({ pairingId, counter, fix: null }));
  if (body.type === 'fix' || body.type === 'areaEnter') {
    // Only an active pairing sends fixes, so one stands in for a confirmation that was lost.
    if (state === 'pending')
      runtime.dispatch(contactActions.peerConfirmed({ pairingId, counter, now: runtime.now() }));
    receiveFix(runtime, pairing, counter, body);
  }
}

/** The channel decides how a message is opened. Its outer type and time are never read. */
function receiveRelay(runtime: Runtime, keys: Keys, message: RelayMessage): void {
  const state = runtime.getState();
  const { offers, scan } = state.pairingFlow;
  const pairing = selectPairings(state).find(({ channelId }) => channelId === message.channelId);
  const offer = offers.find(({ meetingId }) => meetingId === message.channelId);
  // If hashing fails, the scanner's next hello tries again.
  const attempt = (work: Promise<void>): void => void Promise.allSettled([runtime.track(work)]);

  if (pairing) runtime.together(() => receiveLetter(runtime, keys, pairing, message));
  else if (offer) attempt(answerHello(runtime, keys, offer, message));
  else if (scan?.meetingId === message.channelId) attempt(receiveAnswer(runtime, keys, scan, message));
}

/** Opens what arrives. While the key cannot be read, the newest of each kind waits, as it would at the relay. */
export function openMail(runtime: Runtime, keyring: Keyring): Effect {
  const unopened = new Map<string, RelayMessage>();
  const openAll = (): void => {
    const keys = keyring.current();
    if (!keys) return;
    for (const [slot, message] of unopened) {
      unopened.delete(slot);
      receiveRelay(runtime, keys, message);
    }
  };
  runtime.link.onRelay((message) => {
    const slot = message.channelId + message.type;
    unopened.delete(slot);
    unopened.set(slot, message);
    openAll();
  });
  return openAll;
}
