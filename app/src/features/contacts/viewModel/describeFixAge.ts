import { t } from '../../../locales/i18n';
import { formatAgo } from '../../../locales/times';
import { isStale, type Contact } from '../../../store/contacts/selectors';

export function describeFixAge(fix: NonNullable<Contact['theirFix']>, now: number): string {
  const ago = formatAgo(fix.at, now);
  return isStale(fix, now) ? t('contacts.staleFix', { ago }) : ago;
}
