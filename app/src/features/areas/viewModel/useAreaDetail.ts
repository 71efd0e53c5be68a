import { approachTo, isInside, type WarningArea, type WayOut } from '@cwm/core';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { describeWhere } from '../../../locales/describe';
import { selectAreas } from '../../../store/areas/selectors';
import { selectCourse, selectFix } from '../../../store/position/selectors';
import type { State } from '../../../store/state';
import { selectWayOut } from './useSurroundings';

interface AreaDetail {
  readonly area: WarningArea;
  /** Null without a good position. */
  readonly where: string | null;
  /** Set while the walker is inside this area. */
  readonly wayOut: WayOut | null;
  readonly now: number;
}

/** The area as the map draws it, which after a server restart may be its cell's other one. */
export function selectDrawnArea(state: State, areaId: string): WarningArea | undefined {
  const cellId = state.areas.find(({ id }) => id === areaId)?.cellId;
  return selectAreas(state).find((area) => area.cellId === cellId);
}

export function useAreaDetail(areaId: string): AreaDetail | 'loading' | 'ended' {
  const area = useAppSelector((state) => selectDrawnArea(state, areaId));
  // After a cold start the area may still be on its way.
  const isLoading = useAppSelector(({ link }) => link.status === 'idle' || link.status === 'connecting');
  const position = useAppSelector((state) => selectFix(state, 'screen'));
  const courseDeg = useAppSelector(selectCourse);
  const wayOut = useAppSelector(selectWayOut);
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
