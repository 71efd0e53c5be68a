import { PAIRING_NOTICE_KINDS, SECOND_MS } from '@cwm/core';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectCanNotify } from '../../../store/alerts/selectors';
import { acknowledgeNotices, stopSharing } from '../../../store/contacts/commands';
import { selectContacts, selectNoticeNicknames, type Contact } from '../../../store/contacts/selectors';
import {
  isGoingOut,
  selectIsStopHeldUp,
  selectShareObstacle,
  selectUntoldNames,
} from '../../../store/contacts/shareHealth';
import { selectContactsOutage } from '../../../store/link/selectors';

const namesOf = (contacts: Contact[]): string => contacts.map(({ nickname }) => nickname).join(', ');

export function useUnsentStopNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const names = useAppSelector(selectUntoldNames);
  if (!useAppSelector(selectIsStopHeldUp)) return null;
  return {
    icon: 'schedule-send',
    text: names ? t('contacts.stopUnsentNamed', { names }) : t('contacts.stopUnsent'),
  };
}

/** Who gets the user's location, and who should and does not. */
export function useSharingNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useNow(10 * SECOND_MS);
  const viewers = useAppSelector(selectContacts).filter(({ myShare }) => myShare);
  const obstacle = useAppSelector((state) => (viewers.length > 0 ? selectShareObstacle(state) : null));
  if (viewers.length === 0) return null;

  const reached = obstacle ? [] : viewers.filter((viewer) => isGoingOut(viewer, now));
  const missed = viewers.filter((viewer) => !reached.includes(viewer));
  const lines = [
    reached.length > 0 && t('contacts.sharingWith', { names: namesOf(reached) }),
    missed.length > 0 && t('contacts.notGoingOut', { names: namesOf(missed) }),
    obstacle && t(`contacts.obstacle.${obstacle}`),
  ];
  return {
    icon: missed.length > 0 ? 'location-disabled' : 'share-location',
    text: lines.filter(Boolean).join('\n'),
    actions: [
      {
        label: t(viewers.length > 1 ? 'contacts.stopAll' : 'contacts.stop'),
        onPress: () => viewers.forEach(({ pairingId }) => stopSharing(runtime, pairingId)),
      },
    ],
  };
}

/** What has happened to pairings, and to their shares, without the user's doing. */
export function usePairingNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const text = useAppSelector((state) =>
    PAIRING_NOTICE_KINDS.flatMap((kind) => {
      const names = selectNoticeNicknames(state, kind).join(', ');
      return names === '' ? [] : t(`contacts.${kind}`, { names });
    }).join('\n'),
  );
  if (text === '') return null;
  return {
    icon: 'link-off',
    text,
    actions: [{ label: t('common.ok'), onPress: () => acknowledgeNotices(runtime) }],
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
