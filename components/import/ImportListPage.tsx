import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePageLayout } from '@/components/ui/use-page-layout';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { ImportStepPage } from './ImportStepPage';

type Props<Item> = {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactNode;
  onBack: () => void;
};

/** A virtualized list that looks like a `RowGroup`. */
export function ImportListPage<Item>({
  items,
  renderItem,
  header,
  ...pageProps
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const { bottomInset } = usePageLayout();
  return (
    <ImportStepPage body="fixed" {...pageProps}>
      <FlashList
        data={items}
        tabIndex={0}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        contentContainerStyle={{ paddingBottom: pageProps.footer ? 0 : bottomInset }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
            ]}
          >
            {index > 0 && <View style={styles.divider} />}
            {renderItem(item)}
          </View>
        )}
      />
    </ImportStepPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 12, paddingBottom: 12 },
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.medium,
    borderTopRightRadius: RADIUS.medium,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.medium,
    borderBottomRightRadius: RADIUS.medium,
  },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
