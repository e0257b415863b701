import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { countElapsedDays } from '@/lib/stats/daily-goal';
import { formatCount } from '@/lib/text/format-count';
import { formatMinutes } from '@/lib/time/format-time';
import type { PeriodChart } from '@/services/use-cases/read-stats';

type Props = { chart: PeriodChart; dailyGoalMin: number };

function describeDay({ chart, dailyGoalMin }: Props): string[] {
  const remainingMinutes = dailyGoalMin - chart.totalMinutes;
  const shortfall = `${formatMinutes(remainingMinutes)} ${chart.offset === 0 ? 'to go' : 'short'}`;
  return [
    `Daily goal ${formatMinutes(dailyGoalMin)}`,
    remainingMinutes > 0 ? shortfall : 'Goal met',
  ];
}

function describeDays({ chart, dailyGoalMin }: Props): string[] {
  const dayCount = countElapsedDays(chart.range, chart.today);
  const average = `${formatMinutes(Math.round(chart.totalMinutes / dayCount))} a day`;
  if (dailyGoalMin === 0) return [average];
  const metCount = chart.bars.filter(({ minutes }) => minutes >= dailyGoalMin).length;
  const goal = `${formatMinutes(dailyGoalMin)} goal`;
  return [average, metCount === 0 ? goal : `${goal} met on ${formatCount(metCount, 'day')}`];
}

/** How the period compares with the daily goal. Hourly bars have no goal line, so Day gets a bar. */
export function GoalSummary(props: Props): ReactNode {
  const { chart, dailyGoalMin } = props;
  const isDay = chart.period === 'day';
  if (isDay && dailyGoalMin === 0) return null;
  return (
    <View style={styles.summary}>
      {isDay && <ProgressBar label="Daily goal" progress={chart.totalMinutes / dailyGoalMin} />}
      <View style={styles.row}>
        {(isDay ? describeDay(props) : describeDays(props)).map((text) => (
          <AppText key={text} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
