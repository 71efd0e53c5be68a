import type { LatLng } from '../geo/distance';
import type { RegionTileId } from '../geo/grid';
import type { PhoneTime, SteadyTime } from '../time';
import type { Keeping, KeptStreetTile, KeptStreetTiles } from './keeping';
import type { StreetView } from './wanted';

// What goes into the streets' state machine, and what comes out. Tiles are named by `streetTileName`.

export interface StreetNeeds {
  readonly isAppActive: boolean;
  /** Null while no map is on screen. */
  readonly view: StreetView | null;
  /** The walker's region. */
  readonly walkerRegion: RegionTileId | null;
  readonly walker: LatLng | null;
  /** Location is on and allowed, so a fix can be expected. */
  readonly canLocate: boolean;
  /** The Report Sheet holds the map. */
  readonly isReporting: boolean;
  /** What the tile host may be asked for. */
  readonly mayFetch: 'regions' | 'view' | 'nothing';
  /** Rises each time that the copy is to be erased. */
  readonly clearCount: number;
  /** Numbers the live connection to our own server. A new one is the best sign that the network is back. */
  readonly connection: number | null;
  /** The network is metered, and the day's allowance is used up. */
  readonly isOverAllowance: boolean;
}

export interface StreetMoment {
  readonly needs: StreetNeeds;
  readonly kept: KeptStreetTiles;
  readonly keptBytes: number;
  /** For the age of tiles. */
  readonly phoneNow: PhoneTime;
  /** For every wait. */
  readonly steadyNow: SteadyTime;
  readonly random: () => number;
}

export type StreetTileAnswer = { readonly receivedBytes: number } & (
  | { readonly is: 'kept'; readonly tile: KeptStreetTile }
  /** The host gave no usable picture for this tile. It may have others, and this one later. */
  | { readonly is: 'refused' }
  /** The host is busy, broken or out of reach. */
  | { readonly is: 'failed' }
  /** The picture came, but could not be written. */
  | { readonly is: 'unsaved' }
);

/** Work on the copy. Tidying lists it and deletes what is not to be kept. */
export type StreetChore = 'tidy' | 'erase';

export type StreetEvent =
  | { readonly type: 'ticked' }
  /** Follows each `fetch`, even a cancelled one. */
  | { readonly type: 'answered'; readonly name: string; readonly answer: StreetTileAnswer }
  | { readonly type: 'choreEnded'; readonly hasSucceeded: boolean };

export type StreetOutput =
  | { readonly type: 'fetch' | 'cancel'; readonly name: string }
  | { readonly type: 'tidy'; readonly keeping: Keeping }
  | { readonly type: 'erase' };
