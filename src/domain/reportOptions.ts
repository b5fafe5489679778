import { recordLimits } from '../types/recordLimits';
import { sortBy } from './collections';
import {
  addDays,
  countDays,
  getRangeEndingOn,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './dates';
import { combineFields, parseText, type FieldResult, type FormResult } from './input';
import type { Content, Report, Visit } from './records';

export const reportSectionLabels = {
  symptoms: '症状',
  medicines: 'お薬',
  vitals: 'バイタル',
  meals: '食事',
  visits: '通院',
} as const;
export type ReportSection = keyof typeof reportSectionLabels;
export const reportSections = Object.keys(reportSectionLabels) as ReportSection[];

export type ReportOptions = Required<Omit<Content<Report>, 'createdAt'>>;

/** Notes are off because the PDF also goes to family, school and work. */
export const defaultReportContent: Omit<ReportOptions, keyof DateRange> = {
  sections: reportSections,
  questions: [],
  includesDiagnosis: true,
  includesAllVitals: true,
  includesNotes: false,
};

export const rangePresetLabels = {
  sinceLastVisit: '前回の診察から',
  last30Days: '30日',
  last90Days: '90日',
  custom: '指定',
} as const;
export type RangePreset = keyof typeof rangePresetLabels;

/** Returns the range from the last done consultation before `today`, limited to 180 days. */
export function getRangeSinceLastVisit(
  visits: readonly Visit[],
  today: LocalDate,
): DateRange | undefined {
  const dates = visits
    .filter((visit) => visit.status === 'done' && visit.visitType === 'consultation')
    .map((visit) => toLocalDate(visit.startAt))
    .filter((date) => date < today);
  const lastDate = sortBy(dates, (date) => date).at(-1);
  if (lastDate === undefined) return undefined;
  const longestRange = getRangeEndingOn(today, recordLimits.reportDayCount);
  return lastDate < longestRange.from ? longestRange : { from: lastDate, to: today };
}

/** Returns the same number of days just before `range`. */
export const getPreviousRange = (range: DateRange) =>
  getRangeEndingOn(addDays(range.from, -1), countDays(range));

export function parseReportRange(range: DateRange): FieldResult<DateRange> {
  const dayCount = countDays(range);
  if (dayCount < 1) return { error: '開始日は終了日より前にしてください' };
  if (dayCount > recordLimits.reportDayCount) {
    return { error: `期間は${recordLimits.reportDayCount}日までです（いま${dayCount}日）` };
  }
  return { value: range };
}

const parseQuestion = (text: string) =>
  parseText(text.replace(/\s*\n\s*/g, ' '), {
    label: '相談したいこと',
    maxLength: recordLimits.questionLength,
  });

/** The message of the question at index `i` is `errors['question' + i]`. Blank questions are dropped. */
export function parseReportOptions(input: ReportOptions): FormResult<ReportOptions> {
  const questions = input.questions.map(parseQuestion);
  const { errors } = combineFields({
    range: parseReportRange(input),
    sections:
      input.sections.length > 0
        ? { value: input.sections }
        : { error: 'のせる内容を1つ以上選んでください' },
    ...Object.fromEntries(questions.map((question, index) => [`question${index}`, question])),
  });
  if (errors) return { errors };
  return { value: { ...input, questions: questions.flatMap(({ value }) => value || []) } };
}

export const toReportOptions = (report: Content<Report>): ReportOptions => ({
  from: report.from,
  to: report.to,
  sections: report.sections,
  questions: report.questions ?? defaultReportContent.questions,
  includesDiagnosis: report.includesDiagnosis ?? defaultReportContent.includesDiagnosis,
  includesAllVitals: report.includesAllVitals ?? defaultReportContent.includesAllVitals,
  includesNotes: report.includesNotes ?? defaultReportContent.includesNotes,
});

/** `診察レポート_さくら_20261212-20270110.pdf`. Anything but letters and digits in the name becomes `_`. */
export function getReportFileName(displayName: string, { from, to }: DateRange): string {
  const name = displayName
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]+/gu, '_')
    .replace(/^_|_$/g, '');
  const period = `${from.replaceAll('-', '')}-${to.replaceAll('-', '')}`;
  return `${['診察レポート', name, period].filter(Boolean).join('_')}.pdf`;
}
