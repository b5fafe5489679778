import { groupBy, sortBy } from '../collections';
import {
  HOUR_MS,
  isInRange,
  listDates,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../dates';
import type { DoseLog, DoseSchedule, Medication } from '../records';
import {
  findVersionAt,
  isAsNeeded,
  listDoseTimes,
  listPeriods,
  listVersions,
  type DoseTime,
} from './schedules';

/** One profile's medicines and schedule versions, with the stored logs of some date range. */
export interface Treatment {
  medications: Medication[];
  schedules: DoseSchedule[];
  logs: DoseLog[];
}

export type DoseStatus = DoseLog['status'];

/** One scheduled occurrence of a medicine. */
export interface Dose {
  /** `<medicationId>:<scheduledDate>:<HH:mm>`, which is also the id of its log. */
  id: string;
  medication: Medication;
  /** Where the schedule put the dose. Moving the dose changes neither field. */
  scheduledDate: LocalDate;
  scheduledAt: string;
  /** The effective time: the log's `rescheduledAt`, or else `scheduledAt`. */
  dueAt: string;
  /** The day on which the dose counts: its due date, or the day on which an infusion was given. */
  date: LocalDate;
  dosePerTake: number;
  unit: string;
  status: DoseStatus;
  /** Present once the user has answered or moved the dose. */
  log?: DoseLog;
}

const MISSED_AFTER_MS = 2 * HOUR_MS;

export const createDoseId = (medicationId: string, date: LocalDate, timeOfDay: string) =>
  `${medicationId}:${date}:${timeOfDay}`;

export const isDoseId = (text: string) =>
  /:\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01]):\d\d:\d\d$/.test(text);

/** Returns the scheduled local date that a dose id holds. */
export const getScheduledDate = (doseId: string): LocalDate => doseId.slice(-16, -6);

const getScheduledTime = (doseId: string) => doseId.slice(-5);

export const isAnswered = ({ status }: { status: DoseStatus }) =>
  status === 'taken' || status === 'skipped';

/** Returns the `date` of the dose that `log` belongs to. */
function getLoggedDate(log: DoseLog, medication: Medication): LocalDate {
  const instant = (medication.route === 'infusion' && log.takenAt) || log.rescheduledAt;
  return instant ? toLocalDate(instant) : getScheduledDate(log.id);
}

const toMinutes = (timeOfDay: string) =>
  Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));

interface Occurrence {
  time?: DoseTime;
  log?: DoseLog;
}

/**
 * Pairs one day's logs with its scheduled times. A log whose time was edited out of the schedule
 * takes the nearest free time, so that the edit does not ask for the same dose again.
 */
function pairLogs(times: readonly DoseTime[], logs: readonly DoseLog[]): Occurrence[] {
  const occurrences = times.map((time) => ({
    time,
    log: logs.find((log) => log.id.endsWith(time.timeOfDay)),
  }));
  const unpairedOccurrences: Occurrence[] = [];
  for (const log of logs) {
    if (occurrences.some((occurrence) => occurrence.log === log)) continue;
    const [nearest] = sortBy(
      occurrences.filter((occurrence) => !occurrence.log),
      ({ time }) => Math.abs(toMinutes(time.timeOfDay) - toMinutes(getScheduledTime(log.id))),
    );
    if (nearest) nearest.log = log;
    else if (isAnswered(log)) unpairedOccurrences.push({ log });
  }
  return [...occurrences, ...unpairedOccurrences];
}

/** Gives a moved occurrence the amount of the version that governs at its new time. */
function applyMovedAmount(occurrence: Occurrence, versions: readonly DoseSchedule[]): Occurrence {
  const { time, log } = occurrence;
  if (!log?.rescheduledAt) return occurrence;
  const times = findVersionAt(versions, log.rescheduledAt)?.times;
  return { log, time: times?.find(({ timeOfDay }) => timeOfDay === time?.timeOfDay) ?? time };
}

function createDose(
  medication: Medication,
  scheduledDate: LocalDate,
  { time, log }: Occurrence,
  missedUntil: string,
): Dose {
  const id = log?.id ?? createDoseId(medication.id, scheduledDate, time?.timeOfDay ?? '');
  const scheduledAt =
    log?.scheduledAt ?? toInstant(scheduledDate, getScheduledTime(id)).toISOString();
  const dueAt = log?.rescheduledAt ?? scheduledAt;
  const answer = log && isAnswered(log) ? log : undefined;
  return {
    id,
    medication,
    scheduledDate,
    scheduledAt,
    dueAt,
    date: log ? getLoggedDate(log, medication) : scheduledDate,
    dosePerTake: answer?.dosePerTake ?? time?.dosePerTake ?? medication.dosePerTake,
    unit: answer?.unit ?? medication.unit,
    status: answer?.status ?? (dueAt <= missedUntil ? 'missed' : 'pending'),
    log,
  };
}

/** Returns the scheduled doses whose `date` is in `range`, ordered by `dueAt`. */
export function listDoses(treatment: Treatment, range: DateRange, now: Date): Dose[] {
  const rangeDates = listDates(range);
  const missedUntil = new Date(now.getTime() - MISSED_AFTER_MS).toISOString();
  const logsByMedication = groupBy(
    treatment.logs.filter((log) => log.scheduledAt !== undefined),
    (log) => log.medicationId,
  );
  const doses: Dose[] = [];

  for (const medication of treatment.medications) {
    const { id, endDate = range.to } = medication;
    const logs = logsByMedication.get(id) ?? [];
    if (endDate < range.from && logs.length === 0) continue;

    const versions = listVersions(treatment.schedules, id);
    const periods = listPeriods(versions);
    const logsByDate = groupBy(logs, (log) => getScheduledDate(log.id));
    // A dose that was scheduled outside the range can have been moved into it.
    const movedDates = logs
      .filter((log) => isInRange(getLoggedDate(log, medication), range))
      .map((log) => getScheduledDate(log.id));
    const isMovedPastStop = ({ log }: Dose) =>
      log?.rescheduledAt !== undefined &&
      !isAnswered(log) &&
      isAsNeeded(findVersionAt(versions, log.rescheduledAt));

    for (const date of new Set([...rangeDates, ...movedDates])) {
      const hasEnded = medication.endDate !== undefined && date > medication.endDate;
      const times = hasEnded ? [] : listDoseTimes(periods, date);
      const dateLogs = logsByDate.get(date);
      if (times.length === 0 && !dateLogs) continue;
      for (const occurrence of pairLogs(times, dateLogs ?? [])) {
        const dose = createDose(
          medication,
          date,
          applyMovedAmount(occurrence, versions),
          missedUntil,
        );
        if (isInRange(dose.date, range) && !isMovedPastStop(dose)) doses.push(dose);
      }
    }
  }
  return sortBy(doses, (dose) => dose.dueAt);
}
