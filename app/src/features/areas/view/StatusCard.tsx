import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disc } from '../../../components/ui/Disc';
import { CATEGORY_ICONS, Icon, type IconName } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text, TextScaleLimit } from '../../../components/ui/Text';
import { LEVEL_COLOURS, useTheme } from '../../../theme/theme';
import { useIsCramped, useIsShort } from '../../../theme/useIsCramped';
import { useAreaStyles } from '../styles/areas.styles';
import { useStatus, type AreaStatus, type QuietStatus } from '../viewModel/useStatus';
import { AreaDisc } from './AreaDisc';
import { WayOutStrip } from './WayOutStrip';

// The card has up to five lines, and the list that it opens gives them at the user's full text size.
const MAX_SCALE = 1.3;

const QUIET_ICONS: Record<QuietStatus['face'], IconName> = {
  clear: 'radar',
  noLocation: 'location-off',
  weak: 'gps-not-fixed',
  locating: 'location-searching',
  offline: 'cloud-off',
  loading: 'hourglass-top',
};

function QuietFace({ face, headline, detail, shortDetail }: QuietStatus): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  return (
    <Row lead={QUIET_ICONS[face]} title={headline} detail={isCramped ? (shortDetail ?? undefined) : detail}>
      <Icon name="chevron-right" color={theme.secondaryText} />
    </Row>
  );
}

function AreaFace({ face, area, headline, what, detail, wayOut, otherCount }: AreaStatus): ReactElement {
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const theme = useTheme();
  const [isCramped, isShort] = [useIsCramped(), useIsShort()];
  const { fill, onFill } = LEVEL_COLOURS[area.level];
  const ink = face === 'inside' ? onFill : undefined;
  const disc = ink ? (
    <Disc icon={CATEGORY_ICONS[area.category]} fill={ink} color={fill} />
  ) : (
    <AreaDisc area={area} />
  );
  return (
    <>
      <View style={styles.face}>
        {!isCramped && disc}
        <View style={styles.words}>
          <View style={styles.headRow}>
            <Text variant="heading" color={ink} style={[styles.grow, !isShort && styles.headline]}>
              {headline}
            </Text>
            {otherCount > 0 && !isShort && (
              <Text variant="detail" color={ink} style={styles.more}>
                {t('status.more', { more: otherCount })}
              </Text>
            )}
            <Icon name="chevron-right" color={ink ?? theme.secondaryText} />
          </View>
          <Text variant="label" color={ink}>
            {what}
          </Text>
          <Text variant="detail" color={ink}>
            {detail}
          </Text>
        </View>
      </View>
      {wayOut && <WayOutStrip wayOut={wayOut} />}
    </>
  );
}

interface Props {
  /** The map shows some other place, so the card has to say whom it speaks of. */
  readonly isMapElsewhere: boolean;
  readonly onPress: () => void;
}

export function StatusCard({ isMapElsewhere, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const theme = useTheme();
  const status = useStatus();
  const fill = 'area' in status ? LEVEL_COLOURS[status.area.level].fill : undefined;
  const spoken = 'area' in status ? status.spoken : `${status.headline}. ${status.detail}`;
  return (
    <TextScaleLimit value={MAX_SCALE}>
      <Tappable
        testID="status-card"
        aria-label={isMapElsewhere ? `${t('status.whereYouAre')}: ${spoken}` : spoken}
        accessibilityHint={t('status.openList')}
        onPress={onPress}
        style={[
          styles.status,
          status.face === 'close' && { borderColor: fill },
          status.face === 'inside' && { borderColor: theme.markerRing, backgroundColor: fill },
        ]}
      >
        {isMapElsewhere && (
          <View style={styles.whereYouAre}>
            <View style={styles.walkerDot} />
            <Text variant="detail" color={theme.onAccent} style={styles.tag}>
              {t('status.whereYouAre')}
            </Text>
          </View>
        )}
        {'area' in status ? <AreaFace {...status} /> : <QuietFace {...status} />}
      </Tappable>
    </TextScaleLimit>
  );
}
