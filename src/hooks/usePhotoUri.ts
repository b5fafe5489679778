import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { getPhotoUri } from '../services/photos/photoFiles';
import { useRuntime } from './useRuntime';

const KEY_PREFIX = 'photo';

/** The URI of a meal's photo, downloaded on demand. The query is idle while `key` is undefined. */
export function usePhotoUri(profileId: string, key: string | undefined) {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [KEY_PREFIX, profileId, key],
    queryFn: key === undefined ? skipToken : () => getPhotoUri(runtime, { profileId, key }),
    // The system may purge the cached file at any time.
    staleTime: 0,
  });
}

/** Follows the files that an upload has moved, and retries the downloads that failed. */
export const refreshPhotoUris = (queryClient: QueryClient) =>
  queryClient.invalidateQueries({ queryKey: [KEY_PREFIX] }, { cancelRefetch: false });
