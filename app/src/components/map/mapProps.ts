import type { Bounds, CellId, LatLng, MapView, RegionTileId, WarningArea, WayOut } from '@cwm/core';
import type { StreetSource } from '../../services/streetsTypes';
import type { StreetLayer } from '../../store/streets/streetCopy';

export interface MapFocus extends LatLng {
  /** As in a street tile's URL. Null keeps the zoom that the map has. */
  readonly zoom: number | null;
  /**
   * The map zooms out, if it must, until a circle of this radius fits between the insets.
   * A later focus that names no zoom goes back to the zoom from before this one.
   */
  readonly fitRadiusM?: number;
  /** Zooming keeps the map on this place, where it would otherwise go to the user's fingers. */
  readonly isFollowed?: boolean;
}

export interface ContactPin extends LatLng {
  readonly id: string;
  readonly initials: string;
  /** The age of the fix, in words. */
  readonly age: string;
  readonly stale: boolean;
  readonly accessibilityLabel: string;
}

/** What the three maps (iPhone, Android, browser) have in common. */
export interface WarningMapProps {
  /** The device's copy of the streets. No map makes a request of its own. */
  readonly streetSource: StreetSource;
  /** The zooms of it to draw, coarsest first. */
  readonly streetLayers: readonly StreetLayer[];
  /** The map does not move while this is false. */
  readonly onScreen: boolean;
  /** The map moves here whenever this is a new object. */
  readonly focus: MapFocus;
  /**
   * Points covered by the screen's own controls, notices and sheets. The focus is centred between them,
   * badges keep between them, and the scale stands under the top one, on the left.
   */
  readonly insets: { readonly top: number; readonly bottom: number };
  /** Every known area, one per cell. The map mounts only those in view. */
  readonly areas: readonly WarningArea[];
  /** Regions whose areas are known. Everything else lies under a grey veil, so that it does not look clear. */
  readonly loadedRegionIds: readonly RegionTileId[];
  readonly walker: (LatLng & { readonly accuracyM: number }) | null;
  /** Which way the walker faces, in degrees clockwise from north. Null draws a plain dot. */
  readonly headingDeg?: number | null;
  /** Drawn as a straight arrow from the walker. */
  readonly wayOut?: WayOut | null;
  /** The scale is in feet and miles. */
  readonly usesFeet?: boolean;
  readonly contacts: readonly ContactPin[];
  /** The cell of the area that the user has chosen, which is drawn marked. */
  readonly markedCellId?: CellId | null;
  /** The square that a report would name. */
  readonly outlinedCellId: CellId | null;
  /**
   * Squares that the user may choose instead. While there are any, every tap goes to `onCellPress`.
   * They are not offered to screen readers: the screen does that with controls of its own.
   */
  readonly offeredCellIds?: readonly CellId[];
  readonly onCellPress?: (cellId: CellId) => void;
  /** What a screen reader says for a badge that stands for these areas, or for this area's whole event. */
  readonly describeAreas: (areas: readonly WarningArea[]) => string;
  readonly describeEventOf: (area: WarningArea) => string;
  /** Every area under the finger, most urgent first; never empty. */
  readonly onAreasPress: (areas: readonly WarningArea[]) => void;
  readonly onContactPress: (id: string) => void;
  /** The user moved the map away from its focus. Zooming alone does not. */
  readonly onUserMove: () => void;
  /** The map came to rest. */
  readonly onViewChange: (view: MapView) => void;
  /** What the map shows while the user is still moving it, about every eighth of a screen. */
  readonly onViewPassing: (bounds: Bounds) => void;
}
