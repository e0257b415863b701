import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { formatCount } from '@/lib/text/format-count';
import type { ImportPreview } from '@/services/use-cases/preview-import';

import { PreviewCard } from './PreviewCard';

type Props = { sourceName: string; preview: ImportPreview; onShowAll: () => void };

const SHOWN_CARD_COUNT = 8;
const CARD_WIDTH = 232;
const CARD_GAP = 8;

/** The counts of an import, above a strip of its first cards. */
export function PreviewSummary({
  sourceName,
  preview: { cards, skippedRows },
  onShowAll,
}: Props): ReactNode {
  const { columnStyle } = usePageLayout();
  const skippedLabel =
    skippedRows.length === 0
      ? 'Nothing skipped'
      : `${formatCount(skippedRows.length, 'row')} skipped`;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.counts}>
          <AppText role="heading" variant="title">
            {cards.length === 0 ? 'No cards to add' : formatCount(cards.length, 'card')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {`${skippedLabel} · ${sourceName}`}
          </AppText>
        </View>
        {cards.length > 0 && (
          <ActionButton label="See all" variant="secondary" isCompact onPress={onShowAll} />
        )}
      </View>
      {cards.length > 0 && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          snapToInterval={CARD_WIDTH + CARD_GAP}
          decelerationRate="fast"
          // The strip runs to the edges of the window, so a card cut off there invites a swipe.
          style={[styles.strip, { marginHorizontal: -Number(columnStyle.paddingHorizontal) }]}
          contentContainerStyle={[styles.stripContent, columnStyle]}
        >
          {cards.slice(0, SHOWN_CARD_COUNT).map((card, index) => (
            <PreviewCard key={index} card={card} style={styles.card} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  counts: { flex: 1 },
  strip: { flexGrow: 0 },
  stripContent: { flexGrow: 1, gap: CARD_GAP },
  card: { width: CARD_WIDTH, flexGrow: 1 },
});
