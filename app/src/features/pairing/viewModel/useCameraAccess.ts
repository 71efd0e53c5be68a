import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { Permission } from '../../../services/types';
import { askPermission } from '../../../store/device/access';

/** The permission is null until it is known. */
export function useCameraAccess(): { permission: Permission | null; ask: () => void } {
  const runtime = useRuntime();
  return {
    permission: useAppSelector((state) => state.device.access?.camera ?? null),
    ask: () => void askPermission(runtime, 'camera'),
  };
}
