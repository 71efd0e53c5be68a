import { hasElapsed, MINUTE_MS, SECOND_MS, type SteadyTime } from '@cwm/core';
import type { Permission } from '../../services/types';
import { riseWatcher } from '../changes';
import type { Effect, Runtime } from '../runtime';
import { succeeds } from '../timing';
import { accessRead } from './deviceSlice';

export type PermissionKind = 'foreground' | 'notifications' | 'background' | 'camera';

/** When the phone gives no answer about location, the last one stands. */
export async function readAccess({ services, dispatch }: Runtime): Promise<void> {
  const orDenied = (answer: Promise<Permission>): Promise<Permission> => answer.catch(() => 'denied');
  const [location, notifications, mutedChannels, camera] = await Promise.all([
    services.location.getAccess().catch(() => null),
    orDenied(services.notifications.getPermission()),
    services.notifications.getMutedChannels().catch(() => []),
    orDenied(services.camera.getPermission()),
  ]);
  if (location) dispatch(accessRead({ ...location, notifications, mutedChannels, camera }));
}

export function isGranted(runtime: Runtime, kind: PermissionKind): boolean {
  return runtime.getState().device.access?.[kind] === 'granted';
}

/** Shows the system's prompt, if it still offers one. Call this only after a tap. */
export async function askPermission(runtime: Runtime, kind: PermissionKind): Promise<boolean> {
  const { location, notifications, camera } = runtime.services;
  const request = {
    foreground: location.requestForeground,
    background: location.requestBackground,
    notifications: notifications.requestPermission,
    camera: camera.requestPermission,
  }[kind];
  await succeeds(request());
  await readAccess(runtime);
  return isGranted(runtime, kind);
}

/** Neither phone says when a permission or the location switch changes, so this keeps asking. */
export function watchAccess(runtime: Runtime): Effect {
  let readAt: SteadyTime | null = null;
  const isOpened = riseWatcher();
  return () => {
    const { inFront } = runtime.getState().device;
    const now = runtime.steadyNow();
    if (!isOpened(inFront) && !hasElapsed(inFront ? 5 * SECOND_MS : MINUTE_MS, readAt, now)) return;
    readAt = now;
    void runtime.track(readAccess(runtime));
  };
}
