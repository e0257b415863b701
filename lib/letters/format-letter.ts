import { formatCount } from '@/lib/text/format-count';
import { formatLocalDate } from '@/lib/time/format-time';
import { countDaysBetween, type LocalDate, toLocalDate } from '@/lib/time/local-date';

import { getDeliveryDate } from './delivery';

const AVERAGE_MONTH_DAYS = 365.25 / 12;
const MAX_EXACT_DAY_COUNT = 59;

function formatDayCount(dayCount: number): string {
  if (dayCount <= MAX_EXACT_DAY_COUNT) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / AVERAGE_MONTH_DAYS);
  if (monthCount < 24 && monthCount !== 12) return formatCount(monthCount, 'month');
  return formatCount(Math.round(dayCount / AVERAGE_MONTH_DAYS / 12), 'year');
}

/** "tomorrow", "in 23 days", "in 3 years" or "4 months ago". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${formatDayCount(dayCount)}` : `${formatDayCount(-dayCount)} ago`;
}

/** "From you, 4 months ago". */
export function formatSender(writtenAt: number, today: LocalDate): string {
  return `From you, ${formatRelativeDate(toLocalDate(writtenAt), today)}`;
}

/** "2 February 2027". */
export function formatDeliveryDate(deliverAt: number): string {
  return formatLocalDate(getDeliveryDate(deliverAt));
}

export type DiarySummary = { deliveredCount: number; nextDeliverAt: number | null };

export function formatDiarySummary(
  { deliveredCount, nextDeliverAt }: DiarySummary,
  today: LocalDate,
): string {
  if (deliveredCount === 1) return 'A letter has arrived';
  if (deliveredCount > 1) return `${formatCount(deliveredCount, 'letter')} have arrived`;
  if (nextDeliverAt === null) return 'Write to your future self';
  return `Next letter ${formatRelativeDate(getDeliveryDate(nextDeliverAt), today)}`;
}
