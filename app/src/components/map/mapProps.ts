import type { Bounds, CellId, LatLng, TileId, WarningArea } from '@cwm/core';

export interface MapFocus extends LatLng {
  /** As in a tile URL. Null keeps the zoom that the map has. */
  readonly zoom: number | null;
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
  /** With `{z}`, `{x}` and `{y}`. */
  readonly tileUrl: string;
  /** No tile is requested while this is false. */
  readonly onScreen: boolean;
  /** The map moves here whenever this is a new object. */
  readonly focus: MapFocus;
  /** Points covered by the screen's own controls. The focus is centred between them. */
  readonly insets: { readonly top: number; readonly bottom: number };
  /** Every known area, one per cell. The map mounts only those in view. */
  readonly areas: readonly WarningArea[];
  /** Regions whose areas are known. Everything else is veiled, so that it does not look clear. */
  readonly loadedTileIds: readonly TileId[];
  readonly walker: (LatLng & { readonly accuracyM: number }) | null;
  readonly contacts: readonly ContactPin[];
  readonly outlinedCellId: CellId | null;
  readonly describeArea: (area: WarningArea) => string;
  /** Every area under the finger, most urgent first; never empty. */
  readonly onAreasPress: (areas: readonly WarningArea[]) => void;
  readonly onContactPress: (id: string) => void;
  /** The user began to move or zoom the map. */
  readonly onUserMove: () => void;
  /** The map came to rest. `east` is greater than `west`, so either may lie past ±180. */
  readonly onViewChange: (view: Bounds) => void;
  readonly onTilesAvailableChange: (available: boolean) => void;
}
