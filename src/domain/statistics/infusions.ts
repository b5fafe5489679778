import { groupBy, sortBy } from '../collections';
import { getDaysBetween, isInRange, toLocalDate, type DateRange, type LocalDate } from '../dates';
import type { Dose, Treatment } from '../doses/doses';
import { listIntakes } from '../doses/intakes';
import type { DoseLog } from '../records';

/** One infusion day. Two vial sizes on one day are one infusion. */
export interface Infusion {
  status: 'taken' | 'skipped' | 'missed';
  /** Absent for an infusion that answered no occurrence. */
  plannedDate?: LocalDate;
  /** Present when `status` is `taken`. */
  actualDate?: LocalDate;
  /** Days since the previous infusion, if the treatment holds it. */
  intervalDays?: number;
  names: string[];
  note?: string;
}

export interface InfusionStatistics {
  /** The days in the range on which an infusion was given, ascending. */
  dates: LocalDate[];
  /** The last infusion day before the range, if the treatment's logs reach back to it. */
  previousDate?: LocalDate;
  /** Scheduled infusions that are no longer pending, and how many of those were received. */
  plannedCount: number;
  receivedCount: number;
  /** Given, skipped and missed infusions, oldest first. */
  items: Infusion[];
}

const listUnique = (values: readonly string[]) => [...new Set(values)];

const joinNotes = (logs: readonly (DoseLog | undefined)[]) =>
  listUnique(logs.flatMap((log) => log?.note || [])).join('\n') || undefined;

const getPlannedDate = (doses: readonly Dose[]) => {
  const [dose] = doses;
  return dose?.log?.rescheduledAt ? toLocalDate(dose.dueAt) : dose?.scheduledDate;
};

/** `doses` are the scheduled doses of `range` that are no longer pending. */
export function getInfusionStatistics(
  treatment: Treatment,
  doses: readonly Dose[],
  range: DateRange,
): InfusionStatistics {
  const infusionDoses = doses.filter((dose) => dose.medication.route === 'infusion');
  const intakes = listIntakes(treatment, (_, medication) => medication.route === 'infusion');
  const intakesByDate = groupBy(intakes, (intake) => intake.date);
  const allDates = [...intakesByDate.keys()];

  const given = [...intakesByDate].flatMap(([date, group], index): Infusion[] => {
    if (!isInRange(date, range)) return [];
    const previousDate = allDates[index - 1];
    const answered = infusionDoses.filter((dose) => dose.status === 'taken' && dose.date === date);
    return [
      {
        status: 'taken',
        plannedDate: getPlannedDate(answered),
        actualDate: date,
        intervalDays: previousDate ? getDaysBetween(previousDate, date) : undefined,
        names: listUnique(group.map((intake) => intake.medication.name)),
        note: joinNotes(group.map((intake) => intake.log)),
      },
    ];
  });

  const planned = [...groupBy(infusionDoses, (dose) => dose.scheduledDate).values()];
  const notGiven = planned
    .filter((group) => group.every((dose) => dose.status !== 'taken'))
    .map((group): Infusion => ({
      status: group.some((dose) => dose.status === 'skipped') ? 'skipped' : 'missed',
      plannedDate: getPlannedDate(group),
      names: listUnique(group.map((dose) => dose.medication.name)),
      note: joinNotes(group.map((dose) => dose.log)),
    }));

  return {
    dates: allDates.filter((date) => isInRange(date, range)),
    previousDate: allDates.findLast((date) => date < range.from),
    plannedCount: planned.length,
    receivedCount: planned.length - notGiven.length,
    items: sortBy([...given, ...notGiven], (item) => item.actualDate ?? item.plannedDate ?? ''),
  };
}
