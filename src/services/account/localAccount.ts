import { removeAllCalendarEvents } from '../calendar/calendarSync';
import { removeAllNotifications } from '../reminders/notificationSync';
import type { Runtime } from '../runtime';

/** Owns the store during an erasure, so that the next start completes an interrupted one. */
const ERASED_ACCOUNT_ID = 'erased';

/** From here on the phone is signed out, even if the app is killed before `eraseLocalAccount`. */
export const markAccountErased = ({ recordStore }: Runtime) =>
  recordStore.setAccountId(ERASED_ACCOUNT_ID);

/** Removes the token, records, files, alarms and calendar events. Call `markAccountErased` first. */
export async function eraseLocalAccount(runtime: Runtime) {
  // Without a token no task can start, and `stop` waits for those that have started.
  await runtime.tokenStorage.deleteToken();
  await runtime.syncEngine.stop();
  try {
    await removeAllCalendarEvents(runtime);
  } finally {
    // A calendar that refuses a deletion must not keep the health records on the phone.
    await runtime.fileStorage.removeAll();
    await runtime.recordStore.clear();
    await removeAllNotifications(runtime);
  }
}

/** Opens the store and returns the id of the account whose records it holds, if there is one. */
export async function openLocalAccount(runtime: Runtime): Promise<string | undefined> {
  const accountId = await runtime.recordStore.open();
  if (accountId === ERASED_ACCOUNT_ID) {
    await eraseLocalAccount(runtime);
    return undefined;
  }
  if (accountId === undefined) {
    // The iOS keychain survives a reinstall, and the store does not.
    await runtime.tokenStorage.deleteToken();
    // Notifications survive an Android device transfer, and a crash after `recordStore.clear`.
    await removeAllNotifications(runtime);
  }
  return accountId;
}
