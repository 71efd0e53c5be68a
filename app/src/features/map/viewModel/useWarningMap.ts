import { asOneEvent, extentOf, type Bounds, type MapView, type WarningArea } from '@cwm/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { WarningMapProps } from '../../../components/map/mapProps';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { describeEvent } from '../../../locales/describe';
import { useAppNavigation } from '../../../navigation/routes';
import { selectAreas } from '../../../store/areas/selectors';
import { selectPairing } from '../../../store/contacts/selectors';
import { selectHeading, selectWalker } from '../../../store/position/selectors';
import { selectCanReport } from '../../../store/reports/selectors';
import { selectEventOf } from '../../areas/viewModel/selectEvents';
import type { StatusSubject } from '../../areas/viewModel/useStatus';
import { selectShownWayOut } from '../../areas/viewModel/useSurroundings';
import { useReportSquares, type ReportSquares } from '../../report/viewModel/useReportSquares';
import { useStreets } from '../../streets/viewModel/useStreets';
import { useContactPins } from './useContactPins';
import { useMapFocus, type MapSubject } from './useMapFocus';
import type { MapConditions } from './useMapNotices';
import { useMapSheet, type MapSheet, type MapSheetActions } from './useMapSheet';
import { useViewedRegion } from './useViewedRegion';

export interface MapControlsModel {
  readonly conditions: MapConditions;
  readonly sheet: MapSheet | null;
  readonly sheets: MapSheetActions;
  readonly squares: ReportSquares;
  readonly hasWalker: boolean;
  readonly canReport: boolean;
  readonly following: boolean;
  /** What the map shows, once the user has moved it. */
  readonly chosenView: Bounds | null;
  readonly recentre: () => void;
  readonly openReport: () => void;
  readonly openNearby: (first: StatusSubject) => void;
}

interface WarningMapModel {
  readonly map: Omit<WarningMapProps, 'insets'>;
  readonly view: MapView | null;
  /** Stays the same object through fixes, turns and area changes, so that they do not redraw the controls. */
  readonly controls: MapControlsModel;
  /** Changes with each tapped alert. Mounting the controls anew closes any dialog that they have open. */
  readonly controlsKey: number;
}

const describeAreas = (areas: readonly WarningArea[]): string => describeEvent(asOneEvent(areas));

export function useWarningMap(): WarningMapModel {
  const { getState } = useRuntime();
  const navigation = useAppNavigation();
  const { sheet, actions: sheets, showRequestCount } = useMapSheet();
  const isFocused = useIsFocused();
  const onScreen = useAppSelector((state) => state.device.inFront) && isFocused;
  const squares = useReportSquares(sheet?.kind === 'report');
  const markedCellId = sheet?.kind === 'detail' ? sheet.cellId : null;

  const hasLostContact = useAppSelector(
    (state) => sheet?.kind === 'contact' && !selectPairing(state, sheet.pairingId),
  );
  if (hasLostContact) sheets.close();

  // The map goes to what a sheet speaks of. After a cold start, an area arrives later than its sheet opens.
  const subject = useMemo((): MapSubject | null => {
    if (sheet?.kind === 'contact') return sheet;
    const cellIds = new Set(sheet?.kind === 'event' ? sheet.cellIds : [markedCellId]);
    const areas = selectAreas(getState()).filter(({ cellId }) => cellIds.has(cellId));
    return areas.length > 0 ? { kind: 'circle', ...extentOf(areas) } : null;
  }, [sheet, markedCellId, getState]);
  const { focus, following, isMovedByUser, recentre, onUserMove } = useMapFocus(subject);
  const { view, visibleBounds, onViewChange, onViewPassing, shownRegionIds, partlyUnloaded } =
    useViewedRegion(following);
  const isWithWalker = !isMovedByUser && sheet?.kind !== 'contact';
  const streets = useStreets(onScreen ? view : null, isWithWalker, sheet?.kind === 'report');
  // Wherever the map was left before a tapped alert, it returns to the walker afterwards.
  useEffect(recentre, [showRequestCount, recentre]);

  const latestView = useRef(visibleBounds);
  useEffect(() => {
    latestView.current = visibleBounds;
  }, [visibleBounds]);
  const walker = useAppSelector(selectWalker);
  const hasWalker = walker !== null;
  const canReport = useAppSelector(selectCanReport);
  const chosenView = isMovedByUser ? visibleBounds : null;
  const controls = useMemo(
    (): MapControlsModel => ({
      conditions: { streetNotices: streets.notices, partlyUnloaded },
      sheet: isFocused ? sheet : null,
      sheets,
      squares,
      hasWalker,
      canReport,
      following,
      chosenView,
      recentre,
      openReport() {
        // The report is about where the walker is, wherever the map was.
        recentre();
        sheets.open({ kind: 'report' });
      },
      openNearby: (first) => sheets.open({ kind: 'nearby', view: latestView.current, first }),
    }),
    [
      streets.notices,
      partlyUnloaded,
      isFocused,
      sheet,
      sheets,
      squares,
      hasWalker,
      canReport,
      following,
      chosenView,
      recentre,
    ],
  );

  const eventOf = useAppSelector(selectEventOf);
  return {
    map: {
      ...streets.map,
      ...squares.map,
      onScreen,
      focus: squares.focus ?? focus,
      areas: useAppSelector(selectAreas),
      loadedRegionIds: shownRegionIds,
      walker,
      headingDeg: useAppSelector(selectHeading),
      wayOut: useAppSelector(selectShownWayOut),
      usesFeet: useAppSelector((state) => state.device.locale.usesFeet),
      contacts: useContactPins(),
      markedCellId,
      describeAreas,
      describeEventOf: useCallback((area) => describeEvent(eventOf(area)), [eventOf]),
      onAreasPress: sheets.openAreas,
      onContactPress: useCallback(
        (pairingId) => navigation.navigate('ContactDetail', { pairingId }),
        [navigation],
      ),
      onUserMove,
      onViewChange,
      onViewPassing,
    },
    view,
    controls,
    controlsKey: showRequestCount,
  };
}
