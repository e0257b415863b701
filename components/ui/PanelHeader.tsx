import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type Props = { title: string; subtitle: string; leading?: ReactNode; trailing?: ReactNode };

export function PanelHeader({ title, subtitle, leading, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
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
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
