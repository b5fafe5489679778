import { groupBy, sortBy } from '../../domain/collections';
import { formatShortDay, formatTime } from '../../domain/dateFormat';
import { isInRange, toLocalDate } from '../../domain/dates';
import { describeDiaryNote } from '../../domain/diary';
import type { DatedReading, VitalStatistics } from '../../domain/statistics/vitals';
import { describeSymptomItems, formatMood } from '../../domain/symptoms/symptomEntry';
import {
  formatMeasure,
  formatPressure,
  getPressure,
  vitalWindowLabels,
  vitalWindows,
} from '../../domain/vitals';
import { formatDateTime } from '../format';
import { createEmptySection, type Section } from '../layout/blocks';
import { CELL_PADDING, CONTENT_WIDTH } from '../layout/metrics';
import { createTable } from '../layout/table';
import { wrapItems } from '../layout/wrapText';
import type { ReportData } from '../reportData';

const DATE_WIDTH = 86;
const UNUSED_WINDOW_WIDTH = 60;

/** `6:50　126/80　脈64　36.5℃　52.3kg`, on as many lines as `width` requires. */
function describeReading({ date, reading }: DatedReading, width: number): string[] {
  const { at, pulse, temperatureC, weightKg } = reading;
  const pressure = getPressure(reading);
  const values = [`${toLocalDate(at) === date ? '' : '翌'}${formatTime(at)}`];
  if (pressure) values.push(formatPressure(pressure));
  if (pulse) values.push(`脈${pulse}`);
  if (temperatureC) values.push(`${formatMeasure('temperatureC', temperatureC)}℃`);
  if (weightKg) values.push(`${formatMeasure('weightKg', weightKg)}kg`);
  return wrapItems(values, '　', width - 2 * CELL_PADDING);
}

function createReadingSection({ readings }: VitalStatistics): Section {
  const usedWindows = new Set(readings.map(({ window }) => window));
  const unusedWidth = (vitalWindows.length - usedWindows.size) * UNUSED_WINDOW_WIDTH;
  const width = (CONTENT_WIDTH - DATE_WIDTH - unusedWidth) / usedWindows.size;
  const columns = [
    { label: '日付', width: DATE_WIDTH, className: 'bold' },
    ...vitalWindows.map((window) => ({
      label: vitalWindowLabels[window],
      width: usedWindows.has(window) ? width : UNUSED_WINDOW_WIDTH,
    })),
  ];
  const rows = [...groupBy(readings, ({ date }) => date)].map(([date, dayReadings]) => [
    [formatShortDay(date)],
    ...vitalWindows.map((window) =>
      dayReadings
        .filter((dated) => dated.window === window)
        .flatMap((dated) => describeReading(dated, width)),
    ),
  ]);
  return {
    title: '付録　バイタルの全記録',
    note: '時刻、血圧（mmHg）、脈拍（回/分）、体温、体重',
    blocks: createTable(columns, rows),
  };
}

function createNoteSection({ symptoms, meals, diaryNotes, range }: ReportData): Section {
  const title = '付録　メモと日記';
  const symptomNotes = symptoms?.entries
    .filter((entry) => entry.note)
    .map((entry) => ({
      at: entry.occurredAt,
      subject: [
        describeSymptomItems(entry, symptoms.catalog, '\n'),
        entry.mood && `気分 ${formatMood(entry.mood)}`,
      ]
        .filter(Boolean)
        .join('\n'),
      text: entry.note ?? '',
    }));
  const mealNotes = meals?.records
    .filter((meal) => meal.note && isInRange(toLocalDate(meal.at), range))
    .map((meal) => ({ at: meal.at, subject: '食事', text: meal.note ?? '' }));
  const diaryItems = diaryNotes.map((note) => ({
    at: note.at,
    subject: describeDiaryNote(note),
    text: note.text,
  }));

  const notes = sortBy(
    [...(symptomNotes ?? []), ...(mealNotes ?? []), ...diaryItems],
    ({ at }) => at,
  );
  if (notes.length === 0) return createEmptySection(title);
  const columns = [
    { label: '日時', width: 126 },
    { label: '記録', width: 140, className: 'muted' },
    { label: '内容' },
  ];
  return {
    title,
    blocks: createTable(
      columns,
      notes.map(({ at, subject, text }) => [formatDateTime(at), subject, text]),
    ),
  };
}

export function createAppendixSections(data: ReportData): Section[] {
  const { vitals, options } = data;
  return [
    ...(options.includesAllVitals && vitals?.readings.length ? [createReadingSection(vitals)] : []),
    ...(options.includesNotes ? [createNoteSection(data)] : []),
  ];
}
