import { SECOND_MS } from '@cwm/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { AppConfig } from '../../../services/types';
import { toastEnded } from '../../../store/device/screenSlice';

const TOAST_MS = 3.5 * SECOND_MS;

export function useAppFrame(): { toast: string | null; edition: AppConfig['edition'] } {
  const { dispatch, config } = useRuntime();
  const toast = useAppSelector((state) => state.screen.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastEnded()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return { toast: toast?.text ?? null, edition: config.edition };
}
