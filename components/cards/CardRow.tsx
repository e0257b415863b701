import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { RADIUS } from '@/constants/layout';
import { formatDueDay } from '@/lib/cards/format-due';
import type { LocalDate } from '@/lib/time/local-date';
import type { CardListItem } from '@/services/storage/queries/cards';
import type { DeckWithSubject } from '@/services/storage/queries/decks';

import { DeckTile } from './DeckTile';
import { openCardEditor } from './navigation';

type Props = {
  card: CardListItem;
  isDue: boolean;
  today: LocalDate;
  /** Given where the list mixes decks. */
  deck?: DeckWithSubject;
};

export function CardRow({ card, isDue, today, deck }: Props): ReactNode {
  const dueLabel = isDue ? 'Due now' : `Due ${formatDueDay(card.dueAt, today)}`;
  const details = [dueLabel, card.stage === 'new' && 'New', deck?.name].filter(Boolean);
  return (
    <Panel
      label={[card.front, card.back, ...details].join(', ')}
      onPress={() => openCardEditor(card.id)}
      style={styles.panel}
    >
      {deck && <DeckTile deck={deck} size={36} />}
      <View style={styles.text}>
        <AppText variant="callout" numberOfLines={2} style={styles.line}>
          {card.front}
        </AppText>
        <AppText variant="paragraph" color="textSecondary" numberOfLines={1} style={styles.line}>
          {card.back}
        </AppText>
        <AppText
          variant="footnote"
          weight="semibold"
          color={isDue ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.details}
        >
          {details.join(' · ')}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    marginBottom: 8,
    borderRadius: RADIUS.small,
  },
  text: { flex: 1 },
  line: { textAlign: 'left' },
  details: { marginTop: 4 },
});
