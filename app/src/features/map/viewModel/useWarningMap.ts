import {
  areasWithin,
  byUrgency,
  cellBounds,
  centreOf,
  NEARBY_M,
  type CellId,
  type WarningArea,
} from '@cwm/core';
import { useIsFocused, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { WarningMapProps } from '../../../components/map/mapProps';
import { OVERLAY_GONE_MS } from '../../../components/ui/Overlay';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { describeArea } from '../../../locales/describe';
import { useAppNavigation, type Routes } from '../../../navigation/routes';
import { selectAreas } from '../../../store/areas/selectors';
import { selectPairing } from '../../../store/contacts/selectors';
import { selectHeading, selectWalker } from '../../../store/position/selectors';
import { selectCanReport, selectOwnCell } from '../../../store/reports/selectors';
import { useStreets } from '../../streets/viewModel/useStreets';
import { useContactPins } from './useContactPins';
import { atStreetLevel, useMapFocus } from './useMapFocus';
import type { MapConditions } from './useMapNotices';
import { useViewedRegion } from './useViewedRegion';

// Zoomed far out, a finger covers a whole city.
const MAX_LISTED = 50;

type MapSheet =
  | { readonly kind: 'report' }
  | { readonly kind: 'nearby' | 'here'; readonly cellIds: readonly CellId[] }
  | { readonly kind: 'detail'; readonly areaId: string };

export interface WarningMapModel {
  readonly map: Omit<WarningMapProps, 'insets'>;
  readonly conditions: MapConditions;
  readonly sheet: MapSheet | null;
  /** Changes when a tapped alert needs the map's dialogs out of the way. */
  readonly controlsKey: number;
  readonly canReport: boolean;
  readonly following: boolean;
  readonly recentre: () => void;
  readonly openReport: () => void;
  readonly openNearby: () => void;
  readonly openArea: (area: WarningArea) => void;
  readonly closeSheet: () => void;
}

function sheetFor(areas: readonly WarningArea[]): MapSheet {
  const [only] = areas;
  return only && areas.length === 1
    ? { kind: 'detail', areaId: only.id }
    : { kind: 'here', cellIds: areas.slice(0, MAX_LISTED).map(({ cellId }) => cellId) };
}

export function useWarningMap(): WarningMapModel {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const show = useRoute<RouteProp<Routes, 'Home'>>().params?.show;
  const { focus, following, follow, letGo, lookAt } = useMapFocus();
  const { view, setView, partlyUnloaded } = useViewedRegion(following);
  const [sheet, setSheet] = useState<MapSheet | null>(null);
  const areas = useAppSelector(selectAreas);
  const inFront = useAppSelector((state) => state.device.inFront);
  const isFocused = useIsFocused();
  const outlinedCellId = useAppSelector((state) => (sheet?.kind === 'report' ? selectOwnCell(state) : null));
  const streets = useStreets(view, isFocused && inFront);
  const cellFocus = useMemo(
    () => outlinedCellId && atStreetLevel(centreOf(cellBounds(outlinedCellId))),
    [outlinedCellId],
  );

  // A tapped alert, or a contact's "Show on map".
  const [request, setRequest] = useState<{ show: typeof show; count: number }>({ show: undefined, count: 0 });
  if (show && show !== request.show) {
    setRequest({ show, count: request.count + 1 });
    setSheet(null);
  }
  useEffect(() => {
    if (!show) return;
    const timer = setTimeout(() => {
      if ('areaId' in show) setSheet({ kind: 'detail', areaId: show.areaId });
      // The route outlives the map, which would show this again after a renewal.
      navigation.setParams({ show: undefined });
    }, OVERLAY_GONE_MS);
    const fix = 'pairingId' in show && selectPairing(runtime.getState(), show.pairingId)?.theirFix;
    if (fix) lookAt(fix);
    return () => clearTimeout(timer);
  }, [show, lookAt, navigation, runtime]);

  return {
    map: {
      ...streets.map,
      onScreen: isFocused && inFront,
      focus: cellFocus ?? focus,
      areas,
      loadedTileIds: useAppSelector((state) => state.region.loadedTileIds),
      walker: useAppSelector(selectWalker),
      headingDeg: useAppSelector(selectHeading),
      usesFeet: useAppSelector((state) => state.device.locale.usesFeet),
      contacts: useContactPins(),
      outlinedCellId,
      describeArea,
      onAreasPress: useCallback((pressed) => setSheet(sheetFor(pressed)), []),
      onContactPress: useCallback(
        (pairingId) => navigation.navigate('ContactDetail', { pairingId }),
        [navigation],
      ),
      onUserMove: letGo,
      onViewChange: setView,
    },
    conditions: { streetNotices: streets.notices, partlyUnloaded },
    sheet: isFocused ? sheet : null,
    controlsKey: request.count,
    canReport: useAppSelector(selectCanReport),
    following,
    recentre: follow,
    openReport() {
      // The report is about where the walker is, wherever the map was.
      follow();
      setSheet({ kind: 'report' });
    },
    openNearby() {
      const around = areasWithin(view ? centreOf(view) : focus, areas, NEARBY_M).sort(byUrgency);
      setSheet({ kind: 'nearby', cellIds: around.map(({ area }) => area.cellId) });
    },
    openArea: (area) => setSheet(sheetFor([area])),
    closeSheet: useCallback(() => setSheet(null), []),
  };
}
