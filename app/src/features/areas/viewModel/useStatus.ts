import { ALERT_RADIUS_M, sideOf, type Bounds } from '@cwm/core';
import type { Status } from './status';
import { useAreasOnScreen } from './useAreaRows';
import { useSurroundings, type Surroundings } from './useSurroundings';
import { useViewDoubt } from './useViewDoubt';
import { viewStatus } from './viewStatus';
import { walkerStatus } from './walkerStatus';

/** Whom or what the card speaks of. */
export type StatusSubject = 'walker' | 'view';

const isAboutToEnter = ({ nearby, courseDeg }: Surroundings): boolean =>
  courseDeg !== null &&
  nearby.some(
    ({ edgeM, bearingDeg }) => edgeM < ALERT_RADIUS_M.default && sideOf(bearingDeg, courseDeg) === 'ahead',
  );

/** The card sums up the view that the user has moved the map to, unless they are in an area or walking into one. */
export function useStatus(chosenView: Bounds | null): { subject: StatusSubject; status: Status } {
  const around = useSurroundings();
  const inView = useAreasOnScreen(chosenView);
  const viewDoubt = useViewDoubt(chosenView);
  const status = walkerStatus(around);
  return chosenView && status.face !== 'inside' && !isAboutToEnter(around)
    ? { subject: 'view', status: viewStatus(inView, viewDoubt, around) }
    : { subject: 'walker', status };
}
