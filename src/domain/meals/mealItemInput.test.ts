import { parseMealItemInput, toMealItemInput, type MealItemInput } from './mealItemInput';

const rice = { foodItemId: 'food-001', label: 'ごはん', multiplier: 1, kcal: 234, saltG: 0 };
const parseInput = (fields: Partial<MealItemInput>) =>
  parseMealItemInput({ ...toMealItemInput(rice), ...fields }, rice);

test.each([
  ['0.1', 0.1],
  ['10', 10],
  ['１．５', 1.5],
  ['.5', 0.5],
])('multiplier %p is accepted as %p', (multiplier, expected) => {
  expect(parseInput({ multiplier }).value?.multiplier).toBe(expected);
});

test.each([
  ['0.09', '量は0.1〜10倍の範囲で入力してください'],
  ['10.1', '量は0.1〜10倍の範囲で入力してください'],
  ['半分', '量は数字で入力してください'],
  ['', '量を入力してください'],
])('multiplier %p is rejected with %p', (multiplier, expected) => {
  expect(parseInput({ multiplier }).errors).toEqual({ multiplier: expected });
});

test('a blank nutrient is unknown rather than 0', () => {
  expect(parseInput({ kcal: '' }).value).toHaveProperty('kcal', undefined);
});

test('a nutrient that is not a number is reported by name', () => {
  expect(parseInput({ saltG: '少々' }).errors).toEqual({
    saltG: '食塩相当量は数字で入力してください',
  });
});

test('a label is required', () => {
  expect(parseInput({ label: ' ' }).errors).toEqual({ label: '名前を入力してください' });
});

test('changing the multiplier keeps the link to the catalog', () => {
  expect(parseInput({ multiplier: '0.3' }).value).toEqual({ ...rice, multiplier: 0.3 });
});

test('changing a nutrient makes the item a manual one', () => {
  expect(parseInput({ kcal: '200' }).value).toMatchObject({ kcal: 200, foodItemId: undefined });
});
