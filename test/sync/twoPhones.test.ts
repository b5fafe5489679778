import { randomUUID } from 'node:crypto';
import { createSampleFamily, sampleParent } from '../../dev/sampleData/sampleFamily';
import type { Draft } from '../../src/domain/records';
import { readPhotoBytes, storeUnsentPhoto } from '../../src/services/photos/photoFiles';
import { readDosesById } from '../../src/services/queries/dosesById';
import { applyDoseAction } from '../../src/services/reminders/doseActions';
import { readSyncSummary } from '../../src/services/sync/syncSummary';
import { createAlarmMedicine } from '../support/reminderFixtures';
import { createSyncPhone, type SyncPhone } from '../support/syncPhone';
import {
  ALL_TIME,
  createMeal,
  createReading,
  JPEG_BYTES,
  readReadings,
} from '../support/syncRecords';
import { describeWithEachServer } from '../support/testServers';

async function syncInOrder(...phones: SyncPhone[]) {
  for (const phone of phones) await phone.sync();
}

function waitForFirstSuccess({ syncEngine }: SyncPhone) {
  return new Promise<void>((resolve) =>
    syncEngine.status.subscribe(({ isSyncing, failure }) => !isSyncing && !failure && resolve()),
  );
}

describeWithEachServer((server) => {
  let phoneA: SyncPhone;
  let phoneB: SyncPhone;

  beforeEach(async () => {
    const credential = randomUUID();
    phoneA = await createSyncPhone(server, credential);
    phoneB = await createSyncPhone(server, credential);
    await phoneA.recordStore.saveRecords([sampleParent]);
  });
  afterEach(() => phoneA.syncEngine.stop());

  test('acceptance 10: a symptom saved in airplane mode syncs on reconnection and survives a reinstall', async () => {
    const entry: Draft = {
      entityType: 'symptomEntry',
      id: 'entry',
      profileId: sampleParent.id,
      occurredAt: '2027-01-09T22:30:00.000Z',
      items: [{ symptomTypeId: 'limb_pain', severity: 6 }],
      mood: 2,
      note: '朝から手が熱い🔥',
    };
    phoneA.network.setOnline(false);
    phoneA.syncEngine.start();
    await phoneA.recordStore.saveRecords([entry]);
    await phoneA.syncEngine.requestSync();
    expect(phoneA.connection.requests).toEqual([]);

    const synced = waitForFirstSuccess(phoneA);
    phoneA.network.setOnline(true);
    await synced;
    await phoneB.sync();

    const restored = await phoneB.recordStore.readRange('symptomEntry', sampleParent.id, ALL_TIME);
    expect(restored).toMatchObject([entry]);
    expect(await phoneA.recordStore.readUnsyncedRecords()).toEqual([]);
  });

  test('every type of sample record is accepted and restored unchanged', async () => {
    const saved = await phoneA.recordStore.saveRecords(createSampleFamily(phoneA.clock.now(), 30));
    await syncInOrder(phoneA, phoneB);

    const restored = await Promise.all(
      saved.map((record) => phoneB.recordStore.readRecord(record)),
    );

    expect(restored).toEqual(saved.map((record) => ({ ...record, syncState: 'synced' })));
  });

  test('the retry of a push whose response timed out leaves one record and no conflict', async () => {
    await phoneA.recordStore.saveRecords([createReading()]);
    phoneA.connection.setFault('lostResponse');
    await expect(phoneA.sync()).rejects.toThrow('timeout');
    phoneA.connection.setFault(undefined);

    await syncInOrder(phoneA, phoneB);

    expect(await readReadings(phoneB.recordStore)).toHaveLength(1);
    expect(await readSyncSummary(phoneA)).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  test('an edit on a phone whose clock is 5 minutes slow wins over the version that it pulled', async () => {
    phoneB.clock.setTime('2027-01-10T07:55:00+09:00');
    await phoneA.recordStore.saveRecords([createReading({ pulse: 60 })]);
    await syncInOrder(phoneA, phoneB);

    await phoneB.recordStore.saveRecords([createReading({ pulse: 72 })]);
    await syncInOrder(phoneB, phoneA);

    expect(await readReadings(phoneA.recordStore)).toMatchObject([{ pulse: 72 }]);
  });

  test('a dose taken on one phone at 08:01 and snoozed on the other at 08:02 is taken on both', async () => {
    const target = { profileId: sampleParent.id, doseIds: ['medicine:2027-01-10:08:00'] };
    await phoneA.recordStore.saveRecords(createAlarmMedicine({ timesOfDay: ['08:00'] }));
    await syncInOrder(phoneA, phoneB);

    phoneA.clock.setTime('2027-01-10T08:01:00+09:00');
    await applyDoseAction(phoneA, target, 'taken');
    phoneB.clock.setTime('2027-01-10T08:02:00+09:00');
    expect(await applyDoseAction(phoneB, target, 'snooze')).toHaveLength(1);
    await syncInOrder(phoneA, phoneB, phoneA);

    for (const { recordStore, clock } of [phoneA, phoneB]) {
      const doses = await readDosesById(recordStore, target.profileId, target.doseIds, clock.now());
      expect(doses).toMatchObject([{ status: 'taken' }]);
    }
  });

  test('a reading moved to the previous month on one phone and edited offline on another stays one record', async () => {
    await phoneA.recordStore.saveRecords([createReading()]);
    await syncInOrder(phoneA, phoneB);

    await phoneA.recordStore.saveRecords([createReading({ at: '2026-12-20T00:00:00.000Z' })]);
    phoneB.clock.setTime('2027-01-10T08:05:00+09:00');
    await phoneB.recordStore.saveRecords([createReading({ pulse: 72 })]);
    await syncInOrder(phoneA, phoneB, phoneA);

    expect(await readReadings(phoneA.recordStore)).toMatchObject([{ pulse: 72 }]);
    expect(await readReadings(phoneB.recordStore)).toMatchObject([{ pulse: 72 }]);
  });

  test('an edit that loses with 409 is replaced by the newer one and marked conflict', async () => {
    await phoneA.recordStore.saveRecords([createReading({ pulse: 60 })]);
    phoneB.clock.setTime('2027-01-10T08:05:00+09:00');
    await phoneB.recordStore.saveRecords([createReading({ pulse: 72 })]);

    await syncInOrder(phoneB, phoneA);

    expect((await readSyncSummary(phoneA)).conflicts).toMatchObject([
      { pulse: 72, syncState: 'conflict' },
    ]);
  });

  test('deleting a profile erases it on a phone that edited it later', async () => {
    await syncInOrder(phoneA, phoneB);
    await phoneA.recordStore.deleteRecords([sampleParent]);
    phoneB.clock.setTime('2027-01-10T08:05:00+09:00');
    await phoneB.recordStore.saveRecords([{ ...sampleParent, displayName: '母' }, createReading()]);

    await syncInOrder(phoneA, phoneB);

    expect(await phoneB.recordStore.readAccountCollection('profile')).toEqual([]);
    expect(await readReadings(phoneB.recordStore)).toEqual([]);
  });

  test("a meal's photo can be downloaded on the other phone", async () => {
    const photo = { profileId: sampleParent.id, key: 'photo-key' };
    await storeUnsentPhoto(phoneA, photo, JPEG_BYTES);
    await phoneA.recordStore.saveRecords([createMeal({ photoRemoteKey: photo.key })]);

    await syncInOrder(phoneA, phoneB);

    expect(await readPhotoBytes(phoneB, photo)).toEqual(JPEG_BYTES);
  });
});
