import type { DateRange } from '../../domain/dates';
import { getValueAxis } from '../../domain/statistics/axis';
import type { MealDayTotals } from '../../domain/statistics/meals';
import { markup } from '../layout/html';
import { CONTENT_WIDTH, inks } from '../layout/metrics';
import {
  createChart,
  createDateScale,
  createValueScale,
  DATE_AXIS_HEIGHT,
  drawDateAxis,
  drawValueAxis,
  getBarWidth,
} from './axes';

const CHART_HEIGHT = 140;

/** A filled bar for a complete day, a hollow bar for a partial one, and a cross without a value. */
export function createEnergyChart(days: readonly MealDayTotals[], range: DateRange) {
  const bottom = CHART_HEIGHT - DATE_AXIS_HEIGHT - 4;
  const dates = createDateScale(range, 38, CONTENT_WIDTH - 10);
  const axis = getValueAxis([0, ...days.map(({ totals }) => totals.kcal.value ?? 0)], 500);
  const values = createValueScale(axis, 10, bottom);
  const width = getBarWidth(dates);
  const bars = days.map(({ date, totals: { kcal } }) => {
    const x = dates.getX(date);
    if (kcal.value === undefined)
      return markup`<path d="M${x - 3} ${bottom - 9}l6 6m0-6l-6 6" stroke="${inks.navy}"/>`;
    const y = values.getY(kcal.value);
    return markup`<rect x="${x - width / 2}" y="${y}" width="${width}" height="${bottom - y}" fill="${kcal.isPartial ? '#fff' : inks.navy}" stroke="${inks.navy}" stroke-width="0.6"/>`;
  });
  return createChart('1日のエネルギー', CHART_HEIGHT, [
    drawValueAxis(dates, values),
    drawDateAxis(dates, bottom),
    bars,
  ]);
}
