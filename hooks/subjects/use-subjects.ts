import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import type { Subject } from '@/lib/subjects/subject';
import {
  listSubjects,
  listSubjectsWithTotals,
  type SubjectWithTotals,
} from '@/services/storage/queries/subjects';

/** All subjects by name, archived ones included. */
export function useSubjects(): UseQueryResult<Subject[]> {
  return useDataQuery({ key: ['subjects'], read: listSubjects });
}

export function useSubject(subjectId: string | null | undefined): Subject | null {
  return useSubjects().data?.find(({ id }) => id === subjectId) ?? null;
}

export function useSubjectsWithTotals(): UseQueryResult<SubjectWithTotals[]> {
  return useDataQuery({ key: ['subjects', 'totals'], read: listSubjectsWithTotals });
}
