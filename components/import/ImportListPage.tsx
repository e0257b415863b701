import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { usePageLayout } from '@/components/ui/use-page-layout';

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
  const { bottomInset } = usePageLayout();
  return (
    <ImportStepPage body="list" {...pageProps}>
      <FlatList
        data={items}
        tabIndex={0}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        contentContainerStyle={{ paddingBottom: pageProps.footer ? 0 : bottomInset }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </RowGroupItem>
        )}
      />
    </ImportStepPage>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 12 } });
