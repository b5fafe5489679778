import type { Services } from './services';
import { createRecordStore } from './storage/recordStore';

/** Adds the app's long-lived objects to the entry point's `services`. */
export function createRuntime(services: Services) {
  return { ...services, recordStore: createRecordStore(services.keyValueStorage, services.clock) };
}

export type Runtime = ReturnType<typeof createRuntime>;
