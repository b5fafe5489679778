import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder accepts only UTF-8, and @nuintun/qrcode creates Shift_JIS and GB2312
// decoders while it is imported.
Object.assign(globalThis, { TextDecoder });
