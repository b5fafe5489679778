import { addSnooze } from '../../domain/reminders/snooze';
import { readSnoozes, SNOOZES_VALUE_NAME } from '../queries/agendas';
import { syncNotifications, type ReminderRuntime } from './notificationSync';

/** Notifies again for `doseIds` after `SNOOZE_MINUTES`, on this device only. */
export async function snoozeDoses(runtime: ReminderRuntime, profileId: string, doseIds: string[]) {
  const { recordStore, clock } = runtime;
  const snoozes = addSnooze(await readSnoozes(recordStore), { profileId, doseIds }, clock.now());
  await recordStore.writeDeviceValue(SNOOZES_VALUE_NAME, snoozes);
  await syncNotifications(runtime);
}
