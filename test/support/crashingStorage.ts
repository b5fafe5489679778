import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

/** Memory storage that can stop between two keys of a batch, as a killed iOS app does. */
export function createCrashingStorage() {
  const storage = createMemoryStorage();
  let remainingWriteCount = Infinity;

  function countWrite() {
    if (remainingWriteCount-- <= 0) throw new Error('Simulated crash');
  }

  return {
    ...storage,
    async multiSet(entries: [string, string][]) {
      for (const [key, value] of entries) {
        countWrite();
        storage.values.set(key, value);
      }
    },
    async multiRemove(keys: readonly string[]) {
      for (const key of keys) {
        countWrite();
        storage.values.delete(key);
      }
    },
    /** Every write after the next `writeCount` keys fails, until `recover` is called. */
    crashAfter: (writeCount: number) => void (remainingWriteCount = writeCount),
    recover: () => void (remainingWriteCount = Infinity),
  };
}
