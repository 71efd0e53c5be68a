import { SECOND_MS } from '@cwm/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { toastEnded } from '../../../store/device/screenSlice';

const TOAST_MS = 3.5 * SECOND_MS;

/** The toast's text, for the few seconds that it shows. */
export function useToast(): string | null {
  const { dispatch } = useRuntime();
  const toast = useAppSelector((state) => state.screen.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastEnded()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return toast?.text ?? null;
}
