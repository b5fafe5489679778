import { toLocalDate } from '../domain/dates';
import { getMatchRange } from '../domain/doses/doseLogs';
import { mergeChanges, type RecordChanges } from '../domain/doses/scheduleChanges';
import type { Visit } from '../domain/records';
import {
  completeVisit,
  createCompletionInput,
  listAcceptedOffers,
  parseCompletionInput,
  recordInfusions,
  type Completion,
  type CompletionInput,
} from '../domain/visits/visitCompletion';
import { isCalendarEnabled } from '../services/calendar/calendarSync';
import { readTreatment } from '../services/queries/treatment';
import { applyChanges } from '../services/storage/recordChanges';
import { showToast } from '../stores/toastStore';
import { useAskToMoveSeries } from './useAskToMoveSeries';
import { useCalendarSetting } from './useCalendarSetting';
import { useEnableAlarms } from './useEnableAlarms';
import { useForm } from './useForm';
import { useRuntime } from './useRuntime';
import { useStoreQuery } from './useStoreQuery';

/** The treatment around `takenAt`, for `listInfusionOffers`. */
export function useInfusionTreatment(profileId: string, takenAt: Date) {
  const range = getMatchRange(takenAt);
  return useStoreQuery(['infusionTreatment', profileId, range], (store) =>
    readTreatment(store, profileId, range),
  );
}

/** Saves the done visit, the next visit and the infusion logs in one write. */
export function useCompletionForm(visit: Visit) {
  const { recordStore, createId, clock, haptics } = useRuntime();
  const enableAlarms = useEnableAlarms();
  const askToMoveSeries = useAskToMoveSeries();
  const applyCalendarSetting = useCalendarSetting();

  async function createInfusionChanges(completion: Completion): Promise<RecordChanges[]> {
    if (visit.visitType !== 'infusion') return [];
    const range = getMatchRange(new Date(completion.startAt));
    const treatment = await readTreatment(recordStore, visit.profileId, range);
    const doses = listAcceptedOffers(treatment, completion, clock.now()).flatMap(
      ({ dose }) => dose ?? [],
    );
    return [
      { saved: recordInfusions(treatment, completion, clock.now(), createId), deleted: [] },
      ...(await askToMoveSeries(doses, toLocalDate(completion.startAt))),
    ];
  }

  return useForm<CompletionInput, Completion>({
    initialValues: createCompletionInput(visit, clock.now()),
    parse: parseCompletionInput,
    save: async (completion) => {
      const hasCalendarEvent = await isCalendarEnabled(recordStore, visit.id);
      const infusionChanges = await createInfusionChanges(completion);
      const { done, next } = completeVisit(visit, completion, createId);
      const saved = next ? [done, next] : [done];
      await applyChanges(recordStore, mergeChanges([{ saved, deleted: [] }, ...infusionChanges]));
      haptics.signalSuccess();
      showToast(next ? '通院を記録し、次回の予定を追加しました' : '通院を記録しました');
      if (!next) return;
      await applyCalendarSetting(next, hasCalendarEvent);
      if (next.reminderMinutesBefore !== undefined) void enableAlarms();
    },
  });
}
