import { addDays, toInstant, toLocalDate, toTimeOfDay, type LocalDate } from '../dates';
import type { DoseSchedule, Draft, Medication, RecordLocator } from '../records';
import {
  findVersionAt,
  getNextDoseDate,
  getUtcOffsetMinutes,
  isAsNeeded,
  isDoseDate,
  listDoseTimes,
  listPeriods,
  listVersions,
  type DosePattern,
} from './schedules';

/** The writes of one user action. */
export interface RecordChanges {
  saved: Draft[];
  deleted: RecordLocator[];
}

export const mergeChanges = (changes: readonly RecordChanges[]): RecordChanges => ({
  saved: changes.flatMap((change) => change.saved),
  deleted: changes.flatMap((change) => change.deleted),
});

export interface ChangeContext {
  now: Date;
  createId(): string;
}

type MedicationFields = Pick<Medication, 'id' | 'profileId' | 'dosePerTake' | 'unit'>;

export const createVersion = (
  medication: MedicationFields,
  { times, dosePerTake, unit, daysOfWeek, intervalDays, anchorDate }: DosePattern,
  activeFrom: Date,
  id: string,
): Draft<DoseSchedule> => ({
  entityType: 'doseSchedule',
  id,
  profileId: medication.profileId,
  medicationId: medication.id,
  times,
  dosePerTake: times.length === 0 ? (dosePerTake ?? medication.dosePerTake) : undefined,
  unit: unit ?? medication.unit,
  daysOfWeek,
  intervalDays,
  anchorDate,
  activeFrom: activeFrom.toISOString(),
  utcOffsetMinutes: getUtcOffsetMinutes(activeFrom),
});

/** Whether both patterns put doses at the same days and times from `today` on. */
export function hasSameTiming(left: DosePattern, right: DosePattern, today: LocalDate): boolean {
  const getTimingKey = (pattern: DosePattern) =>
    isAsNeeded(pattern)
      ? ''
      : [
          pattern.times.map((time) => time.timeOfDay),
          pattern.daysOfWeek,
          pattern.intervalDays,
          getNextDoseDate(pattern, today),
        ].join('|');
  return getTimingKey(left) === getTimingKey(right);
}

/** Whether `pattern` changes days or times too late for today: see docs/doses.md. */
export function isDeferredToTomorrow(
  versions: readonly DoseSchedule[],
  pattern: DosePattern,
  now: Date,
): boolean {
  const today = toLocalDate(now);
  const current = findVersionAt(versions, now.toISOString());
  if (!current || hasSameTiming(current, pattern, today)) return false;
  const times = [
    ...listDoseTimes(listPeriods(versions), today),
    ...(isDoseDate(pattern, today) ? pattern.times : []),
  ];
  return times.some((time) => time.timeOfDay <= toTimeOfDay(now));
}

/** Starts `pattern` now, and discards the versions that have not begun, which would override it. */
export function startVersion(
  schedules: readonly DoseSchedule[],
  medication: MedicationFields,
  pattern: DosePattern,
  { now, createId }: ChangeContext,
): RecordChanges {
  const versions = listVersions(schedules, medication.id);
  const isTied = versions.some((version) => version.activeFrom === now.toISOString());
  const activeFrom = new Date(now.getTime() + (isTied ? 1 : 0));
  return {
    saved: [createVersion(medication, pattern, activeFrom, createId())],
    deleted: listFutureVersions(versions, now),
  };
}

const listFutureVersions = (versions: readonly DoseSchedule[], now: Date) =>
  versions.filter((version) => version.activeFrom > now.toISOString());

/** Returns `current` with the unit of `pattern`, and its amounts for the same times of day. */
const applyAmounts = (current: DosePattern, pattern: DosePattern): DosePattern => ({
  ...current,
  dosePerTake: isAsNeeded(current) ? (pattern.dosePerTake ?? current.dosePerTake) : undefined,
  unit: pattern.unit ?? current.unit,
  times: current.times.map(
    (time) => pattern.times.find(({ timeOfDay }) => timeOfDay === time.timeOfDay) ?? time,
  ),
});

const getAmountKey = ({ times, dosePerTake, unit }: DosePattern) =>
  [times.map((time) => time.dosePerTake), dosePerTake, unit].join('|');

export const hasSameAmounts = (current: DosePattern, pattern: DosePattern) =>
  getAmountKey(applyAmounts(current, pattern)) === getAmountKey(current);

/** Amounts change now. Days and times change now or tomorrow (`isDeferredToTomorrow`). */
export function changeSchedule(
  schedules: readonly DoseSchedule[],
  medication: MedicationFields,
  pattern: DosePattern,
  context: ChangeContext,
): RecordChanges {
  const { now, createId } = context;
  const today = toLocalDate(now);
  const versions = listVersions(schedules, medication.id);
  const current = findVersionAt(versions, now.toISOString());
  const isDeferred = isDeferredToTomorrow(versions, pattern, now);
  if (!current || !(isDeferred || hasSameTiming(current, pattern, today))) {
    return startVersion(schedules, medication, pattern, context);
  }

  const changes: RecordChanges = hasSameAmounts(current, pattern)
    ? { saved: [], deleted: listFutureVersions(versions, now) }
    : startVersion(schedules, medication, applyAmounts(current, pattern), context);
  if (isDeferred) {
    const tomorrow = toInstant(addDays(today, 1));
    changes.saved.push(createVersion(medication, pattern, tomorrow, createId()));
  }
  return changes;
}

export function stopMedication(
  schedules: readonly DoseSchedule[],
  medication: Medication,
  context: ChangeContext,
): RecordChanges {
  const endDate = toLocalDate(context.now);
  const pattern = { times: [], anchorDate: endDate };
  const { saved, deleted } = startVersion(schedules, medication, pattern, context);
  return { saved: [{ ...medication, endDate }, ...saved], deleted };
}
