import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { acknowledgeEnded, stopSharing } from '../../../store/contacts/commands';
import { selectContacts, selectEndedNicknames } from '../../../store/contacts/selectors';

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

export function useEndedNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const nicknames = useAppSelector(selectEndedNicknames);
  if (nicknames.length === 0) return null;
  return {
    icon: 'person-off',
    text: t('contacts.ended', { names: nicknames.join(', ') }),
    actions: [{ label: t('common.ok'), onPress: () => acknowledgeEnded(runtime) }],
  };
}

export function useContactAlertsReach(): 'fine' | 'off' | 'blocked' {
  return useAppSelector(({ settings, device }) => {
    if (!settings.contactAlertsOn) return 'off';
    return device.access && device.access.notifications !== 'granted' ? 'blocked' : 'fine';
  });
}
