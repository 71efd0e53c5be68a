import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type CellId, type TileId } from '@cwm/core';
import { MAX_TILE_ZOOM } from '../../../components/map/tiles/tileRequests';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectWantedTileIds } from '../../../store/areas/selectors';
import { selectContacts } from '../../../store/contacts/selectors';
import { selectWalker } from '../../../store/position/selectors';
import { selectOwnCell } from '../../../store/reports/selectors';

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
  const { serverUrl, tileUrl } = runtime.config;
  const lat = useAppSelector((state) => selectWalker(state)?.lat ?? 0);
  return {
    serverHost: new URL(serverUrl).host,
    tileHost: new URL(tileUrl).host,
    tileIds: useAppSelector(selectWantedTileIds),
    cellId: useAppSelector(selectOwnCell),
    deviceHash: useAppSelector((state) => state.reports.deviceHash),
    smallestImageM: (360 / 2 ** MAX_TILE_ZOOM) * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE),
    sharingWith: useAppSelector(selectContacts).flatMap(({ myShare, nickname }) => (myShare ? nickname : [])),
  };
}
