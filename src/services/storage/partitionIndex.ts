import { DAY_MS } from '../../domain/dates';
import { getRecordTimes, getUtcMonth, type SyncRecord } from '../../domain/records';

/**
 * The partitions of one profile and entity type, as `YYYY-MM` months. A record keeps its partition
 * when its time is edited, so `spans` holds the first and last month of each partition that has a
 * record outside its own month. Spans only grow.
 */
export interface PartitionIndex {
  months: string[];
  spans: Record<string, [first: string, last: string]>;
}

export const createPartitionIndex = (): PartitionIndex => ({ months: [], spans: {} });

/**
 * A dose log's partition is the month of its local date, which can begin up to a day before the UTC
 * month. Queries reach that day through this function, so it needs no span in every month.
 */
export const getMonthOfNextDay = (instant: string) =>
  getUtcMonth(new Date(Date.parse(instant) + DAY_MS).toISOString());

/** Extends `index` to cover `record` in `partitionMonth`. Returns whether `index` changed. */
export function extendIndex(
  index: PartitionIndex,
  partitionMonth: string,
  record: SyncRecord,
): boolean {
  let hasChanged = false;
  if (index.months.lastIndexOf(partitionMonth) < 0) {
    index.months.push(partitionMonth);
    index.months.sort();
    hasChanged = true;
  }
  for (const time of record.deleted ? [] : getRecordTimes(record)) {
    const month = getUtcMonth(time);
    const [first, last] = index.spans[partitionMonth] ?? [partitionMonth, partitionMonth];
    if (month >= first && month <= last) continue;
    if (record.entityType === 'doseLog' && getMonthOfNextDay(time) === partitionMonth) continue;
    index.spans[partitionMonth] = month < first ? [month, last] : [first, month];
    hasChanged = true;
  }
  return hasChanged;
}

/** Returns the partitions that can hold a record timed from `firstMonth` to `lastMonth`. */
export function findPartitions(
  index: PartitionIndex,
  firstMonth: string,
  lastMonth: string,
): string[] {
  const partitions = new Set<string>();
  // Daily use reads the newest months, so the search starts at the end and stops early.
  const startIndex = index.months.findLastIndex((month) => month < firstMonth) + 1;
  for (const month of index.months.slice(startIndex)) {
    if (month <= lastMonth) partitions.add(month);
  }
  for (const [month, [first, last]] of Object.entries(index.spans)) {
    if (first <= lastMonth && last >= firstMonth) partitions.add(month);
  }
  return [...partitions];
}

/** Returns the latest month before `beforeMonth` that can hold a record. */
export function findPreviousMonth(index: PartitionIndex, beforeMonth: string): string | undefined {
  const candidates = Object.values(index.spans)
    .filter(([first]) => first < beforeMonth)
    .map(([, last]) => (last < beforeMonth ? last : shiftMonth(beforeMonth, -1)));
  const partitionMonth = index.months.findLast((month) => month < beforeMonth);
  return [...candidates, ...(partitionMonth ? [partitionMonth] : [])].sort().at(-1);
}

export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getUtcMonth(date.toISOString());
}
