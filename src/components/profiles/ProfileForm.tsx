import type { Profile } from '../../domain/records';
import { useDeleteProfile, useProfileForm } from '../../hooks/useProfileForm';
import { FormScreen } from '../layout/FormScreen';
import { ProfileFields } from './ProfileFields';

export function ProfileForm({ profile }: { profile: Profile | undefined }) {
  const form = useProfileForm(profile, 'child');
  const deletion = useDeleteProfile(form.complete);
  return (
    <FormScreen
      title={profile ? 'プロフィールを編集' : '家族を追加'}
      form={form}
      saveLabel="保存"
      deleteAction={
        profile && { label: 'このプロフィールを削除', onPress: () => deletion.run(profile) }
      }
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
