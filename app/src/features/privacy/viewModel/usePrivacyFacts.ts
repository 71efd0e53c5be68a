import { blockAround, cellBounds, cellsAround, forbidsWholeRegions, regionTileBounds } from '@cwm/core';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectWantedRegionTileIds } from '../../../store/needs';
import { selectChannels, selectContacts } from '../../../store/contacts/selectors';
import { MAX_FAILURES } from '../../../store/failures/failuresSlice';
import { selectWalker } from '../../../store/position/selectors';
import { selectOwnCell } from '../../../store/reports/selectors';
import { layOutSquares, type SquaresLayout } from './layOutSquares';

interface PrivacyFacts {
  readonly serverHost: string;
  readonly tileHost: string;
  /** The tile host allows no whole regions, and so sees what is viewed. */
  readonly streetsShowView: boolean;
  readonly isBrowser: boolean;
  readonly mostFailures: number;
  readonly regions: SquaresLayout | null;
  readonly cells: SquaresLayout | null;
  readonly deviceHash: string | null;
  readonly channelIds: readonly string[];
  readonly pushToken: string | null;
  readonly sharingWith: readonly string[];
}

/** Read from the same selectors and functions that fill the messages. */
export function usePrivacyFacts(): PrivacyFacts {
  const { serverUrl, tileUrl, edition } = useRuntime().config;
  const walker = useAppSelector(selectWalker);
  // The walker's own block comes first, and its centre leads it.
  const [centre] = useAppSelector(selectWantedRegionTileIds);
  const cellId = useAppSelector(selectOwnCell);
  return {
    serverHost: new URL(serverUrl).host,
    tileHost: new URL(tileUrl).host,
    streetsShowView: forbidsWholeRegions(tileUrl),
    isBrowser: edition !== 'phone',
    mostFailures: MAX_FAILURES,
    regions: centre
      ? layOutSquares(
          [regionTileBounds(centre), ...blockAround(centre).slice(1).map(regionTileBounds)],
          [],
          walker,
        )
      : null,
    cells:
      cellId &&
      layOutSquares([cellBounds(cellId)], Object.values(cellsAround(cellId)).map(cellBounds), walker),
    deviceHash: useAppSelector((state) => state.reports.deviceHash),
    channelIds: useAppSelector(selectChannels).map(({ channelId }) => channelId),
    pushToken: useAppSelector((state) => state.settings.pushToken),
    sharingWith: useAppSelector(selectContacts).flatMap(({ myShare, nickname }) => (myShare ? nickname : [])),
  };
}
