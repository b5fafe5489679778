import { createContext, use } from 'react';
import { sortBy } from '../domain/collections';
import type { Profile } from '../domain/records';
import { useStoreQuery } from './useStoreQuery';

export const useProfilesQuery = () =>
  useStoreQuery(['profiles'], async (store) =>
    sortBy(await store.readAccountCollection('profile'), (profile) => profile.createdAt),
  );

interface ProfileState {
  profiles: Profile[];
  activeProfile: Profile;
}

export const ProfileContext = createContext<ProfileState | undefined>(undefined);

/** Available to the routes in `app/(diary)`, where at least one profile exists. */
export function useProfiles(): ProfileState {
  const state = use(ProfileContext);
  if (!state) throw new Error('useProfiles requires a route in app/(diary)');
  return state;
}

export const useActiveProfile = () => useProfiles().activeProfile;
