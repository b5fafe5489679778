import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeNotificationScheduler } from '../../dev/fakes/notificationScheduler';
import { createFakeClock } from '../../dev/fakes/system';
import { sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import { createVersion } from '../../src/domain/doses/scheduleChanges';
import type { DosePattern } from '../../src/domain/doses/schedules';
import type { DoseSchedule, Draft, Medication } from '../../src/domain/records';
import { createRecordStore } from '../../src/services/storage/recordStore';

type MedicineOptions = Partial<Medication & Omit<DosePattern, 'times'>> & { timesOfDay?: string[] };

/** The parent's medicine and its schedule: by default daily at 12:00 from 2027-01-10, alarm on. */
export function createAlarmMedicine(options: MedicineOptions = {}): [Medication, DoseSchedule] {
  const { timesOfDay = ['12:00'], anchorDate = '2027-01-10', intervalDays, ...fields } = options;
  const activeFrom = new Date('2027-01-01T00:00');
  const stored = { updatedAt: activeFrom.toISOString(), deleted: false } as const;
  const medication: Medication = {
    entityType: 'medication',
    id: 'medicine',
    profileId: sampleParent.id,
    name: 'ガラフォルドカプセル123mg',
    dosePerTake: 1,
    unit: 'カプセル',
    route: 'oral',
    source: 'manual',
    otc: false,
    startDate: anchorDate,
    alarmOn: true,
    ...stored,
    ...fields,
  };
  const times = timesOfDay.map((timeOfDay) => ({ timeOfDay, dosePerTake: 1 }));
  const pattern = { times, anchorDate, intervalDays };
  const schedule = createVersion(medication, pattern, activeFrom, `${medication.id}-schedule`);
  return [medication, { ...schedule, ...stored }];
}

/** A phone on 2027-01-10 at 09:41 that allows notifications and holds both profiles and `records`. */
export async function createReminderRuntime(records: Draft[]) {
  const clock = createFakeClock('2027-01-10T09:41');
  const recordStore = createRecordStore(createMemoryStorage(), clock);
  const notificationScheduler = createFakeNotificationScheduler(clock);
  notificationScheduler.setPermission('granted');
  await recordStore.saveRecords([sampleParent, sampleChild, ...records]);
  return { clock, recordStore, notificationScheduler };
}
