import { getFoodSearchKeys, toMealItem, type Food } from '../../domain/meals/food';
import type { MealItem } from '../../domain/meals/meal';

let foodsById: Map<string, Food> | undefined;

/** `require` evaluates the file on the first call, which keeps it out of start-up. */
export const loadFoods = (): readonly Food[] =>
  (require('../../../assets/foods.json') as { foods: Food[] }).foods;

/** Returns the catalog's entry for `item`, or `undefined` for a manual item. */
export function findFood({ foodItemId }: MealItem): Food | undefined {
  if (foodItemId === undefined) return undefined;
  foodsById ??= new Map(loadFoods().map((food) => [food.id, food]));
  return foodsById.get(foodItemId);
}

export const loadCatalogItems = () => loadFoods().map(toMealItem);

export const getItemSearchKeys = (item: MealItem) => getFoodSearchKeys(item, findFood(item));
