import type { DateRange } from '../../domain/dates';
import { getValueAxis, type ValueAxis } from '../../domain/statistics/axis';
import type { MeasureSummary, PressureSummary } from '../../domain/statistics/vitals';
import { formatPressure, measures, type MeasureName } from '../../domain/vitals';
import { markup, type HtmlChild } from '../layout/html';
import { CONTENT_WIDTH, inks } from '../layout/metrics';
import {
  createChart,
  createDateScale,
  createValueScale,
  DATE_AXIS_HEIGHT,
  drawDateAxis,
  drawValueAxis,
  type DateScale,
} from './axes';

const PLOT_TOP = 10;
const PRESSURE_CHART_HEIGHT = 150;
const MEASURE_CHART_HEIGHT = 132;
const minMeasureSteps = { pulse: 10, temperatureC: 0.5, weightKg: 1 };

const getDotRadius = (dates: DateScale) => Math.max(1.5, Math.min(dates.dayWidth / 2.4, 3.2));

export function createPressureChart(
  label: string,
  { days, mean }: PressureSummary,
  axis: ValueAxis,
  range: DateRange,
) {
  const bottom = PRESSURE_CHART_HEIGHT - DATE_AXIS_HEIGHT - 4;
  const dates = createDateScale(range, 92, CONTENT_WIDTH - 10);
  const values = createValueScale(axis, PLOT_TOP, bottom);
  const radius = getDotRadius(dates);
  const points = days.map((day) => ({
    x: dates.getX(day.date),
    high: values.getY(day.systolic),
    low: values.getY(day.diastolic),
  }));
  const middle = (PLOT_TOP + bottom) / 2;
  return createChart(`${label}の血圧`, PRESSURE_CHART_HEIGHT, [
    drawValueAxis(dates, values),
    drawDateAxis(dates, bottom),
    markup`<path d="${points.map(({ x, high, low }) => markup`M${x} ${high}V${low}`)}" stroke="${inks.stem}" stroke-width="${radius / 2.2}"/>`,
    markup`<g fill="${inks.navy}">${points.map(({ x, high }) => markup`<circle cx="${x}" cy="${high}" r="${radius}"/>`)}</g>`,
    markup`<g fill="#fff" stroke="${inks.navy}" stroke-width="${radius / 2.4}">${points.map(({ x, low }) => markup`<circle cx="${x}" cy="${low}" r="${radius * 0.9}"/>`)}</g>`,
    markup`<text class="title" y="${middle - 14}">${label}</text>`,
    markup`<text class="label" y="${middle + 4}">${mean ? formatPressure(mean) : '記録なし'}</text>`,
    mean && markup`<text class="label" y="${middle + 22}">${days.length}日分</text>`,
  ]);
}

function drawMeasure(
  name: MeasureName,
  { values: readings }: MeasureSummary,
  range: DateRange,
  left: number,
  width: number,
): HtmlChild {
  const { label, unit } = measures[name];
  const bottom = MEASURE_CHART_HEIGHT - DATE_AXIS_HEIGHT - 4;
  const dates = createDateScale(range, left + 30, left + width - 16);
  const axis = getValueAxis(
    readings.map(({ value }) => value),
    minMeasureSteps[name],
    4,
  );
  const values = createValueScale(axis, 28, bottom);
  const points = readings.map(({ date, value }) => ({
    x: dates.getX(date),
    y: values.getY(value),
  }));
  const radius = points.length > 60 ? 1.2 : 2.2;
  return [
    markup`<text class="title" x="${left}" y="13">${label}（${unit}）</text>`,
    drawValueAxis(dates, values, axis.ticks.every(Number.isInteger) ? 0 : 1),
    drawDateAxis(dates, bottom),
    markup`<polyline points="${points.map(({ x, y }) => markup`${x},${y} `)}" fill="none" stroke="${inks.stem}" stroke-width="${radius / 2}"/>`,
    markup`<g fill="${inks.navy}">${points.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${radius}"/>`)}</g>`,
  ];
}

/** One line graph per measure, side by side. */
export function createMeasureCharts(
  summaries: { name: MeasureName; summary: MeasureSummary }[],
  range: DateRange,
) {
  const width = CONTENT_WIDTH / summaries.length;
  const graphs = summaries.map(({ name, summary }, index) =>
    drawMeasure(name, summary, range, index * width, width),
  );
  return createChart('脈拍・体温・体重', MEASURE_CHART_HEIGHT, graphs);
}
