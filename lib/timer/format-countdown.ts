import { formatCount } from '@/lib/text/format-count';

/** "05:00" or "120:00". */
export function formatCountdown(totalSeconds: number): string {
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "16 minutes 24 seconds left". A screen reader reads "16:24" as a time of day. */
export function formatSpokenCountdown(totalSeconds: number): string {
  const minutes = formatCount(Math.floor(totalSeconds / 60), 'minute');
  return `${minutes} ${formatCount(totalSeconds % 60, 'second')} left`;
}
