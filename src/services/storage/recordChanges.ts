import type { RecordChanges } from '../../domain/doses/scheduleChanges';
import { getPartitionMonth, type Draft } from '../../domain/records';
import type { RecordStore } from './recordStore';
import { getRecordKey } from './storageKeys';

async function writeChanges(store: RecordStore, { saved, deleted }: RecordChanges) {
  if (saved.length > 0) await store.saveRecords(saved);
  if (deleted.length > 0) await store.deleteRecords(deleted);
}

/** Writes `changes`, and returns the function that restores the records to their prior state. */
export async function applyChanges(store: RecordStore, changes: RecordChanges) {
  const locators = [
    ...changes.saved.map((draft) => ({ ...draft, partitionMonth: getPartitionMonth(draft) })),
    ...changes.deleted,
  ];
  const ids = new Set(locators.map((locator) => locator.id));
  const stored = await store.readStoredRecords([...new Set(locators.map(getRecordKey))]);
  const previous = stored.filter((record) => ids.has(record.id) && !record.deleted) as Draft[];
  const previousIds = new Set(previous.map((record) => record.id));
  const created = locators.filter((locator) => !previousIds.has(locator.id));

  await writeChanges(store, changes);
  return () => writeChanges(store, { saved: previous, deleted: created });
}
