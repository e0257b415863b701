import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '@/hooks/use-data-query';
import type { LocalDate } from '@/lib/time/local-date';
import { type ExamDetail, findExamDetail } from '@/services/storage/queries/exam-detail';
import { findExam, getGoalList, type GoalList, listExams } from '@/services/storage/queries/exams';
import type { Exam } from '@/services/storage/schema/exams';

/** All exams, earliest first, completed ones included. */
export function useExams(): UseQueryResult<Exam[]> {
  return useDataQuery({ key: ['exams'], read: listExams });
}

export function useGoalList(today: LocalDate, completedLimit: number): UseQueryResult<GoalList> {
  return useDataQuery({
    key: ['goal-list', today, completedLimit],
    read: (connection) => getGoalList(connection, today, completedLimit),
    keepsPreviousData: true,
  });
}

export function useExam(examId = ''): UseQueryResult<Exam | null> {
  return useDataQuery({
    key: ['exam', examId],
    read: (connection) => findExam(connection, examId),
  });
}

export function useExamDetail(examId = ''): UseQueryResult<ExamDetail | null> {
  return useDataQuery({
    key: ['exam-detail', examId],
    read: (connection, now) => findExamDetail(connection, examId, now),
    getExpiry: (detail) => detail?.firstLateDueAt ?? null,
  });
}
