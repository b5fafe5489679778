import {
  addDays,
  getDaysBetween,
  getRangeEndingOn,
  listDates,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '../../src/domain/dates';

export const PARENT_ID = 'sample-sakura';
export const CHILD_ID = 'sample-haruto';

const INFUSION_INTERVAL_DAYS = 14;

/** The days that sample records cover. The parent's latest infusion was 5 days before `now`. */
export function createSamplePeriod(now: Date, dayCount: number) {
  const today = toLocalDate(now);
  const range = getRangeEndingOn(today, dayCount);
  const lastInfusionDate = addDays(today, -5);
  const getDaysSinceInfusion = (date: LocalDate) =>
    ((getDaysBetween(lastInfusionDate, date) % INFUSION_INTERVAL_DAYS) + INFUSION_INTERVAL_DAYS) %
    INFUSION_INTERVAL_DAYS;
  return {
    now,
    today,
    range,
    dates: listDates(range),
    getDaysSinceInfusion,
    /** The parent has a pain crisis on the 12th day after every third infusion. */
    isCrisisDate: (date: LocalDate) =>
      getDaysBetween(date, today) % (3 * INFUSION_INTERVAL_DAYS) === 7,
  };
}

export type SamplePeriod = ReturnType<typeof createSamplePeriod>;

/** Returns the ISO instant `minuteOffset` minutes after `timeOfDay` on `date`. */
export const toSampleTime = (date: LocalDate, timeOfDay: string, minuteOffset = 0) =>
  new Date(toInstant(date, timeOfDay).getTime() + minuteOffset * 60_000).toISOString();
