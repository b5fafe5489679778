import { toInstantInJapan } from '../../test/support/fixtures';
import type { Visit } from './records';
import {
  defaultReportContent,
  getPreviousRange,
  getRangeSinceLastVisit,
  getReportFileName,
  parseReportOptions,
  parseReportRange,
} from './reportOptions';

const range = { from: '2026-12-12', to: '2027-01-10' };

const createVisit = (date: string, fields: Partial<Visit> = {}) =>
  ({
    startAt: toInstantInJapan(`${date} 08:00`),
    status: 'done',
    visitType: 'consultation',
    ...fields,
  }) as Visit;

test('a range of 180 days is accepted', () => {
  expect(parseReportRange({ from: '2027-01-01', to: '2027-06-29' }).error).toBeUndefined();
});

test('a range of 181 days is rejected', () => {
  expect(parseReportRange({ from: '2027-01-01', to: '2027-06-30' }).error).toBe(
    '期間は180日までです（いま181日）',
  );
});

test('a reversed range is rejected', () => {
  expect(parseReportRange({ from: '2027-01-02', to: '2027-01-01' }).error).toBeDefined();
});

test('the previous period has the same length and ends the day before', () => {
  expect(getPreviousRange(range)).toEqual({ from: '2026-11-12', to: '2026-12-11' });
});

test('the range since the last visit counts done consultations only', () => {
  const visits = [
    createVisit('2026-12-12'),
    createVisit('2026-11-01'),
    createVisit('2027-01-05', { visitType: 'infusion' }),
    createVisit('2027-01-06', { status: 'cancelled' }),
  ];
  expect(getRangeSinceLastVisit(visits, '2027-01-10')).toEqual(range);
});

test("the range since the last visit skips today's consultation", () => {
  expect(
    getRangeSinceLastVisit([createVisit('2026-12-12'), createVisit('2027-01-10')], '2027-01-10'),
  ).toEqual(range);
});

test('the range since the last visit is limited to 180 days', () => {
  expect(getRangeSinceLastVisit([createVisit('2025-01-01')], '2027-06-29')?.from).toBe(
    '2027-01-01',
  );
});

test('blank questions are dropped', () => {
  expect(
    parseReportOptions({ ...defaultReportContent, ...range, questions: [' ', '薬の量 '] }).value
      ?.questions,
  ).toEqual(['薬の量']);
});

test('a question of 101 characters is rejected by its index', () => {
  const { errors } = parseReportOptions({
    ...defaultReportContent,
    ...range,
    questions: ['', 'あ'.repeat(101)],
  });
  expect(Object.keys(errors ?? {})).toEqual(['question1']);
});

test('the file name holds the name and the period', () => {
  expect(getReportFileName('さくら', range)).toBe('診察レポート_さくら_20261212-20270110.pdf');
});

test('path and URI characters in a name do not reach the file name', () => {
  expect(getReportFileName('../a/b #%[c]', range)).toBe('診察レポート_a_b_c_20261212-20270110.pdf');
});
