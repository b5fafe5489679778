import { getDateTicks, getValueAxis } from './axis';

test('equal values get an axis around them', () => {
  expect(getValueAxis([52, 52], 1).ticks).toEqual([51, 52, 53]);
});

test('fractional ticks are exact', () => {
  expect(getValueAxis([36.2, 36.9], 0.5).ticks).toEqual([36, 36.5, 37]);
});

test('an axis of zeros does not go below 0', () => {
  expect(getValueAxis([0], 500).ticks).toEqual([0, 500, 1000]);
});

test('a wide spread takes a larger step', () => {
  expect(getValueAxis([30, 260], 20).ticks).toEqual([0, 100, 200, 300]);
});

test('date ticks end on the last day', () => {
  expect(getDateTicks({ from: '2026-12-12', to: '2027-01-10' }, 5)).toEqual([
    '2026-12-13',
    '2026-12-20',
    '2026-12-27',
    '2027-01-03',
    '2027-01-10',
  ]);
});
