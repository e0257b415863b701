import { createTestAudio, getInterruptionMode } from '@/tests/support/test-audio';

describe('the chime', () => {
  test('mixes with the music of another app', async () => {
    const { audio, chimePlayer } = createTestAudio();
    await audio.playChime();
    expect([chimePlayer.paused, getInterruptionMode()]).toEqual([false, 'mixWithOthers']);
  });

  test('leaves an ambient sound and its mode unchanged', async () => {
    const { audio, player, chimePlayer, requestSound } = createTestAudio();
    await requestSound('nature');
    await audio.playChime();
    expect([chimePlayer.paused, player.paused]).toEqual([false, false]);
    expect(getInterruptionMode()).toBe('doNotMix');
  });
});
