import type { Tone } from '../../constants/theme';
import { formatMonthDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import type { Chart } from '../charts/chart';
import type { IconName } from '../ui/Icon';

export const NO_VALUE = '—';

export interface Figure {
  label: string;
  value: string;
  /** The unit, denominator or date that follows the value. */
  suffix?: string;
}

export interface TrendRow {
  date: LocalDate;
  /** One per column, `undefined` where the day has no value. */
  cells: (string | undefined)[];
}

/** The contents of one card. The `describe…` functions build it from the statistics. */
export interface Trend {
  id: string;
  title: string;
  icon: IconName;
  tone: Tone;
  unit?: string;
  figures: Figure[];
  chart: Chart;
  columns: string[];
  /** Oldest first. */
  rows: TrendRow[];
  /** Explains how to read the chart. */
  note?: string;
}

/** `強さ 6・気分 悪い` */
export const describeRow = (columns: readonly string[], { cells }: TrendRow) =>
  cells.flatMap((cell, index) => (cell ? [`${columns[index]} ${cell}`] : [])).join('・');

/** Reads a denominator (`/24日`) before its numerator, because a spoken slash means nothing. */
export function describeFigure({ label, value, suffix = '' }: Figure): string {
  if (value === NO_VALUE) return `${label} なし`;
  if (suffix.startsWith('/')) return `${label} ${suffix.slice(1)}中${value}${suffix.slice(-1)}`;
  return `${label} ${value} ${suffix}`.trim();
}

/** The spoken summary of the chart. */
export function describeChart({ title, chart, figures, columns, rows }: Trend): string {
  const latest = rows.at(-1);
  const infusionDays = chart.infusionDates?.map(formatMonthDay).join('、');
  return [
    `${title}のグラフ`,
    `${formatMonthDay(chart.range.from)}から${formatMonthDay(chart.range.to)}まで`,
    figures.map(describeFigure).join('、'),
    latest && `最新は${formatMonthDay(latest.date)}、${describeRow(columns, latest)}`,
    infusionDays && `点滴の日は${infusionDays}`,
  ]
    .filter(Boolean)
    .join('。');
}
