import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';

type Props = { title: string; subtitle: string; trailing?: ReactNode; children: ReactNode };

export function ChartPanel({ title, subtitle, trailing, children }: Props): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
});
