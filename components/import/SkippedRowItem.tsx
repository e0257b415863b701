import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BUTTON_HEIGHT } from '@/constants/layout';
import { SKIP_REASON_LABELS } from '@/lib/import/messages';
import type { DescribedSkippedRow } from '@/lib/import/select-cards';
import { formatNumber } from '@/lib/text/format-count';

type Props = { row: DescribedSkippedRow };

export function SkippedRowItem({ row: { line, reason, excerpt } }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="callout">{SKIP_REASON_LABELS[reason]}</AppText>
        {excerpt !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.excerpt}>
            {excerpt}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" isTabular>
        {`Line ${formatNumber(line)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  excerpt: { textAlign: 'left' },
});
