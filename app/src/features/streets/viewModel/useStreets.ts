import type { Bounds } from '@cwm/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WarningMapProps } from '../../../components/map/mapProps';
import type { NoticeProps } from '../../../components/ui/Notice';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { selectAreasOutage } from '../../../store/link/selectors';

export interface Streets {
  readonly map: Pick<WarningMapProps, 'tileUrl' | 'onTilesAvailableChange'>;
  readonly notices: readonly (NoticeProps | null)[];
}

export function useStreets(_view: Bounds | null, _onScreen: boolean): Streets {
  const { t } = useTranslation();
  const { tileUrl } = useRuntime().config;
  const [tilesAvailable, onTilesAvailableChange] = useState(true);
  const isOffline = useAppSelector(selectAreasOutage) === 'offline';
  return {
    map: { tileUrl, onTilesAvailableChange },
    notices: [tilesAvailable || isOffline ? null : { icon: 'layers-clear', text: t('streets.unavailable') }],
  };
}
