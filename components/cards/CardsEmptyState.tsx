import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { createThemedStyles } from '@/context/ThemeContext';

import { openDeckRoute } from './navigation';

type Props = { title: string; createLabel: string; onCreate: () => void; deckId?: string };

/** A fan of three cards, above buttons to write or import some. */
export function CardsEmptyState({ title, createLabel, onCreate, deckId }: Props): ReactNode {
  const styles = useStyles();
  const picture = (
    <View style={styles.fan}>
      {[styles.leftCard, styles.rightCard, null].map((position, index) => (
        <View key={index} style={[styles.card, position]}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.divider} />
          <View style={[styles.line, styles.answerLine]} />
        </View>
      ))}
    </View>
  );
  return (
    <EmptyState
      picture={picture}
      title={title}
      message="Write a few cards and we’ll bring each one back just before you forget it."
    >
      <ActionButton label={createLabel} icon={Plus} onPress={onCreate} />
      <ActionButton
        label="Import cards"
        variant="secondary"
        onPress={() => openDeckRoute('/import', deckId)}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: { width: 112, height: 144 },
  card: {
    position: 'absolute',
    inset: 0,
    gap: 8,
    padding: 18,
    paddingTop: 22,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  leftCard: { opacity: 0.6, transform: [{ translateX: -30 }, { rotate: '-11deg' }] },
  rightCard: { opacity: 0.6, transform: [{ translateX: 30 }, { rotate: '9deg' }] },
  line: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
  shortLine: { width: '60%' },
  divider: { height: 1, marginVertical: 14, backgroundColor: colors.border },
  answerLine: { width: '80%', backgroundColor: colors.accent },
}));
