import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PromoBanner } from '@/components/premium/PromoBanner';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePageLayout } from '@/components/ui/use-page-layout';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { usePremiumStatus } from '@/hooks/premium/use-entitlement';
import { useToday } from '@/hooks/use-time';
import { FREE_DECK_COUNT } from '@/lib/premium/limits';
import type { DeckSummary } from '@/services/storage/queries/decks';

import { DeckPanel } from './DeckPanel';
import { DuePanel } from './DuePanel';
import { openDeckRoute } from './navigation';

type Props = { decks: DeckSummary[] };

function formatDeckUsage(deckCount: number): string {
  return deckCount > FREE_DECK_COUNT
    ? 'Free limit reached'
    : `${deckCount} of ${FREE_DECK_COUNT} used`;
}

export function DeckList({ decks }: Props): ReactNode {
  const { bottomInset } = usePageLayout();
  const today = useToday();
  const isFreeUser = usePremiumStatus().data?.isPremium === false;
  return (
    <FlatList
      data={decks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DeckPanel deck={item} today={today} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottomInset + TAB_BAR_HEIGHT + 24 }}
      ListHeaderComponent={
        <View style={styles.header}>
          <DuePanel dueCount={decks.reduce((sum, { dueCount }) => sum + dueCount, 0)} />
          <SectionLabel
            title="Decks"
            detail={isFreeUser ? formatDeckUsage(decks.length) : undefined}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <PromoBanner benefit="unlimited decks" />
          <ActionButton
            label="Import cards"
            icon={FileDown}
            variant="plain"
            onPress={() => openDeckRoute('/import')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, marginBottom: 8 },
  footer: { gap: 8 },
});
