import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/context/ServicesContext';
import { getTimeoutDelay } from '@/lib/time/units';
import type { Connection } from '@/services/interfaces/database';

import { DATA_QUERY_PREFIX } from './query-client';

type DataQueryOptions<Data> = {
  /** Must include every value that `read` depends on, except `now`. */
  key: unknown[];
  read: (connection: Connection, now: number) => Promise<Data>;
  /** When `data` goes out of date by itself, such as when the next card falls due. */
  getExpiry?: (data: Data) => number | null;
  /** Shows the previous key's data while the new key loads, as a search or a stepper needs. */
  keepsPreviousData?: boolean;
};

/**
 * Reads from the database while the screen is focused. It reads again after any mutation, on
 * foreground, at midnight and at its expiry.
 */
export function useDataQuery<Data>({
  key,
  read,
  getExpiry,
  keepsPreviousData,
}: DataQueryOptions<Data>): UseQueryResult<Data> {
  const { database, clock } = useServices();

  function resolveExpiry(data: Data | undefined): number {
    return (data === undefined ? null : getExpiry?.(data)) ?? Infinity;
  }

  return useQuery({
    queryKey: [DATA_QUERY_PREFIX, ...key],
    queryFn: () => database.read((connection) => read(connection, clock.now())),
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: ({ state }) => (resolveExpiry(state.data) <= clock.now() ? 0 : Infinity),
    refetchInterval: ({ state }) => {
      const expiry = resolveExpiry(state.data);
      return (
        state.status === 'success' && expiry !== Infinity && getTimeoutDelay(expiry, clock.now())
      );
    },
  });
}

type DataPage<Item, Cursor> = { items: Item[]; nextCursor: Cursor | null };

type PagedDataQueryOptions<Item, Cursor> = {
  key: unknown[];
  /** `cursor` is null for the first page. */
  readPage: (connection: Connection, cursor: Cursor | null) => Promise<DataPage<Item, Cursor>>;
};

function flattenPages<Item>({ pages }: InfiniteData<DataPage<Item, unknown>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** `useDataQuery` for a long list. `data` holds the items of the pages loaded so far. */
export function usePagedDataQuery<Item, Cursor>({
  key,
  readPage,
}: PagedDataQueryOptions<Item, Cursor>): UseInfiniteQueryResult<Item[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [DATA_QUERY_PREFIX, ...key],
    queryFn: ({ pageParam }) =>
      database.read((connection) => readPage(connection, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage: DataPage<Item, Cursor>) => lastPage.nextCursor,
    select: flattenPages<Item>,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    // Loaded pages are released when the list closes.
    gcTime: 60_000,
  });
}
