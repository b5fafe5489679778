import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { RuntimeContext } from '../../hooks/useRuntime';
import { refreshStoreQueries } from '../../hooks/useStoreQuery';
import type { Runtime } from '../../services/runtime';

// Queries read the phone's own store, so they run offline and are stale only after a write.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });

export function AppProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => runtime.recordStore.subscribe(() => void refreshStoreQueries(queryClient)),
    [runtime, queryClient],
  );
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
