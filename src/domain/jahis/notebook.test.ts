import fc from 'fast-check';
import { createPayload, parseLines } from '../../../test/support/scannedDrugs';
import { parseDrugs } from './notebook';
import { parsePayload } from './payload';
import { ScanError } from './scanError';
import { createReviewItems } from './scanReview';

const DRUG = '201,1,ミホン錠,2,錠,2,699900001,1';

test('a drug has its dispensing, code and usage', () => {
  const drugs = parseLines(
    '5,20270108,1',
    '11,ひだまり薬局,14,4,9990001',
    '51,みなと病院,14,1,9990002',
    '55,試験 一郎,内科',
    '201,1,ﾐﾎﾝｶﾌﾟｾﾙ２．５ｍｇ,2,Ｃ,2,699900001,1',
    '301,1,分２　朝夕食後,28,日分,1,1,,1',
  );
  expect(drugs).toEqual([
    {
      name: 'ミホンカプセル2.5mg',
      isOtc: false,
      dispensedOn: '2027-01-08',
      pharmacy: 'ひだまり薬局',
      clinic: 'みなと病院',
      department: '内科',
      quantity: 2,
      unit: 'C',
      code: { type: 'receipt', value: '699900001' },
      usage: '分2 朝夕食後',
      countUnit: '日分',
      form: 'oral',
      supplements: [],
    },
  ]);
});

test('personal records are dropped before parsing', () => {
  const personalLines = ['1,秘密,2,19850412', '2,1,秘密', '15,秘密', '501,秘密', '701,秘密'];
  expect(parsePayload(createPayload(...personalLines)).records).toEqual([]);
});

test.each([
  ['R090108', '2027-01-08'],
  ['H310501', '2019-05-01'],
  ['20280229', '2028-02-29'],
  ['20270229', undefined],
  ['20271301', undefined],
  ['', undefined],
])('the date "%s" is %s', (text, date) => {
  expect(parseLines(`5,${text}`, DRUG)[0]?.dispensedOn).toBe(date);
});

test.each([
  ['LF', `JAHISTC08,1\n${DRUG}\n`],
  ['CR without a final line end', `JAHISTC08,1\r${DRUG}`],
  ['the EOF byte and blank lines', `JAHISTC08,1\r\n\r\n${DRUG}\r\n\x1a`],
  ['an old header and an unknown record', `JAHISTC01\r\n999,x\r\n${DRUG},,,,,`],
  ['padded fields', 'JAHISTC08,1\r\n 201,1,　ミホン錠 , 2,錠,2, 699900001'],
])('a payload with %s gives the same drug', (_, text) => {
  expect(parseDrugs(parsePayload(text).records)).toEqual(parseLines(DRUG));
});

test('a full-width comma stays inside its field', () => {
  expect(parseLines('201,1,ミホン錠１，０００,2,錠')[0]).toMatchObject({
    name: 'ミホン錠1,000',
    quantity: 2,
  });
});

test('a usage applies to every drug of its RP number', () => {
  const drugs = parseLines('201,1,甲', '201,1,乙', '301,1,毎食後', '201,2,丙', '301,2,就寝前');
  expect(drugs.map(({ usage }) => usage)).toEqual(['毎食後', '毎食後', '就寝前']);
});

test('an RP number that a second doctor reuses keeps its own usage', () => {
  const drugs = parseLines('201,1,甲', '301,1,毎食後', '55,,眼科', '201,1,乙', '301,1,就寝前');
  expect(drugs.map(({ usage }) => usage)).toEqual(['毎食後', '就寝前']);
});

test('record 281 belongs to one drug and record 311 to its group', () => {
  const drugs = parseLines('201,1,甲', '281,1,粉砕', '201,1,乙', '301,1,朝', '311,1,隔日');
  expect(drugs.map(({ supplements }) => supplements)).toEqual([['粉砕', '隔日'], ['隔日']]);
});

test('a dispensing does not inherit the clinic of the one before', () => {
  const drugs = parseLines('5,20270108', '51,みなと病院', DRUG, '5,20261201', DRUG);
  expect(drugs.map(({ clinic }) => clinic)).toEqual(['みなと病院', undefined]);
});

test('a hospital that dispenses is the clinic', () => {
  expect(parseLines('5,20270108', '11,みなと病院,14,1', DRUG)[0]?.clinic).toBe('みなと病院');
});

test('record 3 is an over-the-counter drug', () => {
  expect(parseLines('3,ﾐﾎﾝA,,,2')).toMatchObject([{ name: 'ミホンA', isOtc: true }]);
});

test('a drug without a name is an error, not a lost drug', () => {
  expect(() => parseLines('201,1,,2,錠')).toThrow(new ScanError('malformed'));
});

describe('for any payload', () => {
  const fragments = [
    '分0',
    '分3',
    '1日99回',
    '0時間毎',
    '隔日',
    '朝',
    '1回2錠',
    '月曜',
    '__proto__',
  ];
  const field = fc.oneof(
    fc.constantFrom('', '1', '2', '3', '-1', '1e9', 'R090108', '99999999', 'constructor', '錠'),
    fc.array(fc.constantFrom(...fragments), { maxLength: 3 }).map((words) => words.join(' ')),
    fc.string({ unit: 'binary' }),
  );
  const recordNumber = fc.constantFrom(
    '3',
    '5',
    '11',
    '51',
    '55',
    '201',
    '281',
    '301',
    '311',
    '911',
  );
  const line = fc
    .tuple(recordNumber, fc.constantFrom('1', '2'), fc.array(field, { maxLength: 8 }))
    .map((fields) => fields.flat().join());
  const payload = fc.array(line, { maxLength: 8 }).map((lines) => createPayload(...lines));
  const parameters = { seed: 20270110, numRuns: 1000 };

  function findError(text: string) {
    try {
      const context = { medications: [], products: [], today: '2027-01-10' };
      createReviewItems(parseDrugs(parsePayload(text).records), context);
      return undefined;
    } catch (error) {
      return error;
    }
  }

  test('parsing throws nothing but ScanError', () => {
    const property = fc.property(fc.oneof(payload, fc.string({ unit: 'binary' })), (text) => {
      const error = findError(text);
      return error === undefined || error instanceof ScanError;
    });
    fc.assert(property, parameters);
  });

  test("the patient's name and birth date reach neither the result nor an error", () => {
    const property = fc.property(payload, (text) => {
      const withPatient = text.replace('\r\n', '\r\n1,手帳花子,2,19850412\r\n');
      const output =
        findError(withPatient)?.toString() ?? JSON.stringify(parsePayload(withPatient));
      expect(output).not.toMatch(/手帳花子|19850412/);
    });
    fc.assert(property, parameters);
  });
});
