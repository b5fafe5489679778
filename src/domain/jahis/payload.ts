import { ScanError, type ScanFailure } from './scanError';

/** The records that the app reads. All others, including the patient's, are dropped unparsed. */
export const recordNumbers = {
  otcDrug: '3',
  dispensingDate: '5',
  dispensingFacility: '11',
  prescribingFacility: '51',
  doctor: '55',
  drug: '201',
  drugSupplement: '281',
  usage: '301',
  usageSupplement: '311',
  splitControl: '911',
} as const;

/** The trimmed NFKC fields of one line. The first is the record number. */
export type NotebookRecord = readonly string[];

/** One code's content, which may be one part of several that record 911 links. */
export interface Payload {
  records: NotebookRecord[];
  part?: { dataId: string; index: number; count: number };
}

const usedRecordNumbers = new Set<string | undefined>(Object.values(recordNumbers));
const MAX_PART_COUNT = 99;

/** Returns why text that starts with `text` is not a medication notebook, if it is not. */
export function findKindFailure(text: string): ScanFailure | undefined {
  if (/^\s*JAHISTC\d\d/.test(text)) return undefined;
  return /^\s*JAHIS\d/.test(text) ? 'prescriptionCode' : 'foreignCode';
}

function parseSplitControl([, dataId = '', countText, numberText]: NotebookRecord) {
  const count = Number(countText);
  const index = Number(numberText) - 1;
  const areIntegers = Number.isInteger(count) && Number.isInteger(index);
  if (!areIntegers || index < 0 || index >= count || count > MAX_PART_COUNT) {
    throw new ScanError('malformed');
  }
  return { dataId, index, count };
}

export function parsePayload(text: string): Payload {
  const kindFailure = findKindFailure(text);
  if (kindFailure) throw new ScanError(kindFailure);

  // NFKC follows the split, because it turns the full-width comma inside a value into a separator.
  const records = text
    .split(/[\r\n\x1a]/)
    .map((line) => line.split(',').map((field) => field.normalize('NFKC').trim()))
    .filter(([recordNumber]) => usedRecordNumbers.has(recordNumber));
  const control = records.find(([recordNumber]) => recordNumber === recordNumbers.splitControl);
  return {
    records: records.filter((record) => record !== control),
    part: control && parseSplitControl(control),
  };
}

const isSameRecord = (left?: NotebookRecord, right?: NotebookRecord) =>
  left?.join() === right?.join();

/** Counts the leading records of `part` that repeat `earlier`, when `part` restarts the payload. */
function countRepeatedRecords(earlier: readonly NotebookRecord[], part: readonly NotebookRecord[]) {
  const firstNumber = part[0]?.[0];
  if (firstNumber !== recordNumbers.dispensingDate && firstNumber !== recordNumbers.otcDrug)
    return 0;

  const start = earlier.findIndex(
    (record, index) => isSameRecord(record, part[0]) && isSameRecord(earlier[index + 1], part[1]),
  );
  if (start === -1) return 0;
  const firstNewIndex = part.findIndex(
    (record, index) => !isSameRecord(record, earlier[start + index]),
  );
  return firstNewIndex === -1 ? part.length : firstNewIndex;
}

/** Joins the records of ordered `parts`. Some systems repeat the earlier records in each part. */
export const joinParts = (parts: readonly Payload[]) =>
  parts.reduce<NotebookRecord[]>(
    (earlier, { records }) => [
      ...earlier,
      ...records.slice(countRepeatedRecords(earlier, records)),
    ],
    [],
  );
