import type { PlannedNotification } from '@/lib/notifications/planned-notification';
import { addCalendarMonths, MONTHS_PER_YEAR } from '@/lib/time/calendar-month';
import { formatLocalDate } from '@/lib/time/format-time';
import { addCalendarDays, type LocalDate, toLocalDate, toTimestamp } from '@/lib/time/local-date';
import { HOUR_MS } from '@/lib/time/units';

export const MAX_DELIVERY_YEARS = 10;
const NOTIFICATION_HOUR = 8;

type DeliveryRange = { minDate: LocalDate; maxDate: LocalDate };
type DeliveryShortcut = { id: string; label: string; date: LocalDate };

/** All that can be read of a letter before it is opened. */
export type UnopenedLetter = { id: string; writtenAt: number; deliverAt: number };

export function getDeliveryRange(today: LocalDate): DeliveryRange {
  return {
    minDate: addCalendarDays(today, 1),
    maxDate: addCalendarMonths(today, MAX_DELIVERY_YEARS * MONTHS_PER_YEAR),
  };
}

/** A month, a year, and each exam day within the delivery range, nearest first. */
export function listDeliveryShortcuts(
  today: LocalDate,
  exams: { id: string; name: string; examDate: LocalDate }[],
): DeliveryShortcut[] {
  const { minDate, maxDate } = getDeliveryRange(today);
  return [
    { id: 'month', label: 'In a month', date: addCalendarMonths(today, 1) },
    { id: 'year', label: 'In a year', date: addCalendarMonths(today, MONTHS_PER_YEAR) },
    ...exams
      .filter(({ examDate }) => examDate >= minDate && examDate <= maxDate)
      .sort((a, b) => Date.parse(a.examDate) - Date.parse(b.examDate))
      .map(({ id, name, examDate }) => ({ id, label: name, date: examDate })),
  ];
}

/** Rounds to the nearest local midnight, so the chosen date survives a change of time zone. */
export function getDeliveryDate(deliverAt: number): LocalDate {
  return toLocalDate(deliverAt + 12 * HOUR_MS);
}

export function getLetterNotificationId(letterId: string): string {
  return `letter-${letterId}`;
}

export function createLetterNotification(letter: UnopenedLetter): PlannedNotification {
  const { id, writtenAt, deliverAt } = letter;
  return {
    id: getLetterNotificationId(id),
    channel: 'letters',
    // East of where the letter was sealed, NOTIFICATION_HOUR can precede `deliverAt`.
    fireAt: Math.max(toTimestamp(getDeliveryDate(deliverAt), NOTIFICATION_HOUR), deliverAt),
    title: 'A letter has arrived',
    body: `You wrote it to yourself on ${formatLocalDate(toLocalDate(writtenAt))}.`,
    href: `/diary/${encodeURIComponent(id)}`,
  };
}
