import { colors, tones } from '../../constants/theme';
import { groupBy } from '../../domain/collections';
import type { DateRange } from '../../domain/dates';
import { getValueAxis } from '../../domain/statistics/axis';
import type { DoseStatistics } from '../../domain/statistics/doses';
import type { BarPattern, SeriesStyle } from '../charts/chart';
import type { Trend } from './trend';

export const doseOutcomes = ['taken', 'skipped', 'missed'] as const;

export const outcomeStyles = {
  taken: { label: '服用済み', mark: 'solid', color: tones.medicine.color },
  skipped: { label: 'スキップ', mark: 'hatched', color: colors.textSecondary },
  missed: { label: '飲み忘れ', mark: 'outlined', color: tones.meal.color },
} as const satisfies Record<string, SeriesStyle<BarPattern>>;

export function describeScheduledDoses({ counts, days }: DoseStatistics, range: DateRange): Trend {
  const dueDays = days.filter((day) => day.counts.total > 0);
  return {
    id: 'scheduled',
    title: '予定のお薬',
    icon: 'pill',
    tone: 'medicine',
    figures: doseOutcomes.map((outcome) => ({
      label: outcomeStyles[outcome].label,
      value: `${counts[outcome]}`,
      suffix: `/${counts.total}回`,
    })),
    chart: {
      kind: 'bar',
      range,
      axis: getValueAxis([0, ...dueDays.map((day) => day.counts.total)], 1),
      series: doseOutcomes.map((outcome) => ({
        ...outcomeStyles[outcome],
        values: dueDays
          .map((day) => ({ date: day.date, value: day.counts[outcome] }))
          .filter(({ value }) => value > 0),
      })),
    },
    columns: doseOutcomes.map((outcome) => outcomeStyles[outcome].label),
    rows: dueDays.map((day) => ({
      date: day.date,
      cells: doseOutcomes.map((outcome) =>
        day.counts[outcome] > 0 ? `${day.counts[outcome]}回` : undefined,
      ),
    })),
    note: `予定の時刻から2時間たっても記録がないものを「${outcomeStyles.missed.label}」と数えます。あとからでも記録できます。`,
  };
}

export function describeAsNeededDoses(statistics: DoseStatistics, range: DateRange): Trend {
  const { doseCount, dates, intakes } = statistics.asNeeded;
  const days = Array.from(
    groupBy(intakes, ({ date }) => date),
    ([date, dayIntakes]) => ({ date, value: dayIntakes.length }),
  );
  return {
    id: 'asNeeded',
    title: 'つらいときのお薬',
    icon: 'bottle-tonic-plus',
    tone: 'medicine',
    figures: [
      { label: '使った回数', value: `${doseCount}`, suffix: '回' },
      { label: '使った日', value: `${dates.length}`, suffix: `/${statistics.days.length}日` },
    ],
    chart: {
      kind: 'bar',
      range,
      axis: getValueAxis([0, ...days.map(({ value }) => value)], 1),
      infusionDates: statistics.infusions.dates,
      series: [{ mark: 'solid', color: tones.medicine.color, values: days }],
    },
    columns: ['回数'],
    rows: days.map(({ date, value }) => ({ date, cells: [`${value}回`] })),
  };
}
