import { formatShortDate } from '../../domain/dateFormat';
import { countDays, type DateRange } from '../../domain/dates';
import type { SymptomSummary } from '../../domain/statistics/symptoms';
import { formatFraction, formatMean } from '../format';
import { createHeading, createLines, type Block } from '../layout/blocks';
import { markup } from '../layout/html';
import { CONTENT_WIDTH } from '../layout/metrics';
import { createTable } from '../layout/table';
import { estimateWidth, wrapItems } from '../layout/wrapText';
import type { SymptomData } from '../reportData';

export const TOP_SYMPTOM_COUNT = 6;
const SHORT_LABEL_WIDTH_EM = 12;

export function createSymptomTable(
  { summaries, recordedDates, previous }: SymptomData,
  range: DateRange,
): Block[] {
  const topSummaries = summaries.slice(0, TOP_SYMPTOM_COUNT);
  const hasLongLabel = topSummaries.some(
    ({ symptom }) => estimateWidth(symptom.label) > SHORT_LABEL_WIDTH_EM,
  );
  const columns = [
    { label: '症状', className: 'bold' },
    { label: 'あった日 / 記録日', width: 112, className: 'right' },
    { label: '', width: hasLongLabel ? 50 : 120 },
    { label: '平均', width: 50, className: 'right' },
    { label: '最大（日付）', width: 100, className: 'right' },
    { label: `前の${countDays(range)}日`, width: 88, className: 'right shaded' },
    { label: '平均', width: 50, className: 'right shaded' },
  ];
  const rows = topSummaries.map(({ symptom, symptomDayCount, meanSeverity, maximum }) => {
    const before = previous.summaries.find((summary) => summary.symptom.id === symptom.id);
    return [
      symptom.label,
      formatFraction(symptomDayCount, recordedDates.length),
      [
        markup`<span class="share"><i style="width:${(100 * symptomDayCount) / recordedDates.length}%"></i></span>`,
      ],
      formatMean(meanSeverity),
      `${maximum.value}（${formatShortDate(maximum.date)}）`,
      formatFraction(before?.symptomDayCount ?? 0, previous.recordedDates.length),
      formatMean(before?.meanSeverity),
    ];
  });
  return [
    createHeading('症状のまとめ', '平均は、症状があった日の強さの平均'),
    ...createTable(columns, rows),
  ];
}

/** Names the first `maxCount` of `summaries`, and counts the rest. */
export function createOtherSymptoms(
  summaries: readonly SymptomSummary[],
  maxCount: number,
): Block[] {
  if (summaries.length === 0) return [];
  const items = summaries
    .slice(0, maxCount)
    .map(({ symptom, symptomDayCount }) => `${symptom.label} ${symptomDayCount}日`);
  if (summaries.length > maxCount)
    items.push(`ほか${summaries.length - maxCount}種類（次のページ）`);
  items[0] = `ほかに記録のあった症状：${items[0]}`;
  return [createLines(wrapItems(items, '、', CONTENT_WIDTH))];
}
