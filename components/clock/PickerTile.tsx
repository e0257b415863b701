import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  caption?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const PREVIEW_HEIGHT = 56;
const RING_WIDTH = 2;

/** The distance from a tile's edge to its preview: the selection ring and an equal gap. */
export const TILE_INSET = 2 * RING_WIDTH;
export const TILE_HEIGHT = PREVIEW_HEIGHT + 2 * TILE_INSET;

/** A radio button that shows a preview, with a ring when selected. */
export function PickerTile({
  label,
  isSelected,
  onPress,
  caption,
  style,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={style}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>{children}</View>
      </View>
      {caption}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.small + TILE_INSET,
  },
  selectedRing: { borderColor: colors.primary },
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
