import {
  addHonorific,
  parseProfileInput,
  type ProfileContent,
  type ProfileInput,
} from '../domain/profiles';
import type { Profile } from '../domain/records';
import { requestConfirmation } from '../stores/confirmationStore';
import { showToast } from '../stores/toastStore';
import { DELETION_FAILURE_MESSAGE, useAction } from './useAction';
import { useForm } from './useForm';
import { useUpdatePreferences } from './usePreferences';
import { useRuntime } from './useRuntime';

/** Edits `profile`, or creates a profile and makes it the active one. */
export function useProfileForm(profile: Profile | undefined, defaultRelation: Profile['relation']) {
  const { recordStore, createId, clock } = useRuntime();
  const updatePreferences = useUpdatePreferences();
  return useForm<ProfileInput, ProfileContent>({
    initialValues: {
      displayName: profile?.displayName ?? '',
      birthYear: profile?.birthYear?.toString() ?? '',
      sex: profile?.sex,
      relation: profile?.relation ?? defaultRelation,
      diagnosed: profile?.diagnosed ?? 'unknown',
    },
    parse: parseProfileInput,
    save: async (content) => {
      const { id, createdAt } = profile ?? { id: createId(), createdAt: clock.now().toISOString() };
      await recordStore.saveRecords([{ entityType: 'profile', id, createdAt, ...content }]);
      if (!profile) updatePreferences({ activeProfileId: id });
      showToast('プロフィールを保存しました');
    },
  });
}

export function useDeleteProfile(onDeleted: () => void) {
  const { recordStore } = useRuntime();
  return useAction(async (profile: Profile) => {
    const isConfirmed = await requestConfirmation({
      title: `${addHonorific(profile.displayName)}のプロフィールを削除しますか？`,
      message:
        '症状・お薬・食事・通院・バイタル・レポートの記録も、すべての端末から削除されます。元には戻せません。',
      confirmLabel: '記録ごと削除する',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recordStore.deleteRecords([profile]);
    showToast('プロフィールを削除しました');
    onDeleted();
  }, DELETION_FAILURE_MESSAGE);
}
