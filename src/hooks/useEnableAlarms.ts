import { requestConfirmation } from '../stores/confirmationStore';
import { useAction } from './useAction';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

const DEVICE_VALUE_NAME = 'hasOfferedExactAlarms';

/**
 * Returns the function to call after an alarm or reminder is saved switched on. It requests the
 * notification permission, offers Android's exact-alarm setting once, and never rejects.
 */
export function useEnableAlarms() {
  const { recordStore, systemSettings } = useRuntime();
  const permission = usePermission('notificationScheduler');

  async function offerExactAlarms() {
    if (!systemSettings.openExactAlarmSettings) return;
    if (await recordStore.readDeviceValue<boolean>(DEVICE_VALUE_NAME)) return;
    await recordStore.writeDeviceValue(DEVICE_VALUE_NAME, true);
    const isConfirmed = await requestConfirmation({
      title: '時間どおりにお知らせするために',
      message:
        '次の画面で「アラームとリマインダー」を許可してください。許可しないと、お知らせが1時間ほど遅れることがあります。',
      confirmLabel: '設定を開く',
      cancelLabel: 'あとで',
    });
    if (isConfirmed) await systemSettings.openExactAlarmSettings();
  }

  return useAction(async () => {
    if (await permission.request()) await offerExactAlarms();
  }, '通知の設定を開けませんでした。端末の設定から許可してください').run;
}
