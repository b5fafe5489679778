/** A calendar day in the device's time zone, as `YYYY-MM-DD`. Sorts and compares as a string. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** ISO 8601 UTC instants. `start` is included and `end` is excluded. */
export interface InstantRange {
  start: string;
  end: string;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const padTwoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

export function toLocalDate(instant: Date | string): LocalDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Returns the local time of `instant` as `HH:mm`. */
export function toTimeOfDay(instant: Date | string): string {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Returns the instant at which the local clock shows `timeOfDay` (`HH:mm`) on `date`. */
export const toInstant = (date: LocalDate, timeOfDay = '00:00') =>
  new Date(`${date}T${timeOfDay}:00`);

// A date-only string parses as UTC midnight, so daylight saving never affects this arithmetic.
export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

/** Negative when `to` precedes `from`. */
export const getDaysBetween = (from: LocalDate, to: LocalDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const getWeekday = (date: LocalDate) => new Date(date).getUTCDay();

export const countDays = ({ from, to }: DateRange) => getDaysBetween(from, to) + 1;

export const listDates = (range: DateRange): LocalDate[] =>
  Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));

export const isInRange = (date: LocalDate, { from, to }: DateRange) => date >= from && date <= to;

export const getRangeEndingOn = (to: LocalDate, dayCount: number): DateRange => ({
  from: addDays(to, 1 - dayCount),
  to,
});

/** Returns the Monday-to-Sunday week that contains `date`. */
function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, -((getWeekday(date) + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonth = addDays(from, 31).slice(0, 7);
  return { from, to: addDays(`${nextMonth}-01`, -1) };
}

export const toInstantRange = ({ from, to }: DateRange): InstantRange => ({
  start: toInstant(from).toISOString(),
  end: toInstant(addDays(to, 1)).toISOString(),
});

/** Returns the default time of a new record on `date`: that day at the time of day of `now`. */
export const getDefaultRecordTime = (date: LocalDate | undefined, now: Date) =>
  date === undefined || date >= toLocalDate(now) ? now : toInstant(date, toTimeOfDay(now));

/** Splits `range` into Monday-to-Sunday weeks. The first and the last may be shorter. */
export function listWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const sunday = getWeekRange(from).to;
    weeks.push({ from, to: sunday < range.to ? sunday : range.to });
    from = addDays(sunday, 1);
  }
  return weeks;
}
