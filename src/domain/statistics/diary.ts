import { groupBy } from '../collections';
import { toLocalDate } from '../dates';
import { getMean, getSum } from '../numbers';
import type { DiaryNote } from '../records';

/** The days of `category`, and the total and daily mean over the days that have a duration. */
export function getDurationStatistics(
  notes: readonly DiaryNote[],
  category: DiaryNote['category'],
) {
  const notesByDate = groupBy(
    notes.filter((note) => note.category === category),
    (note) => toLocalDate(note.at),
  );
  const dailyMinutes = [...notesByDate.values()]
    .map((dayNotes) => getSum(dayNotes.map((note) => note.minutes ?? 0)))
    .filter((minutes) => minutes > 0);
  return {
    dayCount: notesByDate.size,
    timedDayCount: dailyMinutes.length,
    totalMinutes: getSum(dailyMinutes),
    meanMinutes: getMean(dailyMinutes),
  };
}
