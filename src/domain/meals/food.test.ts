import { buildSearchIndex, searchCatalog } from '../catalog/catalogSearch';
import { listRecentItems, mergeFoodIndexes, toggleFood } from './food';
import type { MealItem } from './meal';

const saltRamen = { foodItemId: 'a', label: '塩ラーメン', multiplier: 1 };
const misoRamen = { foodItemId: 'b', label: 'みそラーメン', multiplier: 1 };
const stew = { label: '給食のシチュー', multiplier: 1, kcal: 250 };

test('recent items are distinct and newest first, manual items included', () => {
  const meals = [{ items: [stew, misoRamen] }, { items: [saltRamen, misoRamen] }];
  expect(listRecentItems(meals)).toEqual([stew, misoRamen, saltRamen]);
});

test('a recent manual item has its latest nutrients', () => {
  const meals = [{ items: [stew] }, { items: [{ ...stew, kcal: 300 }] }];
  expect(listRecentItems(meals)).toEqual([stew]);
});

test('a recent item starts as one serving', () => {
  expect(listRecentItems([{ items: [{ ...stew, multiplier: 2 }] }])).toEqual([stew]);
});

test('a recent food precedes equal matches and is listed once', async () => {
  const buildIndex = (items: MealItem[]) =>
    buildSearchIndex(items, (item) => ({ primary: [item.label] }));
  const index = mergeFoodIndexes(
    await buildIndex([misoRamen]),
    await buildIndex([saltRamen, misoRamen]),
  );
  expect(searchCatalog(index, 'ラーメン').items).toEqual([misoRamen, saltRamen]);
});

test('toggling a food that the meal lacks appends it', () => {
  expect(toggleFood([stew], saltRamen)).toEqual([stew, saltRamen]);
});

test('toggling a food that the meal has removes it, whatever its multiplier', () => {
  expect(toggleFood([{ ...saltRamen, multiplier: 2 }, stew], saltRamen)).toEqual([stew]);
});
