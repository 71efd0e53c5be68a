import { hasElapsed, SECOND_MS, type MapView, type TileRange } from '@cwm/core';
import { changeWatcher, riseWatcher } from '../changes';
import { selectConnectionId } from '../link/selectors';
import type { Effect, Runtime } from '../runtime';
import { createQueues, succeeds } from '../timing';
import { createDownloads } from './downloads';
import { createPlanner } from './planner';
import { createStreetCopy } from './streetCopy';
import { streetsReported } from './streetsSlice';

const READ_AGAIN_MS = 10 * SECOND_MS;
/** In steps, so that not every tile redraws the screen. */
const PROGRESS_STEP = 5;

/** Fetches the streets that the map needs, keeps those of the walker's block, and tells the map what to draw. */
export function keepStreets(runtime: Runtime): Effect {
  const { services, getState, dispatch, track } = runtime;
  const { now, uptimeMs } = services.system;
  const planner = createPlanner(runtime);
  const copy = createStreetCopy(services.streets, planner.isToKeep);
  const downloads = createDownloads(copy, uptimeMs, advance);
  const inTurn = createQueues();
  const [isNewConnection, isNewlyActive, isNewBlock] = [changeWatcher(), changeWatcher(), changeWatcher()];
  const [isNewlyFull, isNewlyFailing, isNewReset] = [changeWatcher(), riseWatcher(), changeWatcher()];
  let view: MapView | null = null;
  let wanted: readonly TileRange[] = [];
  /** Tidyings that have yet to finish. Nothing is fetched meanwhile. */
  let tidying = 0;
  let unreadableAt: number | null = null;
  // A start in a pocket looks at no file, unless the walker has moved on.
  isNewlyActive(false);
  isNewBlock(getState().region.centreTileId);
  isNewReset(getState().streets.resets);

  async function tidy(first: 'erase' | 'read' | null): Promise<void> {
    tidying++;
    downloads.want([]);
    const work = inTurn('tidy', async () => {
      await downloads.drained();
      // Reset App has erased the copy itself, but a tile that was on its way may have landed since.
      if (first === 'erase') await services.streets.erase();
      if (first) await copy.read();
      await copy.tidy(wanted, planner.levelsToKeep(), now());
    });
    if (!(await succeeds(work))) unreadableAt = uptimeMs();
    else if (first) unreadableAt = null;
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

  return () => {
    const { streets, device, region } = getState();
    // Not merely in front: iOS ends an app from its switcher without a word.
    view = device.isActive ? streets.view : null;
    const planned = planner.levelsFor(view);
    if (planned !== wanted && tidying === 0 && unreadableAt === null) downloads.want(planned);
    wanted = planned;
    if (!view) downloads.cancel();

    const hasTurned = isNewlyActive(device.isActive);
    const hasMoved = isNewBlock(region.centreTileId);
    const needsRoom = isNewlyFull(downloads.isFull() && wanted) && downloads.isFull();
    // The system may clear the files while the app is away, or under it, which shows as a failure.
    const hasFailed = isNewlyFailing(downloads.isFailing());
    const isReadDue =
      unreadableAt !== null && tidying === 0 && hasElapsed(READ_AGAIN_MS, unreadableAt, uptimeMs());
    if (isNewReset(streets.resets)) void track(tidy('erase'));
    else if (device.isActive ? hasTurned || hasFailed || isReadDue : hasMoved) void track(tidy('read'));
    else if (hasTurned || needsRoom || hasMoved) void track(tidy(null));

    // Our own server's answer is the best sign that the network is back.
    const connection = selectConnectionId(getState());
    if (isNewConnection(connection) && connection !== null) downloads.hurry();
    advance();
  };
}
