import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

type Props = {
  text: string;
  /** What a screen reader says. */
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  isOutlined?: boolean;
  onPress: () => void;
};

/** A day, month or year in a wrapping grid. */
export function CalendarCell({
  text,
  label,
  columnCount,
  isSelected,
  isDisabled,
  isOutlined,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, { width: getColumnWidth(columnCount) }, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.marker,
          text.length > 2 && styles.wideMarker,
          isOutlined && styles.outlined,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="callout"
          color={isSelected ? 'onPrimary' : 'text'}
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {text}
        </AppText>
      </View>
    </PressableScale>
  );
}

/** Rounded down, so that floating-point error never wraps the last column. */
export function getColumnWidth(columnCount: number): `${number}%` {
  return `${Math.floor(10_000 / columnCount) / 100}%`;
}

const useStyles = createThemedStyles((colors) => ({
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  wideMarker: { width: '92%' },
  outlined: { borderColor: colors.textSecondary },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
