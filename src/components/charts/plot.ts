import { chartSizes } from '../../constants/chart';
import { spacing } from '../../constants/theme';
import { sortBy } from '../../domain/collections';
import { countDays, getDaysBetween, type LocalDate } from '../../domain/dates';
import { formatDecimal } from '../../domain/numbers';
import { getDateTicks } from '../../domain/statistics/axis';
import type { Chart, ChartValue } from './chart';

/** Charts with labels of up to this length have aligned date axes. */
const MIN_LABEL_LENGTH = 3;

/**
 * Lays out `chart` in `chartWidth` points. Every day of the range has the same width, whether or
 * not it has a value. `getX` and `getY` are relative to the chart's top left corner.
 */
export function createPlot({ range, axis, isTall }: Chart, chartWidth: number, fontScale: number) {
  const decimalCount = axis.ticks.every(Number.isInteger) ? 0 : 1;
  const valueTicks = axis.ticks.map((value) => ({
    value,
    label: formatDecimal(value, decimalCount),
  }));
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...valueTicks.map(({ label }) => label.length));
  const left = Math.ceil(labelLength * chartSizes.digitWidth * fontScale) + spacing.xs;
  const right = chartWidth - chartSizes.rightInset;
  const top = chartSizes.topInset;
  const bottom = top + (isTall ? chartSizes.tallPlotHeight : chartSizes.plotHeight);
  const dayWidth = (right - left) / countDays(range);
  const dateLabelWidth = chartSizes.dateLabelWidth * fontScale;
  const getX = (date: LocalDate) => left + (getDaysBetween(range.from, date) + 0.5) * dayWidth;
  return {
    left,
    right,
    top,
    bottom,
    dayWidth,
    dateLabelWidth,
    valueTicks,
    dateTicks: getDateTicks(range, Math.floor((right - left) / dateLabelWidth)),
    /** The size of a drawing layer, which includes the marks on the plot's edges. */
    canvas: { width: chartWidth, height: bottom + spacing.sm },
    getX,
    getValueX: ({ date, dayFraction = 0.5 }: ChartValue) =>
      getX(date) + (dayFraction - 0.5) * dayWidth,
    getY: (value: number) => bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top),
  };
}

export type Plot = ReturnType<typeof createPlot>;

export const findNearestDate = (plot: Plot, dates: readonly LocalDate[], x: number) =>
  sortBy(dates, (date) => Math.abs(plot.getX(date) - x)).at(0);
