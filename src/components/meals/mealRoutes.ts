import { router } from 'expo-router';
import type { LocalDate } from '../../domain/dates';
import type { MealSlot } from '../../domain/meals/meal';
import type { Meal } from '../../domain/records';
import { toRecordParams } from '../../hooks/useRecordParams';

export const openMeal = (meal: Meal) =>
  router.push({ pathname: '/meal/edit', params: toRecordParams(meal) });

export const openNewMeal = (date: LocalDate, slot: MealSlot) =>
  router.push({ pathname: '/meal/edit', params: { date, slot } });
