import { chartSizes } from '../../constants/chart';
import type { LocalDate } from '../../domain/dates';
import type { BarPattern, Series } from './chart';
import type { Plot } from './plot';

const BAR_WIDTH_RATIO = 0.68;

/** Returns each series with its boxes, which stand on those of the series before it. */
export function stackBars(plot: Plot, series: readonly Series<BarPattern>[]) {
  const width = Math.min(plot.dayWidth * BAR_WIDTH_RATIO, chartSizes.maxBarWidth);
  const totals = new Map<LocalDate, number>();
  return series.map(({ values, ...style }) => ({
    style,
    boxes: values.map(({ date, value }) => {
      const base = totals.get(date) ?? 0;
      totals.set(date, base + value);
      const y = plot.getY(base + value);
      return { x: plot.getX(date) - width / 2, y, width, height: plot.getY(base) - y };
    }),
  }));
}
