import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Trees from 'lucide-react-native/icons/trees';

import type { SoundId } from '@/lib/sounds/sound-preference';

type SoundArtwork = { icon: LucideIcon; gradient: [string, string] };

export const SOUND_ARTWORK: Record<SoundId, SoundArtwork> = {
  nature: { icon: Trees, gradient: ['#5FAE7E', '#1F5C4A'] },
  lofi: { icon: Disc3, gradient: ['#B58AE0', '#5B4496'] },
  whiteNoise: { icon: AudioWaveform, gradient: ['#A7AFB9', '#565D69'] },
  rainCafe: { icon: CloudRain, gradient: ['#6FA0D8', '#2E4C7C'] },
};
