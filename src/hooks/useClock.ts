import { useCallback, useEffect } from 'react';
import { toLocalDate } from '../domain/dates';
import { useClockStore } from '../stores/clockStore';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

const UPDATE_INTERVAL_MS = 30_000;

/** For display. It lags by up to 30 s, so a write takes its time from `runtime.clock`. */
export const useNow = () => useClockStore((state) => state.now);

export const useToday = () => useClockStore((state) => toLocalDate(state.now));

/** Advances `useNow` periodically, on foreground and after each write. */
export function useClockUpdates() {
  const { clock, recordStore } = useRuntime();
  const updateNow = useCallback(() => useClockStore.setState({ now: clock.now() }), [clock]);

  useForeground(updateNow);
  useEffect(() => recordStore.subscribe(updateNow), [recordStore, updateNow]);
  useEffect(() => {
    updateNow();
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [updateNow]);
}
