import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns an `onEndReached` handler for a paged list. A list reports its end only once, and a
 * refresh cancels a page that is loading, so the request stands until the list has grown.
 */
export function useNextPage(query: UseInfiniteQueryResult<unknown[]>): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const itemCount = data?.length ?? 0;
  // Compared for equality, so that a new search does not reload to the previous one's length.
  const [itemCountAtRequest, setItemCountAtRequest] = useState<number | null>(null);
  const shouldFetch = itemCount === itemCountAtRequest && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return function requestNextPage() {
    setItemCountAtRequest(itemCount);
  };
}
