import { sortBy } from '../collections';
import { getDefaultRoute, isActive, type Route } from '../medicines/medication';
import type { Medication } from '../records';
import type { SearchKeys } from './catalogSearch';

/** One entry of the drug list. Text is in NFKC. */
export interface DrugProduct {
  name: string;
  reading?: string;
  /** For an over-the-counter product this is only part of the composition, so it is not shown. */
  ingredient?: string;
  strength?: string;
  unit?: string;
  /** As listed. The lists do not tell an infusion from an injection. */
  route: Exclude<Route, 'infusion'>;
  /** 9 digits, unique. Over-the-counter products have no codes. */
  receiptCode?: string;
  /** 12 characters. Products under one unified name share it. */
  priceListCode?: string;
  isOtc?: boolean;
}

export const drugCredits = [
  '「医薬品マスター」（厚生労働省・社会保険診療報酬支払基金）を加工して作成',
  '「薬価基準収載品目リスト」（厚生労働省）を加工して作成',
  '「セルフメディケーション税制対象品目一覧」（厚生労働省）を加工して作成',
];

export const getDrugKeys = ({ name, reading, ingredient }: DrugProduct): SearchKeys => ({
  primary: reading ? [name, reading] : [name],
  secondary: ingredient?.split('、'),
});

/** The bundled products come first, so they rank first among equal matches. */
export function mergeProducts(bundled: readonly DrugProduct[], imported: readonly DrugProduct[]) {
  const bundledCodes = new Set(bundled.map(({ receiptCode }) => receiptCode));
  return [...bundled, ...imported.filter(({ receiptCode }) => !bundledCodes.has(receiptCode))];
}

export const isFabryProduct = ({ ingredient = '' }: DrugProduct) =>
  /アガルシダーゼ|ミガーラスタット/.test(ingredient);

const MAX_PAST_PRODUCT_COUNT = 5;

/** Returns the products of the most recently stopped medicines that are not active again. */
export function listPastProducts(
  products: readonly DrugProduct[],
  medications: readonly Medication[],
) {
  const activeNames = new Set(medications.filter(isActive).map(({ name }) => name));
  const stopped = sortBy(medications, ({ endDate = '' }) => endDate)
    .reverse()
    .filter(({ name }) => !activeNames.has(name));
  const names = [...new Set(stopped.map(({ name }) => name))];
  const matches = products.filter(({ name }) => names.includes(name));
  return sortBy(matches, ({ name }) => names.indexOf(name)).slice(0, MAX_PAST_PRODUCT_COUNT);
}

export const getProductRoute = ({ name, route }: DrugProduct): Route =>
  route === 'injection' && getDefaultRoute(name) === 'infusion' ? 'infusion' : route;

/** The listed unit of an ointment or of eye drops measures the container, not a dose. */
export const getDoseUnit = ({ route, unit }: DrugProduct) =>
  route === 'topical' && unit !== '枚' && unit !== '個' ? undefined : unit;

/** The line under a product's name. */
export const describeProduct = ({ isOtc, ingredient, strength }: DrugProduct) =>
  isOtc
    ? '市販薬'
    : [ingredient?.replace(/\(遺伝子組換え\).*/, ''), strength].filter(Boolean).join('・');
