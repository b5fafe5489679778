import { sortBy } from '../collections';
import { addDays, getRangeEndingOn, isInRange, type DateRange, type LocalDate } from '../dates';
import type { DoseLog, Medication } from '../records';
import { isAnswered, listDoses, type DoseStatus, type Treatment } from './doses';
import { listIntakes } from './intakes';
import { getCycleDays, isAsNeeded, type DosePattern } from './schedules';

const PAGE_CYCLE_COUNT = 7;
const AS_NEEDED_PAGE_DAYS = 90;

export interface DoseHistoryItem extends Pick<DoseLog, 'id' | 'dosePerTake' | 'unit'> {
  /** When the dose was taken, or else when it was due. */
  at: string;
  status: DoseStatus;
  /** Absent for a missed dose. */
  log?: DoseLog;
}

/** Returns the days of one page of history. Page 0 ends on `lastDate`. */
export function getHistoryRange(
  regimen: DosePattern | undefined,
  lastDate: LocalDate,
  pageIndex: number,
) {
  const dayCount =
    !regimen || isAsNeeded(regimen)
      ? AS_NEEDED_PAGE_DAYS
      : Math.ceil(PAGE_CYCLE_COUNT * getCycleDays(regimen));
  return getRangeEndingOn(addDays(lastDate, -pageIndex * dayCount), dayCount);
}

/** Returns a medicine's taken, skipped and missed doses in `range`, newest first. */
export function listDoseHistory(
  treatment: Treatment,
  medication: Medication,
  range: DateRange,
  now: Date,
): DoseHistoryItem[] {
  const ownTreatment = { ...treatment, medications: [medication] };
  const taken = listIntakes(ownTreatment, () => true)
    .filter((intake) => isInRange(intake.date, range))
    .map(({ log, takenAt }) => ({ ...log, at: takenAt, log }));
  const notTaken = listDoses(ownTreatment, range, now)
    .filter((dose) => dose.status === 'skipped' || dose.status === 'missed')
    .map((dose) => ({ ...dose, at: dose.dueAt, log: isAnswered(dose) ? dose.log : undefined }));
  return sortBy<DoseHistoryItem>([...taken, ...notTaken], (item) => item.at).reverse();
}
