import { useRef, useState } from 'react';
import { showToast } from '../stores/toastStore';

export const SAVE_FAILURE_MESSAGE =
  '保存できませんでした。端末の空き容量を確かめて、もう一度お試しください';
export const DELETION_FAILURE_MESSAGE = '削除できませんでした。もう一度お試しください';

/** Wraps `action` so that a second call is ignored while it runs, and a failure shows a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage = SAVE_FAILURE_MESSAGE,
) {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so two taps in one frame would both read `isRunning` as false.
  const isLocked = useRef(false);

  async function run(...args: Args) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch {
      showToast(failureMessage);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
