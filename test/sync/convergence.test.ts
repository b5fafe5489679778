import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { Fault } from '../../dev/fakes/faultInjector';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { sortBy } from '../../src/domain/collections';
import type { RecordLocator } from '../../src/domain/records';
import { getRecordKey } from '../../src/services/storage/storageKeys';
import type { StoredRecord } from '../../src/services/storage/storedRecord';
import { createSyncPhone, type SyncPhone, type TestServer } from '../support/syncPhone';
import { createReading, readReadings } from '../support/syncRecords';
import { describeWithEachServer } from '../support/testServers';

const SEED = 20270110;
const START_MS = Date.parse('2027-01-10T00:00:00.000Z');

// Few records and coarse clocks, so that concurrent edits and equal timestamps are frequent.
const readings = [
  createReading({ id: 'first' }),
  createReading({ id: 'second' }),
  createReading({ id: 'third', partitionMonth: '2026-12' }),
  createReading({ id: 'fourth', profileId: sampleChild.id }),
];
const readingArbitrary = fc.constantFrom(...readings);
const timeArbitrary = fc.constantFrom(
  '2026-10-01T00:00:00.000Z',
  '2026-12-31T23:59:00.000Z',
  '2027-01-09T00:00:00.000Z',
);
const actionArbitrary = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({
      type: fc.constant('save'),
      reading: readingArbitrary,
      at: timeArbitrary,
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('delete'), locator: readingArbitrary }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('delete'), locator: fc.constant(sampleChild) }),
  },
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      fault: fc.option(fc.constantFrom<Fault>('unreachable', 'serverError', 'lostResponse'), {
        nil: undefined,
        freq: 2,
      }),
      successCount: fc.nat(1),
    }),
  },
);
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  elapsedSeconds: fc.nat(1),
  crashAfterWriteCount: fc.oneof({ weight: 3, arbitrary: fc.constant(Infinity) }, fc.nat(5)),
  action: actionArbitrary,
});
const scenarioArbitrary = fc.record({
  clockSkewsMs: fc.array(fc.constantFrom(-300_000, -1000, 0, 1000, 300_000), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
});

type ValueOf<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the versions whose write the store acknowledged. `pulse` makes each edit distinct. */
async function runAction(phone: SyncPhone, action: ValueOf<typeof actionArbitrary>, pulse: number) {
  switch (action.type) {
    case 'save':
      return phone.recordStore.saveRecords([{ ...action.reading, at: action.at, pulse }]);
    case 'delete':
      return phone.recordStore.deleteRecords([action.locator]);
    case 'sync':
      phone.connection.setFault(action.fault, action.successCount);
      await phone.sync().finally(() => phone.connection.setFault(undefined));
      return [];
  }
}

async function runScenario(
  server: TestServer,
  { clockSkewsMs, steps }: ValueOf<typeof scenarioArbitrary>,
) {
  const credential = randomUUID();
  const phones: SyncPhone[] = [];
  while (phones.length < clockSkewsMs.length)
    phones.push(await createSyncPhone(server, credential));
  await phones[0]?.recordStore.saveRecords([sampleParent, sampleChild]);

  const acknowledgedVersions: StoredRecord[] = [];
  let timeMs = START_MS;
  for (const [
    stepIndex,
    { phoneIndex, elapsedSeconds, crashAfterWriteCount, action },
  ] of steps.entries()) {
    const phone = phones[phoneIndex] as SyncPhone;
    timeMs += elapsedSeconds * 1000;
    phone.clock.setTime(new Date(timeMs + (clockSkewsMs[phoneIndex] ?? 0)));
    phone.keyValueStorage.crashAfter(crashAfterWriteCount);
    // A failed action is not acknowledged, although a part of it may have been written.
    acknowledgedVersions.push(...(await runAction(phone, action, 60 + stepIndex).catch(() => [])));
    phone.keyValueStorage.recover();

    const restartedPhone = phone.restart();
    await restartedPhone.recordStore.open();
    phones[phoneIndex] = restartedPhone;
  }

  // The reinstalled phone holds exactly what the server holds.
  phones.push(await createSyncPhone(server, credential));
  for (const phone of [...phones, ...phones]) await phone.sync();
  return { phones, acknowledgedVersions };
}

/** What the screens can read, through the indexes. */
async function readVisibleRecords({ recordStore }: SyncPhone) {
  const records = [
    ...(await recordStore.readAccountCollection('profile')),
    ...(await readReadings(recordStore, sampleParent.id)),
    ...(await readReadings(recordStore, sampleChild.id)),
  ];
  return sortBy(records, ({ id }) => id).map((record) => ({ ...record, syncState: undefined }));
}

async function readVersion({ recordStore }: SyncPhone, locator: RecordLocator) {
  const records = await recordStore.readStoredRecords([getRecordKey(locator)]);
  return records.find(({ id }) => id === locator.id);
}

describeWithEachServer((server) => {
  const checkProperty = (
    assertOutcome: (outcome: Awaited<ReturnType<typeof runScenario>>) => Promise<void>,
  ) =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) =>
        assertOutcome(await runScenario(server, scenario)),
      ),
      { seed: SEED, numRuns: server.baseURL ? 4 : 100 },
    );

  test('three phones converge on the records of the server', () =>
    checkProperty(async ({ phones }) => {
      const states = await Promise.all(phones.map(readVisibleRecords));
      for (const [index, { recordStore }] of phones.entries()) {
        expect(states[index]).toEqual(states.at(-1));
        expect(await recordStore.readUnsyncedRecords()).toEqual([]);
      }
    }));

  test('an acknowledged write is lost only to an edit that is not older, or with its profile', () =>
    checkProperty(async ({ phones, acknowledgedVersions }) => {
      const reinstalledPhone = phones.at(-1) as SyncPhone;
      const isChildDeleted = (await readVersion(reinstalledPhone, sampleChild))?.deleted;
      for (const version of acknowledgedVersions) {
        const { profileId, entityType }: RecordLocator = version;
        const finalVersion = await readVersion(reinstalledPhone, version);
        if (entityType === 'profile') {
          expect(isChildDeleted).toBe(true);
        } else if (profileId === sampleChild.id && isChildDeleted) {
          expect(finalVersion).toBeUndefined();
        } else {
          expect(Date.parse(finalVersion?.updatedAt ?? '')).toBeGreaterThanOrEqual(
            Date.parse(version.updatedAt),
          );
        }
      }
    }));
});
