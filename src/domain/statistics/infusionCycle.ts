import { groupBy } from '../collections';
import { getDaysBetween, type LocalDate } from '../dates';
import type { SymptomSummary } from './symptoms';

const phases = [
  { label: '当日', maxDays: 0 },
  { label: '1〜4日後', maxDays: 4 },
  { label: '5〜9日後', maxDays: 9 },
  { label: '10〜13日後', maxDays: 13 },
  { label: '14日後以降', maxDays: Infinity },
];

export interface CyclePhase {
  label: string;
  recordedDates: LocalDate[];
}

/** Groups recorded days by days since the last infusion. Days before the first one are omitted. */
export function listCyclePhases(
  recordedDates: readonly LocalDate[],
  infusionDates: readonly LocalDate[],
): CyclePhase[] {
  const datesByPhase = groupBy(recordedDates, (date) => {
    const infusionDate = infusionDates.findLast((candidate) => candidate <= date);
    return (
      infusionDate && phases.find(({ maxDays }) => getDaysBetween(infusionDate, date) <= maxDays)
    );
  });
  return phases.map((phase) => ({
    label: phase.label,
    recordedDates: datesByPhase.get(phase) ?? [],
  }));
}

export function countSymptomDays(
  { dailyValues }: SymptomSummary,
  dates: readonly LocalDate[],
): number {
  const dateSet = new Set(dates);
  return dailyValues.filter(({ date, value }) => value > 0 && dateSet.has(date)).length;
}
