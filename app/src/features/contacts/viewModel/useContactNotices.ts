import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { acknowledgeEnded, acknowledgeUnconfirmed, stopSharing } from '../../../store/contacts/commands';
import {
  selectContacts,
  selectEndedNicknames,
  selectUnconfirmedNicknames,
} from '../../../store/contacts/selectors';
import { selectContactsOutage } from '../../../store/link/selectors';

export function useSharingNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const viewers = useAppSelector(selectContacts).filter(({ myShare }) => myShare);
  if (viewers.length === 0) return null;
  return {
    icon: 'share-location',
    text: t('contacts.sharingWith', { names: viewers.map(({ nickname }) => nickname).join(', ') }),
    actions: [
      {
        label: t('contacts.stop'),
        onPress: () => viewers.forEach(({ pairingId }) => void stopSharing(runtime, pairingId)),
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
  return useAppSelector(({ settings, device }) => {
    if (!settings.contactAlertsOn) return 'off';
    return device.access && device.access.notifications !== 'granted' ? 'blocked' : 'fine';
  });
}
