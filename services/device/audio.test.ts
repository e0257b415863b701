import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import fc from 'fast-check';
import { AppState } from 'react-native';

import { SOUND_IDS, type SoundId } from '@/lib/sounds/sound-preference';
import type { Audio } from '@/services/interfaces/audio';
import { createFakeAudioPlayer } from '@/tests/support/fake-expo-audio';

import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('@/assets/sounds/chime.wav', () => 'chime');
jest.mock('@/assets/sounds/ambient/nature.m4a', () => 'nature');
jest.mock('@/assets/sounds/ambient/lofi.m4a', () => 'lofi');
jest.mock('@/assets/sounds/ambient/white-noise.m4a', () => 'whiteNoise');
jest.mock('@/assets/sounds/ambient/rain-cafe.m4a', () => 'rainCafe');

const SETTLE_MS = 2000;

let audio: Audio;
let player = createFakeAudioPlayer(null);
let chimePlayer = createFakeAudioPlayer('chime');

function resetAudio() {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  player = createFakeAudioPlayer(null);
  chimePlayer = createFakeAudioPlayer('chime');
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest
    .mocked(createAudioPlayer)
    .mockImplementation((source) => (source ? chimePlayer : player) as unknown as AudioPlayer);
  audio = createDeviceAudio();
}

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** Plays `soundId`, or stops for null, and lets `durationMs` pass. */
async function requestSound(soundId: SoundId | null, durationMs = SETTLE_MS, volume = 0.8) {
  void (soundId === null ? audio.stopAmbient() : audio.playAmbient(soundId, volume));
  await jest.advanceTimersByTimeAsync(durationMs);
}

function getInterruptionMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0].interruptionMode;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudio();
});

describe('fades', () => {
  test('a sound loops and fades in to its volume', async () => {
    await requestSound('nature', 200);
    expect(player.volume).toBeCloseTo(0.16);

    await jest.advanceTimersByTimeAsync(800);
    expect(player).toMatchObject({ source: 'nature', loop: true, paused: false, volume: 0.8 });
  });

  test('a stop is reported at once and pauses after the fade-out', async () => {
    await requestSound('nature');

    await requestSound(null, 200);
    expect([audio.getPlayingSoundId(), player.paused]).toEqual([null, false]);

    await jest.advanceTimersByTimeAsync(200);
    expect(player).toMatchObject({ paused: true, volume: 0 });
  });

  test('another sound replaces the first on the same player, without a pause', async () => {
    await requestSound('nature');
    await requestSound('lofi', SETTLE_MS, 0.3);

    expect(player).toMatchObject({ source: 'lofi', paused: false, volume: 0.3 });
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.pause).not.toHaveBeenCalled();
  });

  test('a fade-in ends at once when the app moves to the background', async () => {
    await requestSound('nature', 100);
    setAppState('background');
    expect(player.volume).toBe(0.8);
  });

  test('a stop in the background needs no timer', async () => {
    await requestSound('nature');
    setAppState('background');
    await audio.stopAmbient();
    expect(player.paused).toBe(true);
  });

  test('a volume change during the fade-in is kept', async () => {
    await requestSound('nature', 100);
    audio.setAmbientVolume('nature', 0.2);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    expect(player.volume).toBe(0.2);
  });

  test('the volume of another sound leaves the playing one unchanged', async () => {
    await requestSound('nature');
    audio.setAmbientVolume('lofi', 0.2);
    expect(player.volume).toBe(0.8);
  });

  test('the last of any overlapping requests decides the sound and the volume', async () => {
    const requestArbitrary = fc.record({
      soundId: fc.constantFrom(null, ...SOUND_IDS),
      delayMs: fc.nat(600),
      appState: fc.constantFrom('active' as const, 'background' as const),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(requestArbitrary, { minLength: 1 }), async (requests) => {
        resetAudio();
        for (const { soundId, delayMs, appState } of requests) {
          await requestSound(soundId, delayMs);
          setAppState(appState);
          player.emitStatus();
        }
        await jest.advanceTimersByTimeAsync(SETTLE_MS);

        const soundId = requests.at(-1)?.soundId;
        expect(audio.getPlayingSoundId()).toBe(soundId);
        expect(player).toMatchObject(
          soundId ? { source: soundId, paused: false, volume: 0.8 } : { paused: true },
        );
      }),
      { numRuns: 40 },
    );
  });
});

