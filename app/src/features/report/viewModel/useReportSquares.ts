import {
  bearingDeg,
  cellBounds,
  cellsAround,
  centreOf,
  compassPointOf,
  distanceM,
  type CellId,
  type CompassPoint,
  type LatLng,
} from '@cwm/core';
import { useMemo, useState } from 'react';
import type { MapFocus, WarningMapProps } from '../../../components/map/mapProps';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../locales/i18n';
import { toastShown } from '../../../store/device/screenSlice';
import { selectOwnCell } from '../../../store/reports/selectors';
import { atStreetLevel } from '../../map/viewModel/useMapFocus';

/** To the middle of each neighbour. Fitting all of them would make them too small to tap on a short screen. */
const SQUARES_RADIUS_M = 250;
/** A choice outlasts running on into the next cell, but not a journey with the sheet left open. */
const KEEP_CHOICE_WITHIN_M = 750;

export type SquarePlace = CompassPoint | 'own';

export interface ReportSquares {
  /** Null until the position is good enough to name a square. */
  readonly cells: Readonly<Record<SquarePlace, CellId>> | null;
  /** Set once the user has chosen a square, their own too. Until then the report goes with the walker. */
  readonly chosenCellId: CellId | undefined;
  /** Where the square to be reported lies, seen from the walker's. */
  readonly place: SquarePlace;
  readonly choose: (cellId: CellId) => void;
  readonly focus: MapFocus | null;
  readonly map: Pick<WarningMapProps, 'outlinedCellId' | 'offeredCellIds' | 'onCellPress'>;
}

const middleOf = (cellId: CellId): LatLng => centreOf(cellBounds(cellId));

interface Choice {
  readonly cellId: CellId;
  /** The walker's cell at the time, which stands in while their position is lost. */
  readonly from: CellId;
}

/** The walker's square and the eight around it, for as long as the Report Sheet is open. */
export function useReportSquares(isOpen: boolean): ReportSquares {
  const { dispatch } = useRuntime();
  const ownCellId = useAppSelector((state) => (isOpen ? selectOwnCell(state) : null));
  const [choice, setChoice] = useState<Choice | null>(null);
  const isLeftBehind =
    choice && ownCellId && distanceM(middleOf(ownCellId), middleOf(choice.cellId)) > KEEP_CHOICE_WITHIN_M;
  if (choice && (!isOpen || isLeftBehind)) setChoice(null);

  const own = ownCellId ?? choice?.from ?? null;
  const chosenCellId = choice?.cellId;
  const focus = useMemo(
    () => own && { ...atStreetLevel(middleOf(own)), fitRadiusM: SQUARES_RADIUS_M },
    [own],
  );

  return useMemo(() => {
    const cells = own && { own, ...cellsAround(own) };
    const outlinedCellId = chosenCellId ?? own;
    const offeredCellIds = cells ? Object.values(cells).filter((id) => id !== outlinedCellId) : undefined;
    const choose = (cellId: CellId): void => {
      if (own && (cellId === outlinedCellId || offeredCellIds?.includes(cellId)))
        setChoice({ cellId, from: own });
      else dispatch(toastShown(t('report.tooFar')));
    };
    const isElsewhere = own && chosenCellId && chosenCellId !== own;
    return {
      cells,
      chosenCellId,
      place: isElsewhere ? compassPointOf(bearingDeg(middleOf(own), middleOf(chosenCellId))) : 'own',
      choose,
      focus,
      map: { outlinedCellId, offeredCellIds, onCellPress: choose },
    };
  }, [own, chosenCellId, focus, dispatch]);
}
