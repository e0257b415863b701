import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list. Consecutive items together look like a `RowGroup`. */
export function RowGroupItem({ isFirst, isLast, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  last: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
  },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
