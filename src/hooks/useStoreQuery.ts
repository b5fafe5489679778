import { useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import type { PagedType } from '../services/storage/recordReader';
import type { RecordStore } from '../services/storage/recordStore';
import { useRuntime } from './useRuntime';

const KEY_PREFIX = 'records';
const PAGE_SIZE = 30;

/** What `QueryView` needs of a query. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Reads from the store, and again after every write. `key` lists every input of `read`. */
export function useStoreQuery<Data>(
  key: readonly unknown[],
  read: (store: RecordStore) => Promise<Data>,
) {
  const { recordStore } = useRuntime();
  return useQuery({ queryKey: [KEY_PREFIX, ...key], queryFn: () => read(recordStore) });
}

/** Reads from the store once per mount, for the initial values of a form. */
export function useStoreSnapshot<Data>(
  key: readonly unknown[],
  read: (store: RecordStore) => Promise<Data>,
) {
  const { recordStore } = useRuntime();
  return useQuery({ queryKey: ['snapshot', ...key], queryFn: () => read(recordStore), gcTime: 0 });
}

/** Reads a profile's records newest first. `fetchNextPage` appends older ones to `data`. */
export function useRecordPages<Type extends PagedType>(entityType: Type, profileId: string) {
  const { recordStore } = useRuntime();
  return useInfiniteQuery({
    queryKey: [KEY_PREFIX, 'pages', entityType, profileId],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      recordStore.readPage(entityType, profileId, { minCount: PAGE_SIZE, cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
  });
}

/** Drops the results that no screen displays and reads the others again. */
export async function refreshStoreQueries(queryClient: QueryClient) {
  const queryKey = [KEY_PREFIX];
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidation alone reuses a first read that is in flight, which may predate the write.
  await queryClient.cancelQueries({ queryKey }, { revert: false, silent: true });
  await queryClient.invalidateQueries({ queryKey });
}
