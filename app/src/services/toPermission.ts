import type { PermissionResponse } from 'expo';
import type { Permission } from './types';

/**
 * Android calls a lapsed "Only this time" denied, and still shows its prompt. For the app, a permission is
 * denied only when nothing but the system's settings can change it.
 */
export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}
