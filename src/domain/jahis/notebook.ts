import { addDays, type LocalDate } from '../dates';
import { recordNumbers, type NotebookRecord } from './payload';
import { ScanError } from './scanError';

interface Dispensing {
  dispensedOn?: LocalDate;
  clinic?: string;
  pharmacy?: string;
  department?: string;
}

const forms = {
  1: 'oral',
  2: 'oralDrops',
  3: 'asNeeded',
  4: 'injection',
  5: 'topical',
  6: 'herbal',
  7: 'herbal',
  9: 'material',
  10: 'other',
} as const;

const codeTypes = { 2: 'receipt', 3: 'priceList', 4: 'yj', 6: 'hot' } as const;

export type DosageForm = (typeof forms)[keyof typeof forms];

/** One drug as printed, in NFKC. */
export interface ScannedDrug extends Dispensing {
  name: string;
  isOtc: boolean;
  /** Per day, per dose or in total, depending on `form`. */
  quantity?: number;
  unit: string;
  code?: { type: (typeof codeTypes)[keyof typeof codeTypes]; value: string };
  form?: DosageForm;
  usage: string;
  /** The unit of the dispensed count: 日分, 回分 or 調剤. */
  countUnit?: string;
  supplements: string[];
}

const eraOffsets: Record<string, number> = { M: 1867, T: 1911, S: 1925, H: 1988, R: 2018 };
const HOSPITAL_FEE_TABLES = ['1', '3'];

const lookUpCode = <Value>(table: Record<number, Value>, code = '') => table[Number(code)];

/** Parses `YYYYMMDD` or an era letter with `YYMMDD`. A day outside the calendar gives `undefined`. */
function parseDate(text = ''): LocalDate | undefined {
  const match = /^(?:([MTSHR])(\d\d)|([12]\d{3}))(\d\d)(\d\d)$/.exec(text);
  if (!match) return undefined;
  const [, era = '', eraYear, year, month, day] = match;
  const date = `${year ?? (eraOffsets[era] ?? 0) + Number(eraYear)}-${month}-${day}`;
  return !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date ? date : undefined;
}

function createDrug(name: string | undefined, fields: Partial<ScannedDrug>): ScannedDrug {
  if (!name) throw new ScanError('malformed');
  return { name, isOtc: false, unit: '', usage: '', supplements: [], ...fields };
}

function parseDrug(record: NotebookRecord, dispensing: Dispensing): ScannedDrug {
  const [, , name, quantity = '', unit = '', codeType, value] = record;
  const type = lookUpCode(codeTypes, codeType);
  return createDrug(name, {
    ...dispensing,
    quantity: /^\d*\.?\d+$/.test(quantity) ? Number(quantity) : undefined,
    unit,
    code: type && value ? { type, value } : undefined,
  });
}

/** Returns the drugs of a whole payload in printed order. The record layouts only ever grew. */
export function parseDrugs(records: readonly NotebookRecord[]): ScannedDrug[] {
  const drugs: ScannedDrug[] = [];
  let dispensing: Dispensing = {};
  /** The drugs of each RP (prescription group) number, and whether their usage has been read. */
  const groups = new Map<number, { drugs: ScannedDrug[]; hasUsage: boolean }>();

  for (const record of records) {
    const [recordNumber, firstField, text = ''] = record;
    const rpNumber = Number(firstField);
    const group = groups.get(rpNumber);
    switch (recordNumber) {
      case recordNumbers.otcDrug:
        drugs.push(createDrug(firstField, { isOtc: true }));
        break;
      case recordNumbers.dispensingDate:
        dispensing = { dispensedOn: parseDate(firstField) };
        groups.clear();
        break;
      case recordNumbers.dispensingFacility: {
        const role = HOSPITAL_FEE_TABLES.includes(record[3] ?? '') ? 'clinic' : 'pharmacy';
        dispensing[role] = firstField || undefined;
        break;
      }
      case recordNumbers.prescribingFacility:
        dispensing.clinic = firstField || dispensing.clinic;
        break;
      case recordNumbers.doctor:
        dispensing.department = text || undefined;
        break;
      case recordNumbers.drug: {
        const drug = parseDrug(record, dispensing);
        drugs.push(drug);
        if (group && !group.hasUsage) group.drugs.push(drug);
        else groups.set(rpNumber, { drugs: [drug], hasUsage: false });
        break;
      }
      case recordNumbers.drugSupplement:
        if (text) group?.drugs.at(-1)?.supplements.push(text);
        break;
      case recordNumbers.usage:
        if (!group || group.hasUsage) break;
        group.hasUsage = true;
        for (const drug of group.drugs) {
          drug.usage = text;
          drug.countUnit = record[4];
          drug.form = lookUpCode(forms, record[5]);
        }
        break;
      case recordNumbers.usageSupplement:
        if (text) group?.drugs.forEach((drug) => drug.supplements.push(text));
        break;
    }
  }
  return drugs;
}
