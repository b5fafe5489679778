import { createTimes } from '../../../test/support/doseFixtures';
import { addDoseTime, createRegimenInput, parseRegimenInput, type RegimenInput } from './regimen';
import { describeRegimen } from './regimenText';

const defaultInput = createRegimenInput('oral', '2026-07-01');
const parseInput = (fields: Partial<RegimenInput>) =>
  parseRegimenInput({ ...defaultInput, ...fields });
const createTime = (timeOfDay: string, dosePerTake = '') => ({ timeOfDay, dosePerTake });

test.each(['.5', '０．５', '0。5', ' 0,5 '])('the amount "%s" is 0.5', (dosePerTake) => {
  expect(parseInput({ dosePerTake }).value?.times).toEqual([
    { timeOfDay: '08:00', dosePerTake: 0.5 },
  ]);
});

test.each<[Partial<RegimenInput>, object]>([
  [{ dosePerTake: '' }, { dosePerTake: '1回の量を入力してください' }],
  [{ dosePerTake: '半分' }, { dosePerTake: '1回の量は数字で入力してください' }],
  [{ unit: ' ' }, { unit: '単位を入力してください' }],
  [{ frequency: 'weekdays' }, { weekdays: '曜日を選んでください' }],
  [
    { frequency: 'interval', intervalDays: '0' },
    { intervalDays: '間隔は1〜365日の範囲で入力してください' },
  ],
  [{ times: [createTime('08:00'), createTime('08:00')] }, { times: '同じ時刻が重なっています' }],
  [{ hasDosePerTime: true }, { times: '8:00の量を入力してください' }],
])('%j is rejected with its cause', (fields, expectedErrors) => {
  expect(parseInput(fields).errors).toEqual(expectedErrors);
});

test('times are sorted and keep their own amounts', () => {
  const times = [createTime('20:00', '2'), createTime('08:00', '1')];
  expect(parseInput({ times, hasDosePerTime: true }).value?.times).toEqual([
    { timeOfDay: '08:00', dosePerTake: 1 },
    { timeOfDay: '20:00', dosePerTake: 2 },
  ]);
});

test('an as-needed medicine has no times and no alarm', () => {
  expect(parseInput({ frequency: 'asNeeded' }).value).toMatchObject({ times: [], alarmOn: false });
});

test('added times are the evening, then noon', () => {
  const { times } = addDoseTime(addDoseTime(defaultInput));
  expect(times.map((time) => time.timeOfDay)).toEqual(['08:00', '12:00', '20:00']);
});

test.each([
  [{ times: createTimes('12:00', '20:00') }, '1回1錠・12:00、20:00'],
  [{ times: createTimes('08:00'), intervalDays: 2 }, '1回1錠・1日おき・8:00'],
  [{ times: createTimes('08:00'), daysOfWeek: 0b10011 }, '1回1錠・毎週月・木・日曜・8:00'],
  [
    { times: [...createTimes('08:00'), { timeOfDay: '20:00', dosePerTake: 2 }] },
    '8:00 1錠、20:00 2錠',
  ],
  [{ times: [] }, '1回1錠・頓服'],
])('%j is described as %s', (pattern, expectedText) => {
  const text = describeRegimen(
    { dosePerTake: 1, unit: '錠' },
    { anchorDate: '2026-07-01', ...pattern },
  );
  expect(text).toBe(expectedText);
});
