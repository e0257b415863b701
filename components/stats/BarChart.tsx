import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import type { BarLabel } from '@/lib/stats/bar-labels';
import { calculateAxisTicks } from '@/lib/stats/chart-geometry';
import { describeBar, formatAxisMinutes } from '@/lib/stats/format-stats';
import type { PeriodSummary } from '@/lib/stats/period-summary';

import { BarPaths } from './BarPaths';
import { ChartLabel } from './ChartLabel';
import { useChartWidth } from './use-chart-width';

type Props = {
  summary: PeriodSummary;
  labels: BarLabel[];
  /** 0 draws no goal line. */
  goalMinutes: number;
  selectedIndex: number | null;
  onBarPress: (index: number) => void;
};

const PLOT_TOP = 8;
const PLOT_HEIGHT = 132;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 22;
const AXIS_WIDTH = 30;
const DIMMED_OPACITY = 0.42;

export function BarChart({
  summary: { bars, slices },
  labels,
  goalMinutes,
  selectedIndex,
  onBarPress,
}: Props): ReactNode {
  const colors = useColors();
  const width = useChartWidth();
  const ticks = calculateAxisTicks(Math.max(goalMinutes, ...bars.map(({ minutes }) => minutes)));
  const plot = { width: width - AXIS_WIDTH, height: PLOT_HEIGHT, maxValue: Math.max(...ticks) };
  const slotWidth = plot.width / bars.length;

  const isBySubject = slices.length > 0;
  const stacks = bars.map(({ minutes, sliceMinutes }) => (isBySubject ? sliceMinutes : [minutes]));
  const barColors = isBySubject ? slices.map(({ color }) => color) : [colors.primary];
  const todayIndex = labels.findIndex(({ isToday }) => isToday);
  const emphasizedIndex = selectedIndex ?? todayIndex;
  // Subject colours stay solid until a bar is selected; single-colour bars also set today apart.
  const hasDimmedBars = selectedIndex !== null || (!isBySubject && todayIndex >= 0);

  function getY(minutes: number): number {
    return PLOT_HEIGHT * (1 - minutes / plot.maxValue);
  }

  function createLinePath(minutes: number): string {
    return `M0 ${getY(minutes)}H${plot.width}`;
  }

  /** A slot narrower than `MIN_TOUCH_SIZE` extends over each adjacent slot that has no bar. */
  function getTargetBounds(index: number): { left: number; width: number } {
    const margin = Math.min(Math.max((MIN_TOUCH_SIZE - slotWidth) / 2, 0), slotWidth);
    const leftMargin = bars[index - 1]?.minutes === 0 ? margin : 0;
    const rightMargin = bars[index + 1]?.minutes === 0 ? margin : 0;
    return { left: index * slotWidth - leftMargin, width: leftMargin + slotWidth + rightMargin };
  }

  const gridTicks = [0, ...ticks.filter((tick) => tick !== goalMinutes)];
  return (
    <View>
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <G transform={`translate(0 ${PLOT_TOP})`}>
          <Path d={gridTicks.map(createLinePath).join('')} stroke={colors.border} />
          {goalMinutes > 0 && (
            <Path
              d={createLinePath(goalMinutes)}
              stroke={colors.textSecondary}
              strokeDasharray="3 4"
            />
          )}
          {/* An opaque base keeps the grid lines from showing through dimmed bars. */}
          {hasDimmedBars && (
            <BarPaths
              stacks={bars.map(({ minutes }) => [minutes])}
              colors={[colors.surface]}
              plot={plot}
            />
          )}
          <BarPaths
            stacks={stacks}
            colors={hasDimmedBars && !isBySubject ? [colors.textSecondary] : barColors}
            plot={plot}
            opacity={hasDimmedBars ? DIMMED_OPACITY : 1}
          />
          {hasDimmedBars && (
            <BarPaths
              stacks={stacks.map((values, index) => (index === emphasizedIndex ? values : []))}
              colors={barColors}
              plot={plot}
            />
          )}
        </G>
      </Svg>
      {ticks.map((tick) => (
        <ChartLabel
          key={tick}
          text={formatAxisMinutes(tick)}
          x={width}
          y={PLOT_TOP + getY(tick)}
          align="right"
        />
      ))}
      {labels.map(
        ({ axisLabel }, index) =>
          axisLabel !== null && (
            <ChartLabel
              key={index}
              text={axisLabel}
              x={(index + 0.5) * slotWidth}
              y={CHART_HEIGHT - 7}
              isEmphasized={index === emphasizedIndex}
            />
          ),
      )}
      {bars.map(
        (bar, index) =>
          // A selected bar can become empty, at midnight or after a deletion, and must still clear.
          (bar.minutes > 0 || index === selectedIndex) && (
            <Pressable
              key={index}
              role="checkbox"
              aria-label={describeBar(labels[index]?.title, bar)}
              aria-checked={index === selectedIndex}
              onPress={() => onBarPress(index)}
              style={[styles.target, getTargetBounds(index)]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0 },
});
