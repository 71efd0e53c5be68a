import type { ReactElement } from 'react';
import { Text } from '../../../components/ui/Text';
import { useContactStyles } from '../styles/contacts.styles';

export function SafetyCode({ code }: { readonly code: string }): ReactElement {
  return (
    <Text
      variant="title"
      centred
      testID="safety-code"
      style={useContactStyles().code}
      // A screen reader would say "082 827" as numbers. A browser reads the label only of an element with a role.
      role="img"
      aria-label={[...code].join(', ')}
    >
      {`${code.slice(0, 3)} ${code.slice(3)}`}
    </Text>
  );
}
