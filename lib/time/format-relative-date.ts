import { formatCount } from '@/lib/text/format-count';

import { countDaysBetween, type LocalDate } from './local-date';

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
