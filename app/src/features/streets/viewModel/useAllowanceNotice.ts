import { METERED_STREET_BYTES } from '@cwm/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { moreStreetsAllowed } from '../../../store/streets/streetsSlice';
import { describeBytes } from './describeBytes';

/** The offer to go on fetching streets over mobile data. "Not now" lasts until the map is next opened. */
export function useAllowanceNotice(isMapShown: boolean): NoticeProps | null {
  const { t } = useTranslation();
  const { dispatch } = useRuntime();
  const usedUpBytes = useAppSelector(
    ({ streets }) => streets.summary.isOverAllowance && streets.metered?.allowedBytes,
  );
  const [isDeclined, setIsDeclined] = useState(false);
  if (isDeclined && !isMapShown) setIsDeclined(false);

  return useMemo(() => {
    if (!usedUpBytes || isDeclined) return null;
    return {
      icon: 'data-usage',
      text: t('streets.overAllowance', { size: describeBytes(usedUpBytes) }),
      actions: [
        { label: t('common.notNow'), onPress: () => setIsDeclined(true) },
        {
          label: t('streets.goOn', { size: describeBytes(METERED_STREET_BYTES) }),
          onPress: () => dispatch(moreStreetsAllowed()),
        },
      ],
    };
  }, [usedUpBytes, isDeclined, t, dispatch]);
}
