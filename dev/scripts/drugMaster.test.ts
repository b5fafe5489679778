import { parseDrugMaster } from './drugMaster';
import { extractOnlyFile } from './zip';

/** Returns a quoted row of a fictional product. `overrides` is keyed by one-based column. */
function createRow(overrides: Record<number, string> = {}) {
  const cells: Record<number, string> = {
    1: '0',
    3: '699900001',
    5: 'ミホン錠３００　３００ｍｇ',
    7: 'ﾐﾎﾝｼﾞｮｳ300',
    10: '錠',
    28: '1',
    32: '9999001F1011',
    35: 'ミホン錠３００',
    38: '【般】レイダイ錠３００ｍｇ',
    41: '0',
    ...overrides,
  };
  return `${Array.from({ length: 42 }, (_, index) => `"${cells[index + 1] ?? ''}"`).join()}\r\n`;
}

test('a row becomes a product in NFKC', () => {
  expect(parseDrugMaster(createRow())).toEqual([
    {
      name: 'ミホン錠300',
      reading: 'ミホンジョウ300',
      ingredient: 'レイダイ錠300mg',
      strength: '300mg',
      unit: '錠',
      route: 'oral',
      receiptCode: '699900001',
      priceListCode: '9999001F1011',
    },
  ]);
});

test('an appended volume is not a strength', () => {
  const [product] = parseDrugMaster(createRow({ 5: 'ミホン錠３００　５ｍＬ' }));
  expect(product?.strength).toBeUndefined();
});

test.each([
  ['a row without a price list code', { 32: '' }],
  ['a billing duplicate', { 41: '699900001' }],
  ['a withdrawn row', { 1: '9' }],
])('%s is skipped', (_, overrides) => {
  const text = createRow() + createRow({ 3: '679900001', ...overrides });
  expect(parseDrugMaster(text)).toHaveLength(1);
});

test('a header, empty rows and the EOF byte are skipped', () => {
  const text = `${createRow({ 3: '医薬品コード' })}\r\n${createRow()},,,\n\x1a`;
  expect(parseDrugMaster(text)).toHaveLength(1);
});

test('a short row is rejected with its line number', () => {
  expect(() => parseDrugMaster(`${createRow()}0,Y,699900002`)).toThrow('Line 2 has 3');
});

test('a code that a spreadsheet reformatted is rejected with its value', () => {
  expect(() => parseDrugMaster(createRow({ 3: '6.99E+08' }))).toThrow('column 3 is "6.99E+08"');
});

test('an empty file is rejected', () => {
  expect(() => parseDrugMaster('')).toThrow('lists no products');
});

describe('extractOnlyFile', () => {
  // One deflated entry, y.csv, that holds "0,Y" ten times.
  const archive = Buffer.from(
    'UEsDBBQAAAAIANMdKl64LWpNBwAAAB4AAAAFAAAAeS5jc3Yz0Ik0wI0AUEsBAhQDFAAAAAgA0x0qXrgtak0HAAAAHgAAAAUAAAAAAAAAAAAAAIABAAAAAHkuY3N2UEsFBgAAAAABAAEAMwAAACoAAAAAAA==',
    'base64',
  );

  test('returns the content of the entry', () => {
    expect(extractOnlyFile(archive).toString()).toBe('0,Y'.repeat(10));
  });

  test('rejects an interrupted download', () => {
    expect(() => extractOnlyFile(archive.subarray(0, 50))).toThrow('truncated');
  });
});
