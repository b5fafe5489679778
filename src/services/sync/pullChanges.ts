import type { ApiClient } from '../api/apiClient';
import type { Clock } from '../device/system';
import type { RecordStore } from '../storage/recordStore';
import { applyServerRecords } from './conflicts';

const DEVICE_VALUE_NAME = 'pullProgress';

export interface PullProgress {
  /** The `nextSince` of the last page that was stored. */
  since?: string;
  /** The live records pulled since sign-in. The restore screen displays it. */
  recordCount: number;
  /** When a pull last reached the final page. It is absent until the account is restored. */
  completedAt?: string;
}

export const readPullProgress = async (store: RecordStore): Promise<PullProgress> =>
  (await store.readDeviceValue<PullProgress>(DEVICE_VALUE_NAME)) ?? { recordCount: 0 };

export const writePullProgress = (store: RecordStore, progress: PullProgress) =>
  store.writeDeviceValue(DEVICE_VALUE_NAME, progress);

interface PullOptions {
  clock: Clock;
  onProgress?(progress: PullProgress): void;
}

/** Stores every page after the saved cursor. An interrupted pull repeats at most one page. */
export async function pullChanges(
  store: RecordStore,
  api: ApiClient,
  { clock, onProgress }: PullOptions,
) {
  let progress = await readPullProgress(store);
  onProgress?.(progress);
  let hasMore = true;
  while (hasMore) {
    const page = await api.pullRecords(progress.since);
    await applyServerRecords(store, page.records);
    hasMore = page.hasMore;
    progress = {
      since: page.nextSince,
      recordCount: progress.recordCount + page.records.filter(({ deleted }) => !deleted).length,
      completedAt: hasMore ? progress.completedAt : clock.now().toISOString(),
    };
    await writePullProgress(store, progress);
    onProgress?.(progress);
  }
}
