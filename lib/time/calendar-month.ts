import { addMonths } from 'date-fns/addMonths';
import { startOfWeek, type StartOfWeekOptions } from 'date-fns/startOfWeek';

import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from './local-date';

/** A month as `YYYY-MM`. Such strings sort chronologically. */
export type LocalMonth = string;

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;

const GRID_WEEK_COUNT = 6;
// No daylight-saving change skips this hour, so date arithmetic from it never changes the day.
const NOON_HOUR = 12;

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Falls back to the last day of a shorter month: 12 months after 29 February is 28 February. */
export function addCalendarMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toTimestamp(date, NOON_HOUR), monthCount).getTime());
}

/** Six whole weeks that start with the week of the first day of `month`. */
export function listMonthGridDates(
  month: LocalMonth,
  weekStartsOn: StartOfWeekOptions['weekStartsOn'],
): LocalDate[] {
  const gridStart = startOfWeek(toTimestamp(`${month}-01`, NOON_HOUR), { weekStartsOn });
  const firstDate = toLocalDate(gridStart.getTime());
  return Array.from({ length: GRID_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
}
