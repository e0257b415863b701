import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import {
  getCalendarPosition,
  getWeekdayIndex,
  getYearRange,
  listYearMonths,
} from '@/lib/stats/periods';
import { formatCount } from '@/lib/text/format-count';
import { DAYS_PER_WEEK } from '@/lib/time/calendar-month';
import { formatLocalDate } from '@/lib/time/format-time';
import { countDaysBetween, type LocalDate } from '@/lib/time/local-date';
import type { YearCalendar } from '@/services/use-cases/read-stats';

import { ChartLabel } from './ChartLabel';
import { ChartPanel } from './ChartPanel';
import { HeatCells } from './HeatCells';
import { PeriodStepper } from './PeriodStepper';
import { useChartWidth } from './use-chart-width';

type Props = {
  calendar: YearCalendar;
  firstActivityDate: LocalDate;
  onOffsetChange: (offset: number) => void;
};

const MONTH_COLUMN_COUNT = 4;
const MONTH_ROW_COUNT = 3;
const MONTH_GAP = 12;
const ROW_GAP = 6;
const MONTH_LABEL_HEIGHT = 18;
const MAX_WEEK_COUNT = 6;
const CELL_GAP = 2;

function countStudyDays(dailyMinutes: number[]): number {
  return dailyMinutes.filter((minutes) => minutes > 0).length;
}

/** Twelve small month calendars, with each day shaded by its minutes. */
export function YearPanel({ calendar, firstActivityDate, onOffsetChange }: Props): ReactNode {
  const { today, offset, dailyMinutes } = calendar;
  const firstWeekday = useServices().locale.getFirstWeekday();
  const width = useChartWidth();
  const monthPitch = (width + MONTH_GAP + CELL_GAP) / MONTH_COLUMN_COUNT;
  const cellPitch = (monthPitch - MONTH_GAP) / DAYS_PER_WEEK;
  const monthHeight = MONTH_LABEL_HEIGHT + MAX_WEEK_COUNT * cellPitch + ROW_GAP;
  const year = getYearRange(today, offset);

  const months = listYearMonths(today, offset).map(({ startDate, endDate }, index) => ({
    startDate,
    left: (index % MONTH_COLUMN_COUNT) * monthPitch,
    top: Math.floor(index / MONTH_COLUMN_COUNT) * monthHeight,
    values: dailyMinutes.slice(
      countDaysBetween(year.startDate, startDate),
      countDaysBetween(year.startDate, endDate) + 1,
    ),
  }));
  const cells = months.flatMap(({ startDate, left, top, values }) => {
    const leadingDayCount = getWeekdayIndex(startDate, firstWeekday);
    return values.map((value, index) => {
      const { row, column } = getCalendarPosition(leadingDayCount + index);
      return { x: left + column * cellPitch, y: top + MONTH_LABEL_HEIGHT + row * cellPitch, value };
    });
  });
  const monthSummaries = months.map(
    ({ startDate, values }) => `${formatLocalDate(startDate, 'MMMM')} ${countStudyDays(values)}`,
  );

  return (
    <ChartPanel
      title={formatCount(countStudyDays(dailyMinutes), 'study day')}
      subtitle={[year.startDate, year.endDate]
        .map((date) => formatLocalDate(date, 'MMM yyyy'))
        .join(' – ')}
      trailing={
        <PeriodStepper
          unit="year"
          offset={offset}
          hasEarlierData={firstActivityDate < year.startDate}
          onChange={onOffsetChange}
        />
      }
    >
      <View accessible role="img" aria-label={`Study days by month: ${monthSummaries.join(', ')}`}>
        <HeatCells
          cells={cells}
          cellSize={cellPitch - CELL_GAP}
          width={width}
          height={MONTH_ROW_COUNT * monthHeight - ROW_GAP}
        />
        {months.map(({ startDate, left, top }, index) => (
          <ChartLabel
            key={index}
            text={formatLocalDate(startDate, 'MMM')}
            x={left}
            y={top + 7}
            align="left"
          />
        ))}
      </View>
    </ChartPanel>
  );
}
