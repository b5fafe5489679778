import { useQuery } from '@tanstack/react-query';
import { buildSearchIndex, type SearchKeys } from '../domain/catalog/catalogSearch';
import { yieldToEventLoop } from '../services/eventLoop';

/** Indexes a bundled catalog on first use. `loadItems` calls `require`, which keeps it out of start-up. */
export function useSearchIndex<Item>(
  catalogName: string,
  loadItems: () => readonly Item[],
  getKeys: (item: Item) => SearchKeys,
) {
  return useQuery({
    queryKey: ['searchIndex', catalogName],
    queryFn: async () => {
      await yieldToEventLoop();
      return buildSearchIndex(loadItems(), getKeys, yieldToEventLoop);
    },
    structuralSharing: false,
  });
}
