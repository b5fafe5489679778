import { createFakeClock } from '../../../dev/fakes/system';
import {
  createSampleFamily,
  sampleChild,
  sampleParent,
} from '../../../dev/sampleData/sampleFamily';
import { createCrashingStorage } from '../../../test/support/crashingStorage';
import { ALL_TIME, createReading, readReadings } from '../../../test/support/syncRecords';
import { getRecordTimes, timeSeriesTypes, type Draft } from '../../domain/records';
import { CorruptValueError } from './keyValueStorage';
import { createRecordStore, type RecordStore } from './recordStore';
import { getRecordKey, METADATA_KEY } from './storageKeys';

const NOW = '2027-01-10T00:00:00.000Z';
const clock = createFakeClock(NOW);

let storage: ReturnType<typeof createCrashingStorage>;
let store: RecordStore;

/** Each reading has its date as id, and is stored in the partition of that date. */
const saveReadingsOn = (...dates: string[]) =>
  store.saveRecords(
    dates.map((date) =>
      createReading({ id: date, at: `${date}T00:00:00.000Z`, partitionMonth: undefined }),
    ),
  );

async function readIdsBetween(startDate: string, endDate: string) {
  const range = { start: `${startDate}T00:00:00.000Z`, end: `${endDate}T00:00:00.000Z` };
  return (await store.readRange('vitalReading', sampleParent.id, range)).map(({ id }) => id);
}

