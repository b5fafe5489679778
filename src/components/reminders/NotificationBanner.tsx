import { useEnableAlarms } from '../../hooks/useEnableAlarms';
import { usePermission } from '../../hooks/usePermission';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';

/** Warns while notifications are not allowed. Render it where a saved alarm or reminder is on. */
export function NotificationBanner() {
  const { systemSettings } = useRuntime();
  const { status } = usePermission('notificationScheduler');
  const enableAlarms = useEnableAlarms();
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      icon="bell-off-outline"
      tone="error"
      message="通知が許可されていないため、アラームやお知らせは鳴りません。"
      action={
        status === 'denied'
          ? { label: '端末の設定を開く', onPress: () => systemSettings.openAppSettings() }
          : { label: '通知を許可する', onPress: enableAlarms }
      }
    />
  );
}
