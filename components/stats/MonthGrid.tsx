import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarCell } from '@/components/ui/CalendarCell';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { BarLabel } from '@/lib/stats/bar-labels';
import { countElapsedDays } from '@/lib/stats/daily-goal';
import { describeBar, listWeekdayNames } from '@/lib/stats/format-stats';
import { getCalendarPosition, getWeekdayIndex } from '@/lib/stats/periods';
import { DAYS_PER_WEEK } from '@/lib/time/calendar-month';
import type { PeriodChart } from '@/services/use-cases/read-stats';

import { ChartLabel } from './ChartLabel';
import { HeatCells } from './HeatCells';
import { useChartWidth } from './use-chart-width';

type Props = {
  chart: PeriodChart;
  labels: BarLabel[];
  selectedIndex: number | null;
  onDayPress: (index: number) => void;
};

const HEADER_HEIGHT = 20;
const MAX_MARKER_SIZE = 36;

/** The month's bars as a calendar, whose days are large enough to tap. */
export function MonthGrid({ chart, labels, selectedIndex, onDayPress }: Props): ReactNode {
  const { bars, range, today, firstWeekday } = chart;
  const width = useChartWidth();
  const columnWidth = width / DAYS_PER_WEEK;
  const markerSize = Math.min(columnWidth - 4, MAX_MARKER_SIZE);
  const leadingDayCount = getWeekdayIndex(range.startDate, firstWeekday);
  const elapsedDayCount = countElapsedDays(range, today);
  const rowCount = Math.ceil((leadingDayCount + bars.length) / DAYS_PER_WEEK);
  const days = bars.map((bar, index) => {
    const { row, column } = getCalendarPosition(leadingDayCount + index);
    return { bar, left: column * columnWidth, top: HEADER_HEIGHT + row * MIN_TOUCH_SIZE };
  });

  return (
    <View role="radiogroup" aria-label="Days of the month">
      <HeatCells
        isBackdrop
        cells={days.map(({ bar, left, top }) => ({
          x: left + (columnWidth - markerSize) / 2,
          y: top + (MIN_TOUCH_SIZE - markerSize) / 2,
          value: bar.minutes,
        }))}
        cellSize={markerSize}
        width={width}
        height={HEADER_HEIGHT + rowCount * MIN_TOUCH_SIZE}
      />
      {listWeekdayNames(firstWeekday).map((name, column) => (
        <ChartLabel key={name} text={name} x={(column + 0.5) * columnWidth} y={7} />
      ))}
      {days.map(({ bar, left, top }, index) => (
        <View key={index} style={[styles.day, { left, top, width: columnWidth }]}>
          <CalendarCell
            text={String(index + 1)}
            label={describeBar(labels[index]?.title, bar)}
            columnCount={1}
            isSelected={index === selectedIndex}
            isOutlined={labels[index]?.isToday}
            isDisabled={index >= elapsedDayCount && bar.minutes === 0}
            onPress={() => onDayPress(index)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { position: 'absolute' },
});
