import * as Notifications from 'expo-notifications';
import type {
  NotificationPayload,
  NotificationResponse,
  NotificationScheduler,
  PendingNotification,
} from '../notificationScheduler';
import type { Clock } from '../system';
import {
  DOSE_CATEGORY_ID,
  DOSE_CHANNEL_ID,
  doseActions,
  enableForegroundNotifications,
  GENERAL_CHANNEL_ID,
  registerChannelsAndCategory,
} from './notificationSetup';
import { createPermission } from './permission';

/** iOS rounds a trigger down to the second and rejects one that is not in the future. */
const MIN_LEAD_TIME_MS = 1000;

/**
 * `fireAt` is stored because iOS returns a trigger as an interval without its start. The payload
 * is JSON text so that both platforms return it unchanged.
 */
const toContentData = (fireAt: Date, payload: NotificationPayload) => ({
  fireAt: fireAt.toISOString(),
  payload: JSON.stringify(payload),
});

function parseRequest(request: Notifications.NotificationRequest): PendingNotification {
  const { fireAt, payload } = request.content.data as ReturnType<typeof toContentData>;
  return { id: request.identifier, fireAt: new Date(fireAt), payload: JSON.parse(payload) };
}

function parseResponse(response: Notifications.NotificationResponse): NotificationResponse {
  const { id, payload } = parseRequest(response.notification.request);
  const button = doseActions.find(({ identifier }) => identifier === response.actionIdentifier);
  return { id, action: button?.identifier ?? 'open', data: payload.data };
}

const listScheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);

export function createNotificationScheduler(clock: Clock): NotificationScheduler {
  enableForegroundNotifications();
  const registration = registerChannelsAndCategory();

  return {
    ...createPermission(Notifications.getPermissionsAsync, async () => {
      await registration;
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }),

    async schedule(id, fireAt, payload) {
      await registration;
      if (fireAt.getTime() - clock.now().getTime() < MIN_LEAD_TIME_MS) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title: payload.title,
          body: payload.body,
          sound: true,
          data: toContentData(fireAt, payload),
          ...(payload.hasDoseActions && {
            categoryIdentifier: DOSE_CATEGORY_ID,
            interruptionLevel: 'timeSensitive',
          }),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: payload.hasDoseActions ? DOSE_CHANNEL_ID : GENERAL_CHANNEL_ID,
        },
      });
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    // An inexact Android alarm stays scheduled past its time. It counts as delivered, so that
    // rescheduling does not cancel it before it fires.
    listPending: async () => (await listScheduled()).filter(({ fireAt }) => fireAt > clock.now()),

    async dismissAll() {
      const overdue = (await listScheduled()).filter(({ fireAt }) => fireAt <= clock.now());
      await Promise.all(
        overdue.map(({ id }) => Notifications.cancelScheduledNotificationAsync(id)),
      );
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribe(listener) {
      async function handleResponse(nativeResponse: Notifications.NotificationResponse) {
        // Otherwise the next subscription would receive this response again.
        Notifications.clearLastNotificationResponse();
        const response = parseResponse(nativeResponse);
        await listener(response);
        // Android keeps a notification after one of its buttons is pressed.
        await Notifications.dismissNotificationAsync(response.id);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) void handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
