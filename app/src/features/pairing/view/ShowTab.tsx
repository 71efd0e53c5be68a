import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QrPicture } from '../../../components/qr/QrPicture';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../locales/times';

interface Props {
  readonly qrText: string;
  readonly expiresAt: number;
  readonly onRenew: () => void;
}

export function ShowTab({ qrText, expiresAt, onRenew }: Props): ReactElement {
  const { t } = useTranslation();
  const leftMs = expiresAt - useNow();
  if (leftMs <= 0) {
    return (
      <>
        <Notice icon="timer-off" text={t('pair.offerExpired')} />
        <Button label={t('pair.newCode')} onPress={onRenew} />
      </>
    );
  }
  return (
    <>
      <QrPicture text={qrText} label={t('pair.qrLabel')} />
      <Text variant="label" centred>
        {t('area.expires', { countdown: formatCountdown(leftMs) })}
      </Text>
      <Text variant="detail" centred>
        {t('pair.showHint')}
      </Text>
    </>
  );
}
