import { readCodePicture, type CodePictureName } from '../../../dev/sampleData/dispensingCodes';
import { emptyScanSession } from '../../domain/jahis/scanSession';
import { addPicture } from './qrDecoder';

const scanPictures = (...names: CodePictureName[]) =>
  names.map(readCodePicture).reduce(addPicture, emptyScanSession);

test('a Shift_JIS code is decoded', () => {
  const names = scanPictures('two-drugs').drugs?.map(({ name }) => name);
  expect(names).toEqual(['ガラフォルドカプセル123mg', 'テグレトール錠100mg']);
});

test('a structured append set is joined in index order, across a cut character', () => {
  const { drugs } = scanPictures('refill-3', 'refill-1', 'refill-2');
  expect(drugs?.map(({ name, usage }) => `${name} ${usage}`)).toEqual([
    'テグレトール錠100mg 1日2回 朝夕食後',
    'リリカOD錠25mg 分2 朝夕食後',
    'ロキソニン錠60mg 痛みが強いとき',
    'ヒルドイドローション0.3% 乾燥するところに塗る',
  ]);
});

test('the first symbol of a set is never taken for the whole code', () => {
  const { drugs, progress } = scanPictures('refill-1');
  expect({ drugs, progress }).toEqual({ drugs: undefined, progress: [true, false, false] });
});

test('every symbol in one tilted and blurred picture is read', () => {
  expect(scanPictures('refill-photo').drugs).toHaveLength(4);
});

test('a picture without a code is unreadable', () => {
  expect(scanPictures('blank').failure).toBe('unreadable');
});
