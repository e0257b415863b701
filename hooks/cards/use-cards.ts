import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useDataQuery, usePagedDataQuery } from '@/hooks/use-data-query';
import type { CardScope } from '@/lib/cards/card';
import {
  type CardFilter,
  type CardListItem,
  findCard,
  readCardPage,
} from '@/services/storage/queries/cards';
import {
  countQueuedCards,
  findNextDueAt,
  type ForecastDay,
  readForecast,
} from '@/services/storage/queries/due-cards';
import type { Card } from '@/services/storage/schema/cards';

type DueStatus = { dueCount: number; nextDueAt: number | null };

/** Its data is null when the card does not exist. */
export function useCard(cardId = ''): UseQueryResult<Card | null> {
  return useDataQuery({
    key: ['card', cardId],
    read: (connection) => findCard(connection, cardId),
  });
}

export function useCardPages(filter: CardFilter): UseInfiniteQueryResult<CardListItem[]> {
  return usePagedDataQuery<CardListItem, number>({
    key: ['cards', filter],
    readPage: (connection, cursor) => readCardPage(connection, filter, cursor),
  });
}

export function useForecast(): UseQueryResult<ForecastDay[]> {
  return useDataQuery({ key: ['forecast'], read: readForecast });
}

export function useDueStatus(scope: CardScope): UseQueryResult<DueStatus> {
  return useDataQuery<DueStatus>({
    key: ['due-status', scope],
    read: async (connection, now) => ({
      dueCount: await countQueuedCards(connection, { scope }, now),
      nextDueAt: await findNextDueAt(connection, scope, now),
    }),
    getExpiry: ({ nextDueAt }) => nextDueAt,
    keepsPreviousData: true,
  });
}
