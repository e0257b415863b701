import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { DATA_QUERY_PREFIX } from '@/hooks/query-client';
import { createPreferencesQuery } from '@/hooks/use-preference';

/** Returns a function that drops all cached data, so that no screen shows replaced data again. */
export function useCacheReset(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return async function resetCache() {
    const { queryKey } = createPreferencesQuery(services);
    // Without cached preferences the app would flash onboarding, so they are overwritten instead.
    const preferencesQuery = queryClient.getQueryCache().find({ queryKey });
    queryClient.getMutationCache().clear();
    await Promise.all([
      queryClient.resetQueries({
        queryKey: [DATA_QUERY_PREFIX],
        predicate: (query) => query !== preferencesQuery,
      }),
      queryClient.refetchQueries({ queryKey }),
    ]);
  };
}
