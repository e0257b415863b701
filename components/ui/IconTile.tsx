import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/context/ThemeContext';

import { Icon } from './Icon';

type Props = { icon: LucideIcon; tint?: string; size?: number };

export function IconTile({ icon, tint, size = 44 }: Props): ReactNode {
  const colors = useColors();
  const color = tint ?? colors.textSecondary;
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: applyOpacity(color, 0.15) }]}>
      <Icon icon={icon} tint={color} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
