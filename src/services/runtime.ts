import { createApiTasks } from './api/apiTasks';
import type { Services } from './services';
import { createRecordStore } from './storage/recordStore';
import { createSyncEngine } from './sync/syncEngine';

/** Adds the app's long-lived objects to the entry point's `services`. */
export function createRuntime(services: Services) {
  const recordStore = createRecordStore(services.keyValueStorage, services.clock);
  const apiTasks = createApiTasks(services);
  const syncEngine = createSyncEngine({ ...services, recordStore, apiTasks });
  return { ...services, recordStore, apiTasks, syncEngine };
}

export type Runtime = ReturnType<typeof createRuntime>;
