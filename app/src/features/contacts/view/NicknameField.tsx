import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui/TextField';
import type { NicknameInput } from '../viewModel/useNickname';

interface Props {
  readonly input: NicknameInput;
  readonly onValid?: (nickname: string) => void;
}

export function NicknameField({ input, onValid }: Props): ReactElement {
  const { t } = useTranslation();
  const onChangeText = (typed: string): void => {
    const nickname = input.check(typed);
    if (nickname !== null) onValid?.(nickname);
  };
  return (
    <TextField
      label={t('contact.nickname')}
      hint={t('contact.nicknameHint')}
      error={input.error}
      value={input.text}
      onChangeText={onChangeText}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
