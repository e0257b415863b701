import { useQueryClient } from '@tanstack/react-query';

import { invalidateData } from './query-client';
import { useOnDateCheck } from './use-time';

/** Reads stored data again whenever the date or the time may have moved on. */
export function useDataRefresh(): void {
  const queryClient = useQueryClient();
  useOnDateCheck(() => void invalidateData(queryClient));
}
