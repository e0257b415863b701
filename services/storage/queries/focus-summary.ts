import { eq } from 'drizzle-orm';

import { calculateStreaks } from '@/lib/stats/streaks';
import { toLocalDate } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { sessions } from '@/services/storage/schema/sessions';

import { getSessionTotals, listStudyDates, type SessionTotals } from './session-totals';

/** Today's totals and the current streak. */
export type FocusSummary = SessionTotals & { currentStreak: number };

export async function readFocusSummary(connection: Connection, now: number): Promise<FocusSummary> {
  const today = toLocalDate(now);
  const totals = await getSessionTotals(connection, eq(sessions.localDate, today));
  const { currentStreak } = calculateStreaks(await listStudyDates(connection), today);
  return { ...totals, currentStreak };
}
