import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { NicknameField } from '../../contacts/view/NicknameField';
import { SafetyCode } from '../../contacts/view/SafetyCode';
import { useNickname } from '../../contacts/viewModel/useNickname';
import type { Comparison } from '../viewModel/usePairing';

interface Props extends Comparison {
  readonly onConfirm: (nickname: string) => void;
  readonly onCancel: () => void;
}

export function CompareCodes({
  pairingId,
  earlierNickname,
  safetyCode,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const input = useNickname(pairingId, earlierNickname ?? '');
  const confirm = (): void => {
    const nickname = input.check(input.text);
    if (nickname !== null) onConfirm(nickname);
  };
  return (
    <>
      <Text role="heading" variant="heading" centred>
        {t('pair.compareTitle')}
      </Text>
      <SafetyCode code={safetyCode} />
      <Text variant="detail" centred>
        {t('pair.compare')}
      </Text>
      {earlierNickname !== undefined && (
        <Notice icon="sync" text={t('pair.renewal', { name: earlierNickname })} />
      )}
      <NicknameField input={input} />
      <Button label={t('pair.confirm')} onPress={confirm} />
      <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
    </>
  );
}
