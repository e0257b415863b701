import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shows `label` under the preview. */
  hasCaption?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
  previewStyle?: StyleProp<ViewStyle>;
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
  hasCaption,
  isLocked,
  style,
  previewStyle,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={isLocked ? `${label}, Premium` : label}
      aria-checked={isSelected}
      isRepeatable={!isLocked}
      onPress={onPress}
      style={style}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.preview, previewStyle]}>{children}</View>
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          {isLocked && <Icon icon={Lock} color="textSecondary" size={12} />}
          <AppText
            variant="caption"
            color={isSelected ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      )}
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
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: 2,
  },
}));
