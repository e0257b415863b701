import { between, desc, eq, lt } from 'drizzle-orm';

import type { LocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { type Session, sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';

export type HistoryDay = { date: LocalDate; totalMinutes: number; sessions: Session[] };

const PAGE_DAY_COUNT = 14;

/** The study days before `cursor`, newest first. A page holds whole days, so totals are final. */
export async function listHistoryDays(
  connection: Connection,
  cursor: LocalDate | null,
): Promise<{ items: HistoryDay[]; nextCursor: LocalDate | null }> {
  const dates = await connection
    .selectDistinct({ date: sessions.localDate })
    .from(sessions)
    .where(cursor === null ? undefined : lt(sessions.localDate, cursor))
    .orderBy(desc(sessions.localDate))
    .limit(PAGE_DAY_COUNT);
  const newestDate = dates[0]?.date;
  const oldestDate = dates.at(-1)?.date;
  if (!newestDate || !oldestDate) return { items: [], nextCursor: null };

  const rows = await connection
    .select()
    .from(sessions)
    .where(between(sessions.localDate, oldestDate, newestDate))
    .orderBy(desc(sessions.startedAt));
  const items = dates.map(({ date }) => {
    const daySessions = rows.filter(({ localDate }) => localDate === date);
    const totalMinutes = daySessions.reduce((total, { actualMin }) => total + actualMin, 0);
    return { date, totalMinutes, sessions: daySessions };
  });
  return { items, nextCursor: dates.length === PAGE_DAY_COUNT ? oldestDate : null };
}

export async function updateSessionSubject(
  connection: Connection,
  sessionId: string,
  subjectId: string | null,
): Promise<void> {
  await connection.update(sessions).set({ subjectId }).where(eq(sessions.id, sessionId));
}

/** Returns the deleted row, or null if there was none. */
export async function deleteSessionRow(
  connection: Connection,
  sessionId: string,
): Promise<Session | null> {
  const [session] = await connection.delete(sessions).where(eq(sessions.id, sessionId)).returning();
  return session ?? null;
}

/** Inserts a deleted row again, without its subject if that has been deleted since. */
export async function reinsertSession(connection: Connection, session: Session): Promise<void> {
  const hasSubject =
    session.subjectId !== null &&
    (await connection.$count(subjects, eq(subjects.id, session.subjectId))) > 0;
  await connection
    .insert(sessions)
    .values(hasSubject ? session : { ...session, subjectId: null })
    .onConflictDoNothing();
}
