import type { Bounds, CellId, WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { LinkRow } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useIsCramped } from '../../../theme/useIsCramped';
import { useAreaRows, useAreasOfCells, useAreasOnScreen } from '../viewModel/useAreaRows';
import { useSurroundings } from '../viewModel/useSurroundings';
import { AreaDisc } from './AreaDisc';

// Zoomed far out, the screen holds a whole city.
const MAX_LISTED = 50;

interface Props {
  readonly onOpen: (area: WarningArea) => void;
}

function Rows({ areas, onOpen }: Props & { readonly areas: readonly WarningArea[] }): ReactElement {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <>
      {useAreaRows(areas.slice(0, MAX_LISTED)).map(({ area, ...words }) => (
        <LinkRow
          key={area.cellId}
          {...words}
          lead={<AreaDisc area={area} size={isCramped ? 32 : undefined} />}
          onPress={() => onOpen(area)}
        />
      ))}
      {areas.length > MAX_LISTED && (
        <Text variant="detail">{t('area.unlisted', { more: areas.length - MAX_LISTED })}</Text>
      )}
    </>
  );
}

/** The overlapping areas under a finger. */
export function AreaList({ cellIds, onOpen }: Props & { readonly cellIds: readonly CellId[] }): ReactElement {
  const { t } = useTranslation();
  const areas = useAreasOfCells(cellIds);
  return areas.length > 0 ? (
    <Rows areas={areas} onOpen={onOpen} />
  ) : (
    <Notice icon="history" text={t('area.allEnded')} />
  );
}

/** The map in words: the areas near the walker, and then the others that `view` shows. */
export function NearbyList({ view, onOpen }: Props & { readonly view: Bounds | null }): ReactElement {
  const { t } = useTranslation();
  const { nearby, doubt, knownOnlySince: time } = useSurroundings();
  const nearbyCellIds = new Set(nearby.map(({ area }) => area.cellId));
  const others = useAreasOnScreen(view).filter(({ cellId }) => !nearbyCellIds.has(cellId));
  return (
    <>
      {doubt && <Notice icon="info" text={t(`status.${doubt}`)} />}
      {!doubt && nearby.length === 0 && <Text variant="label">{t('status.clear')}</Text>}
      <Rows areas={nearby.map(({ area }) => area)} onOpen={onOpen} />
      {others.length > 0 && (
        <Text role="heading" variant="heading">
          {t('area.inViewTitle')}
        </Text>
      )}
      <Rows areas={others} onOpen={onOpen} />
      {time !== null && <Text variant="detail">{t('status.knownOnlySince', { time })}</Text>}
      <Text variant="detail">{t('disclaimer.hints')}</Text>
    </>
  );
}
