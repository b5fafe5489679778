import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RecordLocator } from '../domain/records';
import { startPhotoErasure } from '../services/photos/photoErasure';
import { dismissConflicts } from '../services/sync/conflicts';
import { readSyncSummary } from '../services/sync/syncSummary';
import { useSessionStore } from '../stores/sessionStore';
import { useAction } from './useAction';
import { useForeground } from './useForeground';
import { refreshPhotoUris } from './usePhotoUri';
import { useRuntime } from './useRuntime';
import { expireSession } from './useSession';
import { refreshStoreQueries, useStoreQuery } from './useStoreQuery';

export const useSyncStatus = () => useStore(useRuntime().syncEngine.status);

async function completeRestore(queryClient: QueryClient) {
  // The navigator must have the restored profiles before it chooses between Home and the setup.
  await refreshStoreQueries(queryClient);
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, isRestored: true },
  }));
}

/** Syncs while the calling component is mounted, and applies each run's outcome to the session. */
export function useBackgroundSync() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { syncEngine } = runtime;

  useForeground(syncEngine.requestSync);
  useEffect(() => startPhotoErasure(runtime), [runtime]);
  useEffect(() => {
    const unsubscribe = syncEngine.status.subscribe(({ isSyncing, failure, progress }) => {
      const isRestoring = useSessionStore.getState().session?.isRestored === false;
      if (isRestoring && progress?.completedAt) void completeRestore(queryClient);
      if (isSyncing) return;
      if (failure === 'unauthorized') expireSession(runtime);
      else void refreshPhotoUris(queryClient);
    });
    syncEngine.start();
    return () => {
      unsubscribe();
      void syncEngine.stop();
    };
  }, [runtime, syncEngine, queryClient]);
}

/** Read again after each write and each sync run. */
export function useSyncSummary() {
  const runtime = useRuntime();
  const query = useStoreQuery(['syncSummary'], () => readSyncSummary(runtime));
  const { refetch } = query;
  const { isSyncing } = useSyncStatus();
  useEffect(() => {
    if (!isSyncing) void refetch();
  }, [isSyncing, refetch]);
  return query;
}

export function useDismissConflicts() {
  const { recordStore } = useRuntime();
  return useAction((conflicts: RecordLocator[]) => dismissConflicts(recordStore, conflicts));
}
