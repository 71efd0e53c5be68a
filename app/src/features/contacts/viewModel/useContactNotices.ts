import { SECOND_MS } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectCanNotify } from '../../../store/alerts/selectors';
import { acknowledgeEnded, acknowledgeUnconfirmed, stopSharing } from '../../../store/contacts/commands';
import {
  selectContacts,
  selectEndedNicknames,
  selectUnconfirmedNicknames,
  type Contact,
} from '../../../store/contacts/selectors';
import { isGoingOut, selectIsStopHeldUp, selectShareObstacle } from '../../../store/contacts/shareHealth';
import { selectContactsOutage } from '../../../store/link/selectors';

const namesOf = (contacts: Contact[]): string => contacts.map(({ nickname }) => nickname).join(', ');

export function useUnsentStopNotice(): NoticeProps | null {
  const { t } = useTranslation();
  return useAppSelector(selectIsStopHeldUp)
    ? { icon: 'schedule-send', text: t('contacts.stopUnsent') }
    : null;
}

/** Who gets the user's location, who should and does not, and who has yet to hear of a Stop. */
export function useSharingNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useNow(10 * SECOND_MS);
  const viewers = useAppSelector(selectContacts).filter(({ myShare }) => myShare);
  const obstacle = useAppSelector((state) => (viewers.length > 0 ? selectShareObstacle(state) : null));
  const unsentStop = useUnsentStopNotice();
  if (viewers.length === 0) return unsentStop;

  const reached = obstacle ? [] : viewers.filter((viewer) => isGoingOut(viewer, now));
  const missed = viewers.filter((viewer) => !reached.includes(viewer));
  const lines = [
    reached.length > 0 && t('contacts.sharingWith', { names: namesOf(reached) }),
    missed.length > 0 && t('contacts.notGoingOut', { names: namesOf(missed) }),
    obstacle && t(`contacts.obstacle.${obstacle}`),
    unsentStop?.text,
  ];
  return {
    icon: missed.length > 0 ? 'location-disabled' : 'share-location',
    text: lines.filter(Boolean).join('\n'),
    actions: [
      {
        label: t('contacts.stop'),
        onPress: () => viewers.forEach(({ pairingId }) => stopSharing(runtime, pairingId)),
      },
    ],
  };
}

const ENDINGS = {
  ended: { select: selectEndedNicknames, acknowledge: acknowledgeEnded },
  unconfirmed: { select: selectUnconfirmedNicknames, acknowledge: acknowledgeUnconfirmed },
};

export function useEndedNotice(how: keyof typeof ENDINGS): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { select, acknowledge } = ENDINGS[how];
  const nicknames = useAppSelector(select);
  if (nicknames.length === 0) return null;
  return {
    icon: 'person-off',
    text: t(`contacts.${how}`, { names: nicknames.join(', ') }),
    actions: [{ label: t('common.ok'), onPress: () => acknowledge(runtime) }],
  };
}

export function useContactsOfflineNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const outage = useAppSelector(selectContactsOutage);
  return outage && { icon: 'cloud-off', text: t(`contacts.${outage}`) };
}

export function useContactAlertsReach(): 'fine' | 'off' | 'blocked' {
  return useAppSelector((state) => {
    if (!state.settings.contactAlertsOn) return 'off';
    return selectCanNotify(state, ['contacts']) ? 'fine' : 'blocked';
  });
}
