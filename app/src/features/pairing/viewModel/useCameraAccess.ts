import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useAppSelector } from '../../../hooks/useRuntime';
import type { Permission } from '../../../services/types';

/** The permission is null until it is known. */
export function useCameraAccess(): { permission: Permission | null; ask: () => void } {
  const [response, request, read] = useCameraPermissions({ get: false });
  const inFront = useAppSelector((state) => state.device.inFront);
  // Again on each return, since the user may have been to the system's settings.
  useEffect(() => {
    if (inFront) void read();
  }, [inFront, read]);
  return { permission: response?.status ?? null, ask: () => void request() };
}
