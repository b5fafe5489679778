import { formatMinutes } from '../../domain/dateFormat';
import { diaryCategoryLabels } from '../../domain/diary';
import { groupBy } from '../../domain/collections';
import { roundHalfUp } from '../../domain/numbers';
import type { DiaryNote } from '../../domain/records';
import { getDurationStatistics } from '../../domain/statistics/diary';
import type { DoseStatistics } from '../../domain/statistics/doses';
import { countSymptomDays, listCyclePhases } from '../../domain/statistics/infusionCycle';
import type { PainCrisis } from '../../domain/statistics/symptoms';
import { triggerLabels } from '../../domain/symptoms/symptomEntry';
import { PAIN_CRISIS_ID } from '../../domain/symptoms/symptomTypes';
import { formatDateTime, formatFraction, NO_VALUE } from '../format';
import { createEmptySection, createParagraph, type Section } from '../layout/blocks';
import { createTable } from '../layout/table';
import type { ReportData, SymptomData } from '../reportData';
import { TOP_SYMPTOM_COUNT } from '../summary/symptomTable';
import { createSymptomGrid } from './symptomGrid';

function describeAsNeededDoses({ asNeeded }: DoseStatistics, { date }: PainCrisis): string {
  const intakesByName = groupBy(
    asNeeded.intakes.filter((intake) => intake.date === date),
    (intake) => intake.medication.name,
  );
  return (
    [...intakesByName].map(([name, intakes]) => `${name} ${intakes.length}回`).join('\n') ||
    NO_VALUE
  );
}

function createCrisisSections(
  crises: PainCrisis[],
  medicines: DoseStatistics | undefined,
): Section[] {
  if (crises.length === 0) return [];
  const columns = [
    { label: '日時', width: 130 },
    { label: '強さ', width: 50, className: 'right bold' },
    { label: '続いた時間', width: 110, className: 'right' },
    { label: '思いあたるきっかけ' },
    ...(medicines ? [{ label: 'その日の頓服' }] : []),
  ];
  const rows = crises.map((crisis, index) => {
    const isSameDay = crises[index - 1]?.date === crisis.date;
    const { occurredAt, durationMinutes, triggers = [] } = crisis.entry;
    return [
      formatDateTime(occurredAt),
      `${crisis.severity}`,
      durationMinutes ? formatMinutes(durationMinutes) : NO_VALUE,
      triggers.map((trigger) => triggerLabels[trigger]).join('、') || NO_VALUE,
      ...(medicines
        ? [isSameDay ? '（上と同じ日）' : describeAsNeededDoses(medicines, crisis)]
        : []),
    ];
  });
  return [
    { title: '痛みの発作', note: `記録 ${crises.length}件`, blocks: createTable(columns, rows) },
  ];
}

function createCycleSections(
  { summaries, recordedDates }: SymptomData,
  medicines: DoseStatistics | undefined,
): Section[] {
  if (!medicines || medicines.infusions.dates.length < 2 || summaries.length === 0) return [];
  const { dates, previousDate } = medicines.infusions;
  const phases = listCyclePhases(recordedDates, previousDate ? [previousDate, ...dates] : dates);
  const columns = [
    { label: '症状', className: 'bold' },
    ...phases.map(({ label }) => ({ label, width: 94, className: 'right' })),
  ];
  const rows = summaries
    .filter(({ symptom }, index) => index < TOP_SYMPTOM_COUNT || symptom.id === PAIN_CRISIS_ID)
    .map((summary) => [
      summary.symptom.label,
      ...phases.map((phase) =>
        formatFraction(countSymptomDays(summary, phase.recordedDates), phase.recordedDates.length),
      ),
    ]);
  return [
    {
      title: '点滴からの日数と症状',
      note: '症状があった日 / 記録日',
      blocks: createTable(columns, rows),
    },
  ];
}

function createActivitySections(notes: DiaryNote[]): Section[] {
  const rows = (['exercise', 'sleep'] as const).flatMap((category) => {
    const { dayCount, timedDayCount, totalMinutes, meanMinutes } = getDurationStatistics(
      notes,
      category,
    );
    if (dayCount === 0) return [];
    const durations =
      meanMinutes === undefined
        ? [NO_VALUE, NO_VALUE]
        : [totalMinutes, roundHalfUp(meanMinutes)].map(formatMinutes);
    return [[diaryCategoryLabels[category], `${dayCount}日`, `${timedDayCount}日`, ...durations]];
  });
  if (rows.length === 0) return [];
  const columns = [
    { label: '項目', className: 'bold' },
    ...['記録した日', '時間を記録した日', '合計', '1日の平均'].map((label) => ({
      label,
      className: 'right',
    })),
  ];
  return [{ title: '運動と睡眠', note: '日記の記録から', blocks: createTable(columns, rows) }];
}

function createGridSection(data: ReportData, symptoms: SymptomData): Section {
  const { entries, recordedDates, mood } = symptoms;
  if (entries.length === 0) return createEmptySection('症状');
  if (recordedDates.length > 0 || mood.dailyValues.length > 0)
    return createSymptomGrid(data, symptoms);
  return {
    title: '症状',
    blocks: [createParagraph(`強さをつけた記録はありません（メモだけの記録 ${entries.length}件）`)],
  };
}

export function createSymptomSections(data: ReportData): Section[] {
  const { symptoms, medicines, diaryNotes } = data;
  if (!symptoms) return [];
  return [
    createGridSection(data, symptoms),
    ...createCrisisSections(symptoms.crises, medicines),
    ...createCycleSections(symptoms, medicines),
    ...createActivitySections(diaryNotes),
  ];
}
