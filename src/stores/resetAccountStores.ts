import type { StoreApi } from 'zustand';
import { usePreferenceStore } from './preferenceStore';
import { useReportStore } from './reportStore';
import { useSelectedDateStore } from './selectedDateStore';
import { useSessionStore } from './sessionStore';
import { useToastStore } from './toastStore';

const resetStore = <State>(store: StoreApi<State>) => store.setState(store.getInitialState(), true);

/** Drops what memory holds of an account. That includes the toast, whose undo saves a record. */
export function resetAccountStores() {
  resetStore(useSessionStore);
  resetStore(usePreferenceStore);
  resetStore(useReportStore);
  resetStore(useSelectedDateStore);
  resetStore(useToastStore);
}
