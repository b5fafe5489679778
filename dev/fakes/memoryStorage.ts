import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return { ...storage, values };
}
