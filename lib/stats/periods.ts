import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/lib/time/calendar-month';
import {
  addCalendarDays,
  countDaysBetween,
  type LocalDate,
  toDayNumber,
  toLocalDate,
  toTimestamp,
} from '@/lib/time/local-date';

export const STATS_PERIODS = ['day', 'week', 'month'] as const;

export type StatsPeriod = (typeof STATS_PERIODS)[number];

/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export type PeriodSelection = {
  period: StatsPeriod;
  /** 0 is the period that contains today, 1 the one before it. */
  offset: number;
  /** 0 is Sunday. */
  firstWeekday: number;
};

/** On `endDate`, only sessions that ended by the timestamp `cutoffAt` count; all if it is null. */
export type ComparisonRange = DateRange & { cutoffAt: number | null };

export const HOURS_PER_DAY = 24;

// Day number 0, 1970-01-01, was a Thursday.
const EPOCH_WEEKDAY = 4;

/** From 0 for `firstWeekday` to 6. */
export function getWeekdayIndex(date: LocalDate, firstWeekday: number): number {
  return (toDayNumber(date) + EPOCH_WEEKDAY + DAYS_PER_WEEK - firstWeekday) % DAYS_PER_WEEK;
}

/** The row and column of the cell at `cellIndex` in a grid of weeks. */
export function getCalendarPosition(cellIndex: number): { row: number; column: number } {
  return { row: Math.floor(cellIndex / DAYS_PER_WEEK), column: cellIndex % DAYS_PER_WEEK };
}

/** The month `offset` months before the one that contains `date`. */
function getMonthRange(date: LocalDate, offset: number): DateRange {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 - offset;
  return {
    startDate: new Date(Date.UTC(year, monthIndex, 1)).toISOString().slice(0, 10),
    endDate: new Date(Date.UTC(year, monthIndex + 1, 0)).toISOString().slice(0, 10),
  };
}

export function getPeriodRange(
  { period, offset, firstWeekday }: PeriodSelection,
  today: LocalDate,
): DateRange {
  if (period === 'month') return getMonthRange(today, offset);
  const dayCount = period === 'week' ? DAYS_PER_WEEK : 1;
  const elapsedDayCount = period === 'week' ? getWeekdayIndex(today, firstWeekday) : 0;
  const startDate = addCalendarDays(today, -elapsedDayCount - offset * dayCount);
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

/** The previous period; for a period in progress, only as much of it as has elapsed in this one. */
export function getComparisonRange(selection: PeriodSelection, now: number): ComparisonRange {
  const today = toLocalDate(now);
  const previous = getPeriodRange({ ...selection, offset: selection.offset + 1 }, today);
  const elapsedDayCount = countDaysBetween(getPeriodRange(selection, today).startDate, today);
  const endDate = addCalendarDays(previous.startDate, elapsedDayCount);
  if (selection.offset > 0 || endDate > previous.endDate) return { ...previous, cutoffAt: null };
  const time = new Date(now);
  // The last millisecond of the current minute, as the wall clock showed it on `endDate`.
  const cutoffAt = toTimestamp(endDate, time.getHours(), time.getMinutes() + 1) - 1;
  return { startDate: previous.startDate, endDate, cutoffAt };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addCalendarDays(startDate, index),
  );
}

/** The twelve months, oldest first, that end `offset` years before the current month. */
export function listYearMonths(today: LocalDate, offset: number): DateRange[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonthRange(today, (offset + 1) * MONTHS_PER_YEAR - 1 - index),
  );
}

/** The range that `listYearMonths` covers. */
export function getYearRange(today: LocalDate, offset: number): DateRange {
  return {
    startDate: getMonthRange(today, (offset + 1) * MONTHS_PER_YEAR - 1).startDate,
    endDate: getMonthRange(today, offset * MONTHS_PER_YEAR).endDate,
  };
}
