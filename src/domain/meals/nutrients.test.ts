import { formatNutrient, formatNutrientValue, getNutrientTotals } from './nutrients';

const rice = { label: 'ごはん', multiplier: 1, kcal: 234, saltG: 0 };

test('a total is the sum of each nutrient times its multiplier', () => {
  const meals = [{ items: [{ ...rice, multiplier: 1.5 }] }, { items: [rice] }];
  expect(getNutrientTotals(meals).kcal).toEqual({ value: 585, isPartial: false });
});

test('a meal without items has no energy rather than 0', () => {
  expect(getNutrientTotals([{ items: [] }]).kcal).toEqual({ value: undefined, isPartial: true });
});

test('an item without a nutrient makes only that total partial', () => {
  const totals = getNutrientTotals([
    { items: [rice, { label: '焼酎', multiplier: 1, kcal: 140 }] },
  ]);
  expect([totals.kcal.isPartial, totals.saltG.isPartial]).toEqual([false, true]);
});

test('a value of 0 is a known value', () => {
  expect(getNutrientTotals([{ items: [rice] }]).saltG).toEqual({ value: 0, isPartial: false });
});

test('0.7 times 1.5 is displayed as 1.1', () => {
  expect(formatNutrient('saltG', 0.7 * 1.5)).toBe('1.1 g');
});

test('items are summed before rounding', () => {
  const item = { label: 'トースト', multiplier: 1.5, saltG: 0.7 };
  const { value } = getNutrientTotals([{ items: [item, item] }]).saltG;
  expect(formatNutrientValue('saltG', value)).toBe('2.1');
});

test.each([
  [351, '351'],
  [127.5, '127.5'],
  [undefined, '—'],
])('energy %p is displayed as %p', (value, expected) => {
  expect(formatNutrientValue('kcal', value)).toBe(expected);
});
