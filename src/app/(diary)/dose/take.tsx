import { useLocalSearchParams } from 'expo-router';
import { ProfileScope } from '../../../components/medicines/ProfileScope';
import { TakeDialogLoader } from '../../../components/medicines/TakeDialogLoader';
import { isDoseId } from '../../../domain/doses/doses';

export default function TakeDoseRoute() {
  const { profileId, doseIds = '' } = useLocalSearchParams<{
    profileId?: string;
    doseIds?: string;
  }>();
  return (
    <ProfileScope profileId={profileId}>
      <TakeDialogLoader key={doseIds} doseIds={doseIds.split(',').filter(isDoseId)} />
    </ProfileScope>
  );
}
