import { useEffect, useMemo } from 'react';
import type { EntityType } from '../domain/records';
import { syncCalendarEvents } from '../services/calendar/calendarSync';
import { coalesceCalls } from '../services/reminders/coalesceCalls';
import { syncNotifications } from '../services/reminders/notificationSync';
import type { Runtime } from '../services/runtime';
import { showToast } from '../stores/toastStore';
import { useForeground } from './useForeground';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

interface DeviceTask {
  sync(runtime: Runtime): Promise<unknown>;
  service: 'notificationScheduler' | 'calendar';
  /** The records that `sync` reads. */
  entityTypes: EntityType[];
  failureMessage: string;
}

const notificationTask: DeviceTask = {
  sync: syncNotifications,
  service: 'notificationScheduler',
  entityTypes: ['profile', 'medication', 'doseSchedule', 'doseLog', 'visit'],
  failureMessage: 'アラームを設定できませんでした。アプリを開き直してください',
};

const calendarTask: DeviceTask = {
  sync: syncCalendarEvents,
  service: 'calendar',
  entityTypes: ['profile', 'visit'],
  failureMessage: '通院の予定をカレンダーに反映できませんでした',
};

/** Runs `task` at start, on foreground, and when its permission or one of its records changes. */
function useDeviceTask(task: DeviceTask) {
  const runtime = useRuntime();
  const { status } = usePermission(task.service);
  const requestRun = useMemo(
    () =>
      coalesceCalls(
        () => task.sync(runtime),
        () => showToast(task.failureMessage),
      ),
    [task, runtime],
  );

  useForeground(requestRun);
  useEffect(() => {
    if (status !== undefined) requestRun();
  }, [status, requestRun]);
  useEffect(
    () =>
      runtime.recordStore.subscribe((records) => {
        if (records.some(({ entityType }) => task.entityTypes.includes(entityType))) requestRun();
      }),
    [task, runtime, requestRun],
  );
}

/** A delivered notification names its profile, so it must not outlive that profile. */
function useDismissOnProfileDeletion() {
  const { recordStore, notificationScheduler } = useRuntime();
  useEffect(
    () =>
      recordStore.subscribe((records) => {
        if (!records.some(({ entityType, deleted }) => entityType === 'profile' && deleted)) return;
        notificationScheduler.dismissAll().catch(() => showToast('届いた通知を消せませんでした'));
      }),
    [recordStore, notificationScheduler],
  );
}

/** Reconciles the phone's notifications and calendar events with the store. */
export function useReminderSync() {
  useDeviceTask(notificationTask);
  useDeviceTask(calendarTask);
  useDismissOnProfileDeletion();
}
