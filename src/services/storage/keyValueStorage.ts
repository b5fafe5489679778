/** The part of AsyncStorage that the app uses. A batch is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** A stored value exists but cannot be parsed. It is never treated as empty or overwritten. */
export class CorruptValueError extends Error {
  constructor(key: string) {
    // The parser's message is omitted because it quotes the stored health data.
    super(`The stored value of key "${key}" is not valid JSON`);
    this.name = 'CorruptValueError';
  }
}

/** Returns the parsed value of each key that exists. */
export async function readValues<Value>(storage: KeyValueStorage, keys: readonly string[]) {
  const values = new Map<string, Value>();
  if (keys.length === 0) return values;
  for (const [key, text] of await storage.multiGet(keys)) {
    if (text === null) continue;
    try {
      values.set(key, JSON.parse(text) as Value);
    } catch {
      throw new CorruptValueError(key);
    }
  }
  return values;
}

export const readValue = async <Value>(storage: KeyValueStorage, key: string) =>
  (await readValues<Value>(storage, [key])).get(key);

export async function writeValues(
  storage: KeyValueStorage,
  values: Iterable<readonly [string, unknown]>,
) {
  const entries = Array.from(values, ([key, value]): [string, string] => [
    key,
    JSON.stringify(value),
  ]);
  if (entries.length > 0) await storage.multiSet(entries);
}

export const writeValue = (storage: KeyValueStorage, key: string, value: unknown) =>
  writeValues(storage, [[key, value]]);
