import { HOUR_MS, MINUTE_MS } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Notices } from '../../../components/ui/Notices';
import { Text } from '../../../components/ui/Text';
import { useLocationNotice } from '../../permissions/viewModel/useAccessNotices';
import { SHARE_DURATIONS_MS } from '../viewModel/useContacts';

interface Props {
  readonly nickname: string;
  readonly onChoose: (durationMs: number | null) => void;
  readonly onClose: () => void;
}

export function ShareSheet({ nickname, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const locationNotice = useLocationNotice();
  const describe = (ms: number | null): string => {
    if (ms === null) return t('contacts.durations.open');
    return ms < HOUR_MS
      ? t('contacts.durations.minutes', { value: ms / MINUTE_MS })
      : t('contacts.durations.hours', { value: ms / HOUR_MS });
  };
  return (
    <BottomSheet title={t('contacts.shareWith', { name: nickname })} onClose={onClose}>
      <Notices notices={[locationNotice && { ...locationNotice, text: t('contacts.needsLocation') }]} />
      <Text variant="detail">{t('contacts.shareNote')}</Text>
      {SHARE_DURATIONS_MS.map((ms) => (
        <Button
          key={String(ms)}
          compact
          variant="outline"
          label={describe(ms)}
          disabled={locationNotice !== null}
          onPress={() => onChoose(ms)}
        />
      ))}
    </BottomSheet>
  );
}
