import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns an `onEndReached` handler for a paged list. A list reports its end only once, and a
 * refresh cancels a page that is loading, so the request stands until the list has grown.
 */
export function useNextPage(query: UseInfiniteQueryResult<unknown[]>): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const itemCount = data?.length ?? 0;
  const [requestedItemCount, setRequestedItemCount] = useState(0);
  const shouldFetch = itemCount < requestedItemCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return function requestNextPage() {
    setRequestedItemCount(itemCount + 1);
  };
}
