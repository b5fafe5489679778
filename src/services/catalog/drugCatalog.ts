import { mergeProducts, type DrugProduct } from '../../domain/catalog/drugProducts';

/** `require` defers loading from start-up to the first call. */
export const loadBundledProducts = (): DrugProduct[] =>
  require('../../../assets/drugs/bundled.json');

/** `npm run catalog:import` writes this file. To Metro, a `require` inside `try` is optional. */
function loadImportedProducts(): DrugProduct[] {
  try {
    return require('../../../assets/drugs/imported.json');
  } catch {
    return [];
  }
}

export const loadDrugProducts = () => mergeProducts(loadBundledProducts(), loadImportedProducts());
