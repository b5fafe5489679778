import { addDays, toInstant, toLocalDate, toTimeOfDay, type LocalDate } from '../dates';
import type { DoseSchedule } from '../records';
import { moveDose } from './doseLogs';
import { isAnswered, type Dose } from './doses';
import { startVersion, type ChangeContext, type RecordChanges } from './scheduleChanges';
import { isDoseDate, listVersions } from './schedules';

/** Returns the time of day of `dose` on `date`. */
export const getMovedTime = (dose: Dose, date: LocalDate) =>
  toInstant(date, toTimeOfDay(dose.dueAt));

/** Returns the first date to which `dose` can move: today, unless its time has passed. */
export function getEarliestMoveDate(dose: Dose, now: Date): LocalDate {
  const today = toLocalDate(now);
  return getMovedTime(dose, today) > now ? today : addDays(today, 1);
}

/** Returns the interval of an infusion whose later doses could follow its move to `date`. */
export function getMovableInterval(
  schedules: readonly DoseSchedule[],
  { medication }: Dose,
  date: LocalDate,
  now: Date,
): number | undefined {
  const regimen = listVersions(schedules, medication.id).at(-1);
  if (medication.route !== 'infusion' || !regimen?.intervalDays) return undefined;
  const nextDate = addDays(date, regimen.intervalDays);
  const isOnSeries = isDoseDate(regimen, date) || nextDate === regimen.anchorDate;
  return nextDate > toLocalDate(now) && !isOnSeries ? regimen.intervalDays : undefined;
}

/** Moves `dose` to `date`, and counts the interval of the later doses from there. */
export function moveSeries(
  schedules: readonly DoseSchedule[],
  dose: Dose,
  date: LocalDate,
  context: ChangeContext,
): RecordChanges {
  const { medication } = dose;
  const regimen = listVersions(schedules, medication.id).at(-1);
  if (!regimen?.intervalDays) throw new Error(`Medication ${medication.id} has no intervalDays`);

  // A new version does not remove an answered or past occurrence, so the series starts after it.
  const isKept = isAnswered(dose) || dose.scheduledAt <= context.now.toISOString();
  const anchorDate = isKept ? addDays(date, regimen.intervalDays) : date;
  const changes = startVersion(schedules, medication, { ...regimen, anchorDate }, context);
  if (!isKept && dose.log) changes.deleted.push(dose.log);
  if (isKept && !isAnswered(dose)) {
    changes.saved.push(moveDose(dose, getMovedTime(dose, date)));
  }
  return changes;
}
