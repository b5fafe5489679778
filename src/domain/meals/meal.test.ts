import { toInstant } from '../dates';
import { describeMeal, formatEnergy, getDefaultMealTime, getDefaultSlot } from './meal';

const toTime = (timeOfDay: string) => toInstant('2027-01-10', timeOfDay);

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:30', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
])('a new meal at %s starts as %s', (timeOfDay, expected) => {
  expect(getDefaultSlot(toTime(timeOfDay))).toBe(expected);
});

test('breakfast added in the evening starts in the morning', () => {
  expect(getDefaultMealTime('breakfast', toTime('21:00'), toTime('21:00'))).toEqual(
    toTime('07:30'),
  );
});

test('breakfast added in the morning starts at the current time', () => {
  expect(getDefaultMealTime('breakfast', toTime('09:41'), toTime('09:41'))).toEqual(
    toTime('09:41'),
  );
});

test('a default time is never in the future', () => {
  expect(getDefaultMealTime('dinner', toTime('09:41'), toTime('09:41'))).toEqual(toTime('09:41'));
});

test('a photo-only meal displays no energy', () => {
  expect(formatEnergy([{ items: [] }])).toBeUndefined();
});

test('energy that omits an item is marked as partial', () => {
  const items = [
    { label: 'ごはん', multiplier: 1, kcal: 234 },
    { label: '給食のおかず', multiplier: 1 },
  ];
  expect(formatEnergy([{ items }])).toBe('234 kcal（一部）');
});

test('a meal without items is described by its note', () => {
  expect(describeMeal({ items: [], note: '食欲なし' })).toBe('食欲なし');
});
