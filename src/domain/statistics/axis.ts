import { addDays, countDays, type DateRange, type LocalDate } from '../dates';
import { roundHalfUp } from '../numbers';

export interface ValueAxis {
  min: number;
  max: number;
  /** Evenly spaced from `min` to `max`. There are at least 3. */
  ticks: number[];
}

const STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000];

/**
 * Returns an axis of round ticks that covers `values`, which must not be empty. `minStep` keeps
 * a small variation from filling the whole graph.
 */
export function getValueAxis(
  values: readonly number[],
  minStep: number,
  maxIntervalCount = 5,
): ValueAxis {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const getFirstIndex = (step: number) => Math.floor(roundHalfUp(low / step, 6));
  const getLastIndex = (step: number) => Math.ceil(roundHalfUp(high / step, 6));
  const step =
    STEPS.find(
      (size) => size >= minStep && getLastIndex(size) - getFirstIndex(size) <= maxIntervalCount,
    ) ?? high;

  const isFlat = getFirstIndex(step) === getLastIndex(step);
  const first = isFlat ? Math.max(0, getFirstIndex(step) - 1) : getFirstIndex(step);
  const last = Math.max(getLastIndex(step), first + 2);
  const getTick = (index: number) => roundHalfUp(index * step, 1);
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => getTick(first + index));
  return { min: getTick(first), max: getTick(last), ticks };
}

/** Returns at most `maxCount` evenly spaced dates that end on `range.to`, oldest first. */
export function getDateTicks(range: DateRange, maxCount: number): LocalDate[] {
  const lastIndex = countDays(range) - 1;
  const minStep = Math.floor(lastIndex / maxCount) + 1;
  const step = minStep <= 4 ? minStep : Math.ceil(minStep / 7) * 7;
  const count = Math.floor(lastIndex / step) + 1;
  return Array.from({ length: count }, (_, index) => addDays(range.to, (index + 1 - count) * step));
}
