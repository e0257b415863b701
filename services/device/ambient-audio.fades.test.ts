import fc from 'fast-check';

import { SOUND_IDS } from '@/lib/sounds/sound-preference';
import {
  countCreatedPlayers,
  createTestAudio,
  setAppState,
  SETTLE_MS,
} from '@/tests/support/test-audio';

test('a sound loops and fades in to its volume', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature', 200);
  expect(player.volume).toBeCloseTo(0.16);

  await jest.advanceTimersByTimeAsync(800);
  expect(player).toMatchObject({ source: 'nature', loop: true, paused: false, volume: 0.8 });
});

test('a stop is reported at once and pauses after the fade-out', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');

  await requestSound(null, 200);
  expect([audio.getPlayingSoundId(), player.paused]).toEqual([null, false]);

  await jest.advanceTimersByTimeAsync(200);
  expect(player).toMatchObject({ paused: true, volume: 0 });
});

test('another sound replaces the first on the same player, without a pause', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature');
  await requestSound('lofi', SETTLE_MS, 0.3);

  expect(player).toMatchObject({ source: 'lofi', paused: false, volume: 0.3 });
  expect(countCreatedPlayers()).toBe(1);
  expect(player.pause).not.toHaveBeenCalled();
});

test('a fade-in ends at once when the app moves to the background', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature', 100);
  setAppState('background');
  expect(player.volume).toBe(0.8);
});

test('a stop in the background needs no timer', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');
  setAppState('background');
  await audio.stopAmbient();
  expect(player.paused).toBe(true);
});

test('a volume change during the fade-in is kept', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature', 100);
  audio.setAmbientVolume('nature', 0.2);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  expect(player.volume).toBe(0.2);
});

test('the volume of another sound leaves the playing one unchanged', async () => {
  const { audio, player, requestSound } = createTestAudio();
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
      const { audio, player, requestSound } = createTestAudio();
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
