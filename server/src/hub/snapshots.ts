import { regionTileOfCell, type RegionTileId, type WarningArea } from '@cwm/core';
import { ExpiringMap } from '../collections/expiringMap';
import type { AreaState } from '../store/store';
import { frameOf, type Frame } from './frames';

/** About 14 KB a frame. */
const AREAS_PER_PAGE = 64;
/** A page with fewer areas is not cached: it is quick to make, and its frame would take several times their memory. */
const AREAS_WORTH_KEEPING = 8;

interface Page {
  areas: readonly WarningArea[];
  frame: Frame | undefined;
}

/**
 * The live areas of the watched region tiles, as ready-made frames. An area stays on its page, so a change costs
 * one page of serialising, and a reader can pause between pages without missing an area.
 */
export class Snapshots {
  private readonly pagesByRegion = new Map<RegionTileId, readonly Page[]>();
  private readonly states: ExpiringMap<AreaState & { readonly page: Page }>;

  constructor(
    private readonly now: () => number,
    private readonly onExpired: (tileId: RegionTileId, areaIds: readonly string[]) => void,
  ) {
    this.states = new ExpiringMap(now, (expired) => this.withdraw(expired.map(({ value }) => value)));
  }

  /** False when that state has ended, or is no later than the one that is here. */
  put(tileId: RegionTileId, { area, revision }: AreaState): boolean {
    const known = this.states.get(area.id);
    if (area.expiresAt <= this.now() || revision <= (known?.revision ?? 0)) return false;
    const page = known?.page ?? this.pageWithRoom(tileId);
    page.areas = known ? page.areas.map((old) => (old === known.area ? area : old)) : page.areas.concat(area);
    page.frame = undefined;
    this.states.set(area.id, { area, revision, page }, area.expiresAt);
    return true;
  }

  /** Whether the region tile has enough areas that loading them again would cost. */
  isBusy(tileId: RegionTileId): boolean {
    return this.pagesByRegion.get(tileId)?.some(({ areas }) => areas.length >= AREAS_WORTH_KEEPING) ?? false;
  }

  expire(): void {
    this.states.expire(this.now());
  }

  forget(tileId: RegionTileId): void {
    for (const { areas } of this.pagesByRegion.get(tileId) ?? []) {
      for (const { id } of areas) this.states.delete(id);
    }
    this.pagesByRegion.delete(tileId);
  }

  /** Each page as it is when asked for, so it is never older than an update sent meanwhile. */
  *frames(tileId: RegionTileId, since = -Infinity): Generator<Frame, void> {
    for (const page of this.pagesByRegion.get(tileId) ?? []) {
      const areas = page.areas.filter(({ updatedAt }) => updatedAt >= since);
      const isWorthKeeping = areas.length === page.areas.length && areas.length >= AREAS_WORTH_KEEPING;
      if (isWorthKeeping) yield (page.frame ??= frameOf({ kind: 'areas', tileId, areas }));
      else if (areas.length > 0) yield frameOf({ kind: 'areas', tileId, areas });
    }
  }

  private pageWithRoom(tileId: RegionTileId): Page {
    const pages = this.pagesByRegion.get(tileId) ?? [];
    const page = pages.find(({ areas }) => areas.length < AREAS_PER_PAGE) ?? { areas: [], frame: undefined };
    if (page.areas.length === 0) this.pagesByRegion.set(tileId, pages.concat(page));
    return page;
  }

  private withdraw(expired: readonly { readonly area: WarningArea; readonly page: Page }[]): void {
    const idsByRegion = new Map<RegionTileId, string[]>();
    for (const { area, page } of expired) {
      page.areas = page.areas.filter((other) => other !== area);
      page.frame = undefined;
      const tileId = regionTileOfCell(area.cellId);
      const ids = idsByRegion.get(tileId) ?? [];
      ids.push(area.id);
      idsByRegion.set(tileId, ids);
    }
    for (const [tileId, ids] of idsByRegion) {
      const pages = this.pagesByRegion.get(tileId)?.filter(({ areas }) => areas.length > 0) ?? [];
      this.pagesByRegion.set(tileId, pages);
      this.onExpired(tileId, ids);
    }
  }
}
