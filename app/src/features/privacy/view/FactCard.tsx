import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { usePrivacyStyles } from '../styles/privacy.styles';

interface Props {
  readonly icon: IconName;
  readonly title: string;
  /** Who gets it. */
  readonly detail: string;
  readonly picture?: ReactNode;
  readonly facts: readonly string[];
  /** The values in use. */
  readonly children?: ReactNode;
}

export function FactCard({ icon, title, detail, picture, facts, children }: Props): ReactElement {
  const styles = usePrivacyStyles();
  return (
    <Card>
      <Row lead={icon} title={title} detail={detail} />
      {picture}
      <View role="list" style={styles.facts}>
        {facts.map((fact) => (
          <View key={fact} role="listitem" style={styles.fact}>
            <Text aria-hidden>•</Text>
            <Text style={styles.factText}>{fact}</Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}
