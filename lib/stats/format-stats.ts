import { formatCount } from '@/lib/text/format-count';
import {
  formatLocalDate,
  formatMinutes,
  formatNearbyDate,
  formatTimeOfDay,
} from '@/lib/time/format-time';
import { countDaysBetween, type LocalDate, toTimestamp } from '@/lib/time/local-date';

import type { Bar } from './period-summary';
import type { DateRange, StatsPeriod } from './periods';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const COMPARISON_LABELS = {
  day: ['this time yesterday', 'the day before'],
  week: ['this time last week', 'the week before'],
  month: ['this time last month', 'the month before'],
} as const;

/** "Today", "Yesterday", "Friday 8 January" or, in another year, "Thu 31 December 2026". */
export function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const relativeLabel = ['Today', 'Yesterday'][countDaysBetween(date, today)];
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return relativeLabel ?? formatLocalDate(date, isCurrentYear ? 'EEEE d MMMM' : 'EEE d MMMM yyyy');
}

/** "Today", "4 – 10 January", "28 Dec – 3 Jan" or "January 2027". */
export function formatPeriodLabel(
  period: StatsPeriod,
  { startDate, endDate }: DateRange,
  today: LocalDate,
): string {
  if (period === 'day') return formatDayLabel(startDate, today);
  if (period === 'month') return formatLocalDate(startDate, 'MMMM yyyy');
  const isSingleMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const start = formatLocalDate(startDate, isSingleMonth ? 'd' : 'd MMM');
  return `${start} – ${formatNearbyDate(endDate, today, isSingleMonth ? 'd MMMM' : 'd MMM')}`;
}

/** `firstWeekday` 0 is Sunday. */
export function listWeekdayNames(firstWeekday: number): string[] {
  return [...WEEKDAY_NAMES.slice(firstWeekday), ...WEEKDAY_NAMES.slice(0, firstWeekday)];
}

/** "Today, 1h 15m, 3 sessions". */
export function describeBar(title: string | undefined, { minutes, sessionCount }: Bar): string {
  return [title, formatMinutes(minutes), formatCount(sessionCount, 'session')].join(', ');
}

/** Uses the stored time, so it stays the one on the clock where the session took place. */
export function formatSessionStart(
  session: { localDate: LocalDate; localHour: number; localMinute: number },
  uses24HourClock: boolean,
): string {
  return formatTimeOfDay(
    toTimestamp(session.localDate, session.localHour, session.localMinute),
    uses24HourClock,
  );
}

/** "20:00" or "8 pm". */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:00`;
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'am' : 'pm'}`;
}

/** "30m", "1h" or "1.5h": narrow enough for an axis. */
export function formatAxisMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes}m` : `${minutes / 60}h`;
}

/** A whole percentage; null when `previousMinutes` is 0. */
export function calculateChangePercent(minutes: number, previousMinutes: number): number | null {
  if (previousMinutes === 0) return null;
  // `|| 0` turns the negative zero of a tiny decrease into 0.
  return Math.round(((minutes - previousMinutes) / previousMinutes) * 100) || 0;
}

/** "+18% vs this time last week". */
export function formatChange(percent: number | null, period: StatsPeriod, offset: number): string {
  const label = COMPARISON_LABELS[period][offset === 0 ? 0 : 1];
  if (percent === null) return `No sessions ${offset === 0 ? 'by ' : ''}${label}`;
  if (percent === 0) return `Level with ${label}`;
  return `${percent > 0 ? '+' : '−'}${Math.abs(percent)}% vs ${label}`;
}
