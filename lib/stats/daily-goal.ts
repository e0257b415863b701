import { countDaysBetween, type LocalDate } from '@/lib/time/local-date';

import type { PeriodSummary } from './period-summary';
import type { DateRange } from './periods';

/** The days of `range` up to and including `today`. */
export function countElapsedDays({ startDate, endDate }: DateRange, today: LocalDate): number {
  return countDaysBetween(startDate, today < endDate ? today : endDate) + 1;
}

/**
 * The share, from 0 to 1, of the daily goal over all of `range` that has been studied.
 * With the goal off (`dailyGoalMin` 0), it is the share of the days that have a session.
 */
export function calculateGoalProgress(
  { totalMinutes, bars, range }: PeriodSummary & { range: DateRange },
  dailyGoalMin: number,
): number {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const completedDayCount =
    dailyGoalMin > 0
      ? totalMinutes / dailyGoalMin
      : bars.filter(({ minutes }) => minutes > 0).length;
  return Math.min(completedDayCount / dayCount, 1);
}
