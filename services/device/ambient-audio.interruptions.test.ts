import {
  createTestAudio,
  getInterruptionMode,
  setAppState,
  SETTLE_MS,
} from '@/tests/support/test-audio';

test('the lock screen is activated once and then only retitled', async () => {
  const { player, requestSound } = createTestAudio();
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
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');
  const reportedSoundIds: unknown[] = [];
  audio.subscribe(() => reportedSoundIds.push(audio.getPlayingSoundId()));

  player.setPausedExternally(true);
  player.setPausedExternally(false);

  expect(reportedSoundIds).toEqual([null, 'nature']);
});

test('a pause that was never reported is noticed on foreground', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');
  player.paused = true;
  setAppState('active');
  expect(audio.getPlayingSoundId()).toBeNull();
});

test('buffering does not count as a pause', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');
  player.isBuffering = true;
  player.setPausedExternally(true);
  expect(audio.getPlayingSoundId()).toBe('nature');
});

test('Play on the lock screen after a stop and a chime restores the volume and the mode', async () => {
  const { audio, player, requestSound } = createTestAudio();
  await requestSound('nature');
  await requestSound(null);
  await audio.playChime();
  setAppState('background');

  player.setPausedExternally(false);

  expect([player.volume, getInterruptionMode()]).toEqual([0.8, 'doNotMix']);
});

test('Play on the lock screen is followed by a play call, which requests audio focus', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature');
  player.setPausedExternally(true);
  player.play.mockClear();

  player.setPausedExternally(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('a pause directly after Play on the lock screen is kept', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature');
  player.setPausedExternally(true);

  player.setPausedExternally(false);
  player.setPausedExternally(true);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(player.paused).toBe(true);
});

test('Play on the lock screen after a cancelled switch uses the volume of the loaded sound', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature');
  await requestSound('lofi', 100, 0.3);
  await requestSound(null);

  player.setPausedExternally(false);
  await jest.advanceTimersByTimeAsync(SETTLE_MS);

  expect(player).toMatchObject({ source: 'nature', volume: 0.8 });
});

test('a sound plays again after dismissing the media controls unloaded it', async () => {
  const { player, requestSound } = createTestAudio();
  await requestSound('nature');
  player.isLoaded = false;
  player.setPausedExternally(true);

  await requestSound('nature');

  expect(player.paused).toBe(false);
});

test('a refused start rejects and leaves the sound off', async () => {
  const { audio, player } = createTestAudio();
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  await expect(audio.playAmbient('nature', 0.8)).rejects.toThrow('Session activation failed');
  expect(audio.getPlayingSoundId()).toBeNull();
});

test('a playback error turns the sound off', async () => {
  const { audio, player, requestSound } = createTestAudio();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await requestSound('nature');

  player.emitStatus('Decoder failed');

  expect(audio.getPlayingSoundId()).toBeNull();
  logError.mockRestore();
});
