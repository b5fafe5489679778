import type { DateRange, LocalDate } from '../../domain/dates';
import type { ValueAxis } from '../../domain/statistics/axis';
import type { DailyValue } from '../../domain/statistics/symptoms';

export type PointShape = 'dot' | 'ring' | 'diamond';
export type BarPattern = 'solid' | 'hatched' | 'outlined';

/** How a series is drawn. Series that share a chart differ in `mark`, not only in `color`. */
export interface SeriesStyle<Mark = PointShape | BarPattern> {
  mark: Mark;
  color: string;
  /** The series' name in the legend. */
  label?: string;
}

export interface ChartValue extends DailyValue {
  /** The time of day, from 0 to 1. A value without it is drawn in the middle of its day. */
  dayFraction?: number;
}

export interface Series<Mark> extends SeriesStyle<Mark> {
  /** Recorded days only, oldest first. */
  values: readonly ChartValue[];
}

interface ChartBase {
  range: DateRange;
  axis: ValueAxis;
  isTall?: boolean;
  infusionDates?: readonly LocalDate[];
}

export type Chart = ChartBase &
  (
    | { kind: 'line'; series: readonly Series<PointShape>[] }
    /** The series of one day are stacked, the first at the bottom. */
    | { kind: 'bar'; series: readonly Series<BarPattern>[] }
  );

export const countPlottedDays = (chart: Chart) =>
  new Set(chart.series.flatMap(({ values }) => values.map(({ date }) => date))).size;
