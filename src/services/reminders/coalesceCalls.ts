import pLimit from 'p-limit';

/** Returns a trigger for `task`. All calls made during a run cause one further run after it. */
export function coalesceCalls(task: () => Promise<unknown>, onError: () => void): () => void {
  const serialize = pLimit(1);
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    serialize(() => {
      isQueued = false;
      return task();
    }).catch(onError);
  };
}
