import {
  approachTo,
  areasInBounds,
  firstMet,
  hasFight,
  isInside,
  mostPressingFirst,
  nearestFight,
  worstAbove,
  type Bounds,
  type CellId,
  type WarningArea,
  type WarningEvent,
} from '@cwm/core';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useRuntime';
import { describeEvent, describeSize, describeWhere } from '../../../locales/describe';
import { t } from '../../../locales/i18n';
import { selectAreas } from '../../../store/areas/selectors';
import { selectCourse, selectFix } from '../../../store/position/selectors';
import { useIsShort } from '../../../theme/useIsCramped';
import { asOwnEvent, selectEventOf, type EventOf } from './selectEvents';
import { AGE_TICK_MS } from './useSurroundings';
import { describeWorstPlaces, type WorstPlace } from './worstPlaces';

// Zoomed far out, the screen holds a whole city.
const MAX_LISTED = 50;

export interface AreaRow {
  readonly event: WarningEvent;
  /** Those of the listed areas that belong to it, in their order. */
  readonly areas: readonly WarningArea[];
  readonly title: string;
  readonly detail: string;
  readonly places: readonly WorstPlace[];
}

export const fightsFirst = (areas: readonly WarningArea[]): WarningArea[] =>
  [...areas].sort((a, b) => Number(hasFight(b)) - Number(hasFight(a)));

/** The areas in words, with a row for each or for each event. Without a good position they leave out where it lies. */
export function useAreaRows(
  areas: readonly WarningArea[],
  rowPer: 'area' | 'event',
): { rows: AreaRow[]; unlistedCount: number } {
  const position = useAppSelector((state) => selectFix(state, 'screen'));
  const courseDeg = useAppSelector(selectCourse);
  const eventOf = useAppSelector((state): EventOf =>
    rowPer === 'event' ? selectEventOf(state) : asOwnEvent,
  );
  const now = useNow(AGE_TICK_MS);
  const separator = useIsShort() ? '\n' : ' · ';

  const eventOfEach = areas.map(eventOf);
  const events = [...new Set(eventOfEach)];
  const rows = events.slice(0, MAX_LISTED).map((event): AreaRow => {
    const own = areas.filter((_, index) => eventOfEach[index] === event);
    const row = {
      event,
      areas: own,
      title: describeEvent(event),
      detail: describeSize(event, now),
      places: [],
    };
    const approaches = mostPressingFirst(
      position ? own.map((area) => approachTo(position, area)) : [],
      courseDeg,
    );
    const [first, ...rest] = approaches;
    if (!first) return row;
    const met = firstMet([first, ...rest], courseDeg);
    const fight = event.areas.length > 1 ? nearestFight(approaches) : undefined;
    const places = describeWorstPlaces(fight, worstAbove(approaches, met.area.level), courseDeg);
    return isInside(met)
      ? { ...row, places, title: t('area.inside', { area: row.title }) }
      : { ...row, places, detail: `${describeWhere(met, courseDeg)}${separator}${row.detail}` };
  });
  return { rows, unlistedCount: events.length - rows.length };
}

/** The live areas of these cells, in the same order. */
export function useAreasOfCells(cellIds: readonly CellId[]): WarningArea[] {
  const byCell = new Map(useAppSelector(selectAreas).map((area) => [area.cellId, area]));
  return cellIds.flatMap((cellId) => byCell.get(cellId) ?? []);
}

/** The live areas of these cells, and then the rest of their event. In each part the fights come first. */
export function useAreasOfEvent(cellIds: readonly CellId[]): WarningArea[] {
  const chosen = useAreasOfCells(cellIds);
  const events = new Set(chosen.map(useAppSelector(selectEventOf)));
  return [...new Set([...fightsFirst(chosen), ...fightsFirst([...events].flatMap(({ areas }) => areas))])];
}

export function useAreasOnScreen(view: Bounds | null): WarningArea[] {
  const areas = useAppSelector(selectAreas);
  return useMemo(() => (view ? areasInBounds(view, areas) : []), [view, areas]);
}
