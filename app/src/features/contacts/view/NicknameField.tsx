import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/ui/TextField';
import type { NicknameInput } from '../viewModel/useNickname';

interface Props {
  readonly input: NicknameInput;
  /** Gets the tidied nickname, or null while what is typed is none. */
  readonly onChange?: (nickname: string | null) => void;
  readonly onBlur?: () => void;
}

export function NicknameField({ input, onChange, onBlur }: Props): ReactElement {
  const { t } = useTranslation();
  const onChangeText = (typed: string): void => {
    const nickname = input.check(typed);
    onChange?.(nickname);
  };
  return (
    <TextField
      label={t('contact.nickname')}
      hint={t('contact.nicknameHint')}
      error={input.error}
      value={input.text}
      onChangeText={onChangeText}
      onBlur={onBlur}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
