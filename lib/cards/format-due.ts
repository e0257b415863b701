import { formatCount } from '@/lib/text/format-count';
import { formatNearbyDate, formatTimeOfDay } from '@/lib/time/format-time';
import { countDaysBetween, type LocalDate, toLocalDate } from '@/lib/time/local-date';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

const DAYS_PER_YEAR = 365;

/** "8 days", or "1.5 years" from a year on. */
function formatDays(dayCount: number): string {
  if (dayCount < DAYS_PER_YEAR) return formatCount(dayCount, 'day');
  return formatCount(Number((dayCount / DAYS_PER_YEAR).toFixed(1)), 'year');
}

/** The time between a review and the next one: "10 min" or "8 days". */
export function formatInterval(intervalMs: number): string {
  if (intervalMs < DAY_MS) return `${Math.round(intervalMs / MINUTE_MS)} min`;
  return formatDays(Math.round(intervalMs / DAY_MS));
}

/** The day of a future `dueAt`: "later today", "tomorrow" or "in 8 days". */
export function formatDueDay(dueAt: number, today: LocalDate): string {
  const dayCount = countDaysBetween(today, toLocalDate(dueAt));
  if (dayCount <= 0) return 'later today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatDays(dayCount)}`;
}

/** "today at 22:00", "tomorrow at 22:00" or "on 12 February at 22:00". */
export function formatDueTime(dueAt: number, today: LocalDate, uses24HourClock: boolean): string {
  const dueDate = toLocalDate(dueAt);
  const day =
    ['today', 'tomorrow'][countDaysBetween(today, dueDate)] ??
    `on ${formatNearbyDate(dueDate, today)}`;
  return `${day} at ${formatTimeOfDay(dueAt, uses24HourClock)}`;
}
