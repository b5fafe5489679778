import { formatShortDate } from '../../domain/dateFormat';
import { isInRange, listWeeks, type DateRange } from '../../domain/dates';
import { getValueAxis } from '../../domain/statistics/axis';
import { getMeanPressure, type VitalStatistics } from '../../domain/statistics/vitals';
import {
  formatMeasure,
  formatPressure,
  measureNames,
  measures,
  vitalWindowLabels,
  vitalWindows,
} from '../../domain/vitals';
import { createMeasureCharts, createPressureChart } from '../charts/vitalCharts';
import { NO_VALUE } from '../format';
import { createEmptySection, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData } from '../reportData';

const PRESSURE_NOTE =
  '● 上（最高）　○ 下（最低）　mmHg。朝は4〜12時、晩は19〜翌2時の測定の、日ごとの平均';

export function createPressureSections({ pressure }: VitalStatistics, range: DateRange): Section[] {
  const windows = vitalWindows.filter((window) => pressure[window].days.length > 0);
  if (windows.length === 0) return [];

  const values = windows
    .flatMap((window) => pressure[window].days)
    .flatMap((day) => [day.systolic, day.diastolic]);
  const axis = getValueAxis(values, 20, 8);
  const charts = windows.map((window) =>
    createPressureChart(vitalWindowLabels[window], pressure[window], axis, range),
  );

  const columns = windows.flatMap((window) => [
    { label: vitalWindowLabels[window], className: 'right bold' },
    { label: '日数', className: 'right' },
  ]);
  const rows = listWeeks(range).flatMap((week) => {
    const daysByWindow = windows.map((window) =>
      pressure[window].days.filter(({ date }) => isInRange(date, week)),
    );
    if (daysByWindow.flat().length === 0) return [];
    const cells = daysByWindow.flatMap((days) => {
      const mean = getMeanPressure(days);
      return [mean ? formatPressure(mean) : NO_VALUE, `${days.length}`];
    });
    return [[[...new Set([week.from, week.to])].map(formatShortDate).join(' 〜 '), ...cells]];
  });

  return [
    { title: '血圧', note: PRESSURE_NOTE, blocks: charts },
    {
      title: '血圧の週ごとの平均',
      note: '月曜から日曜。測定のあった週のみ',
      blocks: createTable([{ label: '期間', width: 180 }, ...columns], rows),
    },
  ];
}

function createMeasureSections(vitals: VitalStatistics, range: DateRange): Section[] {
  const summaries = measureNames.flatMap((name) => {
    const summary = vitals.measures[name];
    return summary ? [{ name, summary }] : [];
  });
  if (summaries.length === 0) return [];
  const columns = [
    { label: '項目', className: 'bold' },
    ...['件数', '平均', '最小', '最大'].map((label) => ({ label, className: 'right' })),
  ];
  const rows = summaries.map(({ name, summary: { values, mean, minimum, maximum } }) => [
    `${measures[name].label}（${measures[name].unit}）`,
    `${values.length}`,
    ...[mean, minimum, maximum].map((value) => formatMeasure(name, value)),
  ]);
  const title = summaries.map(({ name }) => measures[name].label).join('・');
  return [
    {
      title,
      note: '点は1回ごとの測定',
      blocks: [createMeasureCharts(summaries, range), ...createTable(columns, rows)],
    },
  ];
}

export function createVitalSections({ vitals, range }: ReportData): Section[] {
  if (!vitals) return [];
  if (vitals.readings.length === 0) return [createEmptySection('バイタル')];
  return [...createPressureSections(vitals, range), ...createMeasureSections(vitals, range)];
}
