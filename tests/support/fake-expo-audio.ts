type StatusListener = (status: { error: string | null }) => void;

/** The part of expo-audio's `AudioPlayer` that the adapter uses. */
export function createFakeAudioPlayer(source: unknown) {
  let statusListener: StatusListener | undefined;
  const player = {
    source,
    volume: 1,
    loop: false,
    paused: true,
    isBuffering: false,
    isLoaded: source !== null,
    play: jest.fn(() => {
      player.paused = !player.isLoaded;
    }),
    pause: jest.fn(() => {
      player.paused = true;
    }),
    replace: (newSource: unknown) => {
      player.source = newSource;
      player.isLoaded = true;
    },
    seekTo: jest.fn(async () => undefined),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    addListener: (_: string, listener: StatusListener) => {
      statusListener = listener;
    },
    emitStatus: (error: string | null = null) => statusListener?.({ error }),
    /** Stands for a call, the lock screen or unplugged headphones. */
    setPausedExternally: (isPaused: boolean) => {
      player.paused = isPaused;
      player.emitStatus();
    },
  };
  return player;
}
