import { asc, count, eq, sql } from 'drizzle-orm';

import { createSubjectNameKey, type Subject, type SubjectFields } from '@/lib/subjects/subject';
import type { Connection } from '@/services/interfaces/database';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';

export type SubjectWithTotals = Subject & { sessionCount: number; totalMinutes: number };

const SUBJECT_COLUMNS = {
  id: subjects.id,
  name: subjects.name,
  color: subjects.color,
  icon: subjects.icon,
  archived: subjects.archived,
};

/** All subjects by name, archived ones included. */
export function listSubjects(connection: Connection): Promise<Subject[]> {
  return connection.select(SUBJECT_COLUMNS).from(subjects).orderBy(asc(subjects.nameKey));
}

export function listSubjectsWithTotals(connection: Connection): Promise<SubjectWithTotals[]> {
  return connection
    .select({
      ...SUBJECT_COLUMNS,
      sessionCount: count(sessions.subjectId),
      totalMinutes: sql<number>`coalesce(sum(${sessions.actualMin}), 0)`,
    })
    .from(subjects)
    .leftJoin(sessions, eq(sessions.subjectId, subjects.id))
    .groupBy(subjects.nameKey)
    .orderBy(asc(subjects.nameKey));
}

/** Inserts the subject, or updates its fields if `id` exists. */
export async function upsertSubject(
  connection: Connection,
  { id, createdAt, ...fields }: SubjectFields & { id: string; createdAt: number },
): Promise<void> {
  const columns = { ...fields, nameKey: createSubjectNameKey(fields.name) };
  await connection
    .insert(subjects)
    .values({ id, createdAt, ...columns })
    .onConflictDoUpdate({ target: subjects.id, set: columns });
}

export async function updateSubjectArchived(
  connection: Connection,
  subjectId: string,
  archived: boolean,
): Promise<void> {
  await connection.update(subjects).set({ archived }).where(eq(subjects.id, subjectId));
}

export function countSubjectSessions(connection: Connection, subjectId: string): Promise<number> {
  return connection.$count(sessions, eq(sessions.subjectId, subjectId));
}

export async function deleteSubjectRow(connection: Connection, subjectId: string): Promise<void> {
  await connection.delete(subjects).where(eq(subjects.id, subjectId));
}
