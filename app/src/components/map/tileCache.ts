/**
 * On an iPhone no tile reaches the disk: the overlay has no cache path, and config/withForgetfulTileRequests
 * keeps the system's HTTP cache in memory. A page has no way to clear its browser's cache.
 */
export function clearTileCache(): Promise<void> {
  return Promise.resolve();
}
