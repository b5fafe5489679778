import type { DateRange } from '../domain/dates';
import type { ChangeContext, RecordChanges } from '../domain/doses/scheduleChanges';
import { getSummaryRange, listMedicineSummaries } from '../domain/medicines/medicineList';
import { readDosesById } from '../services/queries/dosesById';
import { readMedicines, readTreatment } from '../services/queries/treatment';
import { applyChanges } from '../services/storage/recordChanges';
import { showToast } from '../stores/toastStore';
import { useNow, useToday } from './useClock';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';

export function useTreatment(range: DateRange) {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['treatment', profileId, range], (store) =>
    readTreatment(store, profileId, range),
  );
}

export function useMedicines() {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['medicines', profileId], (store) => readMedicines(store, profileId));
}

export function useDosesById(doseIds: string[]) {
  const { clock } = useRuntime();
  const profileId = useActiveProfile().id;
  return useStoreQuery(['dosesById', profileId, doseIds], async (store) => ({
    doses: await readDosesById(store, profileId, doseIds, clock.now()),
    schedules: await store.readCollection('doseSchedule', profileId),
  }));
}

export function useMedicineSummaries() {
  const now = useNow();
  const { data: treatment, isError, refetch } = useTreatment(getSummaryRange(useToday()));
  const summaries = treatment && listMedicineSummaries(treatment, now);
  const data = summaries && {
    active: summaries.filter(({ group }) => group !== 'stopped'),
    stopped: summaries.filter(({ group }) => group === 'stopped'),
  };
  return { data, isError, refetch };
}

/** What every action on medicines and doses needs. */
export function useTreatmentWriter() {
  const { recordStore, clock, createId, haptics } = useRuntime();
  const profileId = useActiveProfile().id;
  return {
    getContext: (): ChangeContext => ({ now: clock.now(), createId }),
    readSchedules: () => recordStore.readCollection('doseSchedule', profileId),
    /** Writes `changes`, then shows `message` with the undo button. */
    async saveChanges(changes: RecordChanges, message: string) {
      const undoChanges = await applyChanges(recordStore, changes);
      haptics.signalSuccess();
      showToast(message, undoChanges);
    },
  };
}
