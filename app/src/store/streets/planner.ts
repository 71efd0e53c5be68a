import {
  blockAround,
  forbidsWholeRegions,
  hasElapsed,
  levelsFor,
  levelsOfBlock,
  onlyInView,
  SECOND_MS,
  streetTileName,
  tilesIn,
  type MapView,
  type StreetTile,
  type TileRange,
} from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { changeWatcher } from '../changes';
import { selectLocationProblem } from '../device/selectors';
import { selectWalker } from '../position/selectors';
import type { Runtime } from '../runtime';
import type { State } from '../state';
import { selectMustAskForOsm } from './selectors';

const FIRST_FIX_MS = 5 * SECOND_MS;
const AFTER_REPORT_MS = { least: 5 * SECOND_MS, spread: 25 * SECOND_MS };

/** Decides which streets may be fetched, and which may be kept. */
interface Planner {
  /** The same array for as long as the levels are the same. */
  levelsFor(view: MapView | null): readonly TileRange[];
  levelsToKeep(): readonly TileRange[];
  isToKeep(tile: StreetTile): boolean;
}

export function createPlanner({ getState, services, config }: Runtime): Planner {
  const { uptimeMs } = services.system;
  const byRegion = !forbidsWholeRegions(config.tileUrl);
  const [isNewView, isNewInput] = [changeWatcher(), changeWatcher()];
  let planned: readonly TileRange[] = [];
  let guessedAt: number | null = null;
  let heldUntil = 0;

  const selectLevelsToKeep = createSelector([(state: State) => state.region.centreTileId], (home) =>
    byRegion && home ? levelsOfBlock(blockAround(home)) : [],
  );
  const selectNamesToKeep = createSelector(
    [selectLevelsToKeep],
    (levels) => new Set(levels.flatMap(tilesIn).map(streetTileName)),
  );

  /** Until the first fix the map shows a guess, whose streets are fetched only if the fix is long in coming. */
  function isGuess(view: MapView | null): boolean {
    if (isNewView(view)) guessedAt = view && !selectWalker(getState()) ? (guessedAt ?? uptimeMs()) : null;
    return !hasElapsed(FIRST_FIX_MS, guessedAt, uptimeMs()) && selectLocationProblem(getState()) === null;
  }

  /** The Report Sheet moves the map. A request or a file from that moment would match the time of the area. */
  function isHeld(): boolean {
    if (getState().streets.isReporting) heldUntil = Infinity;
    else if (heldUntil === Infinity) {
      const [byte = 0] = services.crypto.randomBytes(1);
      heldUntil = uptimeMs() + AFTER_REPORT_MS.least + (AFTER_REPORT_MS.spread * byte) / 255;
    }
    return uptimeMs() < heldUntil;
  }

  return {
    levelsFor(view) {
      const mayFetch = !isGuess(view) && !selectMustAskForOsm(getState(), config);
      const home = getState().region.centreTileId;
      if ((isHeld() && view) || !isNewInput(view, mayFetch, home)) return planned;
      const levels = view && mayFetch ? (byRegion ? levelsFor(view, home) : onlyInView(view)) : [];
      if (JSON.stringify(levels) !== JSON.stringify(planned)) planned = levels;
      return planned;
    },
    levelsToKeep: () => selectLevelsToKeep(getState()),
    isToKeep: (tile) => selectNamesToKeep(getState()).has(streetTileName(tile)),
  };
}
