import { SECOND_MS } from '@cwm/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { AppConfig } from '../../../services/types';
import { sessionChanged } from '../../../store/slices/session';

const TOAST_MS = 3.5 * SECOND_MS;

export function useAppFrame(): { toast: string | null; edition: AppConfig['edition'] } {
  const { dispatch, services } = useRuntime();
  const toast = useAppSelector((state) => state.session.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(sessionChanged({ toast: null })), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return { toast: toast?.text ?? null, edition: services.config.edition };
}
