import type { Bounds, CellId, WarningArea } from '@cwm/core';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useAppNavigation, type Routes } from '../../../navigation/routes';

type ListSheet =
  /** `view` is what the map showed when the list opened, so that the list is the same on coming back to it. */
  | { readonly kind: 'nearby'; readonly view: Bounds | null }
  | { readonly kind: 'here'; readonly cellIds: readonly CellId[] };

export type AreaSheet =
  ListSheet | { readonly kind: 'detail'; readonly areaId: string; readonly from?: ListSheet };

export type MapSheet =
  AreaSheet | { readonly kind: 'report' } | { readonly kind: 'contact'; readonly pairingId: string };

export interface MapSheetActions {
  readonly open: (sheet: MapSheet) => void;
  /** From a tap on the map. */
  readonly openAreas: (areas: readonly WarningArea[]) => void;
  /** From a list, to which closing returns. */
  readonly openArea: (area: WarningArea) => void;
  readonly close: () => void;
  /** Leaves any other sheet open, since a report can end long after its own has gone. */
  readonly closeReport: () => void;
}

interface MapSheets {
  readonly sheet: MapSheet | null;
  readonly actions: MapSheetActions;
  /** Counts the tapped alerts, each of which needs the map's dialogs out of the way. */
  readonly requests: number;
}

export const isList = (sheet: MapSheet | null): sheet is ListSheet =>
  sheet?.kind === 'nearby' || sheet?.kind === 'here';

export function useMapSheet(): MapSheets {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<MapSheet | null>(null);

  // A tapped alert, or a contact's "Show on map".
  const show = useRoute<RouteProp<Routes, 'Home'>>().params?.show;
  const [request, setRequest] = useState<{ show: typeof show; count: number }>({ show: undefined, count: 0 });
  if (show !== request.show) {
    setRequest({ show, count: request.count + Number(show !== undefined) });
    if (show) setSheet('areaId' in show ? { kind: 'detail', ...show } : { kind: 'contact', ...show });
  }
  useEffect(() => {
    // The route outlives the map, which would show this again after a renewal.
    if (show) navigation.setParams({ show: undefined });
  }, [show, navigation]);

  const actions = useMemo(
    (): MapSheetActions => ({
      open: setSheet,
      openAreas(areas) {
        const [only] = areas;
        const next: MapSheet =
          only && areas.length === 1
            ? { kind: 'detail', areaId: only.id }
            : { kind: 'here', cellIds: areas.map(({ cellId }) => cellId) };
        // The map is live beside the Report Sheet, and a stray tap on it must not cost the report.
        setSheet((open) => (open?.kind === 'report' ? open : next));
      },
      openArea: ({ id }) =>
        setSheet((open) => ({ kind: 'detail', areaId: id, from: isList(open) ? open : undefined })),
      close: () => setSheet((open) => (open?.kind === 'detail' && open.from) || null),
      closeReport: () => setSheet((open) => (open?.kind === 'report' ? null : open)),
    }),
    [],
  );
  return { sheet, actions, requests: request.count };
}
