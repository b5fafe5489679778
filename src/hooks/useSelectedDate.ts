import type { LocalDate } from '../domain/dates';
import { useSelectedDateStore } from '../stores/selectedDateStore';
import { useToday } from './useClock';

/** The day that Home and the meals tab display. It returns to today when the date changes. */
export function useSelectedDate() {
  const today = useToday();
  const selection = useSelectedDateStore((state) => state.selection);
  const selectDate = (date: LocalDate) =>
    useSelectedDateStore.setState({ selection: { date, selectedOn: today } });
  return [selection?.selectedOn === today ? selection.date : today, selectDate] as const;
}
