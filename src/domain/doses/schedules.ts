import { sortBy } from '../collections';
import { addDays, getDaysBetween, getWeekday, type LocalDate } from '../dates';
import type { DoseSchedule, Medication } from '../records';

export type DoseTime = DoseSchedule['times'][number];

/** The days, times and amounts of a regimen. Without `times`, the medicine is taken as needed. */
export type DosePattern = Pick<
  DoseSchedule,
  'times' | 'dosePerTake' | 'unit' | 'daysOfWeek' | 'intervalDays' | 'anchorDate'
>;

/** A local date and time as `YYYY-MM-DDTHH:mm:ss.sssZ`, where `Z` is only padding. Sorts as text. */
type ClockTime = string;

/** The local times in which one schedule version governs. `start` is included, `end` excluded. */
export interface SchedulePeriod {
  schedule: DoseSchedule;
  start: ClockTime;
  end: ClockTime;
}

const MAX_CLOCK_TIME = '9999';

const toClockTime = (date: LocalDate, timeOfDay: string): ClockTime =>
  `${date}T${timeOfDay}:00.000Z`;

export const getUtcOffsetMinutes = (instant: Date) => -instant.getTimezoneOffset();

/** The stored offset makes a version begin at the same local time in every time zone. */
function getActivationTime({ activeFrom, utcOffsetMinutes }: DoseSchedule): ClockTime {
  const offsetMinutes = utcOffsetMinutes ?? getUtcOffsetMinutes(new Date(activeFrom));
  return new Date(Date.parse(activeFrom) + offsetMinutes * 60_000).toISOString();
}

/** Returns the versions of one medicine, oldest first, with ties ordered by id. */
export const listVersions = (schedules: readonly DoseSchedule[], medicationId: string) =>
  sortBy(
    schedules.filter((schedule) => schedule.medicationId === medicationId),
    ({ activeFrom, id }) => `${activeFrom} ${id}`,
  );

/** Returns the periods of `versions` (see `listVersions`). They never overlap and leave no gap. */
export function listPeriods(versions: readonly DoseSchedule[]): SchedulePeriod[] {
  const periods: SchedulePeriod[] = [];
  let end = MAX_CLOCK_TIME;
  for (const schedule of [...versions].reverse()) {
    const start = getActivationTime(schedule);
    if (start >= end) continue;
    periods.unshift({ schedule, start, end });
    end = start;
  }
  return periods;
}

/** Returns the version that governs at the ISO `instant`. */
export const findVersionAt = (versions: readonly DoseSchedule[], instant: string) =>
  versions.findLast((version) => version.activeFrom <= instant);

/** Returns the versions that hold a regimen: all except the one that stopped the medicine. */
export function listRegimenVersions(schedules: readonly DoseSchedule[], medication: Medication) {
  const versions = listVersions(schedules, medication.id);
  const hasStopVersion =
    medication.endDate !== undefined && versions.length > 1 && isAsNeeded(versions.at(-1));
  return hasStopVersion ? versions.slice(0, -1) : versions;
}

/** Returns the regimen that was saved last, which may begin tomorrow. */
export const findLatestRegimen = (schedules: readonly DoseSchedule[], medication: Medication) =>
  listRegimenVersions(schedules, medication).at(-1);

export const isAsNeeded = (pattern: DosePattern | undefined) => !pattern?.times.length;

export const hasDosePerTime = (times: readonly DoseTime[]) =>
  times.some((time) => time.dosePerTake !== times[0]?.dosePerTake);

export const toWeekdayMask = (weekdays: readonly number[]) =>
  weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0);

/** 0 is Sunday. */
export const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export const listWeekdays = (daysOfWeek: number) =>
  MONDAY_FIRST_WEEKDAYS.filter((weekday) => daysOfWeek & (1 << weekday));

export function isDoseDate(pattern: DosePattern, date: LocalDate): boolean {
  const { anchorDate, intervalDays, daysOfWeek } = pattern;
  if (date < anchorDate) return false;
  if (intervalDays) return getDaysBetween(anchorDate, date) % intervalDays === 0;
  return daysOfWeek === undefined || (daysOfWeek & (1 << getWeekday(date))) !== 0;
}

/** Returns the first dose date of `pattern` on or after `from`. */
export function getNextDoseDate(pattern: DosePattern, from: LocalDate): LocalDate {
  let date = from < pattern.anchorDate ? pattern.anchorDate : from;
  while (!isDoseDate(pattern, date)) date = addDays(date, 1);
  return date;
}

/** Returns the mean number of days from one dose date to the next. */
export const getCycleDays = ({ intervalDays, daysOfWeek }: DosePattern) =>
  intervalDays ?? (daysOfWeek ? 7 / listWeekdays(daysOfWeek).length : 1);

/** Returns the times at which a dose is scheduled on `date`. */
export function listDoseTimes(periods: readonly SchedulePeriod[], date: LocalDate): DoseTime[] {
  const doseTimes: DoseTime[] = [];
  for (const { schedule, start, end } of periods) {
    if (end < date || !isDoseDate(schedule, date)) continue;
    for (const time of schedule.times) {
      const clockTime = toClockTime(date, time.timeOfDay);
      if (clockTime >= start && clockTime < end) doseTimes.push(time);
    }
  }
  return doseTimes;
}
