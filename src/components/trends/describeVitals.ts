import { tones } from '../../constants/theme';
import { groupBy, sortBy } from '../../domain/collections';
import { toLocalDate, type DateRange, type LocalDate } from '../../domain/dates';
import { getValueAxis } from '../../domain/statistics/axis';
import type { VitalStatistics } from '../../domain/statistics/vitals';
import {
  formatMeasure,
  formatPressure,
  measureNames,
  measures,
  vitalWindowLabels,
  vitalWindows,
  type MeasureName,
  type VitalWindow,
} from '../../domain/vitals';
import type { PointShape, Series, SeriesStyle } from '../charts/chart';
import type { IconName } from '../ui/Icon';
import { NO_VALUE, type Trend } from './trend';

const PRESSURE_STEP = 10;

const windowStyles: Record<VitalWindow, SeriesStyle<PointShape>> = {
  morning: { mark: 'dot', color: tones.vital.color },
  evening: { mark: 'ring', color: tones.visit.color },
  other: { mark: 'diamond', color: tones.meal.color },
};

const measureOptions: Record<MeasureName, { icon: IconName; minStep: number }> = {
  pulse: { icon: 'pulse', minStep: 5 },
  temperatureC: { icon: 'thermometer', minStep: 0.5 },
  weightKg: { icon: 'scale-bathroom', minStep: 0.5 },
};

/** A chart without values is not drawn, so any axis serves it. */
const getSeriesAxis = (series: readonly Series<PointShape>[], minStep: number) => {
  const values = series.flatMap((line) => line.values.map(({ value }) => value));
  return getValueAxis(values.length > 0 ? values : [0], minStep);
};

function describePressure({ pressure }: VitalStatistics, range: DateRange): Trend {
  const windows = vitalWindows.filter((window) => pressure[window].days.length > 0);
  const series = windows.flatMap((window) =>
    (['systolic', 'diastolic'] as const).map((field) => ({
      ...windowStyles[window],
      label: field === 'systolic' ? vitalWindowLabels[window] : undefined,
      values: pressure[window].days.map((day) => ({ date: day.date, value: day[field] })),
    })),
  );
  const daysByDate = groupBy(
    windows.flatMap((window) => pressure[window].days.map((day) => ({ ...day, window }))),
    (day) => day.date,
  );
  return {
    id: 'pressure',
    title: '血圧',
    icon: 'heart-pulse',
    tone: 'vital',
    unit: 'mmHg',
    figures: windows.map((window) => {
      const { mean, days } = pressure[window];
      return {
        label: `${vitalWindowLabels[window]}の平均`,
        value: mean ? formatPressure(mean) : NO_VALUE,
        suffix: `${days.length}日分`,
      };
    }),
    chart: {
      kind: 'line',
      range,
      axis: getSeriesAxis(series, PRESSURE_STEP),
      isTall: true,
      series,
    },
    columns: windows.map((window) => vitalWindowLabels[window]),
    rows: sortBy(daysByDate, ([date]) => date).map(([date, days]) => ({
      date,
      cells: windows.map((window) => {
        const day = days.find((other) => other.window === window);
        return day && formatPressure(day);
      }),
    })),
    note: '朝は4時〜11時台、晩は19時〜翌1時台の値です。何度か測ったときは平均です。',
  };
}

/** A reading after midnight that belongs to `date` is at the end of that day. */
function getDayFraction(date: LocalDate, instant: string): number {
  const time = new Date(instant);
  return toLocalDate(time) === date ? (time.getHours() + time.getMinutes() / 60) / 24 : 1;
}

function describeMeasure(statistics: VitalStatistics, name: MeasureName, range: DateRange): Trend {
  const { label, unit } = measures[name];
  const summary = statistics.measures[name];
  // Every reading is drawn, because a daily mean would hide a fever of a few hours.
  const values = statistics.readings.flatMap(({ date, reading }) => {
    const value = reading[name];
    return value === undefined
      ? []
      : [{ date, value, dayFraction: getDayFraction(date, reading.at) }];
  });
  const readingsByDate = groupBy(values, ({ date }) => date);
  const series = [{ mark: 'dot', color: tones.vital.color, values }] as const;
  const formatValue = (value: number) => formatMeasure(name, value);
  return {
    id: name,
    title: label,
    icon: measureOptions[name].icon,
    tone: 'vital',
    unit,
    figures: summary
      ? [
          {
            label: '平均',
            value: formatValue(summary.mean),
            suffix: `${summary.values.length}回分`,
          },
          { label: '最小', value: formatValue(summary.minimum) },
          { label: '最大', value: formatValue(summary.maximum) },
        ]
      : [],
    chart: {
      kind: 'line',
      range,
      axis: getSeriesAxis(series, measureOptions[name].minStep),
      series,
    },
    columns: [label],
    rows: Array.from(readingsByDate, ([date, readings]) => ({
      date,
      cells: [`${readings.map(({ value }) => formatValue(value)).join('、')} ${unit}`],
    })),
  };
}

export const describeVitals = (statistics: VitalStatistics, range: DateRange): Trend[] => [
  describePressure(statistics, range),
  ...measureNames.map((name) => describeMeasure(statistics, name, range)),
];
