import { buildSearchIndex } from '../../domain/catalog/catalogSearch';
import { toInstantRange, type LocalDate } from '../../domain/dates';
import { listRecentItems } from '../../domain/meals/food';
import { getNutrientTotals } from '../../domain/meals/nutrients';
import { getItemSearchKeys } from '../meals/foodCatalog';
import type { RecordReader } from '../storage/recordReader';

const RECENT_MEAL_COUNT = 15;

/** Returns a profile's meals of `date`, oldest first, with their totals. */
export async function readMealDay(store: RecordReader, profileId: string, date: LocalDate) {
  const meals = await store.readRange('meal', profileId, toInstantRange({ from: date, to: date }));
  return { meals, totals: getNutrientTotals(meals) };
}

/** Indexes the foods of a profile's latest meals, newest first, manual items included. */
export async function readRecentFoodIndex(store: RecordReader, profileId: string) {
  const { records } = await store.readPage('meal', profileId, { minCount: RECENT_MEAL_COUNT });
  return buildSearchIndex(listRecentItems(records), getItemSearchKeys);
}
