import { createApiTasks } from './api/apiTasks';
import type { Services } from './services';
import { createRecordStore } from './storage/recordStore';

/** Adds the app's long-lived objects to the entry point's `services`. */
export function createRuntime(services: Services) {
  const recordStore = createRecordStore(services.keyValueStorage, services.clock);
  return { ...services, recordStore, apiTasks: createApiTasks(services) };
}

export type Runtime = ReturnType<typeof createRuntime>;
