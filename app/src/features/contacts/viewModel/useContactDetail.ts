import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppNavigation, type Routes } from '../../../navigation/routes';
import { endPairing, renameContact, setContactAlerts } from '../../../store/contacts/commands';
import type { Contact } from '../../../store/contacts/selectors';
import { useShowOnMap } from '../../map/viewModel/useShowOnMap';
import { useContact } from './useContacts';

interface ContactDetail {
  /** Undefined once the pairing has ended. */
  readonly contact: Contact | undefined;
  readonly confirmingEnd: boolean;
  readonly setConfirmingEnd: (confirming: boolean) => void;
  readonly rename: (nickname: string) => void;
  readonly setAlerts: (enabled: boolean) => void;
  readonly showOnMap: (() => void) | null;
  readonly end: () => void;
}

export function useContactDetail(): ContactDetail {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { pairingId } = useRoute<RouteProp<Routes, 'ContactDetail'>>().params;
  const contact = useContact(pairingId);
  const [confirmingEnd, setConfirmingEnd] = useState(false);

  const hasEnded = !contact;
  useEffect(() => {
    if (hasEnded) navigation.popTo('Contacts');
  }, [hasEnded, navigation]);

  return {
    contact,
    confirmingEnd,
    setConfirmingEnd,
    rename: (nickname) => renameContact(runtime, pairingId, nickname),
    setAlerts: (enabled) => setContactAlerts(runtime, pairingId, enabled),
    showOnMap: useShowOnMap(contact),
    end() {
      endPairing(runtime, pairingId);
    },
  };
}
