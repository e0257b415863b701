import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

type Props = { label: string; isSelected: boolean; onPress: () => void };

/** One choice of a wrapping row of choices. */
export function Chip({ label, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="callout" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 16,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
