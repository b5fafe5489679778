import type { ReactNode } from 'react';
import { ProfileContext, useProfiles } from '../../hooks/useProfiles';

interface ProfileScopeProps {
  profileId: string | undefined;
  children: ReactNode;
}

/** Makes a profile active for `children` only, because an alarm can belong to any profile. */
export function ProfileScope({ profileId, children }: ProfileScopeProps) {
  const state = useProfiles();
  const activeProfile = state.profiles.find(({ id }) => id === profileId) ?? state.activeProfile;
  return <ProfileContext value={{ ...state, activeProfile }}>{children}</ProfileContext>;
}
