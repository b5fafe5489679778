import './textDecoderPolyfill';
import { binarize, Decoder, Detector, grayscale, type BitMatrix } from '@nuintun/qrcode';
import { decode as decodeJpeg } from 'jpeg-js';
import { addSymbols, type QrSymbol, type ScanSession } from '../../domain/jahis/scanSession';

// Structured append may cut a two-byte character, so byte segments are decoded only after their
// set is joined. Until then each byte is held as the private-use character U+F700 plus its value.
const RAW_BYTE_OFFSET = 0xf700;
const BYTE_RUN_PATTERN = /[\0-\x7f\uf700-\uf7ff]+/g;

const symbolDecoder = new Decoder({
  decode: (bytes) =>
    Array.from(bytes, (byte) => String.fromCharCode(RAW_BYTE_OFFSET + byte)).join(''),
});

/** Decodes raw bytes together with adjacent alphanumeric segments. Kanji segments are text already. */
const decodeContent = (content: string) =>
  content.replace(BYTE_RUN_PATTERN, (run) =>
    new TextDecoder('shift_jis').decode(
      Uint8Array.from(run, (character) => character.charCodeAt(0) & 0xff),
    ),
  );

/** Returns `undefined` for a candidate that only resembles a symbol. */
function decodeCandidate(matrix: BitMatrix): QrSymbol | undefined {
  try {
    const { content, structured } = symbolDecoder.decode(matrix);
    return { content, ...(structured || { index: 0, count: 1 }) };
  } catch {
    return undefined;
  }
}

function findSymbols(jpeg: Uint8Array): QrSymbol[] {
  // Without `useTArray`, jpeg-js needs Node's Buffer.
  const { data, width, height } = decodeJpeg(jpeg, { useTArray: true });
  const luminances = grayscale({ data, width, height } as unknown as ImageData);
  const candidates = new Detector().detect(binarize(luminances, width, height));

  const symbols: QrSymbol[] = [];
  let candidate = candidates.next();
  while (!candidate.done) {
    const symbol = decodeCandidate(candidate.value.matrix);
    if (symbol) symbols.push(symbol);
    candidate = candidates.next(symbol !== undefined);
  }
  return symbols;
}

/** Adds the QR codes in `jpeg` to `session`. Blocks the thread, and throws for an invalid JPEG. */
export const addPicture = (session: ScanSession, jpeg: Uint8Array) =>
  addSymbols(session, findSymbols(jpeg), decodeContent);
