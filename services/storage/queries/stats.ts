import { and, between, count, desc, eq, gte, lt, lte, min, or, type SQL, sql } from 'drizzle-orm';

import type { WeekdayHourTotal } from '@/lib/stats/hour-heatmap';
import type { BarSubjectTotal } from '@/lib/stats/period-summary';
import type { ComparisonRange, DateRange } from '@/lib/stats/periods';
import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { reviewLogs } from '@/services/storage/schema/cards';
import { sessions } from '@/services/storage/schema/sessions';
import { subjects } from '@/services/storage/schema/subjects';

import { getSessionTotals } from './session-totals';

/** A review counts as remembered unless it was graded Again. */
export type ReviewTotals = { reviewCount: number; rememberedCount: number };

const MINUTES_SQL = sql<number>`sum(${sessions.actualMin})`;

function matchRange({ startDate, endDate }: DateRange): SQL {
  return between(sessions.localDate, startDate, endDate);
}

/** A bar is an hour of the day, or a day counted from the start of `range`. */
export function listBarTotals(
  connection: Connection,
  range: DateRange,
  { barUnit, isBySubject }: { barUnit: 'hour' | 'day'; isBySubject: boolean },
): Promise<BarSubjectTotal[]> {
  const barColumn = barUnit === 'hour' ? sessions.localHour : sessions.localDate;
  const dayIndex = sql<number>`julianday(${sessions.localDate}) - julianday(${range.startDate})`;
  return connection
    .select({
      barIndex: barUnit === 'hour' ? sessions.localHour : dayIndex,
      subjectId: isBySubject ? sessions.subjectId : sql<null>`null`,
      sessionCount: count(),
      minutes: MINUTES_SQL,
    })
    .from(sessions)
    .where(matchRange(range))
    .groupBy(...(isBySubject ? [barColumn, sessions.subjectId] : [barColumn]));
}

export async function sumComparisonMinutes(
  connection: Connection,
  range: ComparisonRange,
): Promise<number> {
  const isBeforeCutoff =
    range.cutoffAt === null
      ? undefined
      : or(lt(sessions.localDate, range.endDate), lte(sessions.endedAt, range.cutoffAt));
  return (await getSessionTotals(connection, and(matchRange(range), isBeforeCutoff))).totalMinutes;
}

export function listWeekdayHourTotals(
  connection: Connection,
  range: DateRange,
): Promise<WeekdayHourTotal[]> {
  const weekday = sql`strftime('%w', ${sessions.localDate})`.mapWith(Number);
  return connection
    .select({ weekday, hour: sessions.localHour, minutes: MINUTES_SQL })
    .from(sessions)
    .where(matchRange(range))
    .groupBy(weekday, sessions.localHour);
}

/** The name of the subject with the most minutes; null when no session has a subject. */
export async function findTopSubjectName(
  connection: Connection,
  range: DateRange,
): Promise<string | null> {
  const [row] = await connection
    .select({ name: subjects.name })
    .from(sessions)
    // In SQLite a cross join fixes the join order, so only the range's sessions are scanned.
    .crossJoin(subjects)
    .where(and(matchRange(range), eq(subjects.id, sessions.subjectId)))
    .groupBy(subjects.nameKey)
    .orderBy(desc(MINUTES_SQL), subjects.nameKey)
    .limit(1);
  return row?.name ?? null;
}

export async function getReviewTotals(
  connection: Connection,
  { startDate, endDate }: DateRange,
): Promise<ReviewTotals> {
  const [totals] = await connection
    .select({ reviewCount: count(), rememberedCount: sql<number>`total(${reviewLogs.grade} > 0)` })
    .from(reviewLogs)
    .where(
      and(
        gte(reviewLogs.reviewedAt, toTimestamp(startDate)),
        lt(reviewLogs.reviewedAt, toTimestamp(addCalendarDays(endDate, 1))),
      ),
    );
  return totals ?? { reviewCount: 0, rememberedCount: 0 };
}

/** The date of the earliest session or review; null when there is neither. */
export async function findFirstActivityDate(connection: Connection): Promise<LocalDate | null> {
  const [session] = await connection.select({ date: min(sessions.localDate) }).from(sessions);
  const [review] = await connection.select({ time: min(reviewLogs.reviewedAt) }).from(reviewLogs);
  const dates = [session?.date, review?.time ? toLocalDate(review.time) : null];
  return dates.filter(Boolean).sort()[0] ?? null;
}
