import { groupBy, sortBy } from '../collections';
import { isInRange, toLocalDate, type DateRange, type LocalDate } from '../dates';
import {
  getNutrientTotals,
  mapNutrients,
  type Nutrient,
  type NutrientTotals,
} from '../meals/nutrients';
import { getMean } from '../numbers';
import type { Meal } from '../records';

export interface MealDayTotals {
  date: LocalDate;
  mealCount: number;
  totals: NutrientTotals;
}

export interface NutrientMean {
  /** Unrounded, or `undefined` when `dayCount` is 0. */
  mean: number | undefined;
  /** The number of days on which every meal has a value for this nutrient. */
  dayCount: number;
}

export interface MealStatistics {
  mealCount: number;
  /** The days that have at least one meal, oldest first. */
  days: MealDayTotals[];
  means: Record<Nutrient, NutrientMean>;
}

function getNutrientMean(days: readonly MealDayTotals[], nutrient: Nutrient): NutrientMean {
  const values = days.flatMap(({ totals }) => {
    const { value, isPartial } = totals[nutrient];
    return isPartial || value === undefined ? [] : [value];
  });
  return { mean: getMean(values), dayCount: values.length };
}

/** Returns the daily totals and the means of the `meals` whose local date is in `range`. */
export function getMealStatistics(
  meals: readonly Pick<Meal, 'at' | 'items'>[],
  range: DateRange,
): MealStatistics {
  const mealsByDate = groupBy(meals, (meal) => toLocalDate(meal.at));
  const days = sortBy(mealsByDate, ([date]) => date)
    .filter(([date]) => isInRange(date, range))
    .map(([date, dayMeals]) => ({
      date,
      mealCount: dayMeals.length,
      totals: getNutrientTotals(dayMeals),
    }));
  return {
    mealCount: days.reduce((count, day) => count + day.mealCount, 0),
    days,
    means: mapNutrients((nutrient) => getNutrientMean(days, nutrient)),
  };
}
