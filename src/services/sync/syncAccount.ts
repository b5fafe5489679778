import type { ApiTasks } from '../api/apiTasks';
import type { FileStorage } from '../device/fileStorage';
import type { Clock } from '../device/system';
import { uploadPhotos } from '../photos/photoUpload';
import type { RecordStore } from '../storage/recordStore';
import { pullChanges, type PullProgress } from './pullChanges';
import { pushChanges } from './pushChanges';

export interface SyncContext {
  apiTasks: ApiTasks;
  clock: Clock;
  fileStorage: FileStorage;
  recordStore: RecordStore;
}

/** One sync run. Every step can be repeated, so a run may fail or be killed at any point. */
export function syncAccount(context: SyncContext, onProgress?: (progress: PullProgress) => void) {
  const { apiTasks, clock, recordStore } = context;
  return apiTasks.runTask(async (api) => {
    await pushChanges(recordStore, api);
    await pullChanges(recordStore, api, { clock, onProgress });
    // Photos are last: by now, those of meals that another phone deleted are no longer referenced.
    await uploadPhotos(context, api);
  });
}
