import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Slice, sumValues } from '@/lib/stats/period-summary';
import { formatMinutes } from '@/lib/time/format-time';

import { ChartPanel } from './ChartPanel';
import { DonutChart } from './DonutChart';

type Props = { slices: Slice[]; subtitle: string };

const MIN_LEGEND_WIDTH = 164;

export function SubjectPanel({ slices, subtitle }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const totalMinutes = sumValues(slices.map(({ minutes }) => minutes));
  if (totalMinutes === 0) return null;
  return (
    <ChartPanel title="Subjects" subtitle={subtitle}>
      <View style={styles.content}>
        <DonutChart slices={slices} />
        {/* The legend wraps below the chart when the text has no room beside it. */}
        <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
          {slices.map(({ id, name, color, archived, minutes }) => {
            const share = `${Math.round((minutes / totalMinutes) * 100)}%`;
            return (
              <View
                key={id}
                accessible
                role="group"
                aria-label={`${name}${archived ? ', archived' : ''}, ${formatMinutes(minutes)}, ${share}`}
                style={styles.row}
              >
                <View style={[styles.swatch, { backgroundColor: color }]} />
                <View style={styles.name}>
                  <AppText variant="callout" weight="medium" numberOfLines={2} style={styles.text}>
                    {name}
                  </AppText>
                  {archived && (
                    <AppText variant="footnote" color="textSecondary">
                      Archived
                    </AppText>
                  )}
                </View>
                <AppText variant="caption" color="textSecondary">
                  {formatMinutes(minutes)}
                </AppText>
              </View>
            );
          })}
        </View>
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 9, height: 9, borderRadius: 5 },
  name: { flex: 1 },
  text: { textAlign: 'left' },
});
