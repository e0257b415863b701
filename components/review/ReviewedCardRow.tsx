import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatInterval } from '@/lib/cards/format-due';
import { GRADE_LABELS, type ReviewEntry } from '@/lib/cards/review-session';
import { GRADES } from '@/lib/cards/schedule-card';

type Props = { entry: ReviewEntry };

export function ReviewedCardRow({ entry }: Props): ReactNode {
  const { card, grade, reviewedAt, nextDueAt } = entry;
  return (
    <View accessible style={styles.row}>
      <AppText variant="callout" weight="medium" numberOfLines={2} style={styles.front}>
        {card.front}
      </AppText>
      <View style={styles.outcome}>
        <AppText variant="caption" weight="bold" color={grade === GRADES.again ? 'danger' : 'text'}>
          {GRADE_LABELS[grade]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatInterval(nextDueAt - reviewedAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  front: { flex: 1, textAlign: 'left' },
  outcome: { alignItems: 'flex-end' },
});
