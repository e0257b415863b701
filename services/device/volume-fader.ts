import type { Lifecycle } from '@/services/types';

const STEP_INTERVAL_MS = 40;

/** Resolves when the volume reaches `targetVolume`, or when a later call replaces the fade. */
type FadeVolume = (targetVolume: number, durationMs: number) => Promise<void>;

type Fade = { targetVolume: number; cancel: () => void };

/** Starts at volume 0. Android stops timers in the background, so a fade there ends at once. */
export function createVolumeFader(
  lifecycle: Lifecycle,
  applyVolume: (volume: number) => void,
): FadeVolume {
  let currentVolume = 0;
  let activeFade: Fade | null = null;

  function setVolume(volume: number): void {
    currentVolume = volume;
    applyVolume(volume);
  }

  function finishFade(targetVolume: number): void {
    activeFade?.cancel();
    activeFade = null;
    setVolume(targetVolume);
  }

  lifecycle.subscribe((isForeground) => {
    if (!isForeground && activeFade) finishFade(activeFade.targetVolume);
  });

  return async function fadeVolume(targetVolume, durationMs) {
    if (durationMs === 0 || !lifecycle.isForeground()) return finishFade(targetVolume);

    activeFade?.cancel();
    let remainingStepCount = Math.ceil(durationMs / STEP_INTERVAL_MS);
    const volumeStep = (targetVolume - currentVolume) / remainingStepCount;
    const intervalId = setInterval(() => {
      remainingStepCount -= 1;
      if (remainingStepCount === 0) finishFade(targetVolume);
      else setVolume(currentVolume + volumeStep);
    }, STEP_INTERVAL_MS);

    return new Promise((resolve) => {
      activeFade = {
        targetVolume,
        cancel: () => {
          clearInterval(intervalId);
          resolve();
        },
      };
    });
  };
}
