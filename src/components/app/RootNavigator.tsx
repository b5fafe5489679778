import { Stack } from 'expo-router';
import { useProfilesQuery } from '../../hooks/useProfiles';
import { useSessionStore } from '../../stores/sessionStore';
import { StatusScreen } from '../layout/StatusScreen';
import { QueryView } from '../ui/QueryView';

export function RootNavigator() {
  const session = useSessionStore((state) => state.session);
  const profilesQuery = useProfilesQuery();
  if (!profilesQuery.data) {
    return (
      <StatusScreen>
        <QueryView query={profilesQuery}>{() => null}</QueryView>
      </StatusScreen>
    );
  }

  const isRestored = session?.isRestored === true;
  const hasProfile = profilesQuery.data.length > 0;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isRestored && hasProfile}>
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={isRestored && !hasProfile}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={session !== undefined && !isRestored}>
        <Stack.Screen name="restore" />
      </Stack.Protected>
      <Stack.Protected guard={session === undefined}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
