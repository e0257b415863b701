import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import { type FocusSummary, readFocusSummary } from '@/services/storage/queries/focus-summary';

export function useFocusSummary(): UseQueryResult<FocusSummary> {
  return useDataQuery({ key: ['focus-summary'], read: readFocusSummary });
}
