import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { usePrivacyStyles } from '../styles/privacy.styles';
import type { SquaresLayout } from '../viewModel/layOutSquares';

const percent = (share: number): `${number}%` => `${100 * share}%`;

interface Props {
  readonly layout: SquaresLayout;
  readonly caption: string;
}

/** The caption says what the picture shows, so screen readers skip the picture. */
export function Squares({ layout: { squares, aspectRatio, walker }, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = usePrivacyStyles();
  return (
    <View style={styles.figure}>
      <View aria-hidden style={[styles.picture, { aspectRatio }]}>
        {squares.map(({ left, top, width, height, isSent }, index) => (
          <View
            key={index}
            testID={isSent ? 'sent-square' : undefined}
            style={[
              styles.place,
              { left: percent(left), top: percent(top), width: percent(width), height: percent(height) },
            ]}
          >
            <View style={[styles.square, isSent && styles.sentSquare]} />
          </View>
        ))}
        {walker && <View style={[styles.dot, { left: percent(walker.left), top: percent(walker.top) }]} />}
      </View>
      <Text variant="detail" style={styles.caption}>
        {walker ? `${caption} ${t('privacy.dot')}` : caption}
      </Text>
    </View>
  );
}
