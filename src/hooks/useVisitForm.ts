import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Visit } from '../domain/records';
import {
  createVisitInput,
  getDefaultStart,
  parseVisitInput,
  toVisitInput,
  type ParsedVisit,
  type VisitInput,
} from '../domain/visits/visitInput';
import { showToast } from '../stores/toastStore';
import { useCalendarSetting } from './useCalendarSetting';
import { useEnableAlarms } from './useEnableAlarms';
import { useForm } from './useForm';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';

/** Edits `visit`, or creates one with the route's `status` and `date` parameters. */
export function useVisitForm(visit: Visit | undefined, wasCalendarEnabled: boolean) {
  const { recordStore, createId, clock, haptics } = useRuntime();
  const params = useLocalSearchParams<{ status?: string; date?: string }>();
  const profileId = useActiveProfile().id;
  const enableAlarms = useEnableAlarms();
  const applyCalendarSetting = useCalendarSetting();
  const [base] = useState(
    () => visit ?? { entityType: 'visit' as const, id: createId(), profileId },
  );

  const form = useForm<VisitInput, ParsedVisit>({
    initialValues: visit
      ? toVisitInput(visit, wasCalendarEnabled)
      : createVisitInput(params.status === 'done' ? 'done' : 'planned', clock.now(), params.date),
    parse: (values, now) => parseVisitInput(values, now, visit?.startAt),
    save: async ({ isCalendarEnabled, ...content }) => {
      await recordStore.saveRecords([{ ...base, ...content }]);
      haptics.signalSuccess();
      showToast(content.status === 'done' ? '記録を保存しました' : '予定を保存しました');
      if (content.status !== 'planned') return;
      await applyCalendarSetting(base, isCalendarEnabled);
      if (content.reminderMinutesBefore !== undefined) void enableAlarms();
    },
  });

  /** Also resets a new visit's time when `status` does not allow it. */
  function changeStatus(status: Visit['status']) {
    const now = clock.now();
    const isTimeAllowed = form.values.startAt > now === (status === 'planned');
    form.setValue('status', status);
    if (!visit && !isTimeAllowed) form.setValue('startAt', getDefaultStart(status, now));
  }

  return { ...form, changeStatus };
}
