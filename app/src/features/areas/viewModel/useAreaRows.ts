import { approachTo, areasInBounds, isInside, type Bounds, type CellId, type WarningArea } from '@cwm/core';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { describeApproach, describeArea, describeFreshness, describeWhere } from '../../../locales/describe';
import { selectAreas } from '../../../store/areas/selectors';
import { selectCourse, selectFix } from '../../../store/position/selectors';
import { useIsShort } from '../../../theme/useIsCramped';
import { AGE_TICK_MS } from './useSurroundings';

export interface AreaRow {
  readonly area: WarningArea;
  readonly title: string;
  readonly detail: string;
}

/** Each area in words. Without a good position they leave out where it lies. */
export function useAreaRows(areas: readonly WarningArea[]): AreaRow[] {
  const position = useAppSelector((state) => selectFix(state, 'screen'));
  const courseDeg = useAppSelector(selectCourse);
  const now = useNow(AGE_TICK_MS);
  const separator = useIsShort() ? '\n' : ' · ';
  return areas.map((area) => {
    const approach = position && approachTo(position, area);
    const freshness = describeFreshness(area, now);
    if (approach && isInside(approach)) return { area, title: describeApproach(approach), detail: freshness };
    const detail = approach ? `${describeWhere(approach, courseDeg)}${separator}${freshness}` : freshness;
    return { area, title: describeArea(area), detail };
  });
}

/** The live areas of these cells, in the same order. */
export function useAreasOfCells(cellIds: readonly CellId[]): WarningArea[] {
  const byCell = new Map(useAppSelector(selectAreas).map((area) => [area.cellId, area]));
  return cellIds.flatMap((cellId) => byCell.get(cellId) ?? []);
}

export function useAreasOnScreen(view: Bounds | null): WarningArea[] {
  const areas = useAppSelector(selectAreas);
  return useMemo(() => (view ? areasInBounds(view, areas) : []), [view, areas]);
}
