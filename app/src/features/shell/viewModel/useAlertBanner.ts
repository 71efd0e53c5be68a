import { LEVELS, SECOND_MS, type Level } from '@cwm/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { bannerEnded } from '../../../store/device/bannerSlice';
import { channelOfLevel } from '../../../store/device/notifications';
import { notificationTapped } from '../../../store/device/screenSlice';

const BANNER_MS = 12 * SECOND_MS;

export interface AlertBannerModel {
  readonly title: string;
  readonly body: string;
  /** Null for news of a contact. */
  readonly level: Level | null;
  readonly open: () => void;
  readonly dismiss: () => void;
}

export function useAlertBanner(): AlertBannerModel | null {
  const { dispatch } = useRuntime();
  const banner = useAppSelector((state) => state.banner);
  // A rewritten banner keeps its serial, and so its time.
  const serial = banner?.serial;
  useEffect(() => {
    if (serial === undefined) return;
    const timer = setTimeout(() => dispatch(bannerEnded()), BANNER_MS);
    return () => clearTimeout(timer);
  }, [serial, dispatch]);

  if (!banner) return null;
  const { title, body, channel, target } = banner;
  const dismiss = (): void => {
    dispatch(bannerEnded());
  };
  return {
    title,
    body,
    level: LEVELS.find((level) => channel === channelOfLevel(level)) ?? null,
    open() {
      dismiss();
      if (target) dispatch(notificationTapped(target));
    },
    dismiss,
  };
}
