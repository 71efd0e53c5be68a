import {
  blockAround,
  forbidsWholeRegions,
  levelsFor,
  levelsOfBlock,
  onlyInView,
  SECOND_MS,
  type MapView,
  type TileRange,
} from '@cwm/core';
import { changeWatcher } from '../changes';
import { selectLocationProblem } from '../device/selectors';
import { selectConnectionId } from '../link/selectors';
import { selectWalker } from '../position/selectors';
import type { Effect, Runtime } from '../runtime';
import { createQueues, hasElapsed, succeeds } from '../timing';
import { createDownloads } from './downloads';
import { selectMustAskForOsm } from './selectors';
import { createStreetCopy } from './streetCopy';
import { streetsReported } from './streetsSlice';

const FIRST_FIX_MS = 5 * SECOND_MS;
const READ_AGAIN_MS = 10 * SECOND_MS;
/** In steps, so that not every tile redraws the screen. */
const PROGRESS_STEP = 5;

/** Until the first fix the map shows a guess, whose streets are fetched only if the fix is long in coming. */
function guessWatcher({ getState, services }: Runtime): (view: MapView | null) => boolean {
  const isNewView = changeWatcher();
  let guessedAt: number | null = null;
  return (view) => {
    const now = services.system.uptimeMs();
    if (isNewView(view)) guessedAt = view && !selectWalker(getState()) ? (guessedAt ?? now) : null;
    return !hasElapsed(FIRST_FIX_MS, guessedAt, now) && selectLocationProblem(getState()) === null;
  };
}

/** Fetches the streets that the map needs, keeps those of the walker's block, and tells the map what to draw. */
function keepStreets(runtime: Runtime): Effect {
  const { services, config, getState, dispatch, track } = runtime;
  const { now, uptimeMs } = services.system;
  const byRegion = !forbidsWholeRegions(config.tileUrl);
  const copy = createStreetCopy(services.streets);
  const downloads = createDownloads(copy, uptimeMs, advance);
  const isGuess = guessWatcher(runtime);
  const inTurn = createQueues();
  const [isNewView, isNewPlan, isNewConnection, isNewFront] = [
    changeWatcher(),
    changeWatcher(),
    changeWatcher(),
    changeWatcher(),
  ];
  const [isNewBlock, isNewlyFull] = [changeWatcher(), changeWatcher()];
  let view: MapView | null = null;
  let wanted: readonly TileRange[] = [];
  /** Tidyings that have yet to finish. Nothing is fetched meanwhile. */
  let tidying = 0;
  let unreadableAt: number | null = null;
  // A start in a pocket looks at no file, unless the walker has moved on.
  isNewFront(false);
  isNewBlock(getState().region.centreTileId);

  /** The system may have cleared files while the app was away, so the copy is read each time it returns. */
  async function tidy(readsFirst: boolean): Promise<void> {
    tidying++;
    downloads.want([]);
    const work = inTurn('tidy', async () => {
      await downloads.drained();
      if (readsFirst) await copy.read();
      const { centreTileId } = getState().region;
      const block = byRegion && centreTileId ? levelsOfBlock(blockAround(centreTileId)) : [];
      await copy.tidy(wanted, block, now());
    });
    if (!(await succeeds(work))) unreadableAt = uptimeMs();
    else if (readsFirst) unreadableAt = null;
    if (--tidying > 0) return;
    if (unreadableAt === null) downloads.want(wanted);
    advance();
  }

  function report(): void {
    if (!view || tidying > 0) return;
    const before = getState().streets.report;
    const found = copy.layersFor(view, downloads.isAwaited);
    const layers = JSON.stringify(found) === JSON.stringify(before.layers) ? before.layers : found;
    const share = downloads.progress();
    const isComing = share < 1 && !downloads.isFailing() && !downloads.isFull();
    const progress = isComing ? Math.floor((100 * share) / PROGRESS_STEP) * PROGRESS_STEP : null;
    // It stays said while the host is asked again, so that the notice does not blink.
    const isUnavailable = wanted.length > 0 && layers.length === 0 && (!isComing || before.isUnavailable);
    if (layers !== before.layers || progress !== before.progress || isUnavailable !== before.isUnavailable)
      dispatch(streetsReported({ layers, progress, isUnavailable }));
  }

  function advance(): void {
    downloads.advance();
    report();
  }

  function plan(): void {
    const mayFetch = !isGuess(view) && !selectMustAskForOsm(getState(), config);
    if (!isNewView(view, mayFetch)) return;
    wanted = view && mayFetch ? (byRegion ? levelsFor : onlyInView)(view) : [];
    if (isNewPlan(JSON.stringify(wanted)) && tidying === 0 && unreadableAt === null) downloads.want(wanted);
    if (!view) downloads.cancel();
  }

  return () => {
    const { streets, device, region } = getState();
    view = device.inFront ? streets.view : null;
    plan();
    const hasTurned = isNewFront(device.inFront);
    const hasMoved = isNewBlock(region.centreTileId);
    const isReadDue =
      unreadableAt !== null && tidying === 0 && hasElapsed(READ_AGAIN_MS, unreadableAt, uptimeMs());
    const needsRoom = isNewlyFull(downloads.isFull() && JSON.stringify(wanted)) && downloads.isFull();
    if (device.inFront ? hasTurned || isReadDue : hasMoved) void track(tidy(true));
    else if (hasTurned || needsRoom || hasMoved) void track(tidy(false));
    // Our own server's answer is the best sign that the network is back.
    const connection = selectConnectionId(getState());
    if (isNewConnection(connection) && connection !== null) downloads.hurry();
    advance();
  };
}

export const streetEffects = (runtime: Runtime): Effect[] => [keepStreets(runtime)];
