import { buildSearchIndex, searchCatalog } from '../../domain/catalog/catalogSearch';
import { toMealItem, type Food } from '../../domain/meals/food';
import { parseMealItemInput, toMealItemInput } from '../../domain/meals/mealItemInput';
import { nutrients } from '../../domain/meals/nutrients';
import { getItemSearchKeys, loadCatalogItems, loadFoods } from './foodCatalog';

const foods = loadFoods();
const indexPromise = buildSearchIndex(loadCatalogItems(), getItemSearchKeys);

const listNames = (isListed: (food: Food) => boolean) =>
  foods.filter(isListed).map((food) => food.nameJa);

const searchNames = async (query: string) =>
  searchCatalog(await indexPromise, query).items.map((item) => item.label);

test('the catalog has at least 500 foods', () => {
  expect(foods.length).toBeGreaterThanOrEqual(500);
});

test.each(['id', 'nameJa'] as const)('every %s is unique', (field) => {
  expect(new Set(foods.map((food) => food[field])).size).toBe(foods.length);
});

test('every reading is hiragana', () => {
  expect(listNames((food) => !/^[ぁ-ゖー]+$/.test(food.reading))).toEqual([]);
});

test('every food has a household serving with a weight', () => {
  expect(listNames((food) => food.serving === '' || !(food.servingG > 0))).toEqual([]);
});

test('every food names its source', () => {
  const isFoodNumber = ({ foodNumber }: { foodNumber: string }) => /^\d{5}$/.test(foodNumber);
  function hasSource({ source }: Food) {
    if ('dishName' in source) return source.dishName !== '';
    return 'recipe' in source ? source.recipe.every(isFoodNumber) : isFoodNumber(source);
  }
  expect(listNames((food) => !hasSource(food))).toEqual([]);
});

test('only the unmeasured salt of shochu is absent', () => {
  const lacksNutrient = (food: Food) => nutrients.some((nutrient) => food[nutrient] === undefined);
  expect(listNames(lacksNutrient)).toEqual(['焼酎']);
});

test('energy agrees with carbohydrate, protein and fat, except in alcoholic drinks', () => {
  // The table derives energy from other columns, so the 4-4-9 estimate is only approximate.
  function isInconsistent({ category, kcal = 0, carbG = 0, proteinG = 0, fatG = 0 }: Food) {
    const estimate = 4 * (carbG + proteinG) + 9 * fatG;
    return category !== 'alcohol' && Math.abs(kcal - estimate) > 10 + 0.2 * estimate;
  }
  expect(listNames(isInconsistent)).toEqual([]);
});

test('every food passes the rules of the item form', () => {
  function isRejected(food: Food) {
    const item = toMealItem(food);
    return parseMealItemInput(toMealItemInput(item), item).errors !== undefined;
  }
  expect(listNames(isRejected)).toEqual([]);
});

test('every food is the first result for its own name', async () => {
  const firstNames = await Promise.all(
    foods.map(async (food) => (await searchNames(food.nameJa))[0]),
  );
  expect(firstNames).toEqual(foods.map((food) => food.nameJa));
});

test.each([
  ['ご飯', 'ごはん'],
  ['ｺﾞﾊﾝ', 'ごはん'],
  ['唐揚げ', 'から揚げ'],
  ['カラアゲ', 'から揚げ'],
  ['味噌汁', 'みそ汁'],
  ['ギョーザ', '餃子'],
  ['ぎゅうどん', '牛丼'],
  ['カレー', 'カレーライス'],
  ['らーめん', 'しょうゆラーメン'],
  ['おにぎり　鮭', 'おにぎり（鮭）'],
  ['パン', '食パン（6枚切り）'],
  ['こーひー', 'コーヒー'],
  ['ビール', 'ビール'],
  ['お菓子', 'チョコレート'],
  ['たまご', '生卵'],
  ['うどん', 'かけうどん'],
  ['そば', 'ざるそば'],
  ['すし', 'にぎり寿司'],
  ['アイス', 'アイスクリーム'],
  ['ケーキ', 'ショートケーキ'],
  ['サラダ', 'サラダ'],
  ['お茶', '緑茶'],
])('the first result for %p is %p', async (query, expected) => {
  expect((await searchNames(query))[0]).toBe(expected);
});
