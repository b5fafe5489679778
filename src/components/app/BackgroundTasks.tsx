import { useReportFileCleanup } from '../../hooks/useReportFiles';
import { useSessionStore } from '../../stores/sessionStore';
import { ReminderTasks } from './ReminderTasks';
import { SyncTasks } from './SyncTasks';

/** Keeps the server and the phone's alarms and files consistent with the store while signed in. */
export function BackgroundTasks() {
  const isSignedIn = useSessionStore((state) => state.session !== undefined);
  useReportFileCleanup();
  if (!isSignedIn) return null;
  return (
    <>
      <SyncTasks />
      <ReminderTasks />
    </>
  );
}
