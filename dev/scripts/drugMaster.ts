import { readFileSync } from 'node:fs';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { parse } from 'csv-parse/sync';
import type { DrugProduct } from '../../src/domain/catalog/drugProducts';
import { sortBy } from '../../src/domain/collections';
import { extractOnlyFile } from './zip';

const COLUMN_COUNT = 42;

/** One-based, as in the publisher's layout document. */
const columns = {
  changeType: 1,
  receiptCode: 3,
  fullName: 5,
  reading: 7,
  unit: 10,
  dosageForm: 28,
  priceListCode: 32,
  name: 35,
  genericName: 38,
  ordinaryRowCode: 41,
};

type Row = Record<keyof typeof columns, string>;

const columnPatterns: [keyof Row, RegExp, string][] = [
  ['receiptCode', /^\d{9}$/, '9 digits'],
  ['dosageForm', /^\d$/, '1 digit'],
  ['priceListCode', /^(\d{7}[A-Z]\d{4})?$/, 'a 12-character code or nothing'],
  ['name', /\S/, 'a name'],
  ['ordinaryRowCode', /^(0|\d{9})?$/, '0 or 9 digits'],
];

const WITHDRAWN_CHANGE_TYPES = ['1', '9'];
const routes: Record<string, DrugProduct['route']> = { 1: 'oral', 4: 'injection', 6: 'topical' };

function parseRow(cells: string[], lineNumber: number): Row {
  if (cells.length < COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber} has ${cells.length} columns, expected ${COLUMN_COUNT}. ` +
        'Use the 医薬品マスター file as downloaded.',
    );
  }
  const row = Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [
      name,
      cells[column - 1]?.normalize('NFKC').trim(),
    ]),
  ) as Row;
  for (const [name, pattern, expected] of columnPatterns) {
    if (pattern.test(row[name])) continue;
    throw new Error(
      `Line ${lineNumber}, column ${columns[name]} is "${row[name]}", expected ${expected}. ` +
        'Use the 医薬品マスター file as downloaded.',
    );
  }
  return row;
}

/** Billing-only rows have no price list code, or point to the product's ordinary row. */
const isProductRow = (row: Row) =>
  row.priceListCode !== '' &&
  Number(row.ordinaryRowCode) === 0 &&
  !WITHDRAWN_CHANGE_TYPES.includes(row.changeType);

function toProduct({ name, fullName, ...row }: Row): DrugProduct {
  // The full name may append a strength to the name, or a volume, which is not one.
  const suffix = fullName.startsWith(`${name} `) ? fullName.slice(name.length + 1) : '';
  return {
    name,
    reading: row.reading || undefined,
    ingredient: row.genericName.replace('【般】', '') || undefined,
    strength: /^[\d,.]+(mg|μg|%)/.test(suffix) ? suffix : undefined,
    unit: row.unit || undefined,
    route: routes[row.dosageForm] ?? 'other',
    receiptCode: row.receiptCode,
    priceListCode: row.priceListCode,
  };
}

/** Returns the listed products of a 医薬品マスター CSV, ordered by name. */
export function parseDrugMaster(text: string): DrugProduct[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter: [',', ';', '\t'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    on_record: (cells: string[], { lines }) => {
      const isHeader = cells[columns.receiptCode - 1] === '医薬品コード';
      const isEofMark = cells.join() === '\x1a';
      if (!isHeader && !isEofMark) rows.push(parseRow(cells, lines));
      return null;
    },
  });
  const productRows = new Map(rows.filter(isProductRow).map((row) => [row.receiptCode, row]));
  if (productRows.size === 0) throw new Error('The file lists no products');
  return sortBy([...productRows.values()].map(toProduct), ({ name }) => name);
}

/** Reads the publisher's ZIP download, or the CSV inside it. */
export function readDrugMaster(file: string, encoding = 'shift_jis'): DrugProduct[] {
  const bytes = readFileSync(file);
  const csv = /\.zip$/i.test(file) ? extractOnlyFile(bytes) : bytes;
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return parseDrugMaster(decoder.decode(csv));
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new Error(`${file} is not valid ${encoding}. Pass its encoding with --encoding.`);
  }
}
