import type { Bounds, CellId, WarningArea } from '@cwm/core';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useRuntime';
import { useAppNavigation, type Routes } from '../../../navigation/routes';
import type { StatusSubject } from '../../areas/viewModel/useStatus';

/** `view` is what the map showed when the list opened, so that the list is the same on coming back to it. */
interface NearbySheet {
  readonly kind: 'nearby';
  readonly view: Bounds | null;
  readonly first: StatusSubject;
}

type ListSheet =
  | NearbySheet
  | { readonly kind: 'underFinger'; readonly cellIds: readonly CellId[] }
  | { readonly kind: 'event'; readonly cellIds: readonly CellId[]; readonly from?: ListSheet };

interface DetailSheet {
  readonly kind: 'detail';
  readonly areaId: string;
  /** Null until the area of a tapped alert has arrived. */
  readonly cellId: CellId | null;
  readonly from?: ListSheet;
}

export type MapSheet =
  | ListSheet
  | DetailSheet
  | { readonly kind: 'legend' }
  | { readonly kind: 'report' }
  | { readonly kind: 'contact'; readonly pairingId: string };

export interface MapSheetActions {
  readonly open: (sheet: MapSheet) => void;
  /** From a tap on the map. */
  readonly openAreas: (areas: readonly WarningArea[]) => void;
  /** From a list, to which closing returns. */
  readonly openArea: (area: WarningArea) => void;
  readonly openEvent: (areas: readonly WarningArea[]) => void;
  readonly close: () => void;
  /** Leaves any other sheet open, since a report can end long after its own has gone. */
  readonly closeReport: () => void;
}

interface MapSheets {
  readonly sheet: MapSheet | null;
  readonly actions: MapSheetActions;
  /** How often a tapped alert or "Show on map" has asked for a sheet. */
  readonly showRequestCount: number;
}

export const isList = (sheet: MapSheet | null): sheet is ListSheet =>
  sheet?.kind === 'nearby' || sheet?.kind === 'underFinger' || sheet?.kind === 'event';

const cellsOf = (areas: readonly WarningArea[]): CellId[] => areas.map(({ cellId }) => cellId);
const listOrNone = (sheet: MapSheet | null): ListSheet | undefined => (isList(sheet) ? sheet : undefined);

export function useMapSheet(): MapSheets {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<MapSheet | null>(null);

  // A tapped alert, or a contact's "Show on map".
  const show = useRoute<RouteProp<Routes, 'Home'>>().params?.show;
  const [request, setRequest] = useState<{ show: typeof show; count: number }>({ show: undefined, count: 0 });
  if (show !== request.show) {
    setRequest({ show, count: request.count + Number(show !== undefined) });
    if (show)
      setSheet('areaId' in show ? { kind: 'detail', cellId: null, ...show } : { kind: 'contact', ...show });
  }
  useEffect(() => {
    // The route outlives the map, which would show this again after a renewal.
    if (show) navigation.setParams({ show: undefined });
  }, [show, navigation]);

  const awaited = sheet?.kind === 'detail' && sheet.cellId === null ? sheet : null;
  const arrivedCellId = useAppSelector(
    ({ areas }) => awaited && areas.find(({ id }) => id === awaited.areaId)?.cellId,
  );
  if (awaited && arrivedCellId && show === request.show) setSheet({ ...awaited, cellId: arrivedCellId });

  const actions = useMemo(
    (): MapSheetActions => ({
      open: setSheet,
      openAreas(areas) {
        const [only] = areas;
        const next: MapSheet =
          only && areas.length === 1
            ? { kind: 'detail', areaId: only.id, cellId: only.cellId }
            : { kind: 'underFinger', cellIds: cellsOf(areas) };
        // The map is live beside the Report Sheet, and a stray tap on it must not cost the report.
        setSheet((open) => (open?.kind === 'report' ? open : next));
      },
      openArea: ({ id, cellId }) =>
        setSheet((open) => ({ kind: 'detail', areaId: id, cellId, from: listOrNone(open) })),
      openEvent: (areas) =>
        setSheet((open) => ({ kind: 'event', cellIds: cellsOf(areas), from: listOrNone(open) })),
      close: () => setSheet((open) => (open && 'from' in open && open.from) || null),
      closeReport: () => setSheet((open) => (open?.kind === 'report' ? null : open)),
    }),
    [],
  );
  return { sheet, actions, showRequestCount: request.count };
}
