import type { KeptStreetTile, StreetTile, StreetTileAnswer } from '@cwm/core';

export interface StreetPicture {
  readonly image: HTMLImageElement;
  readonly isNightTwin: boolean;
}

/** At night it gives the night twin, if the picture can have one. */
export type PictureOf = (tile: StreetTile, isNight: boolean) => Promise<StreetPicture | null>;

/** How a map reads the copy: a phone's library from files, the browser's through a function. */
export type StreetSource =
  { readonly fileTemplate: string; readonly nightTemplate: string } | { readonly pictureOf: PictureOf };

/** The tile host, and the copy of its tiles on this device. Tiles are named by `streetTileName`. */
export interface StreetsService {
  readonly source: StreetSource;
  /** What the copy holds. One that came from another tile host is erased first. */
  list(): Promise<Map<string, KeptStreetTile>>;
  /** Asks the host, and keeps a picture in place of any older one. Rejects when there is no answer. */
  fetch(tile: StreetTile, signal: AbortSignal): Promise<StreetTileAnswer>;
  forget(names: readonly string[]): Promise<void>;
  erase(): Promise<void>;
}
