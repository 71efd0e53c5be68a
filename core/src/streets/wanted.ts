import { wrapLng, type LatLng } from '../geo/distance';
import {
  blockAround,
  centreOf,
  regionTileBounds,
  regionTileOf,
  type Bounds,
  type RegionTileId,
} from '../geo/grid';
import {
  FINEST_STREET_ZOOM,
  firstZoomOf,
  lastBlockZoomOf,
  lastZoomOf,
  levelOf,
  zoomsBetween,
} from './levels';
import { latOfMercator, mercator, rangeOver, type StreetTileRange } from './streetTile';

/** What a map shows. `east` is greater than `west`, so either may lie past ±180. */
export interface MapView extends Bounds {
  /** As in a tile URL, with a fraction. */
  readonly zoom: number;
}

export interface StreetView extends MapView {
  /** The map is on the walker or an area near them. False once the user has moved it. */
  readonly isFollowing: boolean;
}

/** In screens: half of one, and as far as a sheet pushes the walker off the middle. */
const REACH = 0.9;
/** In regions: the walker keeps theirs until they are 1 km outside it. */
const SLACK_SHARE = 0.12;
const OSM_HOST = /^https?:\/\/([^/?#]*[.@])?(openstreetmap\.(org|de|fr)|osm\.org)\.?(:\d+)?([/?#]|$)/i;

/** OpenStreetMap's own servers forbid fetching tiles ahead of their being shown. */
export function forbidsWholeRegions(tileUrl: string): boolean {
  return OSM_HOST.test(tileUrl);
}

/** The ground that a view of this size can show while it follows someone anywhere in the region. */
function reachAround(region: RegionTileId, view: MapView): Bounds {
  const { south, west, north, east } = regionTileBounds(region);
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

function isInView({ lat, lng }: LatLng, view: MapView): boolean {
  const eastOfMiddle = wrapLng(lng - centreOf(view).lng);
  return lat >= view.south && lat <= view.north && 2 * Math.abs(eastOfMiddle) <= view.east - view.west;
}

/** The place in the middle of the screen, which is north or south of the mean latitude. */
function middleRegionOf(view: MapView): RegionTileId {
  const lat = latOfMercator((mercator(view.north) + mercator(view.south)) / 2);
  return regionTileOf({ lat, lng: centreOf(view).lng });
}

/**
 * The region whose streets a view needs. It is the walker's own until the user has moved the map
 * off the walker: a neighbour that merely comes into view would tell that they are near its edge.
 */
export function regionToFetch(
  view: StreetView,
  walkerRegion: RegionTileId | null,
  walker: LatLng | null,
): RegionTileId {
  if (walkerRegion && walker && (view.isFollowing || isInView(walker, view))) return walkerRegion;
  const middle = middleRegionOf(view);
  // A map that has lost the walker stays where they last were.
  return walkerRegion && view.isFollowing && blockAround(walkerRegion).includes(middle)
    ? walkerRegion
    : middle;
}

/** What to fetch, in order. It depends on the view's size and zoom, and not on where the view is. */
export function levelsFor(view: MapView, region: RegionTileId): StreetTileRange[] {
  const first = firstZoomOf(region);
  const overviewAt = (z: number): StreetTileRange => rangeOver(reachAround(region, view), z);
  // Apple's map may draw pictures of 512 pixels one zoom further out.
  if (view.zoom < first)
    return zoomsBetween(Math.max(0, Math.floor(view.zoom) - 1), Math.floor(view.zoom)).map(overviewAt);

  const last = Math.min(Math.round(view.zoom), lastZoomOf(region));
  const lastAround = lastBlockZoomOf(region);
  const around = blockAround(region).slice(1);
  const levels = (regions: readonly RegionTileId[], from: number, to: number): StreetTileRange[] =>
    zoomsBetween(from, Math.min(to, last)).flatMap((z) => regions.map((each) => levelOf(each, z)));
  return [
    // A few tiles that put some streets on the whole screen, which this far out can be larger than the block.
    ...levels([region, ...around], first, first),
    ...(view.zoom < first + 2 ? [overviewAt(first - 1)] : []),
    // Most views lie inside the region, so it is sharp before the others go on.
    ...levels([region], first + 1, lastAround + 1),
    ...levels(around, first + 1, lastAround),
    ...levels([region], lastAround + 2, last),
  ];
}

/** For a host that forbids whole regions. */
export function onlyInView(view: MapView): StreetTileRange[] {
  return [rangeOver(view, Math.min(FINEST_STREET_ZOOM, Math.floor(view.zoom)))];
}
