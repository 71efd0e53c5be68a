/** How much of each thing the hub keeps. Together they fit a 256 MB heap. */
export const DEFAULT_CAPS = {
  connections: 15_000,
  connectionsPerNetwork: 1000,
  areas: 30_000,
  /** Devices, and separately networks, that reported lately. */
  limiterEntries: 100_000,
  /** Distinct tiles with a subscriber. */
  watchedTiles: 20_000,
  /** Summed over all connections. */
  joinedChannels: 60_000,
  heldRelayBytes: 32 * 1024 * 1024,
  pushTokens: 20_000,
};

export type Caps = Readonly<typeof DEFAULT_CAPS>;
