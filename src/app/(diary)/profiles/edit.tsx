import { RecordLoader } from '../../../components/layout/RecordLoader';
import { ProfileForm } from '../../../components/profiles/ProfileForm';

export default function ProfileEditRoute() {
  return (
    <RecordLoader entityType="profile" title="プロフィール">
      {(profile) => <ProfileForm profile={profile} />}
    </RecordLoader>
  );
}
