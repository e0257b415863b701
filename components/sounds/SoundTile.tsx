import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { SoundId } from '@/lib/sounds/sound-preference';

type Props = { soundId: SoundId; size: number; borderRadius: number };

type SoundArtwork = { icon: LucideIcon; gradient: [string, string] };

const SOUND_ARTWORK: Record<SoundId, SoundArtwork> = {
  nature: { icon: Trees, gradient: ['#5FAE7E', '#1F5C4A'] },
  lofi: { icon: Disc3, gradient: ['#B58AE0', '#5B4496'] },
  whiteNoise: { icon: AudioWaveform, gradient: ['#A7AFB9', '#565D69'] },
  rainCafe: { icon: CloudRain, gradient: ['#6FA0D8', '#2E4C7C'] },
};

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
