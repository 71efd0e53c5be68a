import type { TileId, WarningArea } from '@cwm/core';
import { frameOf, type Frame } from './frames';

/** About 14 KB a frame. */
const AREAS_PER_PAGE = 64;

interface Page {
  readonly areas: Map<string, WarningArea>;
  frame: Frame | undefined;
}

/**
 * Each tile's live areas as ready-made frames. An area stays on its page, so a change costs one page
 * of serialising, and a reader can pause between pages without missing an area.
 */
export class Snapshots {
  private readonly tiles = new Map<TileId, Set<Page>>();

  get size(): number {
    return this.tiles.size;
  }

  put(tileId: TileId, area: WarningArea): void {
    const pages = this.tiles.get(tileId) ?? new Set();
    const candidates = [...pages];
    const page = candidates.find(({ areas }) => areas.has(area.id)) ??
      candidates.find(({ areas }) => areas.size < AREAS_PER_PAGE) ?? { areas: new Map(), frame: undefined };
    page.areas.set(area.id, area);
    page.frame = undefined;
    this.tiles.set(tileId, pages.add(page));
  }

  remove(tileId: TileId, areaId: string): void {
    const pages = this.tiles.get(tileId) ?? new Set();
    for (const page of pages) {
      if (page.areas.delete(areaId)) page.frame = undefined;
      if (page.areas.size === 0) pages.delete(page);
    }
    if (pages.size === 0) this.tiles.delete(tileId);
  }

  /** Each page as it is when asked for, so it is never older than an update sent meanwhile. */
  *frames(tileId: TileId, since?: number): Generator<Frame, void> {
    for (const page of this.tiles.get(tileId) ?? []) {
      if (since === undefined) {
        yield (page.frame ??= frameOf({ kind: 'areas', tileId, areas: [...page.areas.values()] }));
        continue;
      }
      const areas = [...page.areas.values()].filter(({ updatedAt }) => updatedAt >= since);
      if (areas.length > 0) yield frameOf({ kind: 'areas', tileId, areas });
    }
  }

  clear(): void {
    this.tiles.clear();
  }
}
