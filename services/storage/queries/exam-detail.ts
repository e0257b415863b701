import type { Subject } from '@/lib/subjects/subject';
import type { Connection } from '@/services/interfaces/database';
import type { Exam } from '@/services/storage/schema/exams';

import { type ExamCardCounts, getExamCardCounts } from './exam-cards';
import { findExam, getExamSessionTotals } from './exams';
import type { SessionTotals } from './session-totals';
import { listSubjects } from './subjects';

export type ExamDetail = SessionTotals & ExamCardCounts & { exam: Exam; subject: Subject | null };

export async function findExamDetail(
  connection: Connection,
  examId: string,
  now: number,
): Promise<ExamDetail | null> {
  const exam = await findExam(connection, examId);
  if (exam === null) return null;
  return {
    exam,
    subject: (await listSubjects(connection)).find(({ id }) => id === exam.subjectId) ?? null,
    ...(await getExamSessionTotals(connection, exam)),
    ...(await getExamCardCounts(connection, exam, now)),
  };
}
