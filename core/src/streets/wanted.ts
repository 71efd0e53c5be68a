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
/** From this level of a region on, counted from 0, its neighbours are too large to fetch just in case. */
const STREET_LEVEL = 3;
/** In screens: half of one, and as far as a sheet pushes the walker off the middle. */
const REACH = 0.9;
/** In regions: the walker keeps theirs until they are 1 km outside it. */
const SLACK_SHARE = 0.12;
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

/** The ground that a view of this size can show while it follows someone anywhere in the region. */
function reachAround(region: TileId, view: MapView): Bounds {
  const { south, west, north, east } = tileBounds(region);
  const across = REACH * (view.east - view.west) + SLACK_SHARE * (east - west);
  const down =
    REACH * (mercator(view.north) - mercator(view.south)) + SLACK_SHARE * (mercator(north) - mercator(south));
  return {
    south: latOfMercator(mercator(south) - down),
    north: latOfMercator(mercator(north) + down),
    west: west - across,
    east: east + across,
  };
}

function isWithin(view: Bounds, { south, west, north, east }: Bounds): boolean {
  const turns = 360 * Math.round((west + east - view.west - view.east) / 720);
  return view.south >= south && view.north <= north && view.west + turns >= west && view.east + turns <= east;
}

/** The place in the middle of the screen, which is north or south of the mean latitude. */
function middleRegionOf(view: MapView): TileId {
  const lat = latOfMercator((mercator(view.north) + mercator(view.south)) / 2);
  return tileOf({ lat, lng: centreOf(view).lng });
}

/**
 * What to fetch for a view, coarse to fine. At street zoom that is the regions that it touches. Further out,
 * which ones it touches would tell where in `home`, the walker's region, it is, so it is all that it could touch.
 */
export function levelsFor(view: MapView, home: TileId | null): TileRange[] {
  const anchor = home && isWithin(view, reachAround(home, view)) ? home : middleRegionOf(view);
  const [first, last] = [firstZoomOf(anchor), Math.round(view.zoom)];
  if (view.zoom < first) return [rangeOver(reachAround(anchor, view), Math.floor(view.zoom))];
  const regions =
    last < first + STREET_LEVEL
      ? [...new Set([anchor, ...regionsIn(reachAround(anchor, view))])]
      : regionsIn(view);
  const levels: TileRange[] = [];
  for (let z = first; z <= last; z++)
    levels.push(...regions.filter((region) => z <= lastZoomOf(region)).map((region) => levelOf(region, z)));
  return levels;
}

/** For a host that forbids whole regions. */
export function onlyInView(view: MapView): TileRange[] {
  return [rangeOver(view, Math.min(FINEST_STREET_ZOOM, Math.floor(view.zoom)))];
}
