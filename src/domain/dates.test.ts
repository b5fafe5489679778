import { formatDay } from './dateFormat';
import {
  getDefaultRecordTime,
  getMonthRange,
  listWeeks,
  toInstantRange,
  toLocalDate,
} from './dates';

test('an instant belongs to its local date, not its UTC date', () => {
  expect(toLocalDate('2026-07-06T22:30:00.000Z')).toBe('2026-07-07');
});

test('a date range covers whole local days', () => {
  expect(toInstantRange({ from: '2026-07-07', to: '2026-07-07' })).toEqual({
    start: '2026-07-06T15:00:00.000Z',
    end: '2026-07-07T15:00:00.000Z',
  });
});

test('a month range ends on the leap day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('weeks run from Monday to Sunday within the range', () => {
  expect(listWeeks({ from: '2026-12-12', to: '2026-12-22' })).toEqual([
    { from: '2026-12-12', to: '2026-12-13' },
    { from: '2026-12-14', to: '2026-12-20' },
    { from: '2026-12-21', to: '2026-12-22' },
  ]);
});

test('a record for a past day defaults to the current time of day', () => {
  expect(getDefaultRecordTime('2027-01-05', new Date('2027-01-10T09:41+09:00'))).toEqual(
    new Date('2027-01-05T09:41+09:00'),
  );
});

test('a day of another year is formatted with its year', () => {
  expect(formatDay('2026-12-31', '2027-01-10')).toBe('2026年12月31日(木)');
});
