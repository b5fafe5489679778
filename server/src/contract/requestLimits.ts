const MEBIBYTE = 1024 * 1024;

export const requestLimits = {
  credentialLength: 16_384,
  signInByteCount: 64 * 1024,
  pushRecordCount: 1000,
  pushByteCount: 10 * MEBIBYTE,
  pullRecordCount: 5000,
  /** A pull page ends with the record that reaches this size, to fit the app's 10 s timeout. */
  pullByteCount: 3 * MEBIBYTE,
  photoByteCount: 2 * MEBIBYTE,
} as const;
