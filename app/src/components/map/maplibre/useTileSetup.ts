import { LogManager, OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { useEffect, useState } from 'react';
import { TILE_USER_AGENT } from '../tiles/tileRequests';

async function setUpTiles(): Promise<void> {
  TransformRequestManager.addHeader({ id: 'user-agent', name: 'User-Agent', value: TILE_USER_AGENT });
  // These lines name the tile, and the tile watch already tells the user.
  LogManager.onLog(({ message }) => message.startsWith('Failed to load tile'));
  // MapLibre would keep 50 MB of tiles on disk, each with the time it was last seen.
  await OfflineManager.setMaximumAmbientCacheSize(0);
}

/** True once tiles may be requested. MapLibre forgets these settings when the app ends. */
export function useTileSetup(): boolean {
  const [done, setDone] = useState(false);
  useEffect(() => {
    setUpTiles()
      // It fails when the cache cannot be written to, which is no reason to leave the walker without a map.
      .catch((error: unknown) => console.warn('The tile cache could not be turned off', error))
      .finally(() => setDone(true));
  }, []);
  return done;
}
