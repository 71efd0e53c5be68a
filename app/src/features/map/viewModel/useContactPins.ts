import { initialsOf, SECOND_MS } from '@cwm/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactPin } from '../../../components/map/mapProps';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { isStale, selectContacts } from '../../../store/contacts/selectors';
import { describeFixAge } from '../../contacts/viewModel/describeFixAge';

const AGE_STEP_MS = 15 * SECOND_MS;
const NO_PINS: ContactPin[] = [];

export function useContactPins(): readonly ContactPin[] {
  const { t } = useTranslation();
  const contacts = useAppSelector(selectContacts);
  // In steps, so that the passing seconds do not redraw the map.
  const now = Math.floor(useNow(AGE_STEP_MS) / AGE_STEP_MS) * AGE_STEP_MS;
  return useMemo(() => {
    const pins = contacts.flatMap(({ pairingId, nickname, theirFix }): ContactPin[] => {
      if (!theirFix) return [];
      const age = describeFixAge(theirFix, now);
      return [
        {
          id: pairingId,
          lat: theirFix.lat,
          lng: theirFix.lng,
          initials: initialsOf(nickname),
          age,
          stale: isStale(theirFix, now),
          accessibilityLabel: t('contacts.pin', { name: nickname, age }),
        },
      ];
    });
    return pins.length > 0 ? pins : NO_PINS;
  }, [contacts, now, t]);
}
