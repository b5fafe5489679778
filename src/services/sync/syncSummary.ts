import { listUnsentPhotos } from '../photos/unsentPhotos';
import type { Runtime } from '../runtime';
import { readConflicts } from './conflicts';
import { readPullProgress } from './pullChanges';
import { readOutbox } from './pushChanges';

export async function readSyncSummary({
  recordStore,
  fileStorage,
}: Pick<Runtime, 'recordStore' | 'fileStorage'>) {
  const { pendingRecords, invalidRecords } = await readOutbox(recordStore);
  return {
    lastSyncedAt: (await readPullProgress(recordStore)).completedAt,
    /** Records and photos. */
    pendingCount: pendingRecords.length + (await listUnsentPhotos(fileStorage)).length,
    invalidRecords,
    conflicts: await readConflicts(recordStore),
  };
}

export type SyncSummary = Awaited<ReturnType<typeof readSyncSummary>>;

/** Counts the records and photos that exist only on this phone. */
export async function countUnsyncedItems(runtime: Pick<Runtime, 'recordStore' | 'fileStorage'>) {
  const { pendingCount, invalidRecords } = await readSyncSummary(runtime);
  return pendingCount + invalidRecords.length;
}
