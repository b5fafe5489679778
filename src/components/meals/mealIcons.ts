import type { FoodCategory } from '../../domain/meals/food';
import type { MealSlot } from '../../domain/meals/meal';
import type { IconName } from '../ui/Icon';

export const MEAL_ICON = 'silverware-fork-knife';

export const slotIcons: Record<MealSlot, IconName> = {
  breakfast: 'weather-sunset-up',
  lunch: 'white-balance-sunny',
  dinner: 'moon-waning-crescent',
  snack: 'coffee',
};

export const categoryIcons: Record<FoodCategory, IconName> = {
  rice: 'rice',
  bread: 'bread-slice',
  noodles: 'noodles',
  meat: 'food-drumstick',
  fish: 'fish',
  eggAndSoy: 'egg-fried',
  vegetables: 'carrot',
  soup: 'pot-steam',
  dairy: 'cow',
  fruit: 'food-apple',
  sweets: 'cupcake',
  drinks: 'cup',
  alcohol: 'glass-mug-variant',
  seasoning: 'shaker-outline',
};
