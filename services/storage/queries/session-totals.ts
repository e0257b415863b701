import { count, type SQL, sql } from 'drizzle-orm';

import type { LocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { sessions } from '@/services/storage/schema/sessions';

export type SessionTotals = { sessionCount: number; totalMinutes: number };

/** Totals of the sessions that match `condition`, or of all sessions. */
export async function getSessionTotals(
  connection: Connection,
  condition?: SQL,
): Promise<SessionTotals> {
  const [totals] = await connection
    .select({
      sessionCount: count(),
      totalMinutes: sql<number>`coalesce(sum(${sessions.actualMin}), 0)`,
    })
    .from(sessions)
    .where(condition);
  return totals ?? { sessionCount: 0, totalMinutes: 0 };
}

/** Every date that has a session. */
export async function listStudyDates(connection: Connection): Promise<LocalDate[]> {
  // One concatenated value crosses the native boundary far faster than a row for each of the days.
  const [row] = await connection.values<[string | null]>(
    sql`select group_concat(local_date) from (select distinct local_date from ${sessions})`,
  );
  return row?.[0]?.split(',') ?? [];
}
