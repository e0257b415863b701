import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getColumnWidth } from '@/components/ui/CalendarCell';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/use-time';
import {
  type AchievementProgress,
  describeRequirement,
} from '@/lib/achievements/achievement-progress';
import { formatLocalDate, formatNearbyDate } from '@/lib/time/format-time';
import { toLocalDate } from '@/lib/time/local-date';

import { AchievementBadge } from './AchievementBadge';

type Props = { achievements: AchievementProgress[] };

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

function describeStatus({ earnedAt, value, target }: AchievementProgress): string {
  return earnedAt === null
    ? `Not earned yet: ${value} of ${target}`
    : `Earned on ${formatLocalDate(toLocalDate(earnedAt))}`;
}

function renderBadge(
  { code, earnedAt, value, target }: AchievementProgress,
  size: number,
): ReactNode {
  return (
    <AchievementBadge
      code={code}
      isEarned={earnedAt !== null}
      progress={value / target}
      size={size}
    />
  );
}

/** Every badge with its earned date or progress. A tap shows what it takes to earn it. */
export function AchievementGrid({ achievements }: Props): ReactNode {
  const today = useToday();
  const columnCount = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 2 : 3;
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const selected = achievements.find(({ code }) => code === selectedCode);
  return (
    <View style={styles.grid}>
      {achievements.map((achievement) => {
        const { code, title, earnedAt, value, target } = achievement;
        return (
          <PressableScale
            key={code}
            aria-label={`${title}. ${describeStatus(achievement)}`}
            onPress={() => setSelectedCode(code)}
            style={[styles.cell, { width: getColumnWidth(columnCount) }]}
          >
            {renderBadge(achievement, 82)}
            <AppText variant="caption" weight="semibold" isCentered style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {earnedAt === null
                ? `${value} of ${target}`
                : formatNearbyDate(toLocalDate(earnedAt), today, 'd MMM')}
            </AppText>
          </PressableScale>
        );
      })}
      {selected && (
        <Sheet title={selected.title} isOpen onClose={() => setSelectedCode(null)}>
          <View style={styles.cell}>
            {renderBadge(selected, 132)}
            <AppText isCentered style={styles.requirement}>
              {describeRequirement(selected)}
            </AppText>
            <AppText variant="paragraph" color="textSecondary" isCentered>
              {describeStatus(selected)}
            </AppText>
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', paddingVertical: 10 },
  title: { marginTop: 6 },
  requirement: { marginTop: 16 },
});
