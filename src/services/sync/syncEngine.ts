import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getFailureKind, type FailureKind } from '../api/failureKind';
import type { Network } from '../device/system';
import type { PullProgress } from './pullChanges';
import { syncAccount, type SyncContext } from './syncAccount';

/** The writes of one user action share a run. */
const WRITE_DELAY_MS = 500;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run failed. */
  failure?: FailureKind;
  progress?: PullProgress;
}

/** Decides when sync runs: at start, after a write, when the network returns, and on a backoff. */
export function createSyncEngine(context: SyncContext & { network: Network }) {
  const { apiTasks, network, recordStore } = context;
  const status = createStore<SyncStatus>(() => ({ isSyncing: false }));
  const serialize = pLimit(1);
  let isStarted = false;
  let subscriptions: (() => void)[] = [];
  let queuedRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  /** Returns the kind of failure, or `undefined` on success. */
  async function attemptSync(): Promise<FailureKind | undefined> {
    try {
      if (!(await network.isOnline())) return 'network';
      if (isStarted) await syncAccount(context, (progress) => status.setState({ progress }));
      return undefined;
    } catch (error) {
      return getFailureKind(error);
    }
  }

  async function runSync() {
    queuedRun = undefined;
    if (!isStarted) return;
    clearTimeout(timer);
    status.setState({ isSyncing: true });
    const failure = await attemptSync();
    if (!isStarted) return;

    if (failure === undefined) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (failure !== 'unauthorized') {
      scheduleSync(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    status.setState({ isSyncing: false, failure });
  }

  /** Resolves after a run that began after this call. It never rejects: see `status`. */
  const requestSync = () => (queuedRun ??= serialize(runSync));

  function scheduleSync(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  function start() {
    isStarted = true;
    subscriptions = [
      recordStore.subscribe((records) => {
        if (records.some(({ syncState }) => syncState === 'local')) scheduleSync(WRITE_DELAY_MS);
      }),
      network.subscribe((isOnline) => {
        if (isOnline) void requestSync();
      }),
    ];
    void requestSync();
  }

  /** Aborts the current run. Once this resolves, nothing from the server is written any more. */
  async function stop() {
    isStarted = false;
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    await apiTasks.cancelTasks();
    await serialize(() => status.setState(status.getInitialState(), true));
  }

  return { status, start, stop, requestSync };
}
