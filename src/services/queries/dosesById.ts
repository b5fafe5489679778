import { toLocalDate, type DateRange, type LocalDate } from '../../domain/dates';
import { getScheduledDate, listDoses, type Dose } from '../../domain/doses/doses';
import type { RecordReader } from '../storage/recordReader';
import { readTreatment } from './treatment';

const getEnclosingRange = (dates: readonly LocalDate[]): DateRange => ({
  from: dates.reduce((first, date) => (date < first ? date : first)),
  to: dates.reduce((last, date) => (date > last ? date : last)),
});

/** Returns the doses of `doseIds` that still exist, including those moved to another day. */
export async function readDosesById(
  store: RecordReader,
  profileId: string,
  doseIds: readonly string[],
  now: Date,
): Promise<Dose[]> {
  if (doseIds.length === 0) return [];
  const scheduledDates = doseIds.map(getScheduledDate);
  const treatment = await readTreatment(store, profileId, getEnclosingRange(scheduledDates));
  const loggedDates = treatment.logs
    .filter(({ id }) => doseIds.includes(id))
    .flatMap(({ rescheduledAt, takenAt }) => [rescheduledAt ?? [], takenAt ?? []].flat())
    .map(toLocalDate);
  const range = getEnclosingRange([...scheduledDates, ...loggedDates]);
  return listDoses(treatment, range, now).filter(({ id }) => doseIds.includes(id));
}
