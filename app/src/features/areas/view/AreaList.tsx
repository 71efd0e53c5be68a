import type { Bounds, CellId, WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { LEVEL_COLOURS, useTheme } from '../../../theme/theme';
import { useIsCramped } from '../../../theme/useIsCramped';
import { useAreaStyles } from '../styles/areas.styles';
import { iconCategoryOf } from '../viewModel/selectEvents';
import {
  fightsFirst,
  useAreaRows,
  useAreasOfCells,
  useAreasOfEvent,
  useAreasOnScreen,
} from '../viewModel/useAreaRows';
import type { StatusSubject } from '../viewModel/useStatus';
import { useSurroundings } from '../viewModel/useSurroundings';
import { describeViewDoubt, useViewDoubt } from '../viewModel/useViewDoubt';
import { AreaDisc } from './AreaDisc';
import { WorstPlaces } from './WorstPlaces';

interface Props {
  readonly openArea: (area: WarningArea) => void;
  readonly openEvent: (areas: readonly WarningArea[]) => void;
}

interface RowsProps extends Props {
  readonly areas: readonly WarningArea[];
  readonly rowPer: 'area' | 'event';
}

function Rows({ areas, rowPer, openArea, openEvent }: RowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAreaStyles();
  const theme = useTheme();
  const isCramped = useIsCramped();
  const { rows, unlistedCount } = useAreaRows(areas, rowPer);
  return (
    <>
      {rows.map(({ event, areas: own, places, ...words }) => {
        const [first] = event.areas;
        const only = event.areas.length === 1 ? first : undefined;
        return (
          <Tappable
            key={first?.cellId}
            accessibilityHint={only ? undefined : t('area.openEvent')}
            onPress={() => (only ? openArea(only) : openEvent(own))}
            style={[
              styles.row,
              isCramped && [styles.barredRow, { borderColor: LEVEL_COLOURS[event.level].fill }],
            ]}
          >
            {/* Under large text a bar gives the level, since a disc would break the longer words. */}
            {isCramped ? (
              <Row {...words} />
            ) : (
              <Row {...words} lead={<AreaDisc category={iconCategoryOf(event)} level={event.level} />}>
                <Icon name="chevron-right" color={theme.secondaryText} />
              </Row>
            )}
            <View style={!isCramped && styles.besideDisc}>
              <WorstPlaces places={places} />
            </View>
          </Tappable>
        );
      })}
      {unlistedCount > 0 && <Text variant="detail">{t('area.unlisted', { more: unlistedCount })}</Text>}
    </>
  );
}

function LiveAreas(props: Omit<RowsProps, 'rowPer'>): ReactElement {
  const { t } = useTranslation();
  return props.areas.length > 0 ? (
    <Rows {...props} rowPer="area" />
  ) : (
    <Notice icon="history" text={t('area.allEnded')} />
  );
}

type CellsProps = Props & { readonly cellIds: readonly CellId[] };

/** The overlapping areas under a finger. */
export function AreaList({ cellIds, ...open }: CellsProps): ReactElement {
  return <LiveAreas {...open} areas={fightsFirst(useAreasOfCells(cellIds))} />;
}

/** The areas of the event that these cells belong to. */
export function EventList({ cellIds, ...open }: CellsProps): ReactElement {
  return <LiveAreas {...open} areas={useAreasOfEvent(cellIds)} />;
}

interface NearbyProps extends Props {
  readonly view: Bounds | null;
  /** What the card spoke of, which comes first. */
  readonly first: StatusSubject;
}

/** The map in words: the events near the walker, and those that `view` shows. Each is listed once. */
export function NearbyList({ view, first, ...open }: NearbyProps): ReactElement {
  const { t } = useTranslation();
  const { nearby, eventOf, doubt, knownOnlySince } = useSurroundings();
  const nearWalker = nearby.map(({ area }) => area);
  const inView = useAreasOnScreen(view);
  const viewDoubt = useViewDoubt(view);
  const isViewFirst = first === 'view';
  const whyUnsure = isViewFirst ? viewDoubt && describeViewDoubt(viewDoubt) : doubt && t(`status.${doubt}`);
  const [leading, following] = isViewFirst ? [inView, nearWalker] : [nearWalker, inView];
  const listed = new Set(leading.map(eventOf));
  const others = following.filter((area) => !listed.has(eventOf(area)));
  return (
    <>
      {whyUnsure !== null && <Notice icon="info" text={whyUnsure} />}
      {leading.length === 0 && whyUnsure === null && (
        <Text variant="label">{t(isViewFirst ? 'view.noneShown' : 'status.clear')}</Text>
      )}
      <Rows {...open} areas={leading} rowPer="event" />
      {others.length > 0 && (
        <Text role="heading" variant="heading">
          {t(isViewFirst ? 'area.nearbyTitle' : 'area.inViewTitle')}
        </Text>
      )}
      <Rows {...open} areas={others} rowPer="event" />
      {knownOnlySince !== null && (
        <Text variant="detail">{t('status.knownOnlySince', { time: knownOnlySince })}</Text>
      )}
      <Text variant="detail">{t('disclaimer.hints')}</Text>
    </>
  );
}
