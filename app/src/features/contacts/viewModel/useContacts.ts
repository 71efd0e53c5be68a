import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectIsUnlocked } from '../../../store/account/selectors';
import { startSharing, stopSharing } from '../../../store/contacts/commands';
import { selectContacts, type Contact } from '../../../store/contacts/selectors';
import { toastShown } from '../../../store/device/screenSlice';

export { SHARE_DURATIONS_MS } from '../../../store/contacts/commands';

interface Contacts {
  readonly contacts: readonly Contact[];
  /** Pairing and new shares need a subscription. Ending either never does. */
  readonly isUnlocked: boolean;
  /** The contact whose Share Sheet is open. */
  readonly choosingFor: Contact | null;
  readonly chooseDuration: (pairingId: string | null) => void;
  readonly share: (pairingId: string, durationMs: number | null) => void;
  readonly stop: (pairingId: string) => void;
}

/** Undefined once the pairing has ended. */
export function useContact(pairingId: string): Contact | undefined {
  return useAppSelector(selectContacts).find((contact) => contact.pairingId === pairingId);
}

export function useContacts(onShareStarted: () => void): Contacts {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const contacts = useAppSelector(selectContacts);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [choosingId, chooseDuration] = useState<string | null>(null);
  if (choosingId && !isUnlocked) chooseDuration(null);
  return {
    contacts,
    isUnlocked,
    choosingFor: contacts.find(({ pairingId }) => pairingId === choosingId) ?? null,
    chooseDuration,
    share(pairingId, durationMs) {
      chooseDuration(null);
      void startSharing(runtime, pairingId, durationMs).then((outcome) => {
        if (outcome === 'started') onShareStarted();
        else runtime.dispatch(toastShown(t('pair.failure.keyUnavailable')));
      });
    },
    stop(pairingId) {
      stopSharing(runtime, pairingId);
    },
  };
}
