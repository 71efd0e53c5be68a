import { OfflineManager } from '@maplibre/maplibre-react-native';

/** Deletes MapLibre's database file, where clearing its cache would only delete the rows. */
export function clearTileCache(): Promise<void> {
  return OfflineManager.resetDatabase();
}
