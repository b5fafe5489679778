import type { SearchIndex, SearchKeys } from '../catalog/catalogSearch';
import type { Meal } from '../records';
import type { MealItem } from './meal';
import { mapNutrients, type Nutrient } from './nutrients';

export type FoodCategory =
  | 'rice'
  | 'bread'
  | 'noodles'
  | 'meat'
  | 'fish'
  | 'eggAndSoy'
  | 'vegetables'
  | 'soup'
  | 'dairy'
  | 'fruit'
  | 'sweets'
  | 'drinks'
  | 'alcohol'
  | 'seasoning';

/** An entry of assets/foods.json. Nutrients are per serving. See docs/food-catalog.md. */
export interface Food extends Partial<Record<Nutrient, number>> {
  id: string;
  nameJa: string;
  reading: string;
  aliases: string[];
  category: FoodCategory;
  serving: string;
  servingG: number;
  /** Suggested before the user types. */
  isCommon?: boolean;
  source:
    | { foodNumber: string }
    | { dishName: string }
    | { recipe: { foodNumber: string; weightG: number }[] };
}

export const foodCredits = [
  '日本食品標準成分表（八訂）増補2023年から引用（文部科学省。1食分に換算するなど加工して作成）',
  '久留米市「料理の栄養価一覧」（CC BY）を加工して作成',
];

const RECENT_ITEM_COUNT = 15;

/** Copies the nutrients, so that a later catalog does not change a recorded meal. */
export const toMealItem = (food: Food): MealItem => ({
  foodItemId: food.id,
  label: food.nameJa,
  multiplier: 1,
  ...mapNutrients((nutrient) => food[nutrient]),
});

/** `茶碗1杯 150 g`, with a no-break space before the unit. */
export const formatServing = (food: Food) => `${food.serving} ${food.servingG}\u00A0g`;

/** Identifies a catalog food by its id, and a manual item by its label. */
export const getFoodKey = (item: MealItem) => item.foodItemId ?? `manual:${item.label}`;

export const getFoodSearchKeys = (item: MealItem, food: Food | undefined): SearchKeys => ({
  primary: food ? [item.label, food.reading] : [item.label],
  secondary: food?.aliases,
});

/** Returns one serving of each distinct food of `meals`, which are ordered newest first. */
export function listRecentItems(meals: readonly Pick<Meal, 'items'>[]): MealItem[] {
  const itemsByKey = new Map<string, MealItem>();
  for (const item of meals.flatMap((meal) => meal.items)) {
    if (itemsByKey.size === RECENT_ITEM_COUNT) break;
    const key = getFoodKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, { ...item, multiplier: 1 });
  }
  return [...itemsByKey.values()];
}

/** Equal matches keep the order of the index, so the entries of `recentIndex` rank first. */
export function mergeFoodIndexes(
  recentIndex: SearchIndex<MealItem>,
  catalogIndex: SearchIndex<MealItem>,
): SearchIndex<MealItem> {
  const recentKeys = new Set(recentIndex.map(({ item }) => getFoodKey(item)));
  return [...recentIndex, ...catalogIndex.filter(({ item }) => !recentKeys.has(getFoodKey(item)))];
}

/** Removes the last item that is the same food as `item`, or appends `item` when there is none. */
export function toggleFood(items: readonly MealItem[], item: MealItem): MealItem[] {
  const matchIndex = items.findLastIndex((other) => getFoodKey(other) === getFoodKey(item));
  return matchIndex === -1 ? [...items, item] : items.filter((_, index) => index !== matchIndex);
}
