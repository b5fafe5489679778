import { describeMeal, formatEnergy, slotLabels } from '../../domain/meals/meal';
import type { Meal } from '../../domain/records';
import { TimelineRow } from '../ui/TimelineRow';
import { MEAL_ICON } from './mealIcons';
import { openMeal } from './mealRoutes';

export function MealRow({ meal }: { meal: Meal }) {
  return (
    <TimelineRow
      at={meal.at}
      icon={MEAL_ICON}
      tone="meal"
      title={[slotLabels[meal.slot], formatEnergy([meal])].filter(Boolean).join(' ')}
      subtitle={describeMeal(meal)}
      onPress={() => openMeal(meal)}
    />
  );
}
