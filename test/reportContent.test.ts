import { createReportHtml, type ReportInput } from '../dev/report/printReport';
import { createReportCases } from '../dev/report/reportCases';
import { sampleParent } from '../dev/sampleData/sampleFamily';
import type { Draft } from '../src/domain/records';
import { reportSections } from '../src/domain/reportOptions';
import { createDiaryNote, createEntry, createReading } from './support/fixtures';

const now = new Date('2027-01-10T09:41+09:00');
const range = { from: '2026-12-12', to: '2027-01-10' };
const cases = createReportCases(now);

const buildHtml = (records: Draft[], options: Partial<ReportInput['options']> = {}) =>
  createReportHtml({ records: [sampleParent, ...records], options: { ...range, ...options }, now });

const toPageTexts = (html: string) =>
  html
    .split('<section')
    .slice(1)
    .map((page) =>
      page
        .replaceAll('<br>', '')
        .replace(/<[^>]+>/g, ' ')
        .replace(/ +/g, ' '),
    );

const buildPages = async (...args: Parameters<typeof buildHtml>) =>
  toPageTexts(await buildHtml(...args));

test('a report without any record is one page that says so for each section', async () => {
  const pages = await buildPages([]);
  expect(pages.map((page) => page.match(/この期間の記録はありません/g)?.length)).toEqual([
    reportSections.length,
  ]);
});

test('each section without records says so', async () => {
  const [, details] = await buildPages([createEntry('2027-01-05 08:00', { edema: 2 })], {
    includesNotes: false,
  });
  expect(details?.match(/この期間の記録はありません/g)).toHaveLength(reportSections.length - 1);
});

test.each([
  ['symptoms', /症状|手足の痛み|痛みの発作|気分/],
  ['medicines', /お薬|点滴|頓服|カロナール/],
  ['vitals', /血圧|バイタル|脈拍|体重/],
  ['meals', /食事|kcal/],
  ['visits', /通院|受診|病院/],
])('a report without the %s section never mentions it', async (section, pattern) => {
  // Visit notes are free text that names symptoms and infusions.
  const records = cases['30-days'].records.map((record) => ({
    ...record,
    notes: undefined,
    purpose: undefined,
  }));
  const pages = await buildPages(records, {
    sections: reportSections.filter((other) => other !== section),
    includesNotes: false,
  });
  expect(pages.join()).not.toMatch(pattern);
});

test('the diagnosis switch removes the name of the disease', async () => {
  expect(await buildHtml([], { includesDiagnosis: false })).not.toContain('ファブリー');
});

test('the notes switch removes the text of notes and diary', async () => {
  const records = [
    createEntry('2027-01-05 08:00', { edema: 2 }, { note: '秘密' }),
    createDiaryNote('2027-01-05 09:00', { text: '秘密' }),
  ];
  expect(await buildHtml(records, { includesNotes: false })).not.toContain('秘密');
});

test('the vitals switch removes the appendix', async () => {
  expect(
    await buildHtml([createReading('2027-01-05 07:00', { pulse: 60 })], {
      includesAllVitals: false,
    }),
  ).not.toContain('バイタルの全記録');
});

test("users' text is never markup", async () => {
  const text = '"><img src=x>';
  const records: Draft[] = [
    { ...sampleParent, displayName: text },
    { entityType: 'symptomType', id: 'custom', code: 'custom', builtIn: false, labelJa: text },
    createEntry('2027-01-05 08:00', { custom: 2 }, { note: text }),
  ];
  expect(await buildHtml(records, { questions: [text] })).not.toContain('<img');
});

test('a note of 1,000 characters is printed in full', async () => {
  const pages = await buildPages([
    createDiaryNote('2027-01-05 09:00', { text: '鬱'.repeat(1000) }),
  ]);
  expect(pages.join().match(/鬱/g)).toHaveLength(1000);
});

test('the summary names each of twenty symptoms beside the longest name and questions', async () => {
  const [summary = ''] = toPageTexts(await createReportHtml(cases['long-text']));
  expect(summary).toContain('気分の落ち込み');
  expect(summary).not.toContain('次のページ');
});

test('the summary compares with the previous period over its own recorded days', async () => {
  const [summary] = await buildPages([
    createEntry('2027-01-05 08:00', { edema: 2 }),
    createEntry('2026-11-12 08:00', { edema: 5 }),
    createEntry('2026-12-11 08:00', {}, { symptomFree: true }),
    createEntry('2026-11-11 08:00', { edema: 9 }),
  ]);
  expect(summary).toContain('むくみ 1 / 1 2.0 2（1/5） 1 / 2 5.0');
});

test('the summary shows the daytime pressure when there is no other', async () => {
  const [summary] = await buildPages([
    createReading('2027-01-05 14:00', { systolic: 118, diastolic: 76 }),
  ]);
  expect(summary).toContain('その他の血圧 平均 118/76');
});

test('the appendix lists a reading after midnight under the day before', async () => {
  const pages = await buildPages([
    createReading('2027-01-06 00:30', { systolic: 126, diastolic: 80 }),
  ]);
  expect(pages.join()).toContain('1/5(火) 翌0:30　126/80');
});

test.each([
  [undefined, true],
  [true, false],
])(
  'with startDateUnknown %p, the claim that a medicine began is %p',
  async (startDateUnknown, expected) => {
    const html = await buildHtml([
      {
        entityType: 'medication',
        id: 'medication',
        profileId: sampleParent.id,
        name: 'ロサルタン',
        dosePerTake: 1,
        unit: '錠',
        route: 'oral',
        source: 'manual',
        otc: false,
        alarmOn: false,
        startDate: '2027-01-05',
        startDateUnknown,
      },
    ]);
    expect(html.includes('開始')).toBe(expected);
  },
);
