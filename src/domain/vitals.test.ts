import { toInstantInJapan } from '../../test/support/fixtures';
import {
  getVitalDate,
  getVitalWindow,
  parseVitalInput,
  toVitalInput,
  type VitalInput,
} from './vitals';

const now = new Date('2027-01-10T09:41+09:00');
const parseFields = (fields: Partial<VitalInput>) =>
  parseVitalInput({ ...toVitalInput(undefined, now), ...fields }, now);

test.each([
  ['01:59', 'evening'],
  ['02:00', 'other'],
  ['03:59', 'other'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'other'],
  ['18:59', 'other'],
  ['19:00', 'evening'],
])('a reading at %s is in the %s window', (time, expected) => {
  expect(getVitalWindow(toInstantInJapan(`2027-01-10 ${time}`))).toBe(expected);
});

test('a reading before 02:00 belongs to the previous day', () => {
  expect(getVitalDate(toInstantInJapan('2027-01-01 01:59'))).toBe('2026-12-31');
});

test.each([{ systolic: '120' }, { diastolic: '80' }])('%p alone is rejected', (fields) => {
  expect(parseFields(fields).errors).toEqual({ pressure: '血圧は上と下の両方を入力してください' });
});

test('equal pressures are rejected', () => {
  expect(parseFields({ systolic: '90', diastolic: '90' }).errors).toEqual({
    pressure: '上の血圧は下より大きい値にしてください',
  });
});

test('a reading without any value is rejected', () => {
  expect(parseFields({}).errors).toEqual({ form: 'どれか1つ以上を入力してください' });
});

test.each([
  ['systolic', '49', '261'],
  ['diastolic', '29', '161'],
  ['pulse', '29', '221'],
  ['temperatureC', '33.9', '42.6'],
  ['weightKg', '1.9', '300.1'],
])('%s rejects %s and %s', (name, ...texts) => {
  expect(texts.map((text) => parseFields({ [name]: text }).errors?.[name])).toEqual([
    expect.stringContaining('範囲'),
    expect.stringContaining('範囲'),
  ]);
});

test('values at the limits are accepted', () => {
  const fields = {
    systolic: '260',
    diastolic: '30',
    pulse: '220',
    temperatureC: '34.0',
    weightKg: '2',
  };
  expect(parseFields(fields).value).toMatchObject({
    systolic: 260,
    diastolic: 30,
    pulse: 220,
    temperatureC: 34,
    weightKg: 2,
  });
});
