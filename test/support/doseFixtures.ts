import { PARENT_ID } from '../../dev/sampleData/samplePeriod';
import { formatShortDate, formatTime } from '../../src/domain/dateFormat';
import { toLocalDate } from '../../src/domain/dates';
import { recordDose } from '../../src/domain/doses/doseLogs';
import { listDoses, type Dose, type Treatment } from '../../src/domain/doses/doses';
import {
  changeSchedule,
  stopMedication,
  type RecordChanges,
} from '../../src/domain/doses/scheduleChanges';
import type { DosePattern } from '../../src/domain/doses/schedules';
import { createMedicationDrafts } from '../../src/domain/medicines/medication';
import type { Regimen } from '../../src/domain/medicines/regimen';
import type { Draft, LiveRecord, Medication } from '../../src/domain/records';

/** `7/9 08:00` in 2026, in the current time zone. */
export function toTime(text: string): Date {
  const [month = 1, day = 1, hour = 0, minute = 0] = text.split(/[/ :]/).map(Number);
  return new Date(2026, month - 1, day, hour, minute);
}

export const toDate = (text: string) => toLocalDate(toTime(text));

export const toRange = (from: string, to = from) => ({ from: toDate(from), to: toDate(to) });

export const createTimes = (...times: string[]) =>
  times.map((timeOfDay) => ({ timeOfDay, dosePerTake: 1 }));

/** `7/9 8:00` */
export const formatDue = ({ dueAt }: Pick<Dose, 'dueAt'>) =>
  `${formatShortDate(toLocalDate(dueAt))} ${formatTime(dueAt)}`;

type MedicineOptions = Partial<Regimen> & Partial<Medication>;

export const infusionOptions: MedicineOptions = {
  name: 'ファブラザイム点滴静注用35mg',
  route: 'infusion',
  unit: '瓶',
  times: createTimes('10:00'),
  intervalDays: 14,
  firstDate: '2026-07-07',
};

/** An in-memory treatment that the domain's own builders change. Times are `toTime` texts. */
export function createTreatmentFixture() {
  const records = new Map<string, LiveRecord>();
  let idCount = 0;
  const createId = () => `id-${String(++idCount).padStart(4, '0')}`;
  const getContext = (time: string) => ({ now: toTime(time), createId });

  function getTreatment(): Treatment {
    const all = [...records.values()];
    return {
      medications: all.filter((record) => record.entityType === 'medication'),
      schedules: all.filter((record) => record.entityType === 'doseSchedule'),
      logs: all.filter((record) => record.entityType === 'doseLog'),
    };
  }

  function applyChanges({ saved, deleted }: RecordChanges) {
    const stored = { deleted: false, updatedAt: '2026-01-01T00:00:00.000Z' };
    saved.forEach((draft) => records.set(draft.id, { ...draft, ...stored } as LiveRecord));
    deleted.forEach(({ id }) => records.delete(id));
  }

  const saveDrafts = (...saved: Draft[]) => applyChanges({ saved, deleted: [] });

  /** The default is one tablet every day at 08:00. */
  function addMedicine(time: string, options: MedicineOptions = {}): Medication {
    const {
      times = createTimes('08:00'),
      daysOfWeek,
      intervalDays,
      firstDate,
      ...fields
    } = options;
    const { dosePerTake = 1, unit = '錠', alarmOn = false, profileId = PARENT_ID } = fields;
    const drafts = createMedicationDrafts(
      profileId,
      {
        name: 'テグレトール錠100mg',
        route: 'oral',
        source: 'manual',
        otc: false,
        startDate: toDate(time),
        ...fields,
      },
      { times, daysOfWeek, intervalDays, firstDate, dosePerTake, unit, alarmOn },
      getContext(time),
    );
    saveDrafts(...drafts);
    return records.get(drafts[0].id) as Medication;
  }

  function changePattern(time: string, medication: Medication, pattern: Partial<DosePattern>) {
    const fullPattern = { times: [], anchorDate: medication.startDate, ...pattern };
    applyChanges(
      changeSchedule(getTreatment().schedules, medication, fullPattern, getContext(time)),
    );
  }

  return {
    addMedicine,
    applyChanges,
    changePattern,
    getContext,
    getTreatment,
    saveDrafts,
    listRecords: () => [...records.values()] as Draft[],
    stopMedicine: (time: string, medication: Medication) =>
      applyChanges(stopMedication(getTreatment().schedules, medication, getContext(time))),
    recordDose: (time: string, medication: Medication, note?: string) =>
      saveDrafts(
        recordDose(
          getTreatment(),
          { medication, takenAt: toTime(time), note },
          toTime(time),
          createId,
        ),
      ),
    listDoses: (time: string, from: string, to = from) =>
      listDoses(getTreatment(), toRange(from, to), toTime(time)),
    getDose(time: string, date: string): Dose {
      const [dose] = listDoses(getTreatment(), toRange(date), toTime(time));
      if (!dose) throw new Error(`No dose on ${date}`);
      return dose;
    },
  };
}

export type TreatmentFixture = ReturnType<typeof createTreatmentFixture>;
