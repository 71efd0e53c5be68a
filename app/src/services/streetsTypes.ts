import type { KeptTile, StreetTile } from '@cwm/core';

/** How a map reads the copy: a phone's library from files, the browser's through a function. */
export type StreetSource =
  | { readonly fileTemplate: string; readonly nightTemplate: string }
  | { readonly pictureOf: (tile: StreetTile) => Promise<HTMLImageElement | null> };

/** The tile host, and the copy of its tiles on this device. Tiles are named by `streetTileName`. */
export interface StreetsService {
  readonly source: StreetSource;
  /** What the copy holds. One that came from another tile host is erased first. */
  list(): Promise<Map<string, KeptTile>>;
  /**
   * Asks the host and holds its answer. Rejects, and holds nothing, when it should be asked again later.
   * A tile that is not to be kept stays out of a browser's storage, since a tab can close without warning.
   */
  fetch(tile: StreetTile, signal: AbortSignal, isToKeep: boolean): Promise<KeptTile>;
  forget(names: readonly string[]): Promise<void>;
  erase(): Promise<void>;
}
