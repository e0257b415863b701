import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { PeriodNavigation } from '@/hooks/stats/use-period-navigation';
import { usePreference } from '@/hooks/use-preference';
import type { BarLabel } from '@/lib/stats/bar-labels';
import { calculateChangePercent, formatChange } from '@/lib/stats/format-stats';
import type { Bar } from '@/lib/stats/period-summary';
import { formatCount } from '@/lib/text/format-count';
import { formatMinutes } from '@/lib/time/format-time';
import type { PeriodStats } from '@/services/use-cases/read-stats';

import { BarChart } from './BarChart';
import { GoalSummary } from './GoalSummary';
import { MonthGrid } from './MonthGrid';
import { PeriodStepper } from './PeriodStepper';

type Props = {
  stats: PeriodStats;
  /** Names the selected bar, or else the period. */
  title: string;
  selectedBar: Bar | undefined;
  labels: BarLabel[];
  navigation: PeriodNavigation;
  hasEarlierData: boolean;
};

export function PeriodPanel({
  stats,
  title,
  selectedBar,
  labels,
  navigation: { offset, selectedIndex, setOffset, toggleBar },
  hasEarlierData,
}: Props): ReactNode {
  const { dailyGoalMin } = usePreference('timer');
  const changePercent = calculateChangePercent(stats.totalMinutes, stats.previousMinutes);
  const isIncrease = !selectedBar && changePercent !== null && changePercent > 0;
  const total = formatMinutes(selectedBar?.minutes ?? stats.totalMinutes);
  return (
    <Panel style={styles.panel}>
      <View>
        <View style={styles.header}>
          <View
            accessible
            role="group"
            aria-label={`${title}: ${total}`}
            aria-live="polite"
            style={styles.total}
          >
            <AppText variant="caption" color="textSecondary">
              {title}
            </AppText>
            <AppText variant="title">{total}</AppText>
          </View>
          <PeriodStepper
            unit={stats.period}
            offset={offset}
            hasEarlierData={hasEarlierData}
            onChange={setOffset}
          />
        </View>
        <AppText variant="caption" color={isIncrease ? 'success' : 'textSecondary'}>
          {selectedBar
            ? formatCount(selectedBar.sessionCount, 'session')
            : formatChange(changePercent, stats.period, stats.offset)}
        </AppText>
      </View>
      <BarChart
        summary={stats}
        labels={labels}
        goalMinutes={stats.period === 'day' ? 0 : dailyGoalMin}
        selectedIndex={selectedIndex}
        onBarPress={toggleBar}
      />
      <GoalSummary chart={stats} dailyGoalMin={dailyGoalMin} />
      {stats.period === 'month' && (
        <MonthGrid
          chart={stats}
          labels={labels}
          selectedIndex={selectedIndex}
          onDayPress={toggleBar}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  total: { flex: 1 },
});
