import pLimit from 'p-limit';
import type { Runtime } from '../runtime';

/** The phone has one list of pending notifications, so changes to it run one at a time. */
const serialize = pLimit(1);

/** Call it after the store is cleared. It waits for any rescheduling that is in progress. */
export const removeAllNotifications = ({
  notificationScheduler,
}: Pick<Runtime, 'notificationScheduler'>) =>
  serialize(async () => {
    for (const { id } of await notificationScheduler.listPending()) {
      await notificationScheduler.cancel(id);
    }
    await notificationScheduler.dismissAll();
  });
