import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { formatNumber } from '@/lib/text/format-count';

import { ForecastChart } from './ForecastChart';
import { openReviewRoute } from './navigation';

type Props = { dueCount: number };

const MAX_DISPLAY_COUNT = 999;

export function DuePanel({ dueCount }: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <View accessible role="group" aria-label={`${formatNumber(dueCount)} due now`}>
          <AppText variant="overline" color="textSecondary">
            Due now
          </AppText>
          <AppText variant={dueCount > MAX_DISPLAY_COUNT ? 'title' : 'display'}>
            {formatNumber(dueCount)}
          </AppText>
        </View>
        <ForecastChart />
      </View>
      <ActionButton
        label="Review all"
        variant={dueCount > 0 ? 'primary' : 'secondary'}
        onPress={() => openReviewRoute()}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 20, paddingTop: 16, gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
});
