import {
  hasElapsed,
  HOUR_MS,
  MAX_STREET_BYTES,
  MAX_TILE_BYTES,
  MINUTE_MS,
  SECOND_MS,
  streetTileName,
  tilesIn,
  type StreetTile,
  type TileRange,
} from '@cwm/core';
import type { StreetCopy } from './streetCopy';

const REQUESTS_AT_A_TIME = 4;
const GIVE_UP_MS = 20 * SECOND_MS;
// Leaves room for the tiles under way, each with its night twin.
const FULL_BYTES = MAX_STREET_BYTES - 2 * REQUESTS_AT_A_TIME * MAX_TILE_BYTES;

const pauseAfter = (failures: number): number => Math.min(MINUTE_MS, SECOND_MS * 2 ** failures);
const pauseBeforeRecheck = (rechecks: number): number => Math.min(HOUR_MS, 10 * SECOND_MS * 4 ** rechecks);

/** Fetches the wanted tiles that the copy lacks, always the earliest first. */
export interface Downloads {
  want(levels: readonly TileRange[]): void;
  /** Starts whatever is due. */
  advance(): void;
  /** Ends any pause, for when there is reason to think that the host can be reached now. */
  hurry(): void;
  /** Gives up the requests that are under way. */
  cancel(): void;
  /** Resolves when those requests can write no more. */
  drained(): Promise<unknown>;
  isAwaited(tile: StreetTile): boolean;
  /** The share of the wanted tiles that is settled. */
  progress(): number;
  isFailing(): boolean;
  isFull(): boolean;
}

export function createDownloads(copy: StreetCopy, now: () => number, onChange: () => void): Downloads {
  let wanted: StreetTile[] = [];
  let awaited = new Map<string, StreetTile>();
  const requests = new Map<string, { cancel: AbortController; startedAt: number; done: Promise<void> }>();
  /** Unclear tiles that need not be asked for before the next recheck. */
  const doubted = new Set<string>();
  let [failures, failedAt, rechecks, doubtedAt] = [0, 0, 0, 0];

  const isPaused = (): boolean => failures > 0 && !hasElapsed(pauseAfter(failures), failedAt, now());
  const isFull = (): boolean => copy.bytes() > FULL_BYTES;

  function findAwaited(): void {
    const isMissing = (tile: StreetTile): boolean =>
      (copy.kindOf(tile) ?? 'unclear') === 'unclear' && !doubted.has(streetTileName(tile));
    awaited = new Map(wanted.filter(isMissing).map((tile) => [streetTileName(tile), tile]));
  }

  function settle(name: string, tile: StreetTile): void {
    awaited.delete(name);
    // An answer to an earlier request does not end a pause.
    if (!isPaused()) failures = 0;
    if (copy.kindOf(tile) !== 'unclear') return;
    doubted.add(name);
    doubtedAt = now();
  }

  function fail(): void {
    // Requests that fail together are one failure.
    if (!isPaused()) [failures, failedAt] = [failures + 1, now()];
  }

  function request(name: string, tile: StreetTile): void {
    const cancel = new AbortController();
    const done = copy
      .fetch(tile, cancel.signal)
      .then(
        () => settle(name, tile),
        () => void (cancel.signal.aborted || fail()),
      )
      .then(() => {
        requests.delete(name);
        onChange();
      });
    requests.set(name, { cancel, startedAt: now(), done });
  }

  function recheck(): void {
    doubted.clear();
    findAwaited();
  }

  return {
    want(levels) {
      wanted = [...new Map(levels.flatMap(tilesIn).map((tile) => [streetTileName(tile), tile])).values()];
      findAwaited();
    },

    advance() {
      for (const { cancel, startedAt } of requests.values()) {
        if (cancel.signal.aborted || !hasElapsed(GIVE_UP_MS, startedAt, now())) continue;
        cancel.abort();
        fail();
      }
      if (
        awaited.size === 0 &&
        doubted.size > 0 &&
        hasElapsed(pauseBeforeRecheck(rechecks), doubtedAt, now())
      ) {
        rechecks++;
        recheck();
      }
      if (isPaused() || isFull()) return;
      for (const [name, tile] of awaited) {
        if (requests.size >= REQUESTS_AT_A_TIME) return;
        if (!requests.has(name)) request(name, tile);
      }
    },

    hurry() {
      failures = rechecks = 0;
      recheck();
    },

    cancel: () => requests.forEach(({ cancel }) => cancel.abort()),
    drained: () => Promise.all([...requests.values()].map(({ done }) => done)),
    isAwaited: (tile) => awaited.has(streetTileName(tile)),
    progress: () => (awaited.size === 0 ? 1 : 1 - awaited.size / wanted.length),
    isFailing: () => failures > 0,
    isFull,
  };
}
