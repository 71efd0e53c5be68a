import type { MapView } from '@cwm/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { WarningMapProps } from '../../../components/map/mapProps';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectAreasOutage } from '../../../store/link/selectors';
import { selectMustAskForOsm, streetSourceOf } from '../../../store/streets/selectors';
import { osmAccepted, reportSheetShown, streetsViewed } from '../../../store/streets/streetsSlice';
import { useAllowanceNotice } from './useAllowanceNotice';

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
  const isUnavailable = useAppSelector((state) => state.streets.summary.isUnavailable);
  const allowanceNotice = useAllowanceNotice(view !== null);
  // An open detail can take the map beyond the walker's nine regions, though the user has not moved it.
  const isFollowing = useAppSelector((state) => isWithWalker && state.region.viewedRegionTileId === null);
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
    return [
      mustAsk ? { icon: 'layers', text: t('streets.askFirst'), actions: [accept] } : null,
      allowanceNotice,
      isUnavailable && !isOffline ? { icon: 'layers-clear', text: t('streets.unavailable') } : null,
    ];
  }, [mustAsk, allowanceNotice, isUnavailable, isOffline, t, dispatch]);
  return {
    map: {
      streetSource: streetSourceOf(runtime),
      streetLayers: useAppSelector((state) => state.streets.summary.layers),
    },
    notices,
  };
}

export function useIsAppActive(): boolean {
  return useAppSelector((state) => state.device.isActive);
}

/** In per cent, while streets are loading. */
export function useStreetProgress(): number | null {
  return useAppSelector((state) => state.streets.summary.progress);
}
