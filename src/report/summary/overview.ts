import { sortBy } from '../../domain/collections';
import { formatShortDate } from '../../domain/dateFormat';
import { toLocalDate } from '../../domain/dates';
import { formatNutrient } from '../../domain/meals/nutrients';
import type { MedicineChange } from '../../domain/medicines/medicineChanges';
import { getSum } from '../../domain/numbers';
import type { Visit } from '../../domain/records';
import {
  reportSectionLabels,
  reportSections,
  type ReportSection,
} from '../../domain/reportOptions';
import type { DoseCounts, DoseStatistics } from '../../domain/statistics/doses';
import type { MealStatistics } from '../../domain/statistics/meals';
import type { DailyValue } from '../../domain/statistics/symptoms';
import type { VitalStatistics } from '../../domain/statistics/vitals';
import { formatMeasure } from '../../domain/vitals';
import { createBlock, createHeading, joinLines, type Block } from '../layout/blocks';
import { markup } from '../layout/html';
import { CELL_PADDING, CONTENT_WIDTH, LINE_HEIGHT, ROW_SPACING } from '../layout/metrics';
import { wrapItems } from '../layout/wrapText';
import type { ReportData, SymptomData } from '../reportData';

const LABEL_WIDTH = 76;
const MAX_CHANGE_COUNT = 2;

function describeSymptoms({ recordedDates, entries }: SymptomData): string[] {
  if (recordedDates.length > 0) return [`記録した${recordedDates.length}日は、すべて「症状なし」`];
  return entries.length > 0 ? [`メモだけの記録 ${entries.length}件`] : [];
}

/** Higher for an infusion, then for a changed regimen. The sort keeps ties in date order. */
const getChangePriority = ({ medication, kind }: MedicineChange) =>
  (medication.route === 'infusion' ? 2 : 0) + (kind === 'dose' || kind === 'schedule' ? 1 : 0);

function describeMedicines({ medicines, changes }: DoseStatistics): string[] {
  const regularMedicines = medicines.filter(({ medication }) => medication.route !== 'infusion');
  const sumCounts = (name: keyof DoseCounts) =>
    getSum(regularMedicines.map(({ counts }) => counts[name]));
  return [
    medicines.length > 0 && `${medicines.length}種類`,
    sumCounts('total') > 0 &&
      `定期のお薬${regularMedicines.length < medicines.length ? '（点滴を除く）' : ' '}予定${sumCounts('total')}回のうち 服用 ${sumCounts('taken')}・スキップ ${sumCounts('skipped')}・未記録 ${sumCounts('missed')}`,
    ...sortBy(changes, getChangePriority)
      .slice(-MAX_CHANGE_COUNT)
      .map(
        ({ date, medication, description }) =>
          `◆ ${formatShortDate(date)} ${medication.name} ${description}`,
      ),
    changes.length > MAX_CHANGE_COUNT && `ほかの変更 ${changes.length - MAX_CHANGE_COUNT}件`,
  ].filter((text) => text !== false);
}

function describeVitals({
  readings,
  measures: { pulse, temperatureC, weightKg },
}: VitalStatistics): string[] {
  const describeWeight = ({ date, value }: DailyValue) =>
    `${formatMeasure('weightKg', value)} kg（${formatShortDate(date)}）`;
  const endWeights = weightKg?.values.filter(
    (_, index, values) => index === 0 || index === values.length - 1,
  );
  return [
    readings.length > 0 ? `${readings.length}件` : undefined,
    pulse && `脈拍 平均 ${formatMeasure('pulse', pulse.mean)}（${pulse.values.length}件）`,
    temperatureC &&
      `体温 最大 ${formatMeasure('temperatureC', temperatureC.maximum)}℃（${temperatureC.values.length}件）`,
    endWeights && `体重 ${endWeights.map(describeWeight).join('→ ')}`,
  ].filter((text) => text !== undefined);
}

const describeMeals = ({ days, means: { kcal, saltG } }: MealStatistics): string[] =>
  [
    days.length > 0 && `記録 ${days.length}日`,
    kcal.mean !== undefined &&
      `1日平均 ${formatNutrient('kcal', kcal.mean)}（${kcal.dayCount}日分）`,
    saltG.mean !== undefined &&
      `食塩相当量 ${formatNutrient('saltG', saltG.mean)}（${saltG.dayCount}日分）`,
  ].filter((text) => text !== false);

function describeVisits(visits: Visit[]): string[] {
  const doneVisits = visits.filter((visit) => visit.status === 'done');
  const lastVisit = doneVisits.at(-1);
  if (lastVisit)
    return [
      `受診 ${doneVisits.length}回（最終 ${formatShortDate(toLocalDate(lastVisit.startAt))}）`,
    ];
  return visits.length > 0 ? [`予定・キャンセル ${visits.length}件`] : [];
}

/** One line for each selected section that the rest of the page does not already summarize. */
export function createOverview({
  symptoms,
  medicines,
  vitals,
  meals,
  visits,
}: ReportData): Block[] {
  const itemsBySection: Record<ReportSection, string[] | undefined> = {
    symptoms: symptoms?.summaries.length === 0 ? describeSymptoms(symptoms) : undefined,
    medicines: medicines && describeMedicines(medicines),
    vitals: vitals && describeVitals(vitals),
    meals: meals && describeMeals(meals),
    visits: visits && describeVisits(visits),
  };
  const rows = reportSections.flatMap((section) => {
    const items = itemsBySection[section];
    if (!items) return [];
    const lines = wrapItems(
      items.length > 0 ? items : ['この期間の記録はありません'],
      '　',
      CONTENT_WIDTH - LABEL_WIDTH - CELL_PADDING,
    );
    const content = markup`<b style="width:${LABEL_WIDTH}px">${reportSectionLabels[section]}</b><span class="${items.length === 0 && 'muted'}">${joinLines(lines)}</span>`;
    return createBlock('overview', lines.length * LINE_HEIGHT + ROW_SPACING, content);
  });
  return rows.length === 0 ? [] : [createHeading('この期間の記録'), ...rows];
}
