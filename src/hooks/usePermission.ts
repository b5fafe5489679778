import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useForeground } from './useForeground';
import { useRuntime } from './useRuntime';

/** A permission's status, read again when the user returns from the system settings. */
export function usePermission(service: 'notificationScheduler' | 'calendar' | 'camera') {
  const permission = useRuntime()[service];
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', service],
    queryFn: () => permission.getPermission(),
    staleTime: 0,
  });
  useForeground(useCallback(() => void refetch(), [refetch]));

  async function request() {
    const isGranted = await permission.requestPermission();
    await refetch();
    return isGranted;
  }

  return { status, request };
}
