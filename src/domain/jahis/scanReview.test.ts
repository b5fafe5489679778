import { createScannedDrug } from '../../../test/support/scannedDrugs';
import type { DrugProduct } from '../catalog/drugProducts';
import type { Medication } from '../records';
import type { ScannedDrug } from './notebook';
import { createReviewItems, parseReviewItems } from './scanReview';

const product: DrugProduct = {
  name: 'レイダイ錠200',
  strength: '200mg',
  route: 'oral',
  receiptCode: '699900001',
  priceListCode: '9999001F1011',
};

const reviewDrugs = (drugs: Partial<ScannedDrug>[], medications: Partial<Medication>[] = []) =>
  createReviewItems(drugs.map(createScannedDrug), {
    medications: medications as Medication[],
    products: [product],
    today: '2027-01-10',
  });

const listFlags = (...args: Parameters<typeof reviewDrugs>) =>
  reviewDrugs(...args).map(({ isSelected, duplicate }) => [isSelected, duplicate]);

test('a medicine that is already active is flagged and not selected', () => {
  expect(listFlags([{}], [{ name: 'ミホン錠１０ｍｇ' }])).toEqual([[false, 'active']]);
});

test('a stopped medicine is selected again', () => {
  const stopped = { name: 'ミホン錠10mg', endDate: '2026-12-01' };
  expect(listFlags([{}], [stopped])).toEqual([[true, undefined]]);
});

test('equal names on one date are flagged and only the first is selected', () => {
  expect(listFlags([{}, {}])).toEqual([
    [true, 'sameDate'],
    [false, 'sameDate'],
  ]);
});

test('an older dispensing of the same drug is a duplicate of the newer one', () => {
  expect(listFlags([{ dispensedOn: '2026-12-01' }, {}])).toEqual([
    [true, undefined],
    [false, 'newer'],
  ]);
});

test.each<[string, Partial<ScannedDrug>]>([
  ['an older dispensing', { dispensedOn: '2026-12-01' }],
  ['a material', { form: 'material' }],
  ['a container', { name: '軟膏容器', form: 'other' }],
  ['an over-the-counter drug', { isOtc: true, dispensedOn: undefined }],
])('%s is listed but not selected', (_, fields) => {
  expect(listFlags([{}, { name: '別の品目', ...fields }])[1]).toEqual([false, undefined]);
});

test.each<[string, Partial<ScannedDrug>]>([
  ['receipt code', { code: { type: 'receipt', value: '699900001' } }],
  ['YJ code', { code: { type: 'yj', value: '9999001F1011' } }],
  ['name', { name: 'レイダイ錠200' }],
])('the drug list supplies the code and strength by %s', (_, fields) => {
  expect(reviewDrugs([fields])[0]?.details).toMatchObject({
    drugCode: '699900001',
    strength: '200mg',
  });
});

test('a HOT code is not taken for a receipt code', () => {
  const [item] = reviewDrugs([{ code: { type: 'hot', value: '699900001' } }]);
  expect(item?.details.drugCode).toBeUndefined();
});

test('a 点滴静注 product is an infusion although its form is injection', () => {
  const [item] = reviewDrugs([{ name: 'ミホン点滴静注用35mg', form: 'injection' }]);
  expect(item?.details.route).toBe('infusion');
});

test('a dose that cannot be derived blocks saving', () => {
  const { errors } = parseReviewItems(reviewDrugs([{ usage: '分3 毎食後' }]));
  expect(errors).toEqual({ 0: '1回の量を入力してください' });
});

test('days that cannot be derived block saving', () => {
  const { errors } = parseReviewItems(reviewDrugs([{ supplements: ['透析日'] }]));
  expect(errors).toEqual({ 0: '使う日を選んでください' });
});

test('an incomplete drug that is not selected does not block saving', () => {
  const items = reviewDrugs([{}, { name: '針', form: 'material', usage: '' }]);
  expect(parseReviewItems(items).value).toHaveLength(1);
});
