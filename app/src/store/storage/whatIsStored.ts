import { blockAround, tileOfCell, type WarningArea } from '@cwm/core';
import type { State } from '../createStore';
import { selectAlertsActive } from '../selectors';
import { NO_COVERAGE } from '../slices/coverage';
import { isSameReport } from '../slices/reports';
import { USER_SLICES, type AreaCache } from './formats';

// Android cannot read back a value of more than 2 MB.
const MAX_CACHED_AREAS = 5000;

// With alerts off the app does not run in a pocket, so it could not erase anything on time. What would
// show where the user reported, the AlertLog and the area itself, then stays in memory.

export function userSlicesOf(state: State): Partial<State> {
  const slices = Object.fromEntries(USER_SLICES.map((name) => [name, state[name]]));
  return selectAlertsActive(state) ? slices : { ...slices, alerts: { ...state.alerts, log: {} } };
}

/** Only the walker's own block, so that the places looked at on the map leave no trace. */
export function areaCacheOf(state: State): AreaCache {
  const { areas, coverage, reports, sync } = state;
  const block = new Set(sync.centreTileId && blockAround(sync.centreTileId));
  const reportTimes = selectAlertsActive(state) ? [] : [...reports.times, reports.unansweredAt ?? -Infinity];
  const mayBeOwn = ({ updatedAt }: WarningArea): boolean =>
    reportTimes.some((time) => isSameReport(updatedAt, time));

  const inBlock = areas.filter((area) => block.has(tileOfCell(area.cellId)));
  const kept = inBlock.filter((area) => !mayBeOwn(area)).slice(-MAX_CACHED_AREAS);
  const tileIds = coverage.tileIds.filter((tileId) => block.has(tileId));
  return { areas: kept, coverage: kept.length === inBlock.length ? { ...coverage, tileIds } : NO_COVERAGE };
}
