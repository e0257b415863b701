import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import lofiAsset from '@/assets/sounds/ambient/lofi.m4a';
import natureAsset from '@/assets/sounds/ambient/nature.m4a';
import rainCafeAsset from '@/assets/sounds/ambient/rain-cafe.m4a';
import whiteNoiseAsset from '@/assets/sounds/ambient/white-noise.m4a';
import { SOUND_NAMES } from '@/lib/sounds/sound-names';
import type { SoundId } from '@/lib/sounds/sound-preference';
import type { Audio } from '@/services/interfaces/audio';

import { setInterruptionMode } from './audio-mode';
import { deviceLifecycle } from './lifecycle';
import { createVolumeFader } from './volume-fader';

const SOUND_ASSETS: Record<SoundId, number> = {
  nature: natureAsset,
  lofi: lofiAsset,
  whiteNoise: whiteNoiseAsset,
  rainCafe: rainCafeAsset,
};

const FADE_IN_MS = 1000;
const FADE_OUT_MS = 400;
// Starts and pauses are reported at once; this interval only limits the unused position reports.
const STATUS_INTERVAL_MS = 5000;

/** All sounds share one player, because the lock screen controls only one. */
export function createAmbientAudio(): Omit<Audio, 'playChime'> {
  const listeners = new Set<() => void>();
  const volumeBySoundId = new Map<SoundId, number>();
  let player: AudioPlayer | undefined;
  let isActiveForLockScreen = false;
  let loadedSoundId: SoundId | null = null;
  let playingSoundId: SoundId | null = null;
  /** The latest play or stop request, until the player has carried it out. */
  let pendingRequest: { soundId: SoundId | null } | null = null;

  const fadeVolume = createVolumeFader(deviceLifecycle, (volume) => {
    if (player) player.volume = volume;
  });

  function setPlayingSoundId(soundId: SoundId | null): void {
    if (soundId === playingSoundId) return;
    playingSoundId = soundId;
    for (const listener of listeners) listener();
  }

  function fadeInSound(soundId: SoundId): void {
    void fadeVolume(volumeBySoundId.get(soundId) ?? 0, FADE_IN_MS);
  }

  /** Since the pause, a fade-out may have zeroed the volume and a chime may have changed the mode. */
  async function handleExternalResume(activePlayer: AudioPlayer, soundId: SoundId): Promise<void> {
    fadeInSound(soundId);
    await setInterruptionMode('doNotMix');
    // Android's lock screen resumes without audio focus, so calls would not pause the sound.
    // Only `play` requests the focus.
    if (!activePlayer.paused) activePlayer.play();
  }

  /** Adopts a change from outside the app: a call, the lock screen or unplugged headphones. */
  function syncWithPlayer(): void {
    if (!player || pendingRequest || player.isBuffering) return;
    const soundId = player.paused ? null : loadedSoundId;
    if (soundId !== null && playingSoundId === null) {
      handleExternalResume(player, soundId).catch(console.error);
    }
    setPlayingSoundId(soundId);
  }

  function handleStatusUpdate({ error }: AudioStatus): void {
    // The event's other fields can predate the latest request, so the player is read instead.
    if (!error) return syncWithPlayer();
    console.error(`Playback of soundId ${loadedSoundId} failed: ${error}`);
    loadedSoundId = null;
    setPlayingSoundId(null);
  }

  function showOnLockScreen(activePlayer: AudioPlayer, soundId: SoundId): void {
    const metadata = { title: SOUND_NAMES[soundId], artist: 'Switchback' };
    if (isActiveForLockScreen) return activePlayer.updateLockScreenMetadata(metadata);
    // A second activation registers a second set of headset handlers on iOS.
    isActiveForLockScreen = true;
    activePlayer.setActiveForLockScreen(true, metadata, { isLiveStream: true });
  }

  function startPlayback(soundId: SoundId): void {
    if (!player) {
      player = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
      player.addListener('playbackStatusUpdate', handleStatusUpdate);
    }
    // Dismissing Android's media controls unloads the file, and `play` does not load it again.
    const isResuming = soundId === loadedSoundId && player.isLoaded;
    // Without a pause first: on iOS that deactivates the audio session while the next file loads.
    if (!isResuming) player.replace(SOUND_ASSETS[soundId]);
    if (!isResuming || player.paused) void fadeVolume(0, 0);
    loadedSoundId = soundId;
    player.loop = true;
    player.play();
    fadeInSound(soundId);
    showOnLockScreen(player, soundId);
  }

  /** Plays `soundId`, or stops for null. A later request takes over at any `await`. */
  async function requestSound(soundId: SoundId | null): Promise<void> {
    const request = { soundId };
    pendingRequest = request;
    setPlayingSoundId(soundId);
    try {
      if (soundId !== null) await setInterruptionMode('doNotMix');
      if (pendingRequest !== request) return;
      if (player && !player.paused && soundId !== loadedSoundId) await fadeVolume(0, FADE_OUT_MS);
      if (pendingRequest !== request) return;
      if (soundId === null) player?.pause();
      else startPlayback(soundId);
    } catch (error) {
      if (pendingRequest === request) {
        setPlayingSoundId(null);
        player?.pause();
      }
      throw error;
    } finally {
      if (pendingRequest === request) pendingRequest = null;
    }
  }

  // iOS can suspend the app before it reports an interruption.
  deviceLifecycle.subscribe(syncWithPlayer);

  return {
    playAmbient: (soundId, volume) => {
      volumeBySoundId.set(soundId, volume);
      return requestSound(soundId);
    },
    stopAmbient: () => requestSound(null),
    setAmbientVolume: (soundId, volume) => {
      volumeBySoundId.set(soundId, volume);
      if (soundId === loadedSoundId && !pendingRequest) void fadeVolume(volume, 0);
    },
    getPlayingSoundId: () => playingSoundId,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
