import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { RADIUS } from '@/constants/layout';
import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import { createThemedStyles } from '@/context/ThemeContext';
import { CARD_STAGES } from '@/lib/cards/card';
import { formatDueDay } from '@/lib/cards/format-due';
import { formatCount, formatNumber } from '@/lib/text/format-count';
import type { LocalDate } from '@/lib/time/local-date';
import type { DeckSummary } from '@/services/storage/queries/decks';

import { DeckTile } from './DeckTile';
import { formatStageCount, StageBar } from './StageBar';

type Props = { deck: DeckSummary; today: LocalDate };

export function DeckPanel({ deck, today }: Props): ReactNode {
  const styles = useStyles();
  const { id, name, subject, cardCount, dueCount, nextDueAt } = deck;
  const dueLabel = `${formatNumber(dueCount)} due`;
  const isCaughtUp = dueCount === 0 && nextDueAt !== null;
  const countLabel = formatCount(cardCount, 'card');
  const details = [
    subject?.name ?? NO_SUBJECT_LABEL,
    isCaughtUp && `next ${formatDueDay(nextDueAt, today)}`,
  ].filter(Boolean);
  const stageLabels = CARD_STAGES.map((stage) => formatStageCount(deck, stage));

  return (
    <Panel
      label={[name, dueLabel, ...details, countLabel, ...stageLabels].join(', ')}
      onPress={() => router.navigate({ pathname: '/decks/[id]', params: { id } })}
      style={styles.panel}
    >
      <View style={styles.row}>
        <DeckTile deck={deck} />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2} style={styles.line}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.line}>
            {details.join(' · ')}
          </AppText>
        </View>
        {dueCount > 0 && (
          <View style={styles.pill}>
            <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
              {dueLabel}
            </AppText>
          </View>
        )}
        {isCaughtUp && <Icon icon={Check} color="success" />}
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <StageBar deck={deck} />
        </View>
        <AppText variant="footnote" color="textSecondary" style={styles.count}>
          {countLabel}
        </AppText>
      </View>
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 10, paddingBottom: 12, marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  line: { textAlign: 'left' },
  count: { minWidth: 52, textAlign: 'right' },
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
