import { approachTo, type Approach, type CellId, type WarningArea } from '@cwm/core';
import { useAppSelector } from '../../../hooks/useRuntime';
import { selectAreas } from '../../../store/areas/selectors';
import { selectFix } from '../../../store/position/selectors';

export interface AreaRow {
  readonly area: WarningArea;
  /** Null without a good position. */
  readonly approach: Approach | null;
}

/** The live areas of these cells, in the same order. */
export function useAreaRows(cellIds: readonly CellId[]): AreaRow[] {
  const areas = useAppSelector(selectAreas);
  const position = useAppSelector((state) => selectFix(state, 'screen'));
  const byCell = new Map(areas.map((area) => [area.cellId, area]));
  return cellIds
    .flatMap((cellId) => byCell.get(cellId) ?? [])
    .map((area) => ({ area, approach: position && approachTo(position, area) }));
}
