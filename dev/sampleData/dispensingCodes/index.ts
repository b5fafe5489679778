import { readFileSync } from 'node:fs';

/**
 * Pictures of the fictional payloads beside this file, made with `iconv -t cp932`, `qrencode -8`
 * and ImageMagick. `refill` is a structured append set (`-S -v 8`) whose second cut falls inside a
 * character, and `refill-photo` shows all of it, tilted and blurred, at the camera's size.
 */
export type CodePictureName =
  'two-drugs' | `refill-${1 | 2 | 3 | 'photo'}` | 'prescription' | 'blank';

export const readCodePicture = (name: CodePictureName) =>
  new Uint8Array(readFileSync(`dev/sampleData/dispensingCodes/${name}.jpg`));
