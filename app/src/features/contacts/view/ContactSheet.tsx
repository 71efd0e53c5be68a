import { initialsOf } from '@cwm/core';
import { useEffect, type ReactElement } from 'react';
import { Disc } from '../../../components/ui/Disc';
import { Row } from '../../../components/ui/Row';
import { Sheet } from '../../../components/ui/Sheet';
import type { Contact } from '../../../store/contacts/selectors';
import { useContact } from '../viewModel/useContacts';
import { useSharingWords } from '../viewModel/useSharingWords';

interface Props {
  readonly pairingId: string;
  readonly onClose: () => void;
}

function TheirShare({ contact }: { readonly contact: Contact }): ReactElement {
  const { theirs, lastFix } = useSharingWords(contact);
  return (
    <Row lead={<Disc initials={initialsOf(contact.nickname)} size={50} />} title={theirs} detail={lastFix} />
  );
}

/** Stands under the map while that shows a contact: how old the position is, and until when they share. */
export function ContactSheet({ pairingId, onClose }: Props): ReactElement | null {
  const contact = useContact(pairingId);
  // The map's controls give way to a sheet, and must come back when the pairing ends under this one.
  useEffect(() => {
    if (!contact) onClose();
  }, [contact, onClose]);
  if (!contact) return null;
  return (
    <Sheet title={contact.nickname} onClose={onClose}>
      <TheirShare contact={contact} />
    </Sheet>
  );
}
