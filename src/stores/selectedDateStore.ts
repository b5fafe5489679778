import { create } from 'zustand';
import type { LocalDate } from '../domain/dates';

interface SelectedDateState {
  /** A selection expires when the day on which it was made ends. */
  selection?: { date: LocalDate; selectedOn: LocalDate };
}

export const useSelectedDateStore = create<SelectedDateState>(() => ({}));
