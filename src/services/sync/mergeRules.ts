import type { SyncRecord } from '../../domain/records';
import type { StoredRecord } from '../storage/storedRecord';

/** Returns the version to store when the server sends `remote`, or `undefined` to keep `stored`. */
export function mergeServerVersion(
  remote: SyncRecord,
  stored: StoredRecord | undefined,
): StoredRecord | undefined {
  if (!stored) return { ...remote, syncState: 'synced' };

  const isProfileDeletion = remote.entityType === 'profile' && remote.deleted;
  if (isProfileDeletion) return { ...remote, syncState: 'synced' };

  const leadMs = Date.parse(remote.updatedAt) - Date.parse(stored.updatedAt);
  if (stored.syncState !== 'local') {
    return leadMs > 0 ? { ...remote, syncState: stored.syncState } : undefined;
  }
  if (leadMs < 0) return undefined;
  const isDeletedOnBoth = remote.deleted && stored.deleted;
  return { ...remote, syncState: isDeletedOnBoth ? 'synced' : 'conflict' };
}

/** Marks `stored` as synced, unless it was edited while the push of `pushed` was in flight. */
export const mergeAcknowledgement = (
  pushed: SyncRecord,
  stored: StoredRecord | undefined,
): StoredRecord | undefined =>
  stored?.updatedAt === pushed.updatedAt ? { ...stored, syncState: 'synced' } : undefined;
