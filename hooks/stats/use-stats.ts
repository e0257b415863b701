import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useIsPremium } from '@/hooks/premium/use-entitlement';
import { useDataQuery } from '@/hooks/use-data-query';
import type { StatsPeriod } from '@/lib/stats/periods';
import type { Connection } from '@/services/interfaces/database';
import {
  type PeriodStats,
  readHourGrid,
  readPeriodStats,
  readStatsOverview,
  readYearCalendar,
  type StatsOverview,
  type YearCalendar,
} from '@/services/use-cases/read-stats';
import { readShareSummary, type ShareSummary } from '@/services/use-cases/share-card';

type StatsQuery<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

/**
 * For a read whose result depends on Premium. It keeps the last result while `input` changes, but
 * never one that was read under another entitlement.
 */
function useStatsQuery<Input, Data>(
  name: string,
  input: Input,
  read: (connection: Connection, input: Input, now: number) => Promise<Data>,
): StatsQuery<Data> {
  const isPremium = useIsPremium();
  const { data, isError, refetch } = useDataQuery({
    key: ['stats', name, input, isPremium],
    read: async (connection, now) => ({ isPremium, result: await read(connection, input, now) }),
    keepsPreviousData: true,
  });
  return { data: data?.isPremium === isPremium ? data.result : undefined, isError, refetch };
}

export function useStatsOverview(): UseQueryResult<StatsOverview> {
  return useDataQuery({ key: ['stats', 'overview'], read: readStatsOverview });
}

export function usePeriodStats(
  period: StatsPeriod,
  offset: number,
): StatsQuery<PeriodStats | null> {
  const firstWeekday = useServices().locale.getFirstWeekday();
  return useStatsQuery('period', { period, offset, firstWeekday }, readPeriodStats);
}

export function useHourGrid(): StatsQuery<number[][] | null> {
  return useStatsQuery('hours', useServices().locale.getFirstWeekday(), readHourGrid);
}

export function useYearCalendar(offset: number): StatsQuery<YearCalendar | null> {
  return useStatsQuery('year', offset, readYearCalendar);
}

export function useShareSummary(period: StatsPeriod): StatsQuery<ShareSummary | null> {
  const firstWeekday = useServices().locale.getFirstWeekday();
  return useStatsQuery('share', { period, offset: 0, firstWeekday }, readShareSummary);
}
