import { createScannedDrug } from '../../../test/support/scannedDrugs';
import { interpretDosage } from './dosage';
import type { ScannedDrug } from './notebook';

const interpretUsage = (usage: string, fields: Partial<ScannedDrug> = {}) =>
  interpretDosage(createScannedDrug({ usage, quantity: 12, ...fields }));

test.each([
  ['【分3 毎食後服用】', ['08:00', '12:30', '19:00']],
  ['一日二回', ['08:00', '19:00']],
  ['朝・夕食後', ['08:00', '19:00']],
  ['毎食後と就寝前', ['08:00', '12:30', '19:00', '22:00']],
  ['食前30分1日3回', ['07:00', '11:30', '18:00']],
  ['毎食間', ['10:00', '15:00', '21:00']],
  ['起床時', ['06:00']],
  ['8時間毎', ['06:00', '14:00', '22:00']],
  ['1日3回毎食後', ['08:00', '12:30', '19:00']],
])('"%s" proposes %j', (usage, times) => {
  expect(interpretUsage(usage).times).toEqual(times);
});

test.each([
  '',
  '1日3~4回',
  '1日3回まで',
  '1日2回 適宜',
  '分1 疼痛時',
  '医師の指示通り',
  '分3 朝夕食後',
  '5時間毎',
  '分0',
])('"%s" determines neither dose nor schedule', (usage) => {
  expect(interpretUsage(usage)).toEqual({ frequency: { kind: 'unknown' }, times: [], unit: '錠' });
});

test.each([
  ['隔日', 2],
  ['1日おきに服用', 2],
  ['2日に1回', 2],
  ['3日ごと', 3],
  ['2週間に1回', 14],
])('the supplement "%s" is every %i days', (supplement, intervalDays) => {
  const { frequency } = interpretUsage('分1 朝食後', { supplements: [supplement] });
  expect(frequency).toEqual({ kind: 'interval', intervalDays });
});

test.each([
  ['月・木曜日', [1, 4]],
  ['月曜日と金曜日', [1, 5]],
  ['毎週日曜日', [0]],
  ['週1回', []],
])('"%s" is the weekdays %j', (days, weekdays) => {
  expect(interpretUsage(`分1 朝食後 ${days}`).frequency).toEqual({ kind: 'weekdays', weekdays });
});

test.each([
  '奇数日',
  '透析日',
  '月1回',
  '5日服用2日休薬',
  '漸減',
  'RP1服用後',
  '2日おき',
  '月水金',
  '日曜以外',
])('"%s" has no automatic schedule', (days) => {
  expect(interpretUsage(`分1 朝食後 ${days}`).frequency).toEqual({ kind: 'unknown' });
});

test.each([
  [1, '錠', '分2', 0.5],
  [1, '錠', '分3', undefined],
  [4, 'C', '分2', 2],
  [3, 'C', '分2', undefined],
  [3, '包', '分2', undefined],
  [0.9, 'g', '分3', 0.3],
  [2, 'g', '分3', undefined],
  [0.33, '錠', '分1', 0.33],
  [4, '錠', '分2 1回2錠', 2],
  [4, '錠', '分2 1回1錠', undefined],
  [4, '錠', '分2 不均等', undefined],
  [4, '錠', '分2 朝1錠、夕3錠', undefined],
  [6, 'C', '分3 朝:3C、昼:2C、夕:1C', undefined],
  [6, '錠', '分3 (3-2-1)', undefined],
  [4, '錠', '分2 ミホン錠20mg 2錠から変更', 2],
])('%d%s a day with "%s" is a dose of %s', (quantity, unit, usage, dose) => {
  expect(interpretUsage(usage, { quantity, unit }).dosePerTake).toBe(dose);
});

test('an as-needed quantity is one dose', () => {
  expect(interpretUsage('疼痛時 1日3回まで', { form: 'asNeeded', quantity: 2 })).toMatchObject({
    frequency: { kind: 'asNeeded' },
    dosePerTake: 2,
  });
});

test.each(['topical', 'injection', 'oralDrops', undefined] as const)(
  'the quantity of the form %s is not divided',
  (form) => {
    expect(interpretUsage('1日2回', { form }).dosePerTake).toBeUndefined();
  },
);

test('the unit C is spelled out', () => {
  expect(interpretUsage('分1', { unit: 'C' }).unit).toBe('カプセル');
});

describe('ガラフォルド', () => {
  const name = 'ガラフォルドカプセル123mg';

  test('is not proposed at a mealtime', () => {
    expect(interpretUsage('1日1回 隔日', { name }).times).toEqual(['10:00']);
  });

  test('is not proposed daily when the code omits its interval', () => {
    expect(interpretUsage('1日1回', { name }).frequency).toEqual({ kind: 'unknown' });
  });
});
