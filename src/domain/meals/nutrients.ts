import { formatDecimal } from '../numbers';
import type { Meal } from '../records';

export const nutrients = ['kcal', 'carbG', 'proteinG', 'fatG', 'saltG'] as const;
export type Nutrient = (typeof nutrients)[number];

export const nutrientLabels: Record<Nutrient, string> = {
  kcal: 'エネルギー',
  carbG: '炭水化物',
  proteinG: 'たんぱく質',
  fatG: '脂質',
  saltG: '食塩相当量',
};

export const nutrientUnits: Record<Nutrient, string> = {
  kcal: 'kcal',
  carbG: 'g',
  proteinG: 'g',
  fatG: 'g',
  saltG: 'g',
};

export interface NutrientTotal {
  /** The unrounded sum of the known values, or `undefined` when no item has one. */
  value: number | undefined;
  /** True when a meal has no items, or an item has no value for this nutrient. */
  isPartial: boolean;
}

export type NutrientTotals = Record<Nutrient, NutrientTotal>;

type MealContents = Pick<Meal, 'items'>;

export const mapNutrients = <Value>(
  getValue: (nutrient: Nutrient) => Value,
): Record<Nutrient, Value> => ({
  kcal: getValue('kcal'),
  carbG: getValue('carbG'),
  proteinG: getValue('proteinG'),
  fatG: getValue('fatG'),
  saltG: getValue('saltG'),
});

function getNutrientTotal(meals: readonly MealContents[], nutrient: Nutrient): NutrientTotal {
  let value: number | undefined;
  let isPartial = false;
  for (const { items } of meals) {
    if (items.length === 0) isPartial = true;
    for (const item of items) {
      const perServing = item[nutrient];
      if (perServing === undefined) isPartial = true;
      else value = (value ?? 0) + perServing * item.multiplier;
    }
  }
  return { value, isPartial };
}

/** Sums each nutrient times its multiplier over the items of `meals`. */
export const getNutrientTotals = (meals: readonly MealContents[]): NutrientTotals =>
  mapNutrients((nutrient) => getNutrientTotal(meals, nutrient));

/** Rounds to 1 decimal: `12.0` for grams, `412` or `352.5` for energy, and `—` for no value. */
export function formatNutrientValue(nutrient: Nutrient, value: number | undefined): string {
  if (value === undefined) return '—';
  const text = formatDecimal(value, 1);
  return nutrient === 'kcal' ? text.replace(/\.0$/, '') : text;
}

/** `412 kcal` or `12.0 g` */
export const formatNutrient = (nutrient: Nutrient, value: number) =>
  `${formatNutrientValue(nutrient, value)} ${nutrientUnits[nutrient]}`;
