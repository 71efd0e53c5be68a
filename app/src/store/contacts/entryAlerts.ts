import { HOUR_MS, phoneTagOf, severityOf, type AreaEntry, type Pairing } from '@cwm/core';
import { describeArea } from '../../locales/describe';
import { t } from '../../locales/i18n';
import { formatClock, formatDate } from '../../locales/times';
import type { LocalNotification } from '../../services/types';
import { selectCanNotify } from '../alerts/selectors';
import { toPhoneTime } from '../clock/clock';
import { notify } from '../device/notifications';
import type { Effect, Runtime } from '../runtime';
import { contactActions } from './contactsSlice';
import { selectPairings } from './selectors';

const NAME_THE_DAY_AFTER_MS = 12 * HOUR_MS;

/** With a clock time, because a notification may be read hours later, when "just now" would be wrong. */
function describeEntry({ getState, now }: Runtime, entry: AreaEntry): string {
  const phoneTime = toPhoneTime(getState(), entry.at);
  const time = formatClock(phoneTime);
  const when =
    now() - entry.at < NAME_THE_DAY_AFTER_MS
      ? t('contacts.entered.at', { time })
      : t('contacts.entered.onDay', { day: formatDate(phoneTime), time });
  return t('contacts.entered.body', { area: describeArea(entry), when });
}

/** It replaces the contact's last one, which may be unread, so it also lists the other entries. */
function notificationOf(runtime: Runtime, pairing: Pairing, lead: AreaEntry): LocalNotification {
  const { pairingId, peerPublicKey, nickname: name, theirEntries } = pairing;
  const others = theirEntries
    .filter((entry) => entry !== lead)
    .map((entry) =>
      t(entry.serial < lead.serial ? 'contacts.entered.earlier' : 'contacts.entered.also', {
        entry: describeEntry(runtime, entry),
      }),
    );
  return {
    id: `contact-${phoneTagOf(peerPublicKey)}`,
    channel: 'contacts',
    title: t(lead.isRise ? 'contacts.entered.riseTitle' : 'contacts.entered.title', { name }),
    body: [describeEntry(runtime, lead), ...others].join('\n'),
    namesFight: lead.category === 'fight',
    target: { pairingId },
  };
}

/** The banner of the open app tells the user too, even when the system shows nothing. */
async function tellOfEntries(runtime: Runtime, pairing: Pairing): Promise<void> {
  const { pairingId, alertsEnabled, theirEntries, entries } = pairing;
  const { settings, device } = runtime.getState();
  const untold = theirEntries.filter(({ serial }) => serial > entries.heard);
  const [worst] = untold.sort((a, b) => severityOf(b) - severityOf(a));
  if (worst && alertsEnabled && settings.contactAlertsOn) {
    const isShown = await notify(runtime, notificationOf(runtime, pairing, worst));
    if (!isShown && !device.inFront) return;
  }
  const serial = Math.max(...theirEntries.map((entry) => entry.serial));
  runtime.dispatch(contactActions.entriesTold({ pairingId, serial }));
  await runtime.save();
}

/**
 * Keeps one notification for each contact, which sounds once for all the entries that are new. One that
 * was not shown is tried again with the next letter, when the app is opened and when notifications are allowed.
 */
export function alertToEntries(runtime: Runtime): Effect {
  const lastTries = new Map<string, { occasion: string; isUnderWay: boolean }>();

  return () => {
    const state = runtime.getState();
    for (const pairing of selectPairings(state)) {
      const { pairingId, theirEntries, heard } = pairing;
      if (theirEntries.length === 0) continue;
      const occasion = [heard.share, state.device.inFront, selectCanNotify(state, ['contacts'])].join();
      const last = lastTries.get(pairingId);
      if (last?.isUnderWay || last?.occasion === occasion) continue;
      const attempt = { occasion, isUnderWay: true };
      lastTries.set(pairingId, attempt);
      const telling = tellOfEntries(runtime, pairing).finally(() => {
        attempt.isUnderWay = false;
        runtime.tick();
      });
      void runtime.track(telling);
    }
  };
}
