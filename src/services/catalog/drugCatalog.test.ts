import { buildSearchIndex, searchCatalog } from '../../domain/catalog/catalogSearch';
import {
  getDoseUnit,
  getDrugKeys,
  getProductRoute,
  isFabryProduct,
  listPastProducts,
  mergeProducts,
} from '../../domain/catalog/drugProducts';
import type { Medication } from '../../domain/records';
import { loadBundledProducts, loadDrugProducts } from './drugCatalog';

const products = loadBundledProducts();

test('the bundled list has at least 600 distinct products', () => {
  expect(new Set(products.map(({ name }) => name)).size).toBeGreaterThanOrEqual(600);
});

test('exactly the prescription products have a receipt code', () => {
  const isValid = ({ isOtc, receiptCode = '' }: (typeof products)[number]) =>
    isOtc ? receiptCode === '' : /^\d{9}$/.test(receiptCode);
  expect(products.filter((product) => !isValid(product))).toEqual([]);
});

test('five of the six Fabry products are infusions, and ガラフォルド is oral', () => {
  const routes = products.filter(isFabryProduct).map(getProductRoute);
  expect(routes).toEqual(['infusion', 'infusion', 'infusion', 'oral', 'infusion', 'infusion']);
});

test.each([
  ['がらふぉるど', 'ガラフォルドカプセル123mg'],
  ['ﾌｧﾌﾞﾗｻﾞｲﾑ 35', 'ファブラザイム点滴静注用35mg'],
  ['みがーらすたっと', 'ガラフォルドカプセル123mg'],
  ['かろなーる５００', 'カロナール錠500'],
  ['ろきそにんｓ', 'ロキソニンS'],
  ['つむら かっこんとう', 'ツムラ葛根湯エキス顆粒(医療用)'],
])('the best match for %s is %s', async (query, name) => {
  const index = await buildSearchIndex(products, getDrugKeys);
  expect(searchCatalog(index, query).items[0]?.name).toBe(name);
});

test('a bottle of eye drops is not proposed as the unit of a dose', () => {
  expect(getDoseUnit({ name: 'ミホン点眼液', route: 'topical', unit: '瓶' })).toBeUndefined();
});

test('the full list starts with the bundled products, with or without an import', () => {
  expect(loadDrugProducts().slice(0, products.length)).toEqual(products);
});

test('an imported product does not repeat a bundled one', () => {
  const added = { name: 'ミホン錠', route: 'oral', receiptCode: '699900001' } as const;
  const imported = [{ ...added, receiptCode: products[0]?.receiptCode }, added];
  expect(mergeProducts(products, imported)).toEqual([...products, added]);
});

test('past products are the stopped ones, most recent first', () => {
  const medications = [
    { name: 'カロナール錠200', endDate: '2026-03-01' },
    { name: 'ロキソニンS', endDate: '2026-09-01' },
    { name: 'テグレトール錠100mg', endDate: '2026-10-01' },
    { name: 'テグレトール錠100mg' },
  ] as Medication[];
  const names = listPastProducts(products, medications).map(({ name }) => name);
  expect(names).toEqual(['ロキソニンS', 'カロナール錠200']);
});
