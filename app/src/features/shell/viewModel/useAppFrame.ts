import { SECOND_MS } from '@cwm/core';
import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { AppConfig } from '../../../services/types';
import { toastEnded } from '../../../store/device/screenSlice';
import { useEmergencyCall, type EmergencyCall } from '../../emergency/viewModel/useEmergencyCall';

const TOAST_MS = 3.5 * SECOND_MS;

interface AppFrame {
  readonly toast: string | null;
  readonly edition: AppConfig['edition'];
  readonly emergency: EmergencyCall;
}

export function useAppFrame(): AppFrame {
  const runtime = useRuntime();
  const { dispatch, config } = runtime;
  const locale = useAppSelector((state) => state.device.locale);
  const toast = useAppSelector((state) => state.screen.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastEnded()), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return {
    toast: toast?.text ?? null,
    edition: config.edition,
    emergency: useEmergencyCall(runtime, locale),
  };
}
