import { usePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-time';
import { formatNearbyDate } from '@/lib/time/format-time';
import { countDaysBetween, toLocalDate } from '@/lib/time/local-date';

const RECENT_DAY_NAMES = ['today', 'yesterday'];

/** "Last exported yesterday", "Last exported 2 February" or "Not exported yet". */
export function useLastExportLabel(): string {
  const { lastExportedAt } = usePreference('backup');
  const today = useToday();
  if (lastExportedAt === null) return 'Not exported yet';

  const date = toLocalDate(lastExportedAt);
  const dayName = RECENT_DAY_NAMES[countDaysBetween(date, today)];
  return `Last exported ${dayName ?? formatNearbyDate(date, today)}`;
}
