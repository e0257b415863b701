import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import { formatTimeOfDay } from '@/lib/time/format-time';
import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';

import type { ReminderTime } from './reminder-preference';

/** A repeating trigger cannot skip a day, so each day gets its own notification. */
const REMINDER_DAY_COUNT = 14;

export const REMINDER_TEXT = {
  title: 'Time to study',
  body: 'One session is all it takes to make today count.',
};

// No time zone changes its offset on this date, so every time of day exists on it.
const FORMAT_DATE = '2001-01-15';

export function formatReminderTime(
  { hour, minute }: ReminderTime,
  uses24HourClock: boolean,
): string {
  return formatTimeOfDay(toTimestamp(FORMAT_DATE, hour, minute), uses24HourClock);
}

/** "18" or "6 pm". */
export function formatReminderHour(hour: number, uses24HourClock: boolean): string {
  return formatReminderTime({ hour, minute: 0 }, uses24HourClock).replace(':00', '');
}

/** The reminders still to come within REMINDER_DAY_COUNT days, except on `studyDates`. */
export function createReminderNotifications(
  { hour, minute }: ReminderTime,
  studyDates: LocalDate[],
  now: number,
): PlannedNotification[] {
  const today = toLocalDate(now);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, index) => addCalendarDays(today, index))
    .filter((date) => !studyDates.includes(date))
    .map((date) => toTimestamp(date, hour, minute))
    .filter((fireAt) => fireAt > now)
    .map((fireAt) => ({
      ...REMINDER_TEXT,
      id: `reminder-${fireAt}`,
      channel: 'reminder',
      fireAt,
      href: '/',
    }));
}
