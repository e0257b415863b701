import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import type { SoundId } from '@/lib/sounds/sound-preference';
import { createDeviceAudio } from '@/services/device/audio';

import { createFakeAudioPlayer } from './fake-expo-audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@/assets/sounds/chime.wav', () => 'chime');
jest.mock('@/assets/sounds/ambient/nature.m4a', () => 'nature');
jest.mock('@/assets/sounds/ambient/lofi.m4a', () => 'lofi');
jest.mock('@/assets/sounds/ambient/white-noise.m4a', () => 'whiteNoise');
jest.mock('@/assets/sounds/ambient/rain-cafe.m4a', () => 'rainCafe');

/** Longer than any fade. */
export const SETTLE_MS = 2000;

/** The real audio adapter on fake expo-audio players and fake timers. */
export function createTestAudio() {
  jest.useFakeTimers();
  jest.resetAllMocks();
  AppState.currentState = 'active';
  const player = createFakeAudioPlayer(null);
  const chimePlayer = createFakeAudioPlayer('chime');
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest
    .mocked(createAudioPlayer)
    .mockImplementation((source) => (source ? chimePlayer : player) as unknown as AudioPlayer);
  const audio = createDeviceAudio();

  /** Plays `soundId`, or stops for null, and lets `durationMs` pass. */
  async function requestSound(soundId: SoundId | null, durationMs = SETTLE_MS, volume = 0.8) {
    void (soundId === null ? audio.stopAmbient() : audio.playAmbient(soundId, volume));
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  return { audio, player, chimePlayer, requestSound };
}

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

export function getInterruptionMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0].interruptionMode;
}

export function countCreatedPlayers() {
  return jest.mocked(createAudioPlayer).mock.calls.length;
}
