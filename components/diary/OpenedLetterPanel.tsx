import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useIsTextLarge } from '@/components/ui/use-is-text-large';
import { formatNearbyDate } from '@/lib/time/format-time';
import { type LocalDate, toLocalDate } from '@/lib/time/local-date';
import type { LetterExcerpt } from '@/services/storage/queries/letters';

import { showLetter } from './diary-navigation';

type Props = { letter: LetterExcerpt; today: LocalDate };

export function OpenedLetterPanel({ letter, today }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const writtenDate = formatNearbyDate(toLocalDate(letter.writtenAt), today, 'd MMM');
  return (
    <Panel
      label={`${letter.title}, written ${writtenDate}`}
      onPress={() => showLetter(letter.id)}
      style={styles.panel}
    >
      <View style={!isTextLarge && styles.header}>
        <AppText
          variant="heading"
          weight="serif"
          numberOfLines={2}
          style={!isTextLarge && styles.title}
        >
          {letter.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {writtenDate}
        </AppText>
      </View>
      <AppText variant="body" weight="serif" color="textSecondary" numberOfLines={2}>
        {letter.excerpt.replace(/\s+/g, ' ')}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 2, marginBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
});
