import type { SoundId } from '@/lib/sounds/sound-preference';

export type Audio = {
  /** Plays the end-of-phase chime over any ambient sound or another app's music. */
  playChime: () => Promise<void>;
  /** Fades in and loops `soundId`, in place of any other sound. `volume` is from 0 to 1. */
  playAmbient: (soundId: SoundId, volume: number) => Promise<void>;
  stopAmbient: () => Promise<void>;
  /** Audible at once if `soundId` is playing. Other sounds are unaffected. */
  setAmbientVolume: (soundId: SoundId, volume: number) => void;
  /** Follows the player, so it is null during a call or after a lock-screen pause. */
  getPlayingSoundId: () => SoundId | null;
  subscribe: (listener: () => void) => () => void;
};
