import pLimit from 'p-limit';
import { planNotifications } from '../../domain/reminders/notificationPlan';
import { readAgendas } from '../queries/agendas';
import type { Runtime } from '../runtime';

export type ReminderRuntime = Pick<Runtime, 'notificationScheduler' | 'recordStore' | 'clock'>;

/** The phone has one list of pending notifications, so changes to it run one at a time. */
const serialize = pLimit(1);

/** Sets the phone's pending notifications to the result of `planNotifications`. */
export const syncNotifications = ({ notificationScheduler, recordStore, clock }: ReminderRuntime) =>
  serialize(async () => {
    const now = clock.now();
    const plan = planNotifications(await readAgendas(recordStore, now), now);
    const plannedIds = new Set(plan.map(({ id }) => id));
    // Cancelling comes first, so that the count never exceeds the system's limit.
    for (const { id } of await notificationScheduler.listPending()) {
      if (!plannedIds.has(id)) await notificationScheduler.cancel(id);
    }
    if ((await notificationScheduler.getPermission()) !== 'granted') return;

    // Pending ones are scheduled again, because Android also lists alarms that it has dropped.
    for (const { id, fireAt, title, body, target } of plan) {
      const payload = { title, body, hasDoseActions: target.kind === 'doses', data: target };
      await notificationScheduler.schedule(id, new Date(fireAt), payload);
    }
  });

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
