import { nicknameSchema } from '@cwm/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface NicknameInput {
  readonly text: string;
  readonly error: string | null;
  /** Takes what was typed. Gives the tidied nickname, or null after showing what is wrong. */
  readonly check: (text: string) => string | null;
}

export function useNickname(initial: string): NicknameInput {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  return {
    text,
    error,
    check(typed) {
      const result = nicknameSchema.safeParse(typed);
      const fault =
        result.error?.issues[0]?.message === 'tooLong' ? 'contact.nicknameTooLong' : 'contact.nicknameEmpty';
      setText(typed);
      setError(result.success ? null : t(fault));
      return result.data ?? null;
    },
  };
}
