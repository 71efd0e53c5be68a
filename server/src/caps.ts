const MIB = 1024 * 1024;

/** How much of each thing one process keeps for its own connections. */
const PROCESS_CAPS = {
  /** Connections that have subscribed or joined. */
  connections: 15_000,
  /** Room beyond those for connections that have done neither, so that a full server still takes reports. */
  spareConnections: 500,
  /** Distinct region tiles with a subscriber. */
  watchedTiles: 20_000,
  /** Summed over all connections. */
  joinedChannels: 60_000,
  /** Frames that wait for the store to answer an earlier one. */
  waitingBytes: 8 * MIB,
  /** Sockets that are not, or are no longer, an open WebSocket. */
  otherSockets: 1000,
  /** Frames that are half received, or that a slow reader has not taken yet. */
  bufferedBytes: 64 * MIB,
};

/** How much of each of its tables the store keeps. */
const STORE_CAPS = {
  areas: 30_000,
  /** Devices, and address ranges, that reported lately. */
  devices: 100_000,
  networks: 40_000,
  /** Held messages, and push tokens, in bytes. */
  letters: 32 * MIB,
  pushTokens: 12 * MIB,
};

/** Together they fit a 256 MB heap. */
export const DEFAULT_CAPS = { ...PROCESS_CAPS, ...STORE_CAPS };
/** The memory that Valkey needs for the default caps of the store. */
export const VALKEY_BYTES = 256 * MIB;

export type Caps = Readonly<typeof DEFAULT_CAPS>;
export type StoreCaps = Readonly<typeof STORE_CAPS>;

/** More connections need more region tiles and channels too. */
export function capsForConnections(connections: number): Partial<Caps> {
  const scale = Math.max(1, connections / PROCESS_CAPS.connections);
  return {
    connections,
    watchedTiles: Math.floor(scale * PROCESS_CAPS.watchedTiles),
    joinedChannels: Math.floor(scale * PROCESS_CAPS.joinedChannels),
  };
}

/** The caps that fit a Valkey's `maxmemory`. 0 means that it has none. */
export function capsForValkey(maxMemory: number): StoreCaps {
  const scale = maxMemory / VALKEY_BYTES || 1;
  // Most phones of a large service are resting, and each of those needs its push tokens kept.
  const caps = { ...STORE_CAPS, pushTokens: 4 * STORE_CAPS.pushTokens };
  const scaled = Object.entries(caps).map(([table, cap]) => [table, Math.floor(scale * cap)]);
  return Object.fromEntries(scaled);
}
