import { DAYS_PER_WEEK } from '@/lib/time/calendar-month';

import { sumValues } from './period-summary';
import { HOURS_PER_DAY } from './periods';

/** `weekday` 0 is Sunday. */
export type WeekdayHourTotal = { weekday: number; hour: number; minutes: number };

export const HEATMAP_WEEK_COUNT = 12;

/** Minutes by weekday, starting at `firstWeekday`, and then by hour. */
export function createHourGrid(totals: WeekdayHourTotal[], firstWeekday: number): number[][] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, rowIndex) => {
    const row = new Array<number>(HOURS_PER_DAY).fill(0);
    for (const { weekday, hour, minutes } of totals) {
      if (weekday === (firstWeekday + rowIndex) % DAYS_PER_WEEK) row[hour] = minutes;
    }
    return row;
  });
}

/** The earliest hour with the most minutes over all weekdays; null for an empty grid. */
export function findPeakHour(grid: number[][]): number | null {
  const minutesByHour = Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    sumValues(grid.map((row) => row[hour] ?? 0)),
  );
  const maxMinutes = Math.max(...minutesByHour);
  return maxMinutes === 0 ? null : minutesByHour.indexOf(maxMinutes);
}
