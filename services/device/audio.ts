import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import chimeAsset from '@/assets/sounds/chime.wav';
import type { SoundId } from '@/lib/sounds/sound-preference';
import type { Audio } from '@/services/interfaces/audio';

export function createDeviceAudio(): Audio {
  const listeners = new Set<() => void>();
  let chimePlayer: AudioPlayer | undefined;
  let ambientPlayer: AudioPlayer | undefined;
  let loadedSoundId: SoundId | null = null;

  return {
    playChime: async () => {
      chimePlayer ??= createAudioPlayer(chimeAsset);
      await chimePlayer.seekTo(0);
      chimePlayer.play();
    },
    playAmbient: async (soundId, volume) => {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      if (!ambientPlayer) {
        ambientPlayer = createAudioPlayer();
        ambientPlayer.addListener('playbackStatusUpdate', () =>
          listeners.forEach((notify) => notify()),
        );
      }
      loadedSoundId = soundId;
      ambientPlayer.loop = true;
      ambientPlayer.volume = volume;
      ambientPlayer.play();
    },
    stopAmbient: async () => ambientPlayer?.pause(),
    setAmbientVolume: (volume) => {
      if (ambientPlayer) ambientPlayer.volume = volume;
    },
    getPlayingSoundId: () => (ambientPlayer?.playing ? loadedSoundId : null),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
