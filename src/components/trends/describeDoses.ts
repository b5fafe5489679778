import { colors, tones } from '../../constants/theme';
import { groupBy } from '../../domain/collections';
import type { DateRange } from '../../domain/dates';
import { getStatusLabel, type Route } from '../../domain/medicines/medication';
import { getValueAxis } from '../../domain/statistics/axis';
import type { DoseStatistics } from '../../domain/statistics/doses';
import type { Trend } from './trend';

const doseOutcomes = ['taken', 'skipped', 'missed'] as const;

const outcomeStyles = {
  taken: { mark: 'solid', color: tones.medicine.color },
  skipped: { mark: 'hatched', color: colors.textSecondary },
  missed: { mark: 'outlined', color: tones.meal.color },
} as const;

/** What can become of a scheduled dose, with its label and bar style. */
export const listOutcomes = (route: Route) =>
  doseOutcomes.map((status) => ({
    status,
    label: getStatusLabel(status, route),
    ...outcomeStyles[status],
  }));

export function describeScheduledDoses({ counts, days }: DoseStatistics, range: DateRange): Trend {
  const dueDays = days.filter((day) => day.counts.total > 0);
  const outcomes = listOutcomes('oral');
  return {
    id: 'scheduled',
    title: '予定のお薬',
    icon: 'pill',
    tone: 'medicine',
    figures: outcomes.map(({ status, label }) => ({
      label,
      value: `${counts[status]}`,
      suffix: `/${counts.total}回`,
    })),
    chart: {
      kind: 'bar',
      range,
      axis: getValueAxis([0, ...dueDays.map((day) => day.counts.total)], 1),
      series: outcomes.map(({ status, ...style }) => ({
        ...style,
        values: dueDays
          .map((day) => ({ date: day.date, value: day.counts[status] }))
          .filter(({ value }) => value > 0),
      })),
    },
    columns: outcomes.map(({ label }) => label),
    rows: dueDays.map((day) => ({
      date: day.date,
      cells: doseOutcomes.map((status) =>
        day.counts[status] > 0 ? `${day.counts[status]}回` : undefined,
      ),
    })),
    note: '点滴や注射も含みます。「未記録」は、飲み忘れなどで予定から2時間たっても記録がないものです。',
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
