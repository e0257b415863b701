import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import { getWeekdayIndex } from '@/lib/stats/periods';
import { DAYS_PER_WEEK } from '@/lib/time/calendar-month';
import { formatTimeOfDay } from '@/lib/time/format-time';
import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';

import type { ReminderTime } from './reminder-preference';

const SINGLE_REMINDER_WEEK_COUNT = 9;
const SUNDAY = 0;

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

/**
 * One weekly reminder for each weekday, in chronological order. A repeating trigger cannot skip a
 * date, so the weekday of any upcoming date in `studyDates` gets single reminders instead.
 */
export function createReminderNotifications(
  { hour, minute }: ReminderTime,
  studyDates: LocalDate[],
  now: number,
): PlannedNotification[] {
  const today = toLocalDate(now);
  const firstDate = toTimestamp(today, hour, minute) > now ? today : addCalendarDays(today, 1);
  const dates = Array.from({ length: SINGLE_REMINDER_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addCalendarDays(firstDate, index),
  );
  const studyWeekdays = dates
    .filter((date) => studyDates.includes(date))
    .map((date) => getWeekdayIndex(date, SUNDAY));

  return dates.flatMap((date, index) => {
    const weekday = getWeekdayIndex(date, SUNDAY);
    const isWeekly = !studyWeekdays.includes(weekday);
    if (isWeekly ? index >= DAYS_PER_WEEK : studyDates.includes(date)) return [];
    const fireAt = toTimestamp(date, hour, minute);
    return {
      ...REMINDER_TEXT,
      id: `reminder-${fireAt}`,
      channel: 'reminder',
      fireAt,
      weeklyTime: isWeekly ? { weekday, hour, minute } : undefined,
      href: '/',
    };
  });
}
