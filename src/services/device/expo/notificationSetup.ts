import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { SNOOZE_MINUTES } from '../../../domain/reminders/snooze';
import type { NotificationAction } from '../notificationScheduler';

export const DOSE_CATEGORY_ID = 'dose';
export const DOSE_CHANNEL_ID = 'dose';
export const GENERAL_CHANNEL_ID = 'general';

export const doseActions = [
  { identifier: 'taken', buttonTitle: '飲んだ・使った' },
  { identifier: 'skipped', buttonTitle: 'スキップ' },
  { identifier: 'snooze', buttonTitle: `${SNOOZE_MINUTES}分後` },
] as const satisfies { identifier: NotificationAction; buttonTitle: string }[];

const channels = [
  { id: DOSE_CHANNEL_ID, name: 'お薬の時間' },
  { id: GENERAL_CHANNEL_ID, name: '通院の予定とお知らせ' },
];

/** Without a handler, a notification that fires in the foreground is discarded. */
export function enableForegroundNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Must precede the permission prompt and the first `scheduleNotificationAsync`. */
export async function registerChannelsAndCategory() {
  if (Platform.OS === 'android') {
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    // iOS defaults `opensAppToForeground` to false, and then suspends the app before it can save.
    doseActions.map((action) => ({ ...action, options: { opensAppToForeground: true } })),
  );
}