describe('the lock screen and interruptions', () => {
  test('the lock screen is activated once and then only retitled', async () => {
    await requestSound('nature');
    await requestSound(null);
    await requestSound('rainCafe');

    expect(player.setActiveForLockScreen.mock.calls).toEqual([
      [true, { title: 'Nature', artist: 'Switchback' }, { isLiveStream: true }],
    ]);
    expect(player.updateLockScreenMetadata.mock.calls).toEqual([
      [{ title: 'Rain café', artist: 'Switchback' }],
    ]);
  });

  test('subscribers learn of the start and the end of a call', async () => {
    await requestSound('nature');
    const reportedSoundIds: unknown[] = [];
    audio.subscribe(() => reportedSoundIds.push(audio.getPlayingSoundId()));

    player.setPausedExternally(true);
    player.setPausedExternally(false);

    expect(reportedSoundIds).toEqual([null, 'nature']);
  });

  test('a pause that was never reported is noticed on foreground', async () => {
    await requestSound('nature');
    player.paused = true;
    setAppState('active');
    expect(audio.getPlayingSoundId()).toBeNull();
  });

  test('buffering does not count as a pause', async () => {
    await requestSound('nature');
    player.isBuffering = true;
    player.setPausedExternally(true);
    expect(audio.getPlayingSoundId()).toBe('nature');
  });

  test('Play on the lock screen after a stop and a chime restores the volume and the mode', async () => {
    await requestSound('nature');
    await requestSound(null);
    await audio.playChime();
    setAppState('background');

    player.setPausedExternally(false);

    expect([player.volume, getInterruptionMode()]).toEqual([0.8, 'doNotMix']);
  });

  test('Play on the lock screen is followed by a play call, which requests audio focus', async () => {
    await requestSound('nature');
    player.setPausedExternally(true);
    player.play.mockClear();

    player.setPausedExternally(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('a pause directly after Play on the lock screen is kept', async () => {
    await requestSound('nature');
    player.setPausedExternally(true);

    player.setPausedExternally(false);
    player.setPausedExternally(true);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(player.paused).toBe(true);
  });

  test('Play on the lock screen after a cancelled switch uses the volume of the loaded sound', async () => {
    await requestSound('nature');
    await requestSound('lofi', 100, 0.3);
    await requestSound(null);

    player.setPausedExternally(false);
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(player).toMatchObject({ source: 'nature', volume: 0.8 });
  });

  test('a sound plays again after dismissing the media controls unloaded it', async () => {
    await requestSound('nature');
    player.isLoaded = false;
    player.setPausedExternally(true);

    await requestSound('nature');

    expect(player.paused).toBe(false);
  });

  test('a refused start rejects and leaves the sound off', async () => {
    player.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });

    await expect(audio.playAmbient('nature', 0.8)).rejects.toThrow('Session activation failed');
    expect(audio.getPlayingSoundId()).toBeNull();
  });

  test('a playback error turns the sound off', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await requestSound('nature');

    player.emitStatus('Decoder failed');

    expect(audio.getPlayingSoundId()).toBeNull();
    logError.mockRestore();
  });
});

describe('the chime', () => {
  test('mixes with the music of another app', async () => {
    await audio.playChime();
    expect([chimePlayer.paused, getInterruptionMode()]).toEqual([false, 'mixWithOthers']);
  });

  test('leaves an ambient sound and its mode unchanged', async () => {
    await requestSound('nature');
    await audio.playChime();
    expect([chimePlayer.paused, player.paused]).toEqual([false, false]);
    expect(getInterruptionMode()).toBe('doNotMix');
  });
});
