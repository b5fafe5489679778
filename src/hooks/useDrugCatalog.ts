import { useMemo } from 'react';
import { getDrugKeys, isFabryProduct, listPastProducts } from '../domain/catalog/drugProducts';
import type { Medication } from '../domain/records';
import { loadBundledProducts, loadDrugProducts } from '../services/catalog/drugCatalog';
import { useSearchIndex } from './useSearchIndex';

/** The drug search index, and the products to offer before the user types. */
export function useDrugCatalog(medications: readonly Medication[] | undefined) {
  const index = useSearchIndex('drugs', loadDrugProducts, getDrugKeys);
  const fabryProducts = useMemo(() => loadBundledProducts().filter(isFabryProduct), []);
  const pastProducts = useMemo(
    () => (medications ? listPastProducts(loadDrugProducts(), medications) : []),
    [medications],
  );
  return { index, fabryProducts, pastProducts };
}
