import { useMemo } from 'react';
import { mergeFoodIndexes } from '../domain/meals/food';
import { findFood, getItemSearchKeys, loadCatalogItems } from '../services/meals/foodCatalog';
import { readRecentFoodIndex } from '../services/queries/meals';
import { useActiveProfile } from './useProfiles';
import { useSearchIndex } from './useSearchIndex';
import { useStoreSnapshot } from './useStoreQuery';

/** The food catalog's index, with the active profile's recent foods first, and its suggestions. */
export function useFoodSearch() {
  const profileId = useActiveProfile().id;
  const catalog = useSearchIndex('foods', loadCatalogItems, getItemSearchKeys);
  const recent = useStoreSnapshot(['recentFoods', profileId], (store) =>
    readRecentFoodIndex(store, profileId),
  );

  const { index, recentItems, commonItems } = useMemo(() => {
    if (!catalog.data || recent.isPending) return { recentItems: [], commonItems: [] };
    // The catalog remains searchable when the recent meals cannot be read.
    const recentIndex = recent.data ?? [];
    const mergedIndex = mergeFoodIndexes(recentIndex, catalog.data);
    const items = mergedIndex.map(({ item }) => item);
    return {
      index: mergedIndex,
      recentItems: items.slice(0, recentIndex.length),
      commonItems: items.slice(recentIndex.length).filter((item) => findFood(item)?.isCommon),
    };
  }, [catalog.data, recent.data, recent.isPending]);

  return {
    index: { data: index, isError: catalog.isError, refetch: catalog.refetch },
    recentItems,
    commonItems,
  };
}
