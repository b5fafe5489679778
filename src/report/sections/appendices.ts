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
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

/** `6:50　126/80　脈64`, with temperature and weight on a second line. */
function describeReading({ date, reading }: DatedReading): string {
  const { at, pulse, temperatureC, weightKg } = reading;
  const pressure = getPressure(reading);
  const time = `${toLocalDate(at) === date ? '' : '翌'}${formatTime(at)}`;
  const lines = [
    [pressure && formatPressure(pressure), pulse && `脈${pulse}`],
    [
      temperatureC && `${formatMeasure('temperatureC', temperatureC)}℃`,
      weightKg && `${formatMeasure('weightKg', weightKg)}kg`,
    ],
  ].map((values) => values.filter(Boolean).join('　'));
  return `${time}　${lines.filter(Boolean).join('\n　　　')}`;
}

function createReadingSection({ readings }: VitalStatistics): Section {
  const columns = [
    { label: '日付', width: 86, className: 'bold' },
    ...vitalWindows.map((window) => ({ label: vitalWindowLabels[window] })),
  ];
  const rows = [...groupBy(readings, ({ date }) => date)].map(([date, dayReadings]) => [
    formatShortDay(date),
    ...vitalWindows.map((window) =>
      dayReadings
        .filter((dated) => dated.window === window)
        .map(describeReading)
        .join('\n'),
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
        describeSymptomItems(entry, symptoms.catalog),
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
    { label: '記録', width: 190, className: 'muted' },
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
