import { format } from 'date-fns/format';

import { type LocalDate, toTimestamp } from './local-date';

/** "0m", "25m", "2h" or "1h 25m". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "21:05" or "9:05 pm". */
export function formatTimeOfDay(timestamp: number, uses24HourClock: boolean): string {
  return format(timestamp, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** Formats `date` with a date-fns pattern; by default "2 February 2027". */
export function formatLocalDate(date: LocalDate, pattern = 'd MMMM yyyy'): string {
  return format(toTimestamp(date), pattern);
}

/** Formats `date` with `pattern`, and appends the year when it differs from the year of `today`. */
export function formatNearbyDate(date: LocalDate, today: LocalDate, pattern = 'd MMMM'): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}
