import type { SoundId } from '@/lib/sounds/sound-preference';
import type { Audio } from '@/services/interfaces/audio';

export function createFakeAudio() {
  const listeners = new Set<() => void>();
  const state = { playingSoundId: null as SoundId | null, volume: 0, chimeCount: 0 };

  /** Also stands for a change from outside the app, such as a call or a lock-screen pause. */
  function setPlayingSoundId(soundId: SoundId | null) {
    state.playingSoundId = soundId;
    for (const listener of listeners) listener();
  }

  const audio: Audio = {
    playChime: async () => {
      state.chimeCount += 1;
    },
    playAmbient: async (soundId, volume) => {
      state.volume = volume;
      setPlayingSoundId(soundId);
    },
    stopAmbient: async () => setPlayingSoundId(null),
    setAmbientVolume: (soundId, volume) => {
      if (soundId === state.playingSoundId) state.volume = volume;
    },
    getPlayingSoundId: () => state.playingSoundId,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { ...audio, state, setPlayingSoundId };
}
