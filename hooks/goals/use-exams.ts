import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import { listExams } from '@/services/storage/queries/exams';
import type { Exam } from '@/services/storage/schema/exams';

/** All exams, earliest first, completed ones included. */
export function useExams(): UseQueryResult<Exam[]> {
  return useDataQuery({ key: ['exams'], read: listExams });
}
