import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import chimeAsset from '@/assets/sounds/chime.wav';
import type { Audio } from '@/services/interfaces/audio';

import { createAmbientAudio } from './ambient-audio';
import { setInterruptionMode } from './audio-mode';

/** Call once per process: its players are never released. */
export function createDeviceAudio(): Audio {
  const ambientAudio = createAmbientAudio();
  let chimePlayer: AudioPlayer | undefined;

  async function playChime(): Promise<void> {
    // Both players share one mode, and the lock-screen controls of an ambient sound need `doNotMix`.
    if (ambientAudio.getPlayingSoundId() === null) await setInterruptionMode('mixWithOthers');
    chimePlayer ??= createAudioPlayer(chimeAsset);
    await chimePlayer.seekTo(0);
    chimePlayer.play();
  }

  return { ...ambientAudio, playChime };
}
