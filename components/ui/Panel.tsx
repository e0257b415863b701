import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

import { PressableScale } from './PressableScale';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a pressable panel, when its text alone is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A bordered surface. With `onPress` it is a button. */
export function Panel({ children, onPress, label, style }: Props): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.panel, style]}>{children}</View>;
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[styles.panel, style]}>
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: 16,
    borderRadius: RADIUS.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
