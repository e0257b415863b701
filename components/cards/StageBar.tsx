import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';
import { CARD_STAGES, type CardStage } from '@/lib/cards/card';
import { formatNumber } from '@/lib/text/format-count';
import type { DeckSummary } from '@/services/storage/queries/decks';

type Props = { deck: DeckSummary; hasLegend?: boolean };

const LEARNING_OPACITY = 0.4;

export function formatStageCount({ stageCounts }: DeckSummary, stage: CardStage): string {
  return `${formatNumber(stageCounts[stage])} ${stage}`;
}

/** The shares of learned, learning and new cards, in the colour of the deck's subject. */
export function StageBar({ deck, hasLegend }: Props): ReactNode {
  const colors = useColors();
  const tint = deck.subject?.color ?? colors.textSecondary;
  const stageColors = {
    learned: tint,
    learning: applyOpacity(tint, LEARNING_OPACITY),
    new: colors.border,
  };
  // An empty deck shows the track alone, in the colour of new cards.
  const stages = CARD_STAGES.filter((stage) =>
    deck.cardCount === 0 ? stage === 'new' : deck.stageCounts[stage] > 0,
  );
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {stages.map((stage) => (
          <View
            key={stage}
            style={[
              styles.segment,
              { flex: deck.stageCounts[stage] || 1, backgroundColor: stageColors[stage] },
            ]}
          />
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {CARD_STAGES.map((stage) => (
            <View key={stage} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor: stageColors[stage] }]} />
              <AppText variant="caption" color="textSecondary">
                {formatStageCount(deck, stage)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 5, minWidth: 5, borderRadius: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
