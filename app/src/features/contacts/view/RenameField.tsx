import { useState, type ReactElement } from 'react';
import { useNickname } from '../viewModel/useNickname';
import { NicknameField } from './NicknameField';

interface Props {
  readonly pairingId: string;
  readonly nickname: string;
  readonly onRename: (nickname: string) => void;
}

/**
 * Saves as the user types, so that leaving loses nothing. While the text is no nickname, the one from
 * before this edit stands, and not whatever the text passed through on its way there.
 */
export function RenameField({ pairingId, nickname, onRename }: Props): ReactElement {
  const input = useNickname(pairingId, nickname);
  const [beforeEdit, setBeforeEdit] = useState(nickname);
  return (
    <NicknameField
      input={input}
      onChange={(typed) => onRename(typed ?? beforeEdit)}
      onBlur={() => setBeforeEdit(nickname)}
    />
  );
}
