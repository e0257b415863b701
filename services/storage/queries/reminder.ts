import { gte } from 'drizzle-orm';

import type { LocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { sessions } from '@/services/storage/schema/sessions';

/** The dates from `startDate` onwards that have a session. */
export async function listStudyDatesFrom(
  connection: Connection,
  startDate: LocalDate,
): Promise<LocalDate[]> {
  const rows = await connection
    .selectDistinct({ date: sessions.localDate })
    .from(sessions)
    .where(gte(sessions.localDate, startDate));
  return rows.map(({ date }) => date);
}
