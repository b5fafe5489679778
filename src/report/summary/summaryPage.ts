import {
  createCourseChart,
  measureCourseChart,
  type Course,
  type Lane,
} from '../charts/courseChart';
import { createHeading, measureBlocks, type Block } from '../layout/blocks';
import { HEADING_HEIGHT, inks, SUMMARY_HEIGHT } from '../layout/metrics';
import type { ReportData } from '../reportData';
import { createPressureSections } from '../sections/vitals';
import { createKeyFigures } from './keyFigures';
import { createMasthead, createQuestions } from './masthead';
import { createOverview } from './overview';
import { createOtherSymptoms, createSymptomTable, TOP_SYMPTOM_COUNT } from './symptomTable';

const PANEL_COUNT = 3;
const MIN_PANEL_HEIGHT = 26;
const MAX_PANEL_HEIGHT = 64;

function getCourse({ range, symptoms, medicines }: ReportData): Course {
  const listUnique = (items: readonly { date: string }[] = []) => [
    ...new Set(items.map(({ date }) => date)),
  ];
  const lanes: Lane[] = [
    {
      label: '点滴',
      dates: medicines?.infusions.dates ?? [],
      shape: 'triangle',
      color: inks.treatment,
      hasGuides: true,
    },
    { label: '痛みの発作', dates: listUnique(symptoms?.crises), shape: 'star', color: inks.text },
    { label: '頓服', dates: medicines?.asNeeded.dates ?? [], shape: 'circle', color: inks.navy },
    {
      label: 'お薬の変更',
      dates: listUnique(medicines?.changes),
      shape: 'diamond',
      color: inks.accent,
    },
  ];
  return {
    range,
    lanes: lanes.filter((lane) => lane.dates.length > 0),
    summaries: symptoms?.summaries.slice(0, PANEL_COUNT) ?? [],
    recordedDates: symptoms?.recordedDates ?? [],
  };
}

/** Returns the chart with the tallest panels that fit in `freeHeight`. */
function createCourseBlocks(course: Course, freeHeight: number): Block[] {
  const { lanes, summaries } = course;
  if (summaries.length === 0) {
    return lanes.length === 0 ? [] : [createHeading('治療の経過'), createCourseChart(course, 0)];
  }
  const fittingHeight =
    (freeHeight - HEADING_HEIGHT - measureCourseChart(course, 0)) / summaries.length;
  const panelHeight = Math.max(
    MIN_PANEL_HEIGHT,
    Math.min(Math.floor(fittingHeight), MAX_PANEL_HEIGHT),
  );
  const title = lanes.some((lane) => lane.shape !== 'star') ? '症状と治療の経過' : '症状の経過';
  return [
    createHeading(title, '棒はその日の最大の強さ（0〜10）。斜線は記録のない日'),
    createCourseChart(course, panelHeight),
  ];
}

/** Fills the page of a report without symptoms. */
function createPressureBlocks({ vitals, range }: ReportData): Block[] {
  const [section] = vitals ? createPressureSections(vitals, range) : [];
  return section ? [createHeading(section.title, section.note), ...section.blocks] : [];
}

/**
 * Always fits one page. When long text crowds it, the overview goes first, then the chart's lower
 * panels, and last the names of the rarest symptoms. The following pages hold all of those.
 */
export function createSummaryPage(data: ReportData): Block[] {
  const { symptoms, range } = data;
  const top = [createMasthead(data), ...createQuestions(data), ...createKeyFigures(data)];
  const details = symptoms?.summaries.length
    ? createSymptomTable(symptoms, range)
    : createPressureBlocks(data);
  const otherSummaries = symptoms?.summaries.slice(TOP_SYMPTOM_COUNT) ?? [];
  let course = getCourse(data);
  let overview = createOverview(data);
  let namedCount = otherSummaries.length;

  for (;;) {
    const bottom = [...details, ...createOtherSymptoms(otherSummaries, namedCount), ...overview];
    const chart = createCourseBlocks(course, SUMMARY_HEIGHT - measureBlocks([...top, ...bottom]));
    const page = [...top, ...chart, ...bottom];
    if (measureBlocks(page) <= SUMMARY_HEIGHT) return page;

    if (overview.length > 0) overview = [];
    else if (course.summaries.length > 1)
      course = { ...course, summaries: course.summaries.slice(0, -1) };
    else if (namedCount > 0) namedCount--;
    else return [...top, ...bottom];
  }
}
