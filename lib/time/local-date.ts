import { lightFormat } from 'date-fns/lightFormat';

import { DAY_MS } from './units';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Such strings sort chronologically. */
export type LocalDate = string;

/** The date at `timestamp` in the device's time zone. */
export function toLocalDate(timestamp: number): LocalDate {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Days since 1970-01-01. A date-only string parses as UTC, where every day has 24 hours. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date((toDayNumber(date) + dayCount) * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** The timestamp of a wall-clock time on `date` in the device's time zone; midnight by default. */
export function toTimestamp(date: LocalDate, hour = 0, minute = 0): number {
  const utcDate = new Date(date);
  const year = utcDate.getUTCFullYear();
  return new Date(year, utcDate.getUTCMonth(), utcDate.getUTCDate(), hour, minute).getTime();
}

export function getNextMidnight(now: number): number {
  return toTimestamp(addCalendarDays(toLocalDate(now), 1));
}

/** True for a `YYYY-MM-DD` string that names a real day, so false for `2027-02-29`. */
export function isLocalDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(toDayNumber(text)) &&
    addCalendarDays(text, 0) === text
  );
}
