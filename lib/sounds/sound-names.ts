import type { SoundId } from './sound-preference';

export const SOUND_NAMES: Record<SoundId, string> = {
  nature: 'Nature',
  lofi: 'Lo-fi',
  whiteNoise: 'White noise',
  rainCafe: 'Rain café',
};
