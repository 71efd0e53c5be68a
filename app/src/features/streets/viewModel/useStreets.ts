import { METERED_STREET_BYTES, type MapView } from '@cwm/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { WarningMapProps } from '../../../components/map/mapProps';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectMustAskForOsm, streetSourceOf } from '../../../store/streets/selectors';
import {
  moreStreetsAllowed,
  osmAccepted,
  reportSheetShown,
  streetsViewed,
} from '../../../store/streets/streetsSlice';
import { describeBytes } from './describeBytes';

export interface Streets {
  readonly map: Pick<WarningMapProps, 'streetSource' | 'streetLayers'>;
  readonly notices: readonly (NoticeProps | null)[];
}

/** Tells the store what the map shows, and gives the map the streets that there are for it. */
export function useStreets(view: MapView | null, isWithWalker: boolean, isReporting: boolean): Streets {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { dispatch, config } = runtime;
  const mustAsk = useAppSelector((state) => selectMustAskForOsm(state, config));
  const isUnavailable = useAppSelector((state) => state.streets.report.isUnavailable);
  const usedUpBytes = useAppSelector(({ streets }) =>
    streets.report.isOverAllowance ? streets.metered?.allowedBytes : undefined,
  );
  // A sheet can take the map beyond the block, as for an area beside a contact.
  const isFollowing = useAppSelector((state) => isWithWalker && state.region.viewedTileId === null);
  const isOffline = useAppSelector(selectAreasOutage) === 'offline';

  useEffect(() => {
    if (!isReporting) return;
    dispatch(reportSheetShown(true));
    return () => {
      dispatch(reportSheetShown(false));
    };
  }, [isReporting, dispatch]);
  useEffect(() => {
    dispatch(streetsViewed(view && { ...view, isFollowing }));
  }, [view, isFollowing, dispatch]);
  useEffect(() => {
    return () => {
      dispatch(streetsViewed(null));
    };
  }, [dispatch]);

  const notices = useMemo((): Streets['notices'] => {
    const accept = { label: t('streets.accept'), onPress: () => dispatch(osmAccepted()) };
    const goOn = {
      label: t('streets.goOn', { size: describeBytes(METERED_STREET_BYTES) }),
      onPress: () => dispatch(moreStreetsAllowed()),
    };
    return [
      mustAsk ? { icon: 'layers', text: t('streets.askFirst'), actions: [accept] } : null,
      usedUpBytes
        ? {
            icon: 'data-usage',
            text: t('streets.overAllowance', { size: describeBytes(usedUpBytes) }),
            actions: [goOn],
          }
        : null,
      isUnavailable && !isOffline ? { icon: 'layers-clear', text: t('streets.unavailable') } : null,
    ];
  }, [mustAsk, usedUpBytes, isUnavailable, isOffline, t, dispatch]);
  return {
    map: {
      streetSource: streetSourceOf(runtime),
      streetLayers: useAppSelector((state) => state.streets.report.layers),
    },
    notices,
  };
}

export function useIsAppActive(): boolean {
  return useAppSelector((state) => state.device.isActive);
}

/** In per cent, while streets are loading. */
export function useStreetProgress(): number | null {
  return useAppSelector((state) => state.streets.report.progress);
}
