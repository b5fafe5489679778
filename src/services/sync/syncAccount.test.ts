import { createStandInServer, type StandInServer } from '../../../dev/fakes/standInServer';
import { createSyncPhone, type SyncPhone } from '../../../test/support/syncPhone';
import {
  createInvalidMeal,
  createMeal,
  createReading,
  readReadings,
} from '../../../test/support/syncRecords';
import { dismissConflicts, readConflicts } from './conflicts';
import { readPullProgress } from './pullChanges';
import { readSyncSummary } from './syncSummary';

let server: StandInServer;
let phone: SyncPhone;

const createReadings = (count: number) =>
  Array.from({ length: count }, (_, index) => createReading({ id: `reading-${index}` }));

async function pushFromOtherPhone(drafts = [createReading({ pulse: 72 })]) {
  const otherPhone = await createSyncPhone(server);
  otherPhone.clock.setTime('2027-01-10T09:00:00+09:00');
  await otherPhone.recordStore.saveRecords(drafts);
  await otherPhone.sync();
}

beforeEach(async () => {
  server = createStandInServer({ pageSize: 2 });
  phone = await createSyncPhone(server);
});

describe('push', () => {
  test('syncState is not sent', async () => {
    await phone.recordStore.saveRecords([createReading()]);
    await phone.sync();

    expect(server.getAccount().listRecords()[0]).not.toHaveProperty('syncState');
  });

  test.each(['unreachable', 'serverError', 'lostResponse'] as const)(
    'a record stays local after the fault %s',
    async (fault) => {
      await phone.recordStore.saveRecords([createReading()]);
      phone.connection.setFault(fault);

      await expect(phone.sync()).rejects.toThrow();

      expect(await phone.recordStore.readUnsyncedRecords()).toHaveLength(1);
    },
  );

  test('a failed batch does not undo the batches before it', async () => {
    await phone.recordStore.saveRecords(createReadings(160));
    phone.connection.setFault('unreachable', 1);

    await expect(phone.sync()).rejects.toThrow();

    expect(await phone.recordStore.readUnsyncedRecords()).toHaveLength(10);
  });

  test('a record edited while its push is in flight stays local', async () => {
    const editingPhone: SyncPhone = await createSyncPhone({
      adapter: async (config) => {
        if (config.url === '/sync/push') {
          await editingPhone.recordStore.saveRecords([createReading({ pulse: 72 })]);
        }
        return server.adapter(config);
      },
    });
    await editingPhone.recordStore.saveRecords([createReading({ pulse: 60 })]);

    await editingPhone.sync();

    expect(await editingPhone.recordStore.readUnsyncedRecords()).toMatchObject([{ pulse: 72 }]);
  });
});

describe('an invalid record', () => {
  beforeEach(async () => {
    await phone.recordStore.saveRecords([createInvalidMeal(), createReading()]);
    await phone.sync();
  });

  test('does not block the other records', () => {
    expect(server.getAccount().listRecords()).toMatchObject([{ id: 'reading' }]);
  });

  test('stays on the phone and is listed apart from the pending records', async () => {
    expect(await readSyncSummary(phone)).toMatchObject({
      pendingCount: 0,
      invalidRecords: [{ id: 'meal' }],
    });
  });

  test('is not sent again while it is unchanged', async () => {
    phone.connection.requests.length = 0;
    await phone.sync();

    expect(phone.connection.requests).toEqual(['GET /sync/pull']);
  });

  test('is sent again once edited', async () => {
    await phone.recordStore.saveRecords([createMeal()]);
    await phone.sync();

    expect(await phone.recordStore.readUnsyncedRecords()).toEqual([]);
  });
});

describe('a conflict', () => {
  beforeEach(() => pushFromOtherPhone());

  async function loseEdit() {
    await phone.recordStore.saveRecords([createReading()]);
    await phone.sync();
    return readConflicts(phone.recordStore);
  }

  test('is cleared once dismissed', async () => {
    const conflicts = await loseEdit();
    expect(conflicts).toHaveLength(1);

    await dismissConflicts(phone.recordStore, conflicts);

    expect(await readConflicts(phone.recordStore)).toEqual([]);
  });

  test('is cleared by an edit', async () => {
    await loseEdit();

    await phone.recordStore.saveRecords([createReading({ pulse: 80 })]);

    expect(await readConflicts(phone.recordStore)).toEqual([]);
  });

  test('does not arise when both phones delete the record', async () => {
    const otherPhone = await createSyncPhone(server);
    otherPhone.clock.setTime('2027-01-10T10:00:00+09:00');
    await otherPhone.recordStore.deleteRecords([createReading()]);
    await otherPhone.sync();

    await phone.recordStore.deleteRecords([createReading()]);
    await phone.sync();

    expect(await readSyncSummary(phone)).toMatchObject({ pendingCount: 0, conflicts: [] });
  });
});

describe('an interrupted restore', () => {
  beforeEach(async () => {
    await pushFromOtherPhone(createReadings(5));
    phone.connection.setFault('unreachable', 2);
    await expect(phone.sync()).rejects.toThrow();
    phone.connection.setFault(undefined);
  });

  test('keeps its count and is not complete', async () => {
    expect(await readPullProgress(phone.recordStore)).toEqual({
      since: expect.any(String),
      recordCount: 4,
    });
  });

  test('resumes after a restart with the page that failed', async () => {
    phone.connection.requests.length = 0;

    await phone.restart().sync();

    expect(phone.connection.requests).toEqual(['GET /sync/pull']);
    expect(await readReadings(phone.recordStore)).toHaveLength(5);
  });
});

test('an up-to-date sync notifies no store listener', async () => {
  await phone.recordStore.saveRecords([createReading()]);
  await phone.sync();
  const listener = jest.fn();
  phone.recordStore.subscribe(listener);

  await phone.sync();

  expect(listener).not.toHaveBeenCalled();
});
