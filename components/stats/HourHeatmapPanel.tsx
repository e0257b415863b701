import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/context/ServicesContext';
import { createHourLabels } from '@/lib/stats/bar-labels';
import { formatHour, listWeekdayNames } from '@/lib/stats/format-stats';
import { findPeakHour, HEATMAP_WEEK_COUNT } from '@/lib/stats/hour-heatmap';
import { HOURS_PER_DAY } from '@/lib/stats/periods';

import { ChartLabel } from './ChartLabel';
import { ChartPanel } from './ChartPanel';
import { HeatCells } from './HeatCells';
import { useChartWidth } from './use-chart-width';

type Props = { grid: number[][] };

const WEEKDAY_LABEL_WIDTH = 30;
const HOUR_LABEL_HEIGHT = 18;
const CELL_GAP = 2;

export function HourHeatmapPanel({ grid }: Props): ReactNode {
  const { locale } = useServices();
  const uses24HourClock = locale.uses24HourClock();
  const width = useChartWidth();
  const cellPitch = (width - WEEKDAY_LABEL_WIDTH + CELL_GAP) / HOURS_PER_DAY;
  const height = grid.length * cellPitch + HOUR_LABEL_HEIGHT;
  const peakHour = findPeakHour(grid);
  const summary =
    peakHour === null ? 'No sessions' : `You peak at ${formatHour(peakHour, uses24HourClock)}`;

  function getX(hour: number): number {
    return WEEKDAY_LABEL_WIDTH + hour * cellPitch;
  }

  return (
    <ChartPanel
      title="Best hours"
      subtitle={`Last ${HEATMAP_WEEK_COUNT} weeks`}
      trailing={
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          {summary}
        </AppText>
      }
    >
      <View>
        <HeatCells
          cells={grid.flatMap((row, rowIndex) =>
            row.map((value, hour) => ({ x: getX(hour), y: rowIndex * cellPitch, value })),
          )}
          cellSize={cellPitch - CELL_GAP}
          width={width}
          height={height}
        />
        {listWeekdayNames(locale.getFirstWeekday()).map(
          (name, rowIndex) =>
            rowIndex % 2 === 0 && (
              <ChartLabel
                key={name}
                text={name}
                align="left"
                x={0}
                y={(rowIndex + 0.5) * cellPitch - CELL_GAP / 2}
              />
            ),
        )}
        {createHourLabels(uses24HourClock).map(
          ({ axisLabel }, hour) =>
            axisLabel !== null && (
              <ChartLabel key={hour} text={axisLabel} x={getX(hour + 0.5)} y={height - 7} />
            ),
        )}
      </View>
    </ChartPanel>
  );
}
