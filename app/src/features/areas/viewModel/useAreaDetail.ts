import { approachTo, isInside, type CellId, type WarningArea, type WayOut } from '@cwm/core';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { describeWhere } from '../../../locales/describe';
import { selectAreas } from '../../../store/areas/selectors';
import { selectCourse, selectFix } from '../../../store/position/selectors';
import { selectShownWayOut } from './useSurroundings';

interface AreaDetail {
  readonly area: WarningArea;
  /** Null without a good position. */
  readonly where: string | null;
  /** Set while the walker is inside this area. */
  readonly wayOut: WayOut | null;
  readonly now: number;
}

/** It goes by the cell, since after a server restart the cell's warning lives on under another id. */
export function useAreaDetail(cellId: CellId | null): AreaDetail | 'loading' | 'ended' {
  const area = useAppSelector((state) => selectAreas(state).find((each) => each.cellId === cellId));
  // After a cold start the area may still be on its way.
  const isLoading = useAppSelector(({ link }) => link.status === 'idle' || link.status === 'connecting');
  const position = useAppSelector((state) => selectFix(state, 'screen'));
  const courseDeg = useAppSelector(selectCourse);
  const wayOut = useAppSelector(selectShownWayOut);
  const now = useNow();
  if (!area) return isLoading ? 'loading' : 'ended';
  const approach = position && approachTo(position, area);
  return {
    area,
    where: approach && describeWhere(approach, courseDeg),
    wayOut: approach && isInside(approach) ? wayOut : null,
    now,
  };
}
