import type { Visit } from '../domain/records';
import { isCalendarEnabled } from '../services/calendar/calendarSync';
import { showToast } from '../stores/toastStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { goBack } from './useLeaveGuard';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';

export function useVisits() {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['visits', profileId], (store) => store.readCollection('visit', profileId));
}

export const useIsCalendarEnabled = (visitId: string | undefined) =>
  useStoreQuery(
    ['isCalendarEnabled', visitId],
    async (store) => visitId !== undefined && isCalendarEnabled(store, visitId),
  );

/** The reminder and the calendar event follow through the background tasks. */
export function useVisitActions(visit: Visit) {
  const { recordStore } = useRuntime();
  const restoreVisit = () => recordStore.saveRecords([visit]);

  const cancellation = useAction(async () => {
    await recordStore.saveRecords([{ ...visit, status: 'cancelled' }]);
    showToast('予定をキャンセルしました', restoreVisit);
  });
  const replanning = useAction(async () => {
    await recordStore.saveRecords([{ ...visit, status: 'planned' }]);
    showToast('予定に戻しました');
  });
  const deletion = useAction(async () => {
    await recordStore.deleteRecords([visit]);
    showToast('通院を削除しました', restoreVisit);
    goBack();
  }, DELETION_FAILURE_MESSAGE);

  return { cancelVisit: cancellation.run, replanVisit: replanning.run, deleteVisit: deletion.run };
}
