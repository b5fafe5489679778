import { groupBy } from '../../domain/collections';
import { profileCollectionTypes, timeSeriesTypes, type RecordLocator } from '../../domain/records';
import { readValues, writeValue, writeValues, type KeyValueStorage } from './keyValueStorage';
import { createPartitionIndex, extendIndex, type PartitionIndex } from './partitionIndex';
import type { RecordReader } from './recordReader';
import { getIndexKey, getRecordKey, QUEUE_KEY } from './storageKeys';
import type { StoredRecord } from './storedRecord';

/** Returns the version to store for `input`, or `undefined` to keep `stored`. */
export type MergeRecord<Input> = (
  input: Input,
  stored: StoredRecord | undefined,
) => StoredRecord | undefined;

const hasLocalRecord = (records: StoredRecord[]) =>
  records.some((record) => record.syncState === 'local');

/** The caller serializes calls to the returned functions. */
export function createRecordWriter(storage: KeyValueStorage, reader: RecordReader) {
  async function readDeletedProfileIds() {
    const profiles = await reader.readStoredRecords([getRecordKey({ entityType: 'profile' })]);
    return new Set(profiles.filter((profile) => profile.deleted).map((profile) => profile.id));
  }

  async function extendIndexes(records: StoredRecord[]) {
    const recordsByKey = groupBy(
      records.filter((record: RecordLocator) => record.partitionMonth),
      ({ entityType, profileId = '' }: RecordLocator) => getIndexKey(entityType, profileId),
    ) as Map<string, (StoredRecord & { partitionMonth: string })[]>;
    const indexes = await readValues<PartitionIndex>(storage, [...recordsByKey.keys()]);
    const changedIndexes = new Map<string, PartitionIndex>();
    for (const [key, group] of recordsByKey) {
      const index = indexes.get(key) ?? createPartitionIndex();
      for (const record of group) {
        if (extendIndex(index, record.partitionMonth, record)) changedIndexes.set(key, index);
      }
    }
    await writeValues(storage, changedIndexes);
  }

  /** A key enters the queue before its records are written and leaves it afterwards. */
  async function writeRecordValues(values: Map<string, StoredRecord[]>) {
    const queue = new Set(await reader.readQueue());
    const addedKeys = [...values].filter(
      ([key, records]) => !queue.has(key) && hasLocalRecord(records),
    );
    const removedKeys = [...values].filter(
      ([key, records]) => queue.has(key) && !hasLocalRecord(records),
    );

    addedKeys.forEach(([key]) => queue.add(key));
    if (addedKeys.length > 0) await writeValue(storage, QUEUE_KEY, [...queue]);
    await writeValues(storage, values);
    removedKeys.forEach(([key]) => queue.delete(key));
    if (removedKeys.length > 0) await writeValue(storage, QUEUE_KEY, [...queue]);
  }

  /** Removes the indexes last, so that a second call completes an interrupted erasure. */
  async function eraseProfileRecords(profileId: string) {
    const keys = profileCollectionTypes.map((entityType) =>
      getRecordKey({ entityType, profileId }),
    );
    for (const entityType of timeSeriesTypes) {
      const { months } = await reader.readIndex(entityType, profileId);
      keys.push(
        ...months.map((partitionMonth) => getRecordKey({ entityType, profileId, partitionMonth })),
      );
    }
    await storage.multiRemove(keys);
    const queue = await reader.readQueue();
    const remainingKeys = queue.filter((key) => !keys.includes(key));
    if (remainingKeys.length < queue.length) await writeValue(storage, QUEUE_KEY, remainingKeys);
    await storage.multiRemove(
      timeSeriesTypes.map((entityType) => getIndexKey(entityType, profileId)),
    );
  }

  async function eraseDeletedProfiles() {
    for (const profileId of await readDeletedProfileIds()) await eraseProfileRecords(profileId);
  }

  /**
   * Stores the result of `merge` for each input, and returns the new and old versions. A profile's
   * tombstone is final: it erases the profile's records, and later inputs for them are discarded.
   */
  async function mergeRecords<Input extends RecordLocator>(
    inputs: readonly Input[],
    merge: MergeRecord<Input>,
  ) {
    const deletedProfileIds = await readDeletedProfileIds();
    const inputsByKey = groupBy(
      inputs.filter(
        ({ profileId }) => profileId === undefined || !deletedProfileIds.has(profileId),
      ),
      getRecordKey,
    );
    const storedValues = await readValues<StoredRecord[]>(storage, [...inputsByKey.keys()]);

    const changedValues = new Map<string, StoredRecord[]>();
    const changedRecords: StoredRecord[] = [];
    const replacedRecords: StoredRecord[] = [];
    for (const [key, group] of inputsByKey) {
      const recordsById = new Map(storedValues.get(key)?.map((record) => [record.id, record]));
      const previousChangeCount = changedRecords.length;
      for (const input of group) {
        const stored = recordsById.get(input.id);
        const merged = merge(input, stored);
        if (!merged || (stored && isProfileTombstone(stored) && !merged.deleted)) continue;
        recordsById.set(input.id, merged);
        changedRecords.push(merged);
        if (stored) replacedRecords.push(stored);
      }
      if (changedRecords.length > previousChangeCount)
        changedValues.set(key, [...recordsById.values()]);
    }

    // The indexes and the queue precede the records, so that a crash in between hides no record.
    await extendIndexes(changedRecords);
    await writeRecordValues(changedValues);
    if (changedRecords.some(isProfileTombstone)) await eraseDeletedProfiles();
    return { changedRecords, replacedRecords };
  }

  return { mergeRecords, eraseDeletedProfiles };
}

const isProfileTombstone = (record: StoredRecord) =>
  record.entityType === 'profile' && record.deleted;
