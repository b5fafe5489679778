import type { Services } from '../services';
import { createApiClient, type ApiClient } from './apiClient';
import { MissingTokenError } from './failureKind';

type ApiTask<Result> = (api: ApiClient) => Promise<Result>;

/**
 * Runs the tasks that call the server and write its responses to the phone. Sign-out cancels them
 * before it erases anything, so that no response of one account is stored for the next.
 */
export function createApiTasks({
  server,
  tokenStorage,
}: Pick<Services, 'server' | 'tokenStorage'>) {
  const runningTasks = new Map<AbortController, Promise<unknown>>();

  async function runWithToken<Result>(task: ApiTask<Result>, signal: AbortSignal) {
    const token = await tokenStorage.readToken();
    if (token === undefined) throw new MissingTokenError();
    return task(createApiClient(server, token, signal));
  }

  function runTask<Result>(task: ApiTask<Result>) {
    const controller = new AbortController();
    const result = runWithToken(task, controller.signal);
    runningTasks.set(controller, result);
    return result.finally(() => runningTasks.delete(controller));
  }

  /** Aborts the requests of the running tasks, and resolves once those tasks have settled. */
  async function cancelTasks() {
    for (const controller of runningTasks.keys()) controller.abort();
    await Promise.allSettled([...runningTasks.values()]);
  }

  return { runTask, cancelTasks };
}

export type ApiTasks = ReturnType<typeof createApiTasks>;
