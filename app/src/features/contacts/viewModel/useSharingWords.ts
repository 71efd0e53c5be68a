import { SECOND_MS } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { formatAgo, formatClock } from '../../../locales/times';
import { toPhoneTime } from '../../../store/clock/clock';
import type { Contact } from '../../../store/contacts/selectors';
import { selectHearsContacts, selectShareObstacle } from '../../../store/contacts/shareHealth';
import { describeFixAge } from './describeFixAge';

interface SharingWords {
  readonly mine: string;
  readonly theirs: string;
  /** They are known to be sharing. */
  readonly isTheirsOn: boolean;
  readonly lastSent: string | undefined;
  readonly lastFix: string | undefined;
}

function useClockTime(serverTime: number | null | undefined): string | null {
  return useAppSelector((state) => (serverTime ? formatClock(toPhoneTime(state, serverTime)) : null));
}

export function useSharingWords({ myShare, theirFix }: Contact): SharingWords {
  const { t } = useTranslation();
  const now = useNow(10 * SECOND_MS);
  const myEnd = useClockTime(myShare?.endsAt);
  const theirEnd = useClockTime(theirFix?.endsAt);
  const hearsContacts = useAppSelector(selectHearsContacts);
  const obstacle = useAppSelector(selectShareObstacle);

  const describeTheirs = (): string => {
    if (!hearsContacts) return t('contacts.theirsUnknown');
    if (!theirFix) return t('contacts.theirsOff');
    return theirEnd === null ? t('contacts.theirsOpen') : t('contacts.theirsUntil', { time: theirEnd });
  };
  const theirSide = {
    theirs: describeTheirs(),
    isTheirsOn: hearsContacts && theirFix !== null,
    lastFix: theirFix ? t('contacts.lastFix', { ago: describeFixAge(theirFix, now) }) : undefined,
  };
  if (!myShare) return { ...theirSide, mine: t('contacts.mineOff'), lastSent: undefined };
  const { lastSentAt } = myShare;
  const lastSent =
    lastSentAt === null
      ? t('contacts.notSentYet')
      : t('contacts.lastSent', { ago: formatAgo(lastSentAt, now) });
  return {
    ...theirSide,
    mine: myEnd === null ? t('contacts.mineOpen') : t('contacts.mineUntil', { time: myEnd }),
    lastSent: obstacle ? `${lastSent}. ${t(`contacts.obstacle.${obstacle}`)}` : lastSent,
  };
}
