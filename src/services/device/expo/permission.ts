import type { PermissionResponse } from 'expo';
import type { Permission, PermissionStatus } from '../system';

type ReadPermission = () => Promise<PermissionResponse>;

/**
 * Android 13 reports notifications as `denied` before the first prompt, so `canAskAgain` decides.
 * It also reports `granted: true` with that status when Settings has turned notifications off.
 */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const createPermission = (
  getResponse: ReadPermission,
  requestResponse: ReadPermission,
): Permission => ({
  getPermission: async () => toPermissionStatus(await getResponse()),
  requestPermission: async () => toPermissionStatus(await requestResponse()) === 'granted',
});
