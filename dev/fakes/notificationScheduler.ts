import type {
  NotificationAction,
  NotificationResponse,
  NotificationScheduler,
  PendingNotification,
} from '../../src/services/device/notificationScheduler';
import type { Clock } from '../../src/services/device/system';
import { createFakePermission } from './system';

type Listener = (response: NotificationResponse) => Promise<void>;

export function createFakeNotificationScheduler(clock: Clock) {
  const notifications = new Map<string, PendingNotification>();
  const permission = createFakePermission();
  let listener: Listener | undefined;
  let launchResponse: NotificationResponse | undefined;

  const scheduler: NotificationScheduler = {
    ...permission,
    schedule: async (id, fireAt, payload) => {
      if (fireAt > clock.now()) notifications.set(id, { id, fireAt, payload });
    },
    cancel: async (id) => void notifications.delete(id),
    listPending: async () =>
      [...notifications.values()].filter(({ fireAt }) => fireAt > clock.now()),
    dismissAll: async () => listDelivered().forEach(({ id }) => notifications.delete(id)),
    subscribe: (nextListener) => {
      listener = nextListener;
      if (launchResponse) void nextListener(launchResponse);
      launchResponse = undefined;
      return () => void (listener = undefined);
    },
  };

  /** Returns the notifications whose time has come. */
  const listDelivered = () =>
    [...notifications.values()].filter(({ fireAt }) => fireAt <= clock.now());

  /** Responds to a notification. While the app is not running, the response waits for its launch. */
  async function fireTap({ id, payload }: PendingNotification, action: NotificationAction) {
    const response = { id, action, data: payload.data };
    notifications.delete(id);
    if (listener) await listener(response);
    else launchResponse = response;
  }

  return { ...permission, ...scheduler, listDelivered, fireTap };
}
