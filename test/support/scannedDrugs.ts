import { parseDrugs, type ScannedDrug } from '../../src/domain/jahis/notebook';
import { parsePayload } from '../../src/domain/jahis/payload';

export const createPayload = (...lines: string[]) => ['JAHISTC08,1', ...lines, ''].join('\r\n');

export const parseLines = (...lines: string[]) =>
  parseDrugs(parsePayload(createPayload(...lines)).records);

/** One tablet a day after breakfast, unless `fields` says otherwise. */
export const createScannedDrug = (fields: Partial<ScannedDrug> = {}): ScannedDrug => ({
  name: 'ミホン錠10mg',
  isOtc: false,
  dispensedOn: '2027-01-08',
  quantity: 1,
  unit: '錠',
  form: 'oral',
  usage: '分1 朝食後',
  supplements: [],
  ...fields,
});
