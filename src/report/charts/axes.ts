import { formatShortDate } from '../../domain/dateFormat';
import { countDays, getDaysBetween, type DateRange, type LocalDate } from '../../domain/dates';
import { getDateTicks, type ValueAxis } from '../../domain/statistics/axis';
import { createBlock } from '../layout/blocks';
import { markup, type HtmlChild } from '../layout/html';
import { CONTENT_WIDTH, inks } from '../layout/metrics';

export const DATE_AXIS_HEIGHT = 22;
const MIN_DATE_LABEL_SPACING = 62;

/** Gives each day of `range` an equal slot between `left` and `right`. */
export function createDateScale(range: DateRange, left: number, right: number) {
  const dayWidth = (right - left) / countDays(range);
  /** Returns the center of the day's slot. */
  const getX = (date: LocalDate) => left + (getDaysBetween(range.from, date) + 0.5) * dayWidth;
  return { range, left, right, dayWidth, getX };
}

export type DateScale = ReturnType<typeof createDateScale>;

export function createValueScale(axis: ValueAxis, top: number, bottom: number) {
  const getY = (value: number) =>
    bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - top);
  return { ...axis, bottom, getY };
}

export type ValueScale = ReturnType<typeof createValueScale>;

export const drawValueAxis = (dates: DateScale, values: ValueScale, decimalCount = 0): HtmlChild =>
  values.ticks.map((tick) => {
    const y = values.getY(tick);
    return markup`<path d="M${dates.left} ${y}H${dates.right}" stroke="${tick === values.min ? inks.stem : inks.rule}"/><text x="${dates.left - 5}" y="${y + 3.5}" text-anchor="end">${tick.toFixed(decimalCount)}</text>`;
  });

export function drawDateAxis(dates: DateScale, y: number): HtmlChild {
  const maxCount = Math.floor((dates.right - dates.left) / MIN_DATE_LABEL_SPACING) + 1;
  return getDateTicks(dates.range, maxCount).map((date) => {
    const x = dates.getX(date);
    return markup`<path d="M${x} ${y}v4" stroke="${inks.stem}"/><text x="${x}" y="${y + 16}" text-anchor="middle">${formatShortDate(date)}</text>`;
  });
}

export const getBarWidth = (dates: DateScale) => Math.min(dates.dayWidth * 0.66, 22);

export const createChart = (description: string, height: number, content: HtmlChild) =>
  createBlock(
    'chart',
    height,
    markup`<svg role="img" aria-label="${description}" width="${CONTENT_WIDTH}" height="${height}">${content}</svg>`,
  );
