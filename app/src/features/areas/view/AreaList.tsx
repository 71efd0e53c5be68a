import type { CellId, WarningArea } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { LinkRow } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { describeArea, describeWhere } from '../../../locales/describe';
import { useAreaRows, type AreaRow } from '../viewModel/useAreaRows';
import { useSurroundings } from '../viewModel/useSurroundings';
import { AreaDisc } from './AreaDisc';

interface Props {
  readonly cellIds: readonly CellId[];
  readonly onOpen: (area: WarningArea) => void;
}

function Rows({ rows, onOpen }: { readonly rows: readonly AreaRow[] } & Pick<Props, 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {rows.map(({ area, approach }) => (
        <LinkRow
          key={area.cellId}
          lead={<AreaDisc area={area} />}
          title={describeArea(area)}
          detail={approach ? describeWhere(approach) : t(`levels.${area.level}`)}
          onPress={() => onOpen(area)}
        />
      ))}
    </>
  );
}

/** The overlapping areas under a finger. */
export function AreaList({ cellIds, onOpen }: Props): ReactElement {
  return <Rows rows={useAreaRows(cellIds)} onOpen={onOpen} />;
}

/** The map in words. Without a position it lists `cellIds`, the areas around the map's centre. */
export function NearbyList({ cellIds, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { nearby, doubt } = useSurroundings();
  const inView = useAreaRows(cellIds);
  const isLocated = doubt === null || doubt === 'offline' || doubt === 'loading';
  return (
    <>
      {doubt && <Notice icon="info" text={t(`status.${doubt}`)} />}
      {!doubt && nearby.length === 0 && <Text variant="label">{t('status.clear')}</Text>}
      {!isLocated && inView.length > 0 && <Text variant="label">{t('area.inViewTitle')}</Text>}
      <Rows
        rows={isLocated ? nearby.map((approach) => ({ area: approach.area, approach })) : inView}
        onOpen={onOpen}
      />
      <Text variant="detail">{t('disclaimer.hints')}</Text>
    </>
  );
}
