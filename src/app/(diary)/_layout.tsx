import { Stack } from 'expo-router';
import { ProfileContext, useProfilesQuery } from '../../hooks/useProfiles';
import { usePreferenceStore } from '../../stores/preferenceStore';

export const unstable_settings = { anchor: '(tabs)' };

export default function DiaryLayout() {
  const profiles = useProfilesQuery().data ?? [];
  const activeProfileId = usePreferenceStore((state) => state.activeProfileId);
  const activeProfile = profiles.find(({ id }) => id === activeProfileId) ?? profiles[0];
  if (!activeProfile) return null;
  return (
    <ProfileContext value={{ profiles, activeProfile }}>
      <Stack screenOptions={{ headerShown: false }} />
    </ProfileContext>
  );
}
