import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { AppConfig } from '../../../services/types';
import { useEmergencyCall, type EmergencyCall } from '../../emergency/viewModel/useEmergencyCall';

interface AppFrame {
  readonly edition: AppConfig['edition'];
  readonly emergency: EmergencyCall;
}

export function useAppFrame(): AppFrame {
  const runtime = useRuntime();
  const locale = useAppSelector((state) => state.device.locale);
  return { edition: runtime.config.edition, emergency: useEmergencyCall(runtime, locale) };
}
