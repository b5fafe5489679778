import { recordLimits } from '../../types/recordLimits';
import {
  combineFields,
  parseLabel,
  parseNumber,
  parseRequiredNumber,
  type FormResult,
} from '../input';
import type { MealItem } from './meal';
import { mapNutrients, nutrientLabels, nutrients, nutrientUnits, type Nutrient } from './nutrients';

export type MealItemInput = Record<'label' | 'multiplier' | Nutrient, string>;

// Package labels print salt to 2 decimals, and a third of a serving is typed as 0.33.
const DECIMAL_COUNT = 2;

export const toMealItemInput = (item: MealItem): MealItemInput => ({
  label: item.label,
  multiplier: item.multiplier.toString(),
  ...mapNutrients((nutrient) => item[nutrient]?.toString() ?? ''),
});

const parseMultiplier = (text: string) =>
  parseRequiredNumber(text, {
    label: '量',
    unit: '倍',
    decimalCount: DECIMAL_COUNT,
    ...recordLimits.multiplier,
  });

const parseNutrient = (nutrient: Nutrient, text: string) =>
  parseNumber(text, {
    label: nutrientLabels[nutrient],
    unit: nutrientUnits[nutrient],
    decimalCount: DECIMAL_COUNT,
    ...(nutrient === 'kcal' ? recordLimits.kcal : recordLimits.nutrientG),
  });

/** The result keeps the `foodItemId` of `original` only while its label and nutrients are unchanged. */
export function parseMealItemInput(input: MealItemInput, original: MealItem): FormResult<MealItem> {
  const result = combineFields({
    label: parseLabel(input.label, { label: '名前', isRequired: true }),
    multiplier: parseMultiplier(input.multiplier),
    ...mapNutrients((nutrient) => parseNutrient(nutrient, input[nutrient])),
  });
  if (result.errors) return result;

  const item = result.value;
  const isSameFood =
    item.label === original.label &&
    nutrients.every((nutrient) => item[nutrient] === original[nutrient]);
  return { value: { ...item, foodItemId: isSameFood ? original.foodItemId : undefined } };
}
