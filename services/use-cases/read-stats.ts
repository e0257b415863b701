import { canViewAdvancedStats, canViewStatsPeriod } from '@/lib/premium/limits';
import { createHourGrid, HEATMAP_WEEK_COUNT } from '@/lib/stats/hour-heatmap';
import { type PeriodSummary, summarizePeriod } from '@/lib/stats/period-summary';
import {
  type DateRange,
  HOURS_PER_DAY,
  getComparisonRange,
  getPeriodRange,
  getYearRange,
  type PeriodSelection,
} from '@/lib/stats/periods';
import { calculateStreaks, type Streaks } from '@/lib/stats/streaks';
import { DAYS_PER_WEEK } from '@/lib/time/calendar-month';
import {
  addCalendarDays,
  countDaysBetween,
  type LocalDate,
  toLocalDate,
} from '@/lib/time/local-date';
import type { Connection } from '@/services/interfaces/database';
import { readIsPremium } from '@/services/storage/queries/entitlement';
import {
  getSessionTotals,
  listStudyDates,
  type SessionTotals,
} from '@/services/storage/queries/session-totals';
import {
  findFirstActivityDate,
  getReviewTotals,
  listBarTotals,
  listWeekdayHourTotals,
  type ReviewTotals,
  sumComparisonMinutes,
} from '@/services/storage/queries/stats';
import { listSubjects } from '@/services/storage/queries/subjects';

export type StatsOverview = SessionTotals & Streaks & { firstActivityDate: LocalDate | null };

export type PeriodChart = PeriodSelection & PeriodSummary & { today: LocalDate; range: DateRange };

export type PeriodStats = PeriodChart & ReviewTotals & { previousMinutes: number };

/** `dailyMinutes` has one value for each day of `getYearRange(today, offset)`. */
export type YearCalendar = { today: LocalDate; offset: number; dailyMinutes: number[] };

export async function readStreaks(connection: Connection, now: number): Promise<Streaks> {
  return calculateStreaks(await listStudyDates(connection), toLocalDate(now));
}

/** The figures that do not depend on the selected period. */
export async function readStatsOverview(
  connection: Connection,
  now: number,
): Promise<StatsOverview> {
  return {
    ...(await getSessionTotals(connection)),
    ...(await readStreaks(connection, now)),
    firstActivityDate: await findFirstActivityDate(connection),
  };
}

/** Null when the period requires Premium. Without Premium it has no subject breakdown. */
export async function readPeriodChart(
  connection: Connection,
  selection: PeriodSelection,
  now: number,
): Promise<PeriodChart | null> {
  const isPremium = await readIsPremium(connection, now);
  if (!canViewStatsPeriod(isPremium, selection.period)) return null;

  const today = toLocalDate(now);
  const range = getPeriodRange(selection, today);
  const isBySubject = canViewAdvancedStats(isPremium);
  const barUnit = selection.period === 'day' ? 'hour' : 'day';
  const summary = summarizePeriod(
    await listBarTotals(connection, range, { barUnit, isBySubject }),
    barUnit === 'hour' ? HOURS_PER_DAY : countDaysBetween(range.startDate, range.endDate) + 1,
    isBySubject ? await listSubjects(connection) : null,
  );
  return { ...selection, ...summary, today, range };
}

/** Null when the period requires Premium. */
export async function readPeriodStats(
  connection: Connection,
  selection: PeriodSelection,
  now: number,
): Promise<PeriodStats | null> {
  const chart = await readPeriodChart(connection, selection, now);
  if (chart === null) return null;
  return {
    ...chart,
    ...(await getReviewTotals(connection, chart.range)),
    previousMinutes: await sumComparisonMinutes(connection, getComparisonRange(selection, now)),
  };
}

/** The recent weeks as `createHourGrid` lays them out. Null without Premium. */
export async function readHourGrid(
  connection: Connection,
  firstWeekday: number,
  now: number,
): Promise<number[][] | null> {
  if (!canViewAdvancedStats(await readIsPremium(connection, now))) return null;
  const endDate = toLocalDate(now);
  const startDate = addCalendarDays(endDate, 1 - HEATMAP_WEEK_COUNT * DAYS_PER_WEEK);
  const totals = await listWeekdayHourTotals(connection, { startDate, endDate });
  return createHourGrid(totals, firstWeekday);
}

/** Null without Premium. */
export async function readYearCalendar(
  connection: Connection,
  offset: number,
  now: number,
): Promise<YearCalendar | null> {
  if (!canViewAdvancedStats(await readIsPremium(connection, now))) return null;
  const today = toLocalDate(now);
  const range = getYearRange(today, offset);
  const totals = await listBarTotals(connection, range, { barUnit: 'day', isBySubject: false });
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const dailyMinutes = new Array<number>(dayCount).fill(0);
  for (const { barIndex, minutes } of totals) dailyMinutes[barIndex] = minutes;
  return { today, offset, dailyMinutes };
}
