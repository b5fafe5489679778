import { sortBy } from '../../domain/collections';
import type { InstantRange } from '../../domain/dates';
import {
  getRecordTimes,
  getUtcMonth,
  type AccountCollectionType,
  type EntityType,
  type LiveRecord,
  type ProfileCollectionType,
  type RecordLocator,
  type RecordOf,
  type TimeSeriesType,
} from '../../domain/records';
import { readValue, readValues, type KeyValueStorage } from './keyValueStorage';
import {
  createPartitionIndex,
  findPartitions,
  findPreviousMonth,
  getMonthOfNextDay,
  shiftMonth,
  type PartitionIndex,
} from './partitionIndex';
import { getIndexKey, getRecordKey, QUEUE_KEY } from './storageKeys';
import type { StoredRecord } from './storedRecord';

/** A dose log has several times, so it has no single position in a list. */
export type PagedType = Exclude<TimeSeriesType, 'doseLog'>;

interface PageRequest {
  /** Reading stops after the first month that brings the page to this many records. */
  minCount: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
}

export interface RecordPage<Type extends PagedType> {
  /** Newest first. */
  records: RecordOf<Type>[];
  nextCursor?: string;
}

/** The live records of profiles' collections, by key. The owner clears it after writing one. */
export type CollectionCache = Map<string, Promise<LiveRecord[]>>;

const MAX_MONTH = '9999-12';

/** Every query except `readStoredRecords` and `readUnsyncedRecords` omits tombstones. */
export function createRecordReader(storage: KeyValueStorage, collectionCache: CollectionCache) {
  async function readStoredRecords(keys: readonly string[]): Promise<StoredRecord[]> {
    return [...(await readValues<StoredRecord[]>(storage, keys)).values()].flat();
  }

  async function readLiveRecords<Type extends EntityType>(keys: string[]) {
    const records = await readStoredRecords(keys);
    return records.filter((record) => !record.deleted) as unknown as RecordOf<Type>[];
  }

  async function readIndex(entityType: TimeSeriesType, profileId: string) {
    const key = getIndexKey(entityType, profileId);
    return (await readValue<PartitionIndex>(storage, key)) ?? createPartitionIndex();
  }

  async function readIndexedRange<Type extends TimeSeriesType>(
    index: PartitionIndex,
    entityType: Type,
    profileId: string,
    { start, end }: InstantRange,
  ) {
    const lastInstant = new Date(Date.parse(end) - 1).toISOString();
    const lastMonth =
      entityType === 'doseLog' ? getMonthOfNextDay(lastInstant) : getUtcMonth(lastInstant);
    const keys = findPartitions(index, getUtcMonth(start), lastMonth).map((partitionMonth) =>
      getRecordKey({ entityType, profileId, partitionMonth }),
    );
    const matches = (await readLiveRecords<Type>(keys)).filter((record) =>
      getRecordTimes(record).some((time) => time >= start && time < end),
    );
    return sortBy(matches, (record) => getRecordTimes(record)[0] ?? '');
  }

  /** Returns the records with a time in `range`, oldest first. */
  async function readRange<Type extends TimeSeriesType>(
    entityType: Type,
    profileId: string,
    range: InstantRange,
  ) {
    return readIndexedRange(await readIndex(entityType, profileId), entityType, profileId, range);
  }

  /** Reads whole UTC months backwards from the newest record, or from `cursor`. */
  async function readPage<Type extends PagedType>(
    entityType: Type,
    profileId: string,
    { minCount, cursor = MAX_MONTH }: PageRequest,
  ): Promise<RecordPage<Type>> {
    const index = await readIndex(entityType, profileId);
    const records: RecordOf<Type>[] = [];
    let month = findPreviousMonth(index, cursor);
    while (month !== undefined && records.length < minCount) {
      const start = new Date(`${month}-01`).toISOString();
      const end = new Date(`${shiftMonth(month, 1)}-01`).toISOString();
      const matches = await readIndexedRange(index, entityType, profileId, { start, end });
      records.push(...matches.reverse());
      month = findPreviousMonth(index, month);
    }
    return { records, nextCursor: month && shiftMonth(month, 1) };
  }

  const readAccountCollection = <Type extends AccountCollectionType>(entityType: Type) =>
    readLiveRecords<Type>([getRecordKey({ entityType })]);

  /** Visits accumulate under one key, so each collection is parsed once and then shared. */
  async function readCollection<Type extends ProfileCollectionType>(
    entityType: Type,
    profileId: string,
  ) {
    const key = getRecordKey({ entityType, profileId });
    const records = collectionCache.get(key) ?? readLiveRecords<Type>([key]);
    collectionCache.set(key, records);
    try {
      return [...(await records)] as RecordOf<Type>[];
    } catch (error) {
      collectionCache.delete(key);
      throw error;
    }
  }

  async function readRecord<Type extends EntityType>(
    locator: RecordLocator & { entityType: Type },
  ) {
    const records = await readLiveRecords<Type>([getRecordKey(locator)]);
    return records.find((record) => record.id === locator.id);
  }

  const readQueue = async () => (await readValue<string[]>(storage, QUEUE_KEY)) ?? [];

  async function readUnsyncedRecords() {
    const records = await readStoredRecords(await readQueue());
    return records.filter((record) => record.syncState === 'local');
  }

  return {
    readAccountCollection,
    readCollection,
    readIndex,
    readPage,
    readQueue,
    readRange,
    readRecord,
    readStoredRecords,
    readUnsyncedRecords,
  };
}

export type RecordReader = ReturnType<typeof createRecordReader>;
