import { sortBy, splitIntoChunks } from '../../domain/collections';
import type { SyncRecord } from '../../domain/records';
import type { ApiClient } from '../api/apiClient';
import type { RecordStore } from '../storage/recordStore';
import type { StoredRecord } from '../storage/storedRecord';
import { applyServerRecords } from './conflicts';
import { mergeAcknowledgement } from './mergeRules';
import { getRecordId, getVersionId } from './recordIdentity';

/** This many of the largest valid records stay under the server's 10 MB body limit. */
const BATCH_SIZE = 150;

/** The version ids of the records that the server rejected as invalid. */
const DEVICE_VALUE_NAME = 'invalidVersions';

/** Returns the unsynced records, split into those to push and those that the server rejected. */
export async function readOutbox(store: RecordStore) {
  const invalidVersionIds = new Set(await store.readDeviceValue<string[]>(DEVICE_VALUE_NAME));
  const isInvalid = (record: SyncRecord) => invalidVersionIds.has(getVersionId(record));
  const records = await store.readUnsyncedRecords();
  return {
    pendingRecords: records.filter((record) => !isInvalid(record)),
    invalidRecords: records.filter(isInvalid),
  };
}

const omitSyncState = ({ syncState: _syncState, ...record }: StoredRecord): SyncRecord => record;

/** Returns the records of `batch` that the server rejected. They stay `local`. */
async function pushBatch(store: RecordStore, api: ApiClient, batch: SyncRecord[]) {
  const { staleRecords, invalidRecords } = await api.pushRecords(batch);
  const invalidIndexes = new Set(invalidRecords.map(({ index }) => index));
  const staleIds = new Set(staleRecords.map(getRecordId));
  const appliedRecords = batch.filter(
    (record, index) => !invalidIndexes.has(index) && !staleIds.has(getRecordId(record)),
  );
  await store.mergeRecords(appliedRecords, mergeAcknowledgement);
  await applyServerRecords(store, staleRecords);
  return batch.filter((_, index) => invalidIndexes.has(index));
}

/** Pushes the records that are pending when it is called. */
export async function pushChanges(store: RecordStore, api: ApiClient) {
  const { pendingRecords, invalidRecords } = await readOutbox(store);
  const invalidVersionIds = invalidRecords.map(getVersionId);
  // Profiles go first, so that another phone never pulls a record without its profile.
  const records = sortBy(pendingRecords, ({ entityType }) => (entityType === 'profile' ? 0 : 1));

  for (const batch of splitIntoChunks(records.map(omitSyncState), BATCH_SIZE)) {
    const rejectedRecords = await pushBatch(store, api, batch);
    if (rejectedRecords.length === 0) continue;
    invalidVersionIds.push(...rejectedRecords.map(getVersionId));
    await store.writeDeviceValue(DEVICE_VALUE_NAME, invalidVersionIds);
  }
}
