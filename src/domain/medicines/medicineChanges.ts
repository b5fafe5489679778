import { sortBy } from '../collections';
import { formatShortDate } from '../dateFormat';
import { isInRange, type DateRange, type LocalDate } from '../dates';
import { hasSameAmounts, hasSameTiming } from '../doses/scheduleChanges';
import { getNextDoseDate, listPeriods, listRegimenVersions } from '../doses/schedules';
import type { DoseSchedule, Medication } from '../records';
import { describeAmounts, describeRegimen } from './regimenText';

export interface MedicineChange {
  medication: Medication;
  date: LocalDate;
  kind: 'start' | 'stop' | 'dose' | 'schedule';
  /** Without the medicine's name: `開始`, `終了` or `1回1錠 → 1回2錠`. */
  description: string;
}

function describeChange(
  medication: Medication,
  date: LocalDate,
  before: DoseSchedule,
  after: DoseSchedule,
): Pick<MedicineChange, 'kind' | 'description'> | undefined {
  const describeBoth = (describe: typeof describeRegimen) =>
    `${describe(medication, before)} → ${describe(medication, after)}`;
  if (hasSameTiming(before, after, date)) {
    if (hasSameAmounts(before, after)) return undefined;
    return { kind: 'dose', description: describeBoth(describeAmounts) };
  }
  const isMove = describeRegimen(medication, before) === describeRegimen(medication, after);
  const description = isMove
    ? `予定日を変更（${formatShortDate(getNextDoseDate(after, date))}から）`
    : describeBoth(describeRegimen);
  return { kind: 'schedule', description };
}

/** Returns a medicine's start, changes and stop in `range`, oldest first. */
export function listMedicineChanges(
  schedules: readonly DoseSchedule[],
  medication: Medication,
  range: DateRange,
): MedicineChange[] {
  const { startDate, endDate } = medication;
  const changes: MedicineChange[] = medication.startDateUnknown
    ? []
    : [{ medication, date: startDate, kind: 'start', description: '開始' }];
  // Only a day's last version counts, so a mistake that was corrected that day is not a change.
  const periods = listPeriods(listRegimenVersions(schedules, medication));
  const versionsByDate = new Map(
    periods.map(({ start, schedule }) => [start.slice(0, 10), schedule]),
  );
  let previous: DoseSchedule | undefined;
  for (const [date, version] of versionsByDate) {
    const change =
      previous && isInRange(date, range) && describeChange(medication, date, previous, version);
    if (change) changes.push({ medication, date, ...change });
    previous = version;
  }
  if (endDate) changes.push({ medication, date: endDate, kind: 'stop', description: '終了' });
  return sortBy(
    changes.filter((change) => isInRange(change.date, range)),
    (change) => change.date,
  );
}
