import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { addHonorific } from '../domain/profiles';
import type { NotificationTarget } from '../domain/reminders/notificationPlan';
import { SNOOZE_MESSAGE } from '../domain/reminders/snooze';
import type { NotificationResponse } from '../services/device/notificationScheduler';
import { applyDoseAction, type DoseAction } from '../services/reminders/doseActions';
import { showToast } from '../stores/toastStore';
import { SAVE_FAILURE_MESSAGE } from './useAction';
import { useUpdatePreferences } from './usePreferences';
import { useProfilesQuery } from './useProfiles';
import { useRuntime } from './useRuntime';

const describeAction = (action: DoseAction, name: string) =>
  ({
    taken: `${name}のお薬を記録しました`,
    skipped: `${name}のお薬をスキップしました`,
    snooze: SNOOZE_MESSAGE,
  })[action];

/** Handles taps on notifications and their buttons, including the one that launched the app. */
export function useNotificationResponses() {
  const runtime = useRuntime();
  const updatePreferences = useUpdatePreferences();
  const profiles = useProfilesQuery().data;

  const handleResponse = useEffectEvent(async ({ action, data }: NotificationResponse) => {
    const target = data as NotificationTarget;
    if (target.kind === 'app') return;
    const { profileId } = target;
    const profile = profiles?.find(({ id }) => id === profileId);
    if (!profile) {
      showToast('このお知らせのプロフィールは削除されています');
    } else if (target.kind === 'visit') {
      // The visit's screen and its report show the active profile.
      updatePreferences({ activeProfileId: profileId });
      router.push({ pathname: '/visit/detail', params: { id: target.visitId } });
    } else if (action === 'open') {
      const doseIds = target.doseIds.join(',');
      router.push({ pathname: '/dose/take', params: { profileId, doseIds } });
    } else {
      const doses = await applyDoseAction(runtime, target, action);
      showToast(
        doses.length > 0
          ? describeAction(action, addHonorific(profile.displayName))
          : 'このお薬はすでに記録されているか、予定が変わっています',
      );
    }
  });

  // The root navigator mounts once the profiles are read, and drops any navigation before that.
  const isNavigatorMounted = profiles !== undefined;
  useEffect(() => {
    if (!isNavigatorMounted) return undefined;
    return runtime.notificationScheduler.subscribe((response) =>
      handleResponse(response).catch(() => showToast(SAVE_FAILURE_MESSAGE)),
    );
  }, [runtime, isNavigatorMounted]);
}
