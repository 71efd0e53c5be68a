import { centreOf, tileBounds, tileOf, type Bounds, type TileId } from '../geo/grid';
import { FINEST_STREET_ZOOM, firstZoomOf, lastZoomOf, levelOf } from './levels';
import { latOfMercator, mercator, rangeOver, type TileRange } from './streetTile';

/** What a map shows. `east` is greater than `west`, so either may lie past ±180. */
export interface MapView extends Bounds {
  /** As in a tile URL, with a fraction. */
  readonly zoom: number;
}

// Steps over the border between two regions.
const NUDGE_DEGREES = 1e-7;
const OSM_HOST = /^https?:\/\/([^/?#]*[.@])?(openstreetmap\.(org|de|fr)|osm\.org)\.?(:\d+)?([/?#]|$)/i;

/** OpenStreetMap's own servers forbid fetching tiles ahead of their being shown. */
export function forbidsWholeRegions(tileUrl: string): boolean {
  return OSM_HOST.test(tileUrl);
}

/** In an order that does not tell where in them the view is. */
function regionsIn({ south, west, north, east }: Bounds): TileId[] {
  const regions = new Set<TileId>();
  for (let lat = south; lat <= north; lat = tileBounds(tileOf({ lat, lng: 0 })).north + NUDGE_DEGREES) {
    for (let lng = west; lng <= east;) {
      const region = tileOf({ lat, lng });
      const bounds = tileBounds(region);
      regions.add(region);
      lng = bounds.east + 360 * Math.round((lng - centreOf(bounds).lng) / 360) + NUDGE_DEGREES;
    }
  }
  return [...regions].sort();
}

/** Enough tiles to fill a view of this size wherever in its region it is centred. */
function wideTilesAround(region: TileId, view: MapView, z: number): TileRange {
  const { left, right, top, bottom } = levelOf(region, z);
  const reach = (side: number): number => Math.ceil((side * 2 ** z) / 2);
  const across = reach((view.east - view.west) / 360);
  const down = reach((mercator(view.north) - mercator(view.south)) / (2 * Math.PI));
  return { z, left: left - across, right: right + across, top: top - down, bottom: bottom + down };
}

/** The place in the middle of the screen, which is north or south of the mean latitude. */
function middleRegionOf(view: MapView): TileId {
  const lat = latOfMercator((mercator(view.north) + mercator(view.south)) / 2);
  return tileOf({ lat, lng: centreOf(view).lng });
}

/**
 * What to fetch for a view, coarse to fine. It depends on the zoom and on which regions the view touches,
 * and never on where it is within them.
 */
export function levelsFor(view: MapView): TileRange[] {
  const middle = middleRegionOf(view);
  if (view.zoom < firstZoomOf(middle)) return [wideTilesAround(middle, view, Math.floor(view.zoom))];
  const levels: TileRange[] = [];
  const regions = regionsIn(view);
  for (let z = firstZoomOf(middle); z <= Math.round(view.zoom); z++)
    levels.push(...regions.filter((region) => z <= lastZoomOf(region)).map((region) => levelOf(region, z)));
  return levels;
}

/** For a host that forbids whole regions. */
export function onlyInView(view: MapView): TileRange[] {
  return [rangeOver(view, Math.min(FINEST_STREET_ZOOM, Math.floor(view.zoom)))];
}
