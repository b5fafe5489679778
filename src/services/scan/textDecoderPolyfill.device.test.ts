import { readCodePicture } from '../../../dev/sampleData/dispensingCodes';
import { runWithoutBuffer } from '../../../test/support/runWithoutBuffer';
import { emptyScanSession } from '../../domain/jahis/scanSession';
import type * as QrDecoder from './qrDecoder';

const expoTextDecoder = TextDecoder;

beforeEach(() => {
  jest.resetModules();
  Object.assign(globalThis, { TextDecoder: expoTextDecoder });
});

test("the QR library alone fails to load with Expo's TextDecoder", () => {
  expect(() => jest.requireActual('@nuintun/qrcode')).toThrow('Unknown encoding');
});

test("the app's decoder reads Shift_JIS with Expo's TextDecoder and without Buffer", () => {
  const jpeg = readCodePicture('two-drugs');
  const { drugs } = runWithoutBuffer(() =>
    jest.requireActual<typeof QrDecoder>('./qrDecoder').addPicture(emptyScanSession, jpeg),
  );
  expect(drugs?.[1]?.name).toBe('テグレトール錠100mg');
});
