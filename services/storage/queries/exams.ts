import { asc, eq } from 'drizzle-orm';

import type { Connection } from '@/services/interfaces/database';
import { type Exam, exams } from '@/services/storage/schema/exams';

/** All exams, earliest first. */
export function listExams(connection: Connection): Promise<Exam[]> {
  return connection.select().from(exams).orderBy(asc(exams.examDate), asc(exams.createdAt));
}

export async function findExam(connection: Connection, examId: string): Promise<Exam | null> {
  const [exam] = await connection.select().from(exams).where(eq(exams.id, examId));
  return exam ?? null;
}
