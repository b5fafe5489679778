import { toInstant, toLocalDate, toTimeOfDay } from '../dates';
import type { Meal } from '../records';
import { formatNutrient, getNutrientTotals } from './nutrients';

export type MealSlot = Meal['slot'];
export type MealItem = Meal['items'][number];

export const slotLabels: Record<MealSlot, string> = {
  breakfast: '朝食',
  lunch: '昼食',
  dinner: '夕食',
  snack: '間食',
};

export const mealSlots = Object.keys(slotLabels) as MealSlot[];

const typicalTimes = { breakfast: '07:30', lunch: '12:30', dinner: '19:00' };

/** Returns the slot that a new meal at `time` starts with. */
export function getDefaultSlot(time: Date): MealSlot {
  const timeOfDay = toTimeOfDay(time);
  if (timeOfDay >= '04:00' && timeOfDay < '10:30') return 'breakfast';
  if (timeOfDay >= '10:30' && timeOfDay < '15:00') return 'lunch';
  return timeOfDay >= '17:00' ? 'dinner' : 'snack';
}

/** Returns `time` if it suits `slot`, otherwise the slot's typical time that day, up to `now`. */
export function getDefaultMealTime(slot: MealSlot, time: Date, now: Date): Date {
  if (slot === 'snack' || slot === getDefaultSlot(time)) return time;
  const typicalTime = toInstant(toLocalDate(time), typicalTimes[slot]);
  return typicalTime > now ? now : typicalTime;
}

/** `412 kcal`, followed by `（一部）` when some energy is unknown, or `undefined` when all is. */
export function formatEnergy(meals: readonly Pick<Meal, 'items'>[]): string | undefined {
  const { value, isPartial } = getNutrientTotals(meals).kcal;
  if (value === undefined) return undefined;
  return `${formatNutrient('kcal', value)}${isPartial ? '（一部）' : ''}`;
}

export const formatItemEnergy = (item: MealItem) => formatEnergy([{ items: [item] }]);

/** `ごはん・みそ汁・納豆` */
export const joinItemLabels = (items: readonly MealItem[]) =>
  items.map((item) => item.label).join('・');

/** The meal's foods, or its note when it has none. */
export const describeMeal = ({ items, note }: Pick<Meal, 'items' | 'note'>) =>
  joinItemLabels(items) || note || '写真のみ';
