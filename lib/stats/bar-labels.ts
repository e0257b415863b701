import { formatLocalDate } from '@/lib/time/format-time';
import type { LocalDate } from '@/lib/time/local-date';

import { formatDayLabel, formatHour } from './format-stats';
import { type DateRange, HOURS_PER_DAY, listDates, type StatsPeriod } from './periods';

export type BarLabel = {
  /** Names the bar when it is selected or read aloud. */
  title: string;
  /** Null where the axis has no room for a label. */
  axisLabel: string | null;
  isToday: boolean;
};

const HOUR_LABEL_INTERVAL = 6;
const MONTH_LABEL_INTERVAL = 7;

export function createHourLabels(uses24HourClock: boolean): BarLabel[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const start = formatHour(hour, uses24HourClock);
    return {
      title: `${start} – ${formatHour(hour + 1, uses24HourClock)}`,
      // A label under the first bar would overhang the chart.
      axisLabel: hour > 0 && hour % HOUR_LABEL_INTERVAL === 0 ? start : null,
      isToday: false,
    };
  });
}

/** One label for each bar of the period: hours for a day, otherwise days. */
export function createBarLabels(
  { period, range, today }: { period: StatsPeriod; range: DateRange; today: LocalDate },
  uses24HourClock: boolean,
): BarLabel[] {
  if (period === 'day') return createHourLabels(uses24HourClock);
  return listDates(range).map((date, index) => {
    const dayOfMonthLabel = index % MONTH_LABEL_INTERVAL === 0 ? String(index + 1) : null;
    return {
      title: formatDayLabel(date, today),
      axisLabel: period === 'week' ? formatLocalDate(date, 'EEEEE') : dayOfMonthLabel,
      isToday: date === today,
    };
  });
}
