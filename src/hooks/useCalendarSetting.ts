import { useQueryClient } from '@tanstack/react-query';
import type { Visit } from '../domain/records';
import { isCalendarEnabled, setCalendarEnabled } from '../services/calendar/calendarSync';
import { showToast } from '../stores/toastStore';
import { useRuntime } from './useRuntime';
import { refreshStoreQueries } from './useStoreQuery';

/** Returns the function that applies a saved visit's calendar toggle. A failure shows a toast. */
export function useCalendarSetting() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return async (visit: Pick<Visit, 'id' | 'profileId'>, isEnabled: boolean) => {
    try {
      await setCalendarEnabled(runtime, visit, isEnabled);
      if (isEnabled && !(await isCalendarEnabled(runtime.recordStore, visit.id))) {
        showToast('予定は保存しました。この端末には、追加できるカレンダーがありません');
      }
    } catch {
      showToast('予定は保存しましたが、カレンダーに反映できませんでした');
    }
    // Writing a device value does not notify the store's listeners.
    void refreshStoreQueries(queryClient);
  };
}
