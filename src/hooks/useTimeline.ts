import {
  addDays,
  getDaysBetween,
  getRangeEndingOn,
  getDefaultRecordTime,
  type DateRange,
  type LocalDate,
} from '../domain/dates';
import { readTimeline } from '../services/queries/timeline';
import { showToast } from '../stores/toastStore';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';

export function useTimeline(range: DateRange) {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['timeline', profileId, range], (store) =>
    readTimeline(store, profileId, range),
  );
}

export function useRecordSymptomFree(date: LocalDate) {
  const { recordStore, createId, clock, haptics } = useRuntime();
  const profileId = useActiveProfile().id;
  return useAction(async () => {
    const occurredAt = getDefaultRecordTime(date, clock.now()).toISOString();
    const saved = await recordStore.saveRecords([
      {
        entityType: 'symptomEntry',
        id: createId(),
        profileId,
        occurredAt,
        items: [],
        symptomFree: true,
      },
    ]);
    haptics.signalSuccess();
    showToast('「症状なし」を記録しました', () => recordStore.deleteRecords(saved));
  });
}

/** Returns the 7 days around `date`, counted back from today so that yesterday is always near. */
export function useStripRange(date: LocalDate): DateRange {
  const today = useToday();
  const weeksAgo = Math.floor(getDaysBetween(date, today) / 7);
  return getRangeEndingOn(addDays(today, -7 * weeksAgo), 7);
}
