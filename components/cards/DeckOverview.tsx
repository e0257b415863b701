import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { formatCount, formatNumber } from '@/lib/text/format-count';
import type { DeckSummary } from '@/services/storage/queries/decks';

import { DeckTile } from './DeckTile';
import { openDeckRoute, openReviewRoute } from './navigation';
import { StageBar } from './StageBar';

type Props = { deck: DeckSummary };

/** The part of Deck Detail above its cards. */
export function DeckOverview({ deck }: Props): ReactNode {
  const { id, subject, cardCount, dueCount } = deck;
  return (
    <View style={styles.container}>
      <Panel style={styles.panel}>
        <View style={styles.row}>
          <DeckTile deck={deck} />
          <View style={styles.text}>
            <AppText variant="headline">{formatCount(cardCount, 'card')}</AppText>
            <AppText variant="caption" color="textSecondary" style={styles.line}>
              {subject?.name ?? NO_SUBJECT_LABEL}
              {dueCount === 0 && ' · all\u00A0caught\u00A0up'}
            </AppText>
          </View>
        </View>
        <StageBar deck={deck} hasLegend />
        <ActionButton
          label={dueCount > 0 ? `Review ${formatNumber(dueCount)} due` : 'Review'}
          variant={dueCount > 0 ? 'primary' : 'secondary'}
          onPress={() => openReviewRoute({ deckId: id })}
        />
      </Panel>
      <Panel onPress={() => openDeckRoute('/search', id)} style={[styles.row, styles.search]}>
        <Icon icon={Search} color="textSecondary" size={18} />
        <AppText variant="callout" weight="medium" color="textSecondary">
          Search this deck
        </AppText>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, marginBottom: 12 },
  panel: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  line: { textAlign: 'left' },
  search: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 8, borderRadius: RADIUS.pill },
});
