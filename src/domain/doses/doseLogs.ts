import { sortBy } from '../collections';
import { HOUR_MS, addDays, getDaysBetween, toLocalDate, type DateRange } from '../dates';
import type { DoseLog, Draft, Medication } from '../records';
import { isAnswered, listDoses, type Dose, type Treatment } from './doses';
import { findLatestRegimen, getCycleDays } from './schedules';

const EDITABLE_MS = 24 * HOUR_MS;
/** A dose taken this long after it was due still answers it, even on the next day. */
const LATE_ANSWER_MS = 12 * HOUR_MS;
const MAX_MATCH_DAYS = 15;

export interface DoseAnswer {
  status: 'taken' | 'skipped';
  /** The default is `getDefaultTakenTime`. */
  takenAt?: Date;
  /** The default is the scheduled amount. */
  dosePerTake?: number;
  note?: string;
}

/** The id and `partitionMonth` depend only on the local date, so every phone builds the same. */
const createScheduledLog = (dose: Dose) =>
  ({
    entityType: 'doseLog',
    id: dose.id,
    profileId: dose.medication.profileId,
    partitionMonth: dose.scheduledDate.slice(0, 7),
    medicationId: dose.medication.id,
    scheduledAt: dose.scheduledAt,
    rescheduledAt: dose.log?.rescheduledAt,
  }) as const;

/** A dose of an earlier day is assumed to have been taken on time, and any other dose now. */
export const getDefaultTakenTime = (dose: Dose, now: Date) =>
  dose.status === 'missed' && dose.date < toLocalDate(now) ? new Date(dose.dueAt) : now;

/** Returns the log that marks `dose` as taken or skipped. */
export const answerDose = (dose: Dose, answer: DoseAnswer, now: Date): Draft<DoseLog> => ({
  ...createScheduledLog(dose),
  status: answer.status,
  takenAt:
    answer.status === 'taken'
      ? (answer.takenAt ?? getDefaultTakenTime(dose, now)).toISOString()
      : undefined,
  actedAt: now.toISOString(),
  dosePerTake: answer.dosePerTake ?? dose.dosePerTake,
  unit: dose.unit,
  note: answer.note || undefined,
});

/** Returns the log that moves only this unanswered occurrence to `dueAt`. */
export const moveDose = (dose: Dose, dueAt: Date): Draft<DoseLog> => ({
  ...createScheduledLog(dose),
  status: 'pending',
  rescheduledAt: dueAt.toISOString(),
});

/** Returns the range that the treatment must cover for `findNearestDose` and `recordDose`. */
export function getMatchRange(takenAt: Date): DateRange {
  const date = toLocalDate(takenAt);
  return { from: addDays(date, -MAX_MATCH_DAYS), to: addDays(date, MAX_MATCH_DAYS) };
}

/**
 * Returns the unanswered occurrence nearest to `takenAt`, within half a cycle of the regimen.
 * The limit keeps an extra dose of a daily medicine from answering tomorrow's.
 */
export function findNearestDose(
  treatment: Treatment,
  medication: Medication,
  takenAt: Date,
  now: Date,
): Dose | undefined {
  const regimen = findLatestRegimen(treatment.schedules, medication);
  const maxDayCount = regimen ? getCycleDays(regimen) / 2 : 0;
  const takenDate = toLocalDate(takenAt);
  const getDelay = (dose: Dose) => takenAt.getTime() - Date.parse(dose.dueAt);
  const isNear = (dose: Dose) =>
    Math.abs(getDaysBetween(dose.date, takenDate)) <= maxDayCount ||
    (getDelay(dose) >= 0 && getDelay(dose) <= LATE_ANSWER_MS);

  const doses = listDoses({ ...treatment, medications: [medication] }, getMatchRange(takenAt), now);
  const candidates = doses.filter((dose) => !isAnswered(dose) && isNear(dose));
  return sortBy(candidates, (dose) => Math.abs(getDelay(dose)))[0];
}

export interface DoseRecording {
  medication: Medication;
  takenAt: Date;
  dosePerTake?: number;
  note?: string;
}

/** Returns a log that answers no occurrence: an as-needed dose or an extra one. */
export const recordUnscheduledDose = (
  { medication, takenAt, dosePerTake, note }: DoseRecording,
  now: Date,
  createId: () => string,
): Draft<DoseLog> => ({
  entityType: 'doseLog',
  id: createId(),
  profileId: medication.profileId,
  medicationId: medication.id,
  status: 'taken',
  takenAt: takenAt.toISOString(),
  actedAt: now.toISOString(),
  dosePerTake: dosePerTake ?? medication.dosePerTake,
  unit: medication.unit,
  note: note || undefined,
});

/**
 * Returns the log of a dose taken at any past time. It answers the result of `findNearestDose`,
 * or is unscheduled when there is none. `treatment` must cover `getMatchRange(takenAt)`.
 */
export function recordDose(
  treatment: Treatment,
  recording: DoseRecording,
  now: Date,
  createId: () => string,
): Draft<DoseLog> {
  const dose = findNearestDose(treatment, recording.medication, recording.takenAt, now);
  return dose
    ? answerDose(dose, { ...recording, status: 'taken' }, now)
    : recordUnscheduledDose(recording, now, createId);
}

/** An answer can be changed for 24 hours after it was first given. */
export const isLogEditable = (log: DoseLog, now: Date) =>
  now.getTime() - Date.parse(log.actedAt ?? log.updatedAt) < EDITABLE_MS;
