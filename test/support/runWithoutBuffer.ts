/**
 * Runs `operation` without Node's global Buffer, as on a phone. @exodus/bytes takes a Buffer as
 * proof that the global TextDecoder is complete, and the presets install Expo's UTF-8-only one.
 */
export function runWithoutBuffer<Result>(operation: () => Result): Result {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return operation();
  } finally {
    Object.assign(globalThis, { Buffer });
  }
}
