import { and, asc, eq, gte, lte, or } from 'drizzle-orm';

import { addCalendarDays, type LocalDate, toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { type Exam, exams } from '@/services/storage/schema/exams';
import { sessions } from '@/services/storage/schema/sessions';

import { getSessionTotals, type SessionTotals } from './session-totals';

export type GoalList = {
  /** From today on, nearest first. */
  upcoming: Exam[];
  /** Most recent first. */
  completed: (Exam & SessionTotals)[];
  hasMoreCompleted: boolean;
};

/** All exams, earliest first. */
export function listExams(connection: Connection): Promise<Exam[]> {
  return connection.select().from(exams).orderBy(asc(exams.examDate), asc(exams.createdAt));
}

export async function findExam(connection: Connection, examId: string): Promise<Exam | null> {
  const [exam] = await connection.select().from(exams).where(eq(exams.id, examId));
  return exam ?? null;
}

/** Totals of the linked subject's sessions from `createdAt` to the end of `examDate`. */
export async function getExamSessionTotals(
  connection: Connection,
  { subjectId, createdAt, examDate }: Exam,
): Promise<SessionTotals> {
  if (subjectId === null) return { sessionCount: 0, totalMinutes: 0 };
  return getSessionTotals(
    connection,
    and(
      eq(sessions.subjectId, subjectId),
      gte(sessions.startedAt, createdAt),
      // Time zones differ by up to 26 hours, so `startedAt` decides except around `examDate`.
      // Only there does SQLite leave `sessions_by_subject` to read `localDate` from the table.
      lte(sessions.startedAt, toTimestamp(addCalendarDays(examDate, 3))),
      or(
        lte(sessions.startedAt, toTimestamp(addCalendarDays(examDate, -1))),
        lte(sessions.localDate, examDate),
      ),
    ),
  );
}

export async function getGoalList(
  connection: Connection,
  today: LocalDate,
  completedLimit: number,
): Promise<GoalList> {
  const allExams = await listExams(connection);
  const pastExams = allExams.filter(({ examDate }) => examDate < today).reverse();
  const completed: GoalList['completed'] = [];
  for (const exam of pastExams.slice(0, completedLimit)) {
    completed.push({ ...exam, ...(await getExamSessionTotals(connection, exam)) });
  }
  return {
    upcoming: allExams.slice(pastExams.length),
    completed,
    hasMoreCompleted: pastExams.length > completedLimit,
  };
}

/** Inserts the exam, or updates its fields and keeps `createdAt` if `id` exists. */
export async function upsertExam(
  connection: Connection,
  { id, createdAt, ...fields }: Exam,
): Promise<void> {
  await connection
    .insert(exams)
    .values({ id, createdAt, ...fields })
    .onConflictDoUpdate({ target: exams.id, set: fields });
}

export async function deleteExamRow(connection: Connection, examId: string): Promise<void> {
  await connection.delete(exams).where(eq(exams.id, examId));
}
