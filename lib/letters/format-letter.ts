import { formatCount } from '@/lib/text/format-count';
import { formatRelativeDate } from '@/lib/time/format-relative-date';
import { formatLocalDate } from '@/lib/time/format-time';
import { type LocalDate, toLocalDate } from '@/lib/time/local-date';

import { getDeliveryDate } from './delivery';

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
