import { SECOND_MS } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { formatAgo, formatClock } from '../../../locales/times';
import { toPhoneTime } from '../../../store/clock/clock';
import type { Contact } from '../../../store/contacts/selectors';
import { describeFixAge } from './describeFixAge';

interface SharingWords {
  readonly mine: string;
  readonly theirs: string;
  readonly lastSent: string | undefined;
  readonly lastFix: string | undefined;
}

export function useSharingWords({ myShare, theirFix }: Contact): SharingWords {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND_MS);
  const endsAt = useAppSelector((state) => (myShare?.endsAt ? toPhoneTime(state, myShare.endsAt) : null));
  const theirSide = {
    theirs: t(theirFix ? 'contacts.theirsOn' : 'contacts.theirsOff'),
    lastFix: theirFix ? t('contacts.lastFix', { ago: describeFixAge(theirFix, now) }) : undefined,
  };
  if (!myShare) return { ...theirSide, mine: t('contacts.mineOff'), lastSent: undefined };
  const { lastSentAt } = myShare;
  return {
    ...theirSide,
    mine: endsAt === null ? t('contacts.mineOpen') : t('contacts.mineUntil', { time: formatClock(endsAt) }),
    lastSent:
      lastSentAt === null
        ? t('contacts.notSentYet')
        : t('contacts.lastSent', { ago: formatAgo(lastSentAt, now) }),
  };
}
