import fc from 'fast-check';
import { createPayload, parseLines } from '../../../test/support/scannedDrugs';
import { addSymbols, emptyScanSession, type QrSymbol } from './scanSession';

const LINES = [
  '5,20270108',
  '11,ひだまり薬局,14,4',
  '201,1,甲錠,2,錠',
  '301,1,分2,28,日分,1',
  '311,1,隔日',
  '201,2,乙錠,1,錠',
  '301,2,就寝前,28,日分,1',
];
const DRUGS = parseLines(...LINES);

const createSymbol = (content: string): QrSymbol => ({ content, index: 0, count: 1 });

const createPart = (number: number, lines: string[], dataId = '00000000000007') =>
  createSymbol(createPayload(...lines, `911,${dataId},2,${number}`));

const splitSymbol = ({ content }: QrSymbol, offset = 30, parity = 7): [QrSymbol, QrSymbol] => [
  { content: content.slice(0, offset), index: 0, count: 2, parity },
  { content: content.slice(offset), index: 1, count: 2, parity },
];

/** Each argument is one picture. */
const scanPictures = (...pictures: (QrSymbol | QrSymbol[])[]) =>
  pictures.reduce(
    (session, symbols) => addSymbols(session, [symbols].flat(), (content) => content),
    emptyScanSession,
  );

const whole = createSymbol(createPayload(...LINES));
const firstPart = createPart(1, LINES.slice(0, 3));
const secondPart = createPart(2, LINES.slice(3));
const url = createSymbol('https://example.com/');

test('record 911 parts give the same drugs wherever they are cut', () => {
  const property = fc.property(fc.nat(LINES.length), (cut) => {
    const session = scanPictures(
      createPart(2, LINES.slice(cut)),
      createPart(1, LINES.slice(0, cut)),
    );
    expect(session.drugs).toEqual(DRUGS);
  });
  fc.assert(property, { seed: 20270110 });
});

test('a missing part is reported as progress', () => {
  const { progress, drugs } = scanPictures(secondPart);
  expect({ progress, drugs }).toEqual({ progress: [false, true], drugs: undefined });
});

test('parts that repeat the earlier records list each drug once', () => {
  expect(scanPictures(firstPart, createPart(2, LINES)).drugs).toEqual(DRUGS);
});

test('a part that repeats only the date and facility continues the same dispensing', () => {
  const parts = [
    createPart(1, LINES.slice(0, 4)),
    createPart(2, [...LINES.slice(0, 2), ...LINES.slice(4)]),
  ];
  expect(scanPictures(...parts).drugs).toEqual(DRUGS);
});

test('parts of different statements do not complete each other', () => {
  const otherPart = createPart(2, LINES.slice(3), '00000000000008');
  expect(scanPictures(firstPart, otherPart).drugs).toBeUndefined();
});

test('symbols with different parities do not complete each other', () => {
  const symbols = [splitSymbol(whole, 30, 1)[0], splitSymbol(whole, 30, 2)[1]];
  expect(scanPictures(...symbols).drugs).toBeUndefined();
});

test('a record 911 part may itself be a structured append set', () => {
  expect(scanPictures(secondPart, ...splitSymbol(firstPart)).drugs).toEqual(DRUGS);
});

test('two whole codes in one picture are both listed', () => {
  const other = createSymbol(createPayload('5,20270107', '201,1,丙錠'));
  expect(scanPictures([whole, other]).drugs).toHaveLength(3);
});

test('a URL beside the code is ignored', () => {
  const { drugs, failure } = scanPictures([url, whole]);
  expect({ drugs, failure }).toEqual({ drugs: DRUGS, failure: undefined });
});

test.each([
  ['unreadable', []],
  ['alreadyScanned', firstPart],
  ['foreignCode', url],
])('the failure %s keeps the progress', (failure, picture) => {
  expect(scanPictures(firstPart, picture)).toMatchObject({ failure, progress: [true, false] });
});

test.each([
  ['prescriptionCode', 'JAHIS10\r\n201,1,1,1,2,699900001,甲錠'],
  ['foreignCode', 'JAHIS'],
  ['noDrugs', createPayload('5,20270108', '411,連絡')],
  ['malformed', createPayload('911,00000000000007,2,3')],
])('the failure %s leaves the session empty', (failure, content) => {
  expect(scanPictures(createSymbol(content))).toEqual({ symbols: [], failure });
});

test('a split prescription code is rejected at its first symbol', () => {
  const [first] = splitSymbol(createSymbol('JAHIS10\r\n1,1,9990002'), 12);
  expect(scanPictures(first).failure).toBe('prescriptionCode');
});
