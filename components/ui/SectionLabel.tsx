import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/colors';

import { AppText } from './AppText';

type Props = { title: string; detail?: string; detailColor?: ColorRole };

export function SectionLabel({ title, detail, detailColor = 'textSecondary' }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={detailColor} isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 18, marginTop: 4 },
  title: { flex: 1 },
});
