import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

type Props = { style: Pick<ViewStyle, 'top' | 'bottom' | 'height'> };

/** Fades scrolling content into the page's background, from top to bottom. */
export function EdgeFade({ style }: Props): ReactNode {
  const { background } = useColors();
  return (
    <LinearGradient
      colors={[applyOpacity(background, 0), background]}
      locations={[0, 0.65]}
      style={[styles.fade, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
