import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { createThemedStyles } from '@/context/ThemeContext';
import type { CardSides } from '@/lib/cards/card';

type Props = { card: CardSides; style?: ViewStyle };

const MAX_LINE_COUNT = 3;

/** A small version of the card that Review shows. */
export function PreviewCard({ card, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Panel style={[styles.card, style]}>
      {(['front', 'back'] as const).map((side) => (
        <View key={side} style={[styles.side, side === 'back' && styles.back]}>
          <AppText variant="overline" color="textSecondary">
            {side}
          </AppText>
          <AppText
            weight={side === 'front' ? 'semibold' : 'regular'}
            numberOfLines={MAX_LINE_COUNT}
          >
            {card[side]}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 20, paddingVertical: 4 },
  side: { flexGrow: 1, gap: 4, paddingVertical: 14 },
  back: { borderTopWidth: 1, borderTopColor: colors.border },
}));
