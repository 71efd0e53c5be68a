import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type CellId, type TileId } from '@cwm/core';
import { useEffect, useState } from 'react';
import { MAX_TILE_ZOOM } from '../../../components/map/tiles/tileRequests';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { currentDeviceHash, reportableCell } from '../../../store/commands/report';
import { selectContacts } from '../../../store/contacts/selectors';
import { selectWalker, selectWantedTileIds } from '../../../store/selectors';

interface PrivacyFacts {
  readonly serverHost: string;
  readonly tileHost: string;
  readonly tileIds: readonly TileId[];
  readonly cellId: CellId | null;
  readonly deviceHash: string | null;
  readonly smallestImageM: number;
  readonly sharingWith: readonly string[];
}

/** Read from the same selectors and functions that fill the messages. */
export function usePrivacyFacts(): PrivacyFacts {
  const runtime = useRuntime();
  const { serverUrl, tileUrl } = runtime.services.config;
  const lat = useAppSelector((state) => selectWalker(state)?.lat ?? 0);
  const [deviceHash, setDeviceHash] = useState<string | null>(null);
  useEffect(() => void currentDeviceHash(runtime).then(setDeviceHash, () => setDeviceHash(null)), [runtime]);
  return {
    serverHost: new URL(serverUrl).host,
    tileHost: new URL(tileUrl).host,
    tileIds: useAppSelector(selectWantedTileIds),
    cellId: useAppSelector(() => reportableCell(runtime)),
    deviceHash,
    smallestImageM: (360 / 2 ** MAX_TILE_ZOOM) * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE),
    sharingWith: useAppSelector(selectContacts).flatMap(({ myShare, nickname }) => (myShare ? nickname : [])),
  };
}
