// What goes into the link's state machine, and what comes out.
import type { WarningArea } from '../areas/warningArea';
import type { LatLng } from '../geo/distance';
import type { RegionTileId } from '../geo/grid';
import type { Channel, RelayMessage, ServerMessage, StandingMessage } from '../protocol/messages';
import { hasElapsed, SECOND_MS, type SteadyTime } from '../time';

/** What the rest of the app asks of the link just now. */
export interface LinkNeeds {
  readonly isWanted: boolean;
  /** The range that the wait between attempts grows to. */
  readonly longestRetryMs: readonly [from: number, to: number];
  readonly tileIds: readonly RegionTileId[];
  /** For a connection's first `subscribe`. Undefined asks for every area. */
  readonly since: number | undefined;
  readonly walker: LatLng | null;
  readonly channels: readonly Channel[];
  readonly pushToken: string | undefined;
}

export interface Moment {
  readonly needs: LinkNeeds;
  /** Waits go by the steady clock, which an answer of the server does not move. */
  readonly steadyNow: SteadyTime;
  readonly serverNow: number;
  /** Uniform in [0, 1). */
  readonly random: number;
}

/** Stands for a caller who waits to be told `settled`. */
export type Ticket = object;

export type LinkEvent =
  | {
      readonly type: 'ticked' | 'opened' | 'lost' | 'restarted' | 'networkLost' | 'checkNowAsked' | 'stopped';
    }
  /** The server could not be reached, or did not answer, on another connection. */
  | { readonly type: 'reportConnectionFailed' }
  | { readonly type: 'heard'; readonly message: ServerMessage }
  | { readonly type: 'relayAsked'; readonly message: RelayMessage; readonly ticket: Ticket }
  | { readonly type: 'roundTripAsked'; readonly ticket: Ticket };

export interface Download {
  readonly tileIds: readonly RegionTileId[];
  readonly since: number | undefined;
  /** By what the phone took to be the server's clock. */
  readonly sentAt: number;
}

/** What the link tells of the warning areas. */
export type AreaOutput =
  | { readonly type: 'fullDownloadBegan' }
  | { readonly type: 'areas'; readonly areas: readonly WarningArea[] }
  | { readonly type: 'areaRemoved'; readonly id: string }
  | {
      readonly type: 'subscribed';
      readonly download: Download;
      readonly now: number;
      readonly knownSince?: number;
    };

export type LinkOutput =
  | { readonly type: 'open' }
  | { readonly type: 'close' }
  | { readonly type: 'send'; readonly message: StandingMessage }
  | { readonly type: 'settled'; readonly ticket: Ticket; readonly hasSucceeded: boolean }
  | { readonly type: 'relay'; readonly message: RelayMessage }
  | AreaOutput;

/** What the rest of the app sees of the link's state machine. */
export interface LinkView {
  readonly phase: 'closed' | 'waiting' | 'greeting' | 'talking';
  /** `offline` lasts from the first failure to the next answer, through every retry. */
  readonly status: 'idle' | 'connecting' | 'live' | 'offline';
  /** Counts the sockets that this process has opened. */
  readonly connection: number;
  readonly areRegionTilesRefused: boolean;
  readonly areChannelsRefused: boolean;
  readonly wasRelayRefused: boolean;
}

export type Emit = (output: LinkOutput) => void;

/** A wait that began at rest is cut short when the walker sets off. */
export function isRetryDue(since: SteadyTime, waitMs: number, { needs, steadyNow }: Moment): boolean {
  return hasElapsed(Math.min(waitMs, needs.longestRetryMs[1]), since, steadyNow);
}

/** Doubles from 1 s. The jitter keeps a whole city from retrying in the same second. */
export function retryDelayMs(failures: number, { needs, random }: Moment): number {
  const [from, to] = needs.longestRetryMs;
  return Math.min(SECOND_MS * 2 ** (failures - 2) * (1 + random), from + random * (to - from));
}
