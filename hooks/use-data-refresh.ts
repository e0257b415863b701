import { useQueryClient } from '@tanstack/react-query';

import { addCalendarDays, toTimestamp } from '@/lib/time/local-date';

import { invalidateData } from './query-client';
import { useOnForeground, useOnTimestamp, useToday } from './use-time';

/** Reads stored data again whenever the date or the time may have moved on. */
export function useDataRefresh(): void {
  const queryClient = useQueryClient();
  const today = useToday();

  function refreshData(): void {
    void invalidateData(queryClient);
  }

  useOnForeground(refreshData);
  useOnTimestamp(toTimestamp(addCalendarDays(today, 1)), refreshData);
}
