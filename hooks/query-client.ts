import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

// The default, a zero timeout, can hold a result back until the next frame on React Native.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** The first element of the key of every query that reads stored data. */
export const DATA_QUERY_PREFIX = 'data';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => console.error(error) }),
    defaultOptions: {
      // Reads and writes are local: they must run offline, and a retry would fail the same way.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

/** Marks all stored data as stale. Only the focused screen reads again at once. */
export function invalidateData(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [DATA_QUERY_PREFIX] });
}
