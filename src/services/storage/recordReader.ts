import { sortBy } from '../../domain/collections';
import type { InstantRange } from '../../domain/dates';
import {
  getRecordTimes,
  getUtcMonth,
  type AccountCollectionType,
  type EntityType,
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
  shiftMonth,
  type PartitionIndex,
} from './partitionIndex';
import { getIndexKey, getRecordKey, QUEUE_KEY } from './storageKeys';
import type { StoredRecord } from './storedRecord';

interface PageRequest {
  /** Reading stops after the first month that brings the page to this many records. */
  minCount: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
}

export interface RecordPage<Type extends TimeSeriesType> {
  /** Newest first. */
  records: RecordOf<Type>[];
  nextCursor?: string;
}

const MAX_MONTH = '9999-12';

/** Every query except `readStoredRecords` and `readUnsyncedRecords` omits tombstones. */
export function createRecordReader(storage: KeyValueStorage) {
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
    const keys = findPartitions(index, getUtcMonth(start), getUtcMonth(lastInstant)).map(
      (partitionMonth) => getRecordKey({ entityType, profileId, partitionMonth }),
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
  async function readPage<Type extends TimeSeriesType>(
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
      // A dose log can have times in two months. It is listed under its first time only.
      const isListed = (record: RecordOf<Type>) =>
        getUtcMonth(getRecordTimes(record)[0] ?? '') === month;
      records.push(...matches.filter(isListed).reverse());
      month = findPreviousMonth(index, month);
    }
    return { records, nextCursor: month && shiftMonth(month, 1) };
  }

  const readAccountCollection = <Type extends AccountCollectionType>(entityType: Type) =>
    readLiveRecords<Type>([getRecordKey({ entityType })]);

  const readCollection = <Type extends ProfileCollectionType>(
    entityType: Type,
    profileId: string,
  ) => readLiveRecords<Type>([getRecordKey({ entityType, profileId })]);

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
