import { readLatestVitals } from '../services/queries/latestVitals';
import { useActiveProfile } from './useProfiles';
import { useStoreQuery } from './useStoreQuery';

export function useLatestVitals() {
  const profileId = useActiveProfile().id;
  return useStoreQuery(['latestVitals', profileId], (store) => readLatestVitals(store, profileId));
}
