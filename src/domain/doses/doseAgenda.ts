import { groupBy } from '../collections';
import { HOUR_MS, addDays, toLocalDate, type DateRange, type LocalDate } from '../dates';
import type { Medication } from '../records';
import { SNOOZE_MINUTES } from '../reminders/snooze';
import { isAnswered, listDoses, type Dose, type Treatment } from './doses';
import { findLatestRegimen, getCycleDays, getNextDoseDate } from './schedules';

/** One tap records a dose from this long before it is due, so a second tap cannot take tonight's. */
const EARLY_ANSWER_MS = 4 * HOUR_MS;
/** Enough for the next dose to follow one that was answered early and one that was moved. */
const LOOKAHEAD_CYCLE_COUNT = 2;

/** The unanswered doses of one time. */
export interface DoseGroup {
  dueAt: string;
  doses: Dose[];
  /** `next` is the first group that is still pending. */
  kind: 'missed' | 'next' | 'later';
  /** Whether the doses are missed, due or nearly due. */
  isAnswerable: boolean;
}

/** Returns a medicine's pending doses up to two cycles ahead. */
function listPendingDoses(treatment: Treatment, medication: Medication, now: Date): Dose[] {
  const regimen = findLatestRegimen(treatment.schedules, medication);
  if (!regimen) return [];
  const today = toLocalDate(now);
  const dayCount = Math.ceil(LOOKAHEAD_CYCLE_COUNT * getCycleDays(regimen));
  const range = {
    from: addDays(today, -1),
    to: addDays(getNextDoseDate(regimen, today), dayCount),
  };
  return listDoses({ ...treatment, medications: [medication] }, range, now).filter(
    (dose) => dose.status === 'pending',
  );
}

export const findNextDose = (treatment: Treatment, medication: Medication, now: Date) =>
  listPendingDoses(treatment, medication, now)[0];

/** Returns the next dose of `medication`. For an infusion, adds the other vials of that time. */
export function listNextSession(treatment: Treatment, medication: Medication, now: Date): Dose[] {
  const nextDose = findNextDose(treatment, medication, now);
  if (!nextDose || medication.route !== 'infusion') return nextDose ? [nextDose] : [];
  return listDoses(treatment, { from: nextDose.date, to: nextDose.date }, now).filter(
    (dose) => dose.medication.route === 'infusion' && dose.dueAt === nextDose.dueAt,
  );
}

/** Returns the range that the treatment must cover for `findNextDose` and `listDoseGroups`. */
export const getUpcomingRange = (date: LocalDate): DateRange => ({
  from: addDays(date, -1),
  to: addDays(date, 366),
});

function listOpenDoses(treatment: Treatment, date: LocalDate, now: Date): Dose[] {
  const doses = listDoses(treatment, { from: addDays(date, -1), to: date }, now);
  if (date !== toLocalDate(now)) {
    return doses.filter((dose) => dose.date === date && !isAnswered(dose));
  }
  // A dose from late last night can still be pending.
  const openDoses = doses.filter(
    (dose) => dose.status === 'pending' || (dose.status === 'missed' && dose.date === date),
  );
  if (openDoses.some((dose) => dose.status === 'pending')) return openDoses;

  const nextDoses = treatment.medications.flatMap(
    (medication) => findNextDose(treatment, medication, now) ?? [],
  );
  const [nextDueAt] = nextDoses.map((dose) => dose.dueAt).sort();
  return [...openDoses, ...nextDoses.filter((dose) => dose.dueAt === nextDueAt)];
}

/** Returns the unanswered doses of `date` by time. Today always includes the next dose. */
export function listDoseGroups(treatment: Treatment, date: LocalDate, now: Date): DoseGroup[] {
  const openDoses = listOpenDoses(treatment, date, now);
  const nextDueAt = openDoses.find((dose) => dose.status === 'pending')?.dueAt;
  return Array.from(
    groupBy(openDoses, (dose) => dose.dueAt),
    ([dueAt, doses]) => ({
      dueAt,
      doses,
      kind: doses[0]?.status === 'missed' ? 'missed' : dueAt === nextDueAt ? 'next' : 'later',
      isAnswerable: Date.parse(dueAt) - now.getTime() <= EARLY_ANSWER_MS,
    }),
  );
}

/** Whether `dose` is due within one snooze, or fell due in the last 24 hours. */
export function canSnooze(dose: Dose, now: Date): boolean {
  const delayMinutes = (now.getTime() - Date.parse(dose.dueAt)) / 60_000;
  return delayMinutes >= -SNOOZE_MINUTES && delayMinutes < 24 * 60;
}
