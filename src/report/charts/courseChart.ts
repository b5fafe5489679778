import { listDates, type DateRange, type LocalDate } from '../../domain/dates';
import { getSum } from '../../domain/numbers';
import type { SymptomSummary } from '../../domain/statistics/symptoms';
import { markup, type HtmlChild } from '../layout/html';
import { CONTENT_WIDTH, inks, LINE_HEIGHT } from '../layout/metrics';
import { wrapText } from '../layout/wrapText';
import {
  createChart,
  createDateScale,
  createValueScale,
  DATE_AXIS_HEIGHT,
  drawDateAxis,
  drawValueAxis,
  getBarWidth,
  type DateScale,
} from './axes';

/** Paths around the origin. Shapes, not colors, tell the lanes apart. */
const markShapes = {
  triangle: 'M-5.5-5h11l-5.5 10z',
  star: 'M0-6.5L1.6-2.1 6.2-2 2.5.9 3.8 5.3 0 2.7-3.8 5.3-2.5.9-6.2-2-1.6-2.1z',
  circle: 'M-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0',
  diamond: 'M0-5l5 5-5 5-5-5z',
};

export interface Lane {
  label: string;
  dates: readonly LocalDate[];
  shape: keyof typeof markShapes;
  color: string;
  /** Whether a dashed line runs from each mark through the panels. */
  hasGuides?: boolean;
}

export interface Course {
  range: DateRange;
  lanes: Lane[];
  summaries: SymptomSummary[];
  recordedDates: readonly LocalDate[];
}

const LABEL_WIDTH = 86;
const PLOT_LEFT = 108;
const PLOT_RIGHT = CONTENT_WIDTH - 10;
const PANEL_GAP = 14;
const SEVERITY_AXIS = { min: 0, max: 10, ticks: [0, 5, 10] };

const wrapLabel = (label: string) => wrapText(label, LABEL_WIDTH);

/** A label of more than two lines goes above its panel. */
const getCaptionHeight = ({ symptom }: SymptomSummary) =>
  wrapLabel(symptom.label).length > 2 ? LINE_HEIGHT : 0;

export const measureCourseChart = ({ lanes, summaries }: Course, panelHeight: number) =>
  lanes.length * LINE_HEIGHT +
  getSum(summaries.map((summary) => PANEL_GAP + getCaptionHeight(summary) + panelHeight)) +
  DATE_AXIS_HEIGHT;

function drawLane(lane: Lane, dates: DateScale, y: number, plotBottom: number): HtmlChild {
  const marks = lane.dates
    .map(dates.getX)
    .map((x) => [
      lane.hasGuides &&
        markup`<path d="M${x} ${y}V${plotBottom}" stroke="${lane.color}" stroke-dasharray="3 2.5"/>`,
      markup`<path transform="translate(${x} ${y})" d="${markShapes[lane.shape]}" fill="${lane.color}"/>`,
    ]);
  return markup`<text class="label" y="${y + 4}">${lane.label}</text><path d="M${dates.left} ${y}H${dates.right}" stroke="${inks.fill}"/>${marks}`;
}

const HATCH_SPACING = 6;

/** Draws diagonal lines one by one, because printers blur SVG patterns. */
function drawHatch(left: number, right: number, top: number, bottom: number): HtmlChild {
  const segments: HtmlChild[] = [];
  // Each line is the set of points whose x + y equals `sum`.
  for (
    let sum = Math.ceil((left + top) / HATCH_SPACING) * HATCH_SPACING;
    sum < right + bottom;
    sum += HATCH_SPACING
  ) {
    const startX = Math.max(left, sum - bottom);
    const endX = Math.min(right, sum - top);
    segments.push(markup`M${startX} ${sum - startX}L${endX} ${sum - endX}`);
  }
  return markup`<path class="unrecorded" d="${segments}" stroke="#A5AEBB" stroke-width="0.7"/>`;
}

/** Returns the left and right edge of each run of days without a record. */
function listUnrecordedSpans(course: Course, dates: DateScale) {
  const recordedDates = new Set(course.recordedDates);
  const spans: { left: number; right: number }[] = [];
  let isInSpan = false;
  listDates(course.range).forEach((date, index) => {
    const left = dates.left + index * dates.dayWidth;
    if (!recordedDates.has(date)) {
      spans.push({
        left: (isInSpan ? spans.pop()?.left : undefined) ?? left,
        right: left + dates.dayWidth,
      });
    }
    isInSpan = !recordedDates.has(date);
  });
  return spans;
}

function drawPanel(
  summary: SymptomSummary,
  dates: DateScale,
  top: number,
  bottom: number,
): HtmlChild {
  const values = createValueScale(SEVERITY_AXIS, top, bottom);
  const barWidth = getBarWidth(dates);
  const bars = summary.dailyValues.map(
    ({ date, value }) =>
      value > 0 &&
      markup`M${dates.getX(date) - barWidth / 2} ${bottom}V${values.getY(value)}h${barWidth}V${bottom}z`,
  );
  const lines = wrapLabel(summary.symptom.label);
  const label =
    getCaptionHeight(summary) > 0
      ? markup`<text class="title" y="${top - 10}">${summary.symptom.label}</text>`
      : lines.map(
          (line, index) =>
            markup`<text class="title" y="${(top + bottom) / 2 + 4 + (index - (lines.length - 1) / 2) * 15}">${line}</text>`,
        );
  return [drawValueAxis(dates, values), markup`<path d="${bars}" fill="${inks.navy}"/>`, label];
}

/** Treatment lanes above one bar panel per symptom, on one date axis. */
export function createCourseChart(course: Course, panelHeight: number) {
  const height = measureCourseChart(course, panelHeight);
  const plotBottom = height - DATE_AXIS_HEIGHT;
  const dates = createDateScale(course.range, PLOT_LEFT, PLOT_RIGHT);
  const unrecordedSpans = listUnrecordedSpans(course, dates);

  let bottom = course.lanes.length * LINE_HEIGHT;
  const panels = course.summaries.map((summary) => {
    bottom += PANEL_GAP + getCaptionHeight(summary) + panelHeight;
    const top = bottom - panelHeight;
    return [
      unrecordedSpans.map(({ left, right }) => drawHatch(left, right, top, bottom)),
      drawPanel(summary, dates, top, bottom),
    ];
  });
  const lanes = course.lanes.map((lane, index) =>
    drawLane(lane, dates, (index + 0.5) * LINE_HEIGHT, plotBottom),
  );
  return createChart('症状と治療の経過', height, [lanes, panels, drawDateAxis(dates, plotBottom)]);
}
