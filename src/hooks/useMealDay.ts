import type { LocalDate } from '../domain/dates';
import { readMealDay } from '../services/queries/meals';
import { useActiveProfile } from './useProfiles';
import { useStoreQuery } from './useStoreQuery';

export function useMealDay(date: LocalDate) {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['mealDay', profileId, date], (store) =>
    readMealDay(store, profileId, date),
  );
}
