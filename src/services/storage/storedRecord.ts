import type { SyncRecord } from '../../domain/records';

/** `local` records await a push. A `conflict` record replaced a local edit that lost on push. */
export type SyncState = 'local' | 'synced' | 'conflict';

export type StoredRecord = SyncRecord & { syncState: SyncState };
