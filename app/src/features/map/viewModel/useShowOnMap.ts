import { useAppSelector } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIsUnlocked } from '../../../store/account/selectors';
import type { Contact } from '../../../store/contacts/selectors';

/** Leads from any screen to this contact on the map. Null while there is no position, or no map. */
export function useShowOnMap(contact: Contact | undefined): (() => void) | null {
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  if (!isUnlocked || !contact?.theirFix) return null;
  return () => navigation.popTo('Home', { show: { pairingId: contact.pairingId } });
}
