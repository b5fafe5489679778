import { useNotificationResponses } from '../../hooks/useNotificationResponses';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useTimeZoneNotice } from '../../hooks/useTimeZoneNotice';

export function ReminderTasks() {
  useReminderSync();
  useNotificationResponses();
  useTimeZoneNotice();
  return null;
}