async function readIdsByPage(minCount: number) {
  const pages: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await store.readPage('vitalReading', sampleParent.id, { minCount, cursor });
    pages.push(page.records.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

async function restartStore() {
  storage.recover();
  store = createRecordStore(storage, clock);
  await store.open();
}

beforeEach(() => {
  storage = createCrashingStorage();
  store = createRecordStore(storage, clock);
});

describe('ranges', () => {
  test('a range includes its start, excludes its end and is ordered by time', async () => {
    await saveReadingsOn('2027-01-05', '2026-12-30', '2026-12-29', '2027-01-02');

    expect(await readIdsBetween('2026-12-30', '2027-01-05')).toEqual(['2026-12-30', '2027-01-02']);
  });

  test('a range reads only the partitions that overlap it', async () => {
    await saveReadingsOn('2026-10-01', '2026-11-15', '2026-12-01');
    const multiGet = jest.spyOn(storage, 'multiGet');

    await readIdsBetween('2026-11-01', '2026-12-01');

    expect(multiGet.mock.calls.flat(2).filter((key) => key.startsWith('records/'))).toEqual([
      getRecordKey(createReading({ partitionMonth: '2026-11' })),
    ]);
  });

  test("a range omits another profile's records", async () => {
    await store.saveRecords([createReading({ profileId: sampleChild.id })]);

    expect(await readReadings(store, sampleParent.id)).toEqual([]);
  });

  test('a record whose time was moved is found at the new time only', async () => {
    await store.saveRecords([createReading()]);
    await store.saveRecords([createReading({ at: '2026-08-15T00:00:00.000Z' })]);

    expect(await readIdsBetween('2026-08-01', '2026-09-01')).toEqual(['reading']);
    expect(await readIdsBetween('2027-01-01', '2027-02-01')).toEqual([]);
  });
});

describe('a dose log at 08:00 in Japan on the first of a month', () => {
  const scheduledAt = '2026-12-31T23:00:00.000Z';

  beforeEach(() =>
    store.saveRecords([
      {
        entityType: 'doseLog',
        id: 'log',
        profileId: sampleParent.id,
        partitionMonth: '2027-01',
        medicationId: 'medication',
        status: 'skipped',
        scheduledAt,
      },
    ]),
  );

  test('is found by a range that ends in the previous UTC month', async () => {
    const range = { start: scheduledAt, end: '2026-12-31T23:30:00.000Z' };
    expect(await store.readRange('doseLog', sampleParent.id, range)).toHaveLength(1);
  });

  test('adds no span to the index', async () => {
    expect((await store.readIndex('doseLog', sampleParent.id)).spans).toEqual({});
  });
});

describe('a collection that was read before', () => {
  const report: Draft = {
    entityType: 'report',
    id: 'report',
    profileId: sampleParent.id,
    from: '2027-01-01',
    to: '2027-01-02',
    sections: [],
    createdAt: NOW,
  };
  const readReports = () => store.readCollection('report', sampleParent.id);

  beforeEach(async () => {
    await store.saveRecords([report]);
    await readReports();
  });

  test('reflects a later write', async () => {
    await store.saveRecords([{ ...report, id: 'other' }]);
    expect(await readReports()).toHaveLength(2);
  });

  test('is empty once its profile is deleted', async () => {
    await store.deleteRecords([sampleParent]);
    expect(await readReports()).toEqual([]);
  });

  test('is empty once the store is cleared', async () => {
    await store.clear();
    expect(await readReports()).toEqual([]);
  });
});

describe('pages', () => {
  test('pages hold whole months, newest first, and skip empty months', async () => {
    await saveReadingsOn('2025-03-01', '2026-12-01', '2026-12-02', '2027-01-01');

    expect(await readIdsByPage(2)).toEqual([
      ['2027-01-01', '2026-12-02', '2026-12-01'],
      ['2025-03-01'],
    ]);
  });

  test('a moved record is listed once, at its new time', async () => {
    await saveReadingsOn('2026-11-01', '2027-01-01');
    await store.saveRecords([createReading({ at: '2026-09-01T00:00:00.000Z' })]);

    expect((await readIdsByPage(1)).flat()).toEqual(['2027-01-01', '2026-11-01', 'reading']);
  });
});

describe('writes', () => {
  test('concurrent writes to one partition are all kept', async () => {
    await Promise.all([saveReadingsOn('2027-01-01'), saveReadingsOn('2027-01-02')]);

    expect(await readReadings(store)).toHaveLength(2);
  });

  test('an edit is 1 ms later than the previous version when the clock has not advanced', async () => {
    await store.saveRecords([createReading()]);

    expect(await store.saveRecords([createReading()])).toMatchObject([
      { updatedAt: '2027-01-10T00:00:00.001Z' },
    ]);
  });

  test('a deletion queues a tombstone without the content', async () => {
    await store.saveRecords([createReading()]);
    await store.deleteRecords([createReading()]);

    const [tombstone] = await store.readUnsyncedRecords();

    expect(tombstone).toMatchObject({ id: 'reading', deleted: true });
    expect(tombstone).not.toHaveProperty('pulse');
  });

  test('saving a deleted record restores it', async () => {
    await store.deleteRecords([createReading()]);
    await store.saveRecords([createReading()]);

    expect(await readReadings(store)).toHaveLength(1);
  });

  test('a key leaves the queue once its records are synced', async () => {
    const saved = await store.saveRecords([createReading()]);

    await store.mergeRecords(saved, (record) => ({ ...record, syncState: 'synced' }));

    expect(await store.readQueue()).toEqual([]);
  });

  test.each([0, 1, 2, 3])(
    'after a crash at write %i, every stored record is indexed and queued',
    async (writeCount) => {
      const drafts = [
        createReading({ id: 'january' }),
        createReading({ id: 'moved', partitionMonth: '2026-12' }),
      ];
      storage.crashAfter(writeCount);
      await expect(store.saveRecords(drafts)).rejects.toThrow('crash');

      await restartStore();

      const storedRecords = await store.readStoredRecords(drafts.map(getRecordKey));
      expect(await readReadings(store)).toEqual(storedRecords);
      expect(await store.readUnsyncedRecords()).toEqual(storedRecords);
    },
  );
});

describe('a corrupt value', () => {
  const key = getRecordKey(createReading());
  const truncatedJson = '[{"pulse":6';

  beforeEach(async () => {
    await store.saveRecords([createReading()]);
    storage.values.set(key, truncatedJson);
  });

  test('fails the read instead of looking empty', async () => {
    await expect(readReadings(store)).rejects.toThrow(CorruptValueError);
  });

  test('is not overwritten by a write', async () => {
    await expect(store.saveRecords([createReading({ id: 'other' })])).rejects.toThrow(
      CorruptValueError,
    );

    expect(storage.values.get(key)).toBe(truncatedJson);
  });
});

describe('deleting a profile', () => {
  const listParentKeys = () =>
    [...storage.values.keys()].filter((key) => key.includes(sampleParent.id));

  beforeEach(() => store.saveRecords(createSampleFamily(new Date(NOW), 45)));

  test('removes all of its keys', async () => {
    await store.deleteRecords([sampleParent]);

    expect(listParentKeys()).toEqual([]);
  });

  test("keeps another profile's records", async () => {
    const readChildEntries = () => store.readRange('symptomEntry', sampleChild.id, ALL_TIME);
    const entries = await readChildEntries();

    await store.deleteRecords([sampleParent]);

    expect(entries).not.toEqual([]);
    expect(await readChildEntries()).toEqual(entries);
  });

  test('is final: later saves of the profile and its records are discarded', async () => {
    await store.deleteRecords([sampleParent]);

    expect(await store.saveRecords([sampleParent, createReading()])).toEqual([]);
  });

  test('is completed by the next start after a crash', async () => {
    storage.crashAfter(3);
    await expect(store.deleteRecords([sampleParent])).rejects.toThrow('crash');

    await restartStore();

    expect(listParentKeys()).toEqual([]);
  });
});

test('open rejects a store with another format version', async () => {
  storage.values.set(METADATA_KEY, JSON.stringify({ formatVersion: 2, accountId: 'account' }));

  await expect(store.open()).rejects.toThrow('formatVersion is 2, expected 1');
});

describe('ten years of four profiles', () => {
  const profileIds = ['first', 'second', 'third', 'fourth'];
  const historyStorage = createCrashingStorage();
  const historyStore = createRecordStore(historyStorage, clock);
  let parentRecords: Draft[];

  beforeAll(async () => {
    parentRecords = createSampleFamily(new Date(NOW), 3653).filter(
      (record) => 'profileId' in record && record.profileId === sampleParent.id,
    );
    for (const profileId of profileIds) {
      await historyStore.saveRecords(parentRecords.map((record) => ({ ...record, profileId })));
    }
  });

  test('every time-series record loads', async () => {
    const expectedCount = parentRecords.filter(
      (record) => getRecordTimes(record).length > 0,
    ).length;
    for (const profileId of profileIds) {
      const recordsByType = await Promise.all(
        timeSeriesTypes.map((entityType) =>
          historyStore.readRange(entityType, profileId, ALL_TIME),
        ),
      );
      expect(recordsByType.flat().length).toBe(expectedCount);
    }
  });

  test('no stored value exceeds 1 MB', () => {
    const byteCounts = Array.from(historyStorage.values.values(), (value) =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });
});
