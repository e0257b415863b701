import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { SoundId } from '@/lib/sounds/sound-preference';

import { SOUND_ARTWORK } from './sound-artwork';

type Props = { soundId: SoundId; size: number; borderRadius: number };

export function SoundTile({ soundId, size, borderRadius }: Props): ReactNode {
  const { icon, gradient } = SOUND_ARTWORK[soundId];
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.tile, { width: size, height: size, borderRadius }]}
    >
      <Icon icon={icon} tint="#FFFFFF" size={Math.round(size * 0.46)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
