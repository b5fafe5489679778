import type { Meal } from '../../domain/records';

export const MealRow = (_props: { meal: Meal }) => null;
