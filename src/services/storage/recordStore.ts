import pLimit from 'p-limit';
import {
  createTombstone,
  getNextUpdatedAt,
  getPartitionMonth,
  type Draft,
  type RecordLocator,
} from '../../domain/records';
import type { Clock } from '../device/system';
import { readValue, writeValue, type KeyValueStorage } from './keyValueStorage';
import { createRecordReader, type CollectionCache } from './recordReader';
import { createRecordWriter, type MergeRecord } from './recordWriter';
import { getDeviceKey, METADATA_KEY } from './storageKeys';
import type { StoredRecord } from './storedRecord';

const FORMAT_VERSION = 1;

interface StoreMetadata {
  formatVersion: number;
  accountId: string;
}

/** Receives the versions that a write stored, and those that it overwrote. `clear` passes none. */
type ChangeListener = (
  changedRecords: readonly StoredRecord[],
  replacedRecords: readonly StoredRecord[],
) => void;

/** The phone's copy of one account's records. Writes run one at a time, in call order. */
export function createRecordStore(storage: KeyValueStorage, clock: Clock) {
  const collectionCache: CollectionCache = new Map();
  const reader = createRecordReader(storage, collectionCache);
  const writer = createRecordWriter(storage, reader);
  const serialize = pLimit(1);
  const listeners = new Set<ChangeListener>();

  /** Returns the id of the account that owns the stored records, if there is one. */
  async function open(): Promise<string | undefined> {
    const metadata = await readValue<StoreMetadata>(storage, METADATA_KEY);
    if (metadata && metadata.formatVersion !== FORMAT_VERSION) {
      throw new Error(`formatVersion is ${metadata.formatVersion}, expected ${FORMAT_VERSION}`);
    }
    await serialize(writer.eraseDeletedProfiles);
    return metadata?.accountId;
  }

  function setAccountId(accountId: string) {
    const metadata: StoreMetadata = { formatVersion: FORMAT_VERSION, accountId };
    return serialize(() => writeValue(storage, METADATA_KEY, metadata));
  }

  async function mergeRecords<Input extends RecordLocator>(
    inputs: readonly Input[],
    merge: MergeRecord<Input>,
  ) {
    const { changedRecords, replacedRecords } = await serialize(() =>
      writer.mergeRecords(inputs, merge).finally(() => {
        if (inputs.some(({ partitionMonth }) => !partitionMonth)) collectionCache.clear();
      }),
    );
    if (changedRecords.length > 0)
      listeners.forEach((listener) => listener(changedRecords, replacedRecords));
    return changedRecords;
  }

  /** Creates or replaces records, and queues them for sync. Saving a deleted record restores it. */
  const saveRecords = (drafts: readonly Draft[]) =>
    mergeRecords(
      drafts.map((draft) => ({ ...draft, partitionMonth: getPartitionMonth(draft) })),
      (draft, stored) =>
        ({
          ...draft,
          deleted: false,
          updatedAt: getNextUpdatedAt(stored?.updatedAt, clock.now()),
          syncState: 'local',
        }) as StoredRecord,
    );

  const deleteRecords = (locators: readonly RecordLocator[]) =>
    mergeRecords(locators, (locator, stored) => ({
      ...createTombstone(locator, getNextUpdatedAt(stored?.updatedAt, clock.now())),
      syncState: 'local',
    }));

  const readDeviceValue = <Value>(name: string) => readValue<Value>(storage, getDeviceKey(name));

  const writeDeviceValue = (name: string, value: unknown) =>
    serialize(() => writeValue(storage, getDeviceKey(name), value));

  /** Removes every key. The metadata is last, so that remaining keys never belong to another account. */
  async function clear() {
    await serialize(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key !== METADATA_KEY);
      if (keys.length > 0) await storage.multiRemove(keys);
      collectionCache.clear();
      await storage.multiRemove([METADATA_KEY]);
    });
    listeners.forEach((listener) => listener([], []));
  }

  function subscribe(listener: ChangeListener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    ...reader,
    clear,
    deleteRecords,
    mergeRecords,
    open,
    readDeviceValue,
    saveRecords,
    setAccountId,
    subscribe,
    writeDeviceValue,
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
