import { useActiveProfile } from './useProfiles';
import { useStoreQuery } from './useStoreQuery';

/** The active profile's medicines, including stopped ones. */
export function useMedications() {
  const { id } = useActiveProfile();
  return useStoreQuery(['medications', id], (store) => store.readCollection('medication', id));
}
