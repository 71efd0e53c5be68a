import { HOUR_MS, unpackEntries, type AreaEntry, type EntryNews, type Pairing } from '@cwm/core';
import { describeArea } from '../../locales/describe';
import { t } from '../../locales/i18n';
import { formatClock, formatDate } from '../../locales/times';
import { toPhoneTime } from '../clock/clock';
import { notify } from '../device/notifications';
import type { Runtime } from '../runtime';
import { contactActions } from './contactsSlice';

const NAME_THE_DAY_AFTER_MS = 12 * HOUR_MS;

/** A notification may be read hours later, when "just now" would be wrong. */
function describeWhen({ getState, now }: Runtime, { at }: AreaEntry): string {
  const phoneTime = toPhoneTime(getState(), at);
  const time = formatClock(phoneTime);
  return now() - at < NAME_THE_DAY_AFTER_MS
    ? t('contacts.entered.at', { time })
    : t('contacts.entered.onDay', { day: formatDate(phoneTime), time });
}

function alertTo(runtime: Runtime, { pairingId, nickname }: Pairing, entry: AreaEntry): Promise<boolean> {
  return notify(runtime, {
    channel: 'contacts',
    title: t(entry.isRise ? 'contacts.entered.riseTitle' : 'contacts.entered.title', { name: nickname }),
    body: t('contacts.entered.body', { area: describeArea(entry), when: describeWhen(runtime, entry) }),
    target: { pairingId },
  });
}

/**
 * Alerts to the worst of a letter's entries that this phone has not heard of, with its true time. The
 * lesser ones wait for the next letters, or are passed over when the share has ended.
 */
export async function alertToEntries(
  runtime: Runtime,
  pairing: Pairing,
  news: EntryNews,
  isShareOver: boolean,
): Promise<void> {
  const { pairingId, alertsEnabled, entries } = pairing;
  const noteHeard = (serial: number): void =>
    void runtime.dispatch(contactActions.entryHeard({ pairingId, serial }));
  const unheard = unpackEntries(news).filter(({ serial }) => serial > entries.heard);
  const [worst, newest] = [unheard[0], unheard.at(-1)];
  if (!worst || !newest) return;
  if (!alertsEnabled || !runtime.getState().settings.contactAlertsOn) return noteHeard(newest.serial);

  noteHeard((isShareOver ? newest : worst).serial);
  // The next letter repeats the entry, which is the retry.
  if (!(await alertTo(runtime, pairing, worst))) noteHeard(entries.heard);
}
