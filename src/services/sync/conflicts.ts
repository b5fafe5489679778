import type { RecordLocator, SyncRecord } from '../../domain/records';
import type { RecordStore } from '../storage/recordStore';
import { getRecordKey } from '../storage/storageKeys';
import type { StoredRecord } from '../storage/storedRecord';
import { mergeServerVersion } from './mergeRules';

/** The record keys that may hold a `conflict` record, so that listing them reads no other key. */
const DEVICE_VALUE_NAME = 'conflictKeys';

const readConflictKeys = async (store: RecordStore) =>
  (await store.readDeviceValue<string[]>(DEVICE_VALUE_NAME)) ?? [];

const isConflict = (record: StoredRecord | undefined) => record?.syncState === 'conflict';

/** Stores the versions in `records` that win, and notes which of them replaced a local edit. */
export async function applyServerRecords(store: RecordStore, records: readonly SyncRecord[]) {
  if (records.length === 0) return;
  const conflicts = (await store.mergeRecords(records, mergeServerVersion)).filter(isConflict);
  if (conflicts.length === 0) return;
  const keys = new Set([...(await readConflictKeys(store)), ...conflicts.map(getRecordKey)]);
  await store.writeDeviceValue(DEVICE_VALUE_NAME, [...keys]);
}

/** Returns the records that replaced a local edit and were neither dismissed nor edited since. */
export const readConflicts = async (store: RecordStore) =>
  (await store.readStoredRecords(await readConflictKeys(store))).filter(isConflict);

export async function dismissConflicts(store: RecordStore, conflicts: readonly RecordLocator[]) {
  await store.mergeRecords(conflicts, (_, stored) =>
    stored && isConflict(stored) ? { ...stored, syncState: 'synced' } : undefined,
  );
  const remainingKeys = new Set((await readConflicts(store)).map(getRecordKey));
  await store.writeDeviceValue(DEVICE_VALUE_NAME, [...remainingKeys]);
}
