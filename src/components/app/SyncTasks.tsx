import { useBackgroundSync } from '../../hooks/useSync';

export function SyncTasks() {
  useBackgroundSync();
  return null;
}
