import type { ReactElement } from 'react';
import { Text } from '../../../components/ui/Text';
import { useContactStyles } from '../styles/contacts.styles';

export function SafetyCode({ code }: { readonly code: string }): ReactElement {
  return (
    <Text variant="title" centred testID="safety-code" style={useContactStyles().code}>
      {`${code.slice(0, 3)} ${code.slice(3)}`}
    </Text>
  );
}
