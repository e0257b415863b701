import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SUBJECT_COLORS } from '@/constants/subjects';
import { HOURS_PER_DAY } from '@/lib/stats/periods';

import { BarPaths } from './BarPaths';
import { DonutChart } from './DonutChart';
import { HeatCells } from './HeatCells';
import { useChartWidth } from './use-chart-width';

export type PremiumChart = 'month' | 'subjects' | 'habits';

type Props = { chart: PremiumChart; height: number };

const COLORS = [SUBJECT_COLORS.Green, SUBJECT_COLORS.Amber, SUBJECT_COLORS.Blue];
const SLICES = COLORS.map((color, index) => ({ color, minutes: index === 0 ? 2 : 1 }));
const STACKS = Array.from({ length: 15 }, (_, index) => [2 + (index % 4), 1 + (index % 3), 2]);
const STACK_MAX_VALUE = 10;

/** Fixed shapes that suggest a locked chart. They never come from the user's data. */
export function ChartPlaceholder({ chart, height }: Props): ReactNode {
  const width = useChartWidth();
  if (chart === 'month') {
    return (
      <Svg width={width} height={height}>
        <BarPaths
          stacks={STACKS}
          colors={COLORS}
          plot={{ width, height, maxValue: STACK_MAX_VALUE }}
        />
      </Svg>
    );
  }
  if (chart === 'subjects') {
    return (
      <View style={[styles.row, { width }]}>
        <DonutChart slices={SLICES} />
        <View style={styles.legend}>
          {COLORS.map((color) => (
            <View key={color} style={[styles.legendLine, { backgroundColor: color }]} />
          ))}
        </View>
      </View>
    );
  }
  const cellPitch = (2 * width) / HOURS_PER_DAY;
  const columnCount = HOURS_PER_DAY / 2;
  const cells = Array.from(
    { length: columnCount * Math.floor(height / cellPitch) },
    (_, index) => ({
      x: (index % columnCount) * cellPitch,
      y: Math.floor(index / columnCount) * cellPitch,
      value: index === 0 ? 4 : index % 3,
    }),
  );
  return <HeatCells cells={cells} cellSize={cellPitch - 4} width={width} height={height} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  legend: { gap: 20 },
  legendLine: { width: 56, height: 12, borderRadius: 6 },
});
