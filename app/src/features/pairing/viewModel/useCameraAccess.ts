import { useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import type { Permission } from '../../../services/types';
import { askPermission } from '../../../store/device/access';

interface CameraAccess {
  /** Null until it is known. */
  readonly permission: Permission | null;
  /** The user has just said no. The system may still be willing to ask again. */
  readonly wasRefused: boolean;
  readonly ask: () => void;
}

export function useCameraAccess(): CameraAccess {
  const runtime = useRuntime();
  const [wasRefused, setWasRefused] = useState(false);
  return {
    permission: useAppSelector((state) => state.device.access?.camera ?? null),
    wasRefused,
    ask() {
      void askPermission(runtime, 'camera').then((granted) => setWasRefused(!granted));
    },
  };
}
