import type { Bounds } from '@cwm/core';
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
import type { AreaStatus, NoAreaStatus } from '../viewModel/status';
import { useStatus, type StatusSubject } from '../viewModel/useStatus';
import { AreaDisc } from './AreaDisc';
import { WayOutStrip } from './WayOutStrip';
import { WorstPlaces } from './WorstPlaces';

// The card has up to five lines, and the list that it opens gives them at the user's full text size.
const MAX_SCALE = 1.3;
// On a short screen, a card that also says where the fight is would otherwise cover the map.
const MAX_SCALE_WITHOUT_ROOM = 1.1;

const NO_AREA_ICONS: Record<NoAreaStatus['face'], IconName> = {
  clear: 'radar',
  noLocation: 'location-off',
  weak: 'gps-not-fixed',
  locating: 'location-searching',
  offline: 'cloud-off',
  loading: 'hourglass-top',
  notLoaded: 'zoom-in',
};

function NoAreaFace({ face, headline, detail, shortDetail }: NoAreaStatus): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  return (
    <Row lead={NO_AREA_ICONS[face]} title={headline} detail={isCramped ? (shortDetail ?? undefined) : detail}>
      <Icon name="chevron-right" color={theme.secondaryText} />
    </Row>
  );
}

function AreaFace(status: AreaStatus): ReactElement {
  const { face, category, level, headline, what, detail, places, wayOut, otherCount } = status;
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const theme = useTheme();
  const [isCramped, isShort] = [useIsCramped(), useIsShort()];
  const { fill, onFill } = LEVEL_COLOURS[level];
  const ink = face === 'inside' ? onFill : undefined;
  const lacksRoom = isShort && places.length > 0;
  const maxScale = lacksRoom ? MAX_SCALE_WITHOUT_ROOM : MAX_SCALE;
  const disc = ink ? (
    <Disc icon={CATEGORY_ICONS[category]} fill={ink} color={fill} />
  ) : (
    <AreaDisc category={category} level={level} />
  );
  return (
    <>
      <View>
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
            <Text variant="label" color={ink} maxFontSizeMultiplier={maxScale}>
              {what}
            </Text>
            {/* Where the worst is matters more than how old it is, and the list has both. */}
            {!lacksRoom && (
              <Text variant="detail" color={ink}>
                {detail}
              </Text>
            )}
          </View>
        </View>
        <TextScaleLimit value={maxScale}>
          <WorstPlaces
            places={lacksRoom ? places.slice(0, 1) : places}
            onLevel={face === 'inside' ? level : undefined}
          />
        </TextScaleLimit>
      </View>
      {typeof wayOut === 'string' ? (
        <Text variant="label" color={ink}>
          {t(`area.${wayOut}`)}
        </Text>
      ) : (
        wayOut && <WayOutStrip wayOut={wayOut} />
      )}
    </>
  );
}

function SubjectTag({
  subject,
  text,
}: {
  readonly subject: StatusSubject;
  readonly text: string;
}): ReactElement {
  const styles = useAreaStyles();
  const { onAccent } = useTheme();
  return (
    <View style={styles.tag}>
      {subject === 'view' ? (
        <Icon name="crop-free" color={onAccent} size={14} />
      ) : (
        <View style={styles.walkerDot} />
      )}
      <Text variant="detail" color={onAccent} style={styles.tagText}>
        {text}
      </Text>
    </View>
  );
}

interface Props {
  /** Set once the user has moved the map. A tag then says whether the card speaks of the view or the walker. */
  readonly chosenView: Bounds | null;
  readonly onPress: (subject: StatusSubject) => void;
}

export function StatusCard({ chosenView, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const theme = useTheme();
  const { subject, status } = useStatus(chosenView);
  const tag = chosenView && t(subject === 'view' ? 'view.tag' : 'status.whereYouAre');
  const fill = 'level' in status ? LEVEL_COLOURS[status.level].fill : undefined;
  const spoken = 'level' in status ? status.spoken : `${status.headline}. ${status.detail}`;
  return (
    <TextScaleLimit value={MAX_SCALE}>
      <Tappable
        testID="status-card"
        aria-label={tag ? `${tag}: ${spoken}` : spoken}
        accessibilityHint={t(subject === 'view' ? 'view.openList' : 'status.openList')}
        onPress={() => onPress(subject)}
        style={[
          styles.status,
          status.face === 'close' && { borderColor: fill },
          status.face === 'inside' && { borderColor: theme.markerRing, backgroundColor: fill },
        ]}
      >
        {tag !== null && <SubjectTag subject={subject} text={tag} />}
        {'level' in status ? <AreaFace {...status} /> : <NoAreaFace {...status} />}
      </Tappable>
    </TextScaleLimit>
  );
}
