import { nicknameSchema } from '@cwm/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/useRuntime';
import { selectIsNicknameTaken } from '../../../store/contacts/selectors';

export interface NicknameInput {
  readonly text: string;
  readonly error: string | null;
  /** Takes what was typed. Gives the tidied nickname, or null after showing what is wrong. */
  readonly check: (text: string) => string | null;
}

type Fault = 'nicknameEmpty' | 'nicknameTooLong' | 'nicknameTaken';

export function useNickname(pairingId: string, initial: string): NicknameInput {
  const { t } = useTranslation();
  const { getState } = useRuntime();
  const faultOf = (typed: string): Fault | null => {
    const { data, error } = nicknameSchema.safeParse(typed);
    if (error) return error.issues[0]?.message === 'tooLong' ? 'nicknameTooLong' : 'nicknameEmpty';
    return selectIsNicknameTaken(getState(), pairingId, data) ? 'nicknameTaken' : null;
  };
  const [text, setText] = useState(initial);
  const [fault, setFault] = useState(() => (initial === '' ? null : faultOf(initial)));
  return {
    text,
    error: fault && t(`contact.${fault}`),
    check(typed) {
      const found = faultOf(typed);
      setText(typed);
      setFault(found);
      return found ? null : nicknameSchema.parse(typed);
    },
  };
}
