import type { Runtime } from '../runtime';
import { accessRead } from '../slices/device';

export type PermissionKind = 'foreground' | 'notifications' | 'background';

/** When the phone gives no answer, the last one stands. */
export async function readAccess({ services, dispatch }: Runtime): Promise<void> {
  const [location, notifications] = await Promise.allSettled([
    services.location.getAccess(),
    services.notifications.getPermission(),
  ]);
  if (location.status === 'rejected') return;
  dispatch(
    accessRead({
      ...location.value,
      notifications: notifications.status === 'fulfilled' ? notifications.value : 'denied',
    }),
  );
}

export function isGranted(runtime: Runtime, kind: PermissionKind): boolean {
  return runtime.getState().device.access?.[kind] === 'granted';
}

/** Shows the system's prompt, if it still offers one. Call this only after a tap. */
export async function askPermission(runtime: Runtime, kind: PermissionKind): Promise<boolean> {
  const { location, notifications } = runtime.services;
  const request = {
    foreground: location.requestForeground,
    background: location.requestBackground,
    notifications: notifications.requestPermission,
  }[kind];
  await Promise.allSettled([request()]);
  await readAccess(runtime);
  return isGranted(runtime, kind);
}
