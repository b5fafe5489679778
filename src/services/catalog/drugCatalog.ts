/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers loading to first use. */
import { mergeProducts, type DrugProduct } from '../../domain/catalog/drugProducts';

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
