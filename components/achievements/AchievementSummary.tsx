import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import {
  type AchievementProgress,
  findNextAchievement,
} from '@/lib/achievements/achievement-progress';

type Props = { achievements: AchievementProgress[] };

export function AchievementSummary({ achievements }: Props): ReactNode {
  const earnedCount = achievements.filter(({ earnedAt }) => earnedAt !== null).length;
  const next = findNextAchievement(achievements);
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <AppText variant="headline">{`${earnedCount} of ${achievements.length} earned`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {next ? `Next: ${next.title}` : 'The full set'}
        </AppText>
      </View>
      <ProgressBar label="Achievements earned" progress={earnedCount / achievements.length} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
